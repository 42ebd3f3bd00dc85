import type { MediaStatus, Session } from '../../../core/calls/model';
import type { SeatEntry } from '../../../core/calls/roster';
import type { Unsubscribe } from '../../../core/fields';
import type { Outgoing } from '../../../core/peer/link';
import type { CallSeat } from '../../types/call';
import { isUnreachable } from '../../utils/errors';
import type { OnError } from '../documents';
import { device } from '../environment';
import { askCalls } from './entry';
import { statusOf, type LocalMedia, type LocalState } from './localMedia';
import { saveStatus } from './sessionDocuments';

const ASK_AGAIN_MS = 2000;

/** A recording's legs overlap for a moment, which is no reason to resize the picture. */
const receiversIn = ({ roster, presentIds }: Session) =>
  Math.min(Object.keys(roster).length - 1, presentIds.length);

/** What this device sends to one seat. A recorder takes no thumbnails. */
export function outgoingTo(
  to: SeatEntry,
  { uid }: CallSeat,
  session: Session,
  local: LocalState,
): Outgoing {
  const sharing = session.screenId === uid;
  const source = sharing ? local.screen : local.camera;
  const large = sharing ? 'screen' : 'camera';
  const small = to.standing === 'recorder' ? 'none' : 'thumbnail';
  return {
    audio: local.microphone?.track ?? null,
    video: source?.track ?? null,
    share: {
      role: session.presenterId === uid ? large : small,
      receivers: receiversIn(session),
      longSide: source?.longSide() ?? 0,
      frozen: !!session.freeze,
    },
  };
}

/** Keeps the others told about this device's microphone, camera and screen. */
export function publishStatus(
  seat: CallSeat,
  media: LocalMedia,
  joinedWith: MediaStatus,
  onError: OnError,
): Unsubscribe {
  let told = joinedWith;
  let sharing = false;
  let stopped = false;

  // Until this arrives everyone looks at a dead screen, so it outlasts a cut.
  function handBack() {
    if (!stopped && !media.state.get().screen) {
      askCalls('shareScreen', {
        sessionId: seat.sessionId,
        active: false,
      }).catch(error =>
        isUnreachable(error)
          ? setTimeout(handBack, ASK_AGAIN_MS)
          : onError(error),
      );
    }
  }

  function publish(local: LocalState) {
    const status = statusOf(local);
    if (JSON.stringify(status) !== JSON.stringify(told)) {
      saveStatus(seat, status, status.camera !== told.camera).catch(onError);
      told = status;
    }
    if (sharing && !local.screen) {
      handBack();
    }
    sharing = !!local.screen;
  }
  publish(media.state.get());
  const stopWatching = media.state.subscribe(publish);
  return () => {
    stopped = true;
    stopWatching();
  };
}

export async function startScreenShare(
  { sessionId }: CallSeat,
  media: LocalMedia,
) {
  const screen = await device().captureScreen?.();
  if (screen) {
    media.setScreen(screen);
    await askCalls('shareScreen', { sessionId, active: true }).catch(error => {
      media.setScreen(null);
      throw error;
    });
    // Stopped at once, the end may have overtaken the start.
    if (!media.state.get().screen) {
      await askCalls('shareScreen', { sessionId, active: false });
    }
  }
}
