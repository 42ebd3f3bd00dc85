import { createWatchable, type Watchable } from '../../../core/emitter';
import { picturePoint, type PicturePoint } from '../../../core/marks/space';
import type { Connection } from '../call/connection';

const LINGER_MS = 4000;

export interface Pointers {
  /** Where each person points, by uid. */
  positions: Watchable<Record<string, PicturePoint | null>>;
  point(at: PicturePoint | null): void;
}

/** Named pointers. They travel over the data channel only, and leave no mark. */
export function sharePointers({ mesh, seat, onOver }: Connection): Pointers {
  const positions = createWatchable<Record<string, PicturePoint | null>>({});
  const timers = new Map<string, ReturnType<typeof setTimeout>>();

  function move(uid: string, at: PicturePoint | null) {
    positions.set({ ...positions.get(), [uid]: at });
    clearTimeout(timers.get(uid));
    if (at) {
      timers.set(
        uid,
        setTimeout(() => move(uid, null), LINGER_MS),
      );
    }
  }

  mesh.messages.subscribe((uid, message) => {
    if (message.kind === 'point') {
      move(uid, message.at && picturePoint(message.at.x, message.at.y));
    }
  });
  onOver(() => timers.forEach(timer => clearTimeout(timer)));

  return {
    positions,
    point(at) {
      mesh.tellAll({ kind: 'point', at });
      move(seat.uid, at);
    },
  };
}
