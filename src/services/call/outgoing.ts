import type { MediaStatus, Session } from '../../../core/calls/model';
import type { SeatEntry } from '../../../core/calls/roster';
import type { Unsubscribe } from '../../../core/fields';
import type { Outgoing } from '../../../core/peer/link';
import type { CallSeat } from '../../types/call';
import type { OnError } from '../documents';
import { device } from '../environment';
import { askCalls } from './entry';
import { statusOf, type LocalMedia, type LocalState } from './localMedia';
import { saveStatus } from './sessionDocuments';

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
      receivers: Object.keys(session.roster).length - 1,
      longSide: source?.longSide() ?? 0,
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
  function publish(local: LocalState) {
    const status = statusOf(local);
    if (JSON.stringify(status) !== JSON.stringify(told)) {
      saveStatus(seat, status, status.camera !== told.camera).catch(onError);
      told = status;
    }
    if (sharing && !local.screen) {
      askCalls('shareScreen', {
        sessionId: seat.sessionId,
        active: false,
      }).catch(onError);
    }
    sharing = !!local.screen;
  }
  publish(media.state.get());
  return media.state.subscribe(publish);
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
  }
}
