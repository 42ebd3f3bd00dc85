import { waitForPendingWrites } from 'firebase/firestore';
import { v4 as uuid } from 'uuid';
import type { CallPreview } from '../../../core/calls/api';
import { RECONNECT_LIMIT_MS } from '../../../core/calls/limits';
import type { Session } from '../../../core/calls/model';
import { peopleOf, rosterAfterJoin } from '../../../core/calls/roster';
import {
  createEmitter,
  createWatchable,
  type Watchable,
} from '../../../core/emitter';
import type { Outgoing } from '../../../core/peer/link';
import { Mesh } from '../../../core/peer/mesh';
import { pause } from '../../../core/serial';
import type { CallSeat } from '../../types/call';
import { currentUid } from '../account/session';
import { db } from '../documents';
import { device } from '../environment';
import { askCalls } from './entry';
import { statusOf, type LocalMedia } from './localMedia';
import { outgoingTo } from './outgoing';
import { SignalSender, watchSignals } from './signals';

export interface JoinRequest {
  preview: CallPreview;
  token?: string;
}

/** Offers name this device's addresses, which change as it moves between networks. */
const OFFERS_KEEP_MS = 30_000;

const NOTHING_YET: Outgoing = {
  audio: null,
  video: null,
  share: { role: 'thumbnail', receivers: 1, longSide: 0 },
};

/** Makes an offer for each person whom the Lobby knows of. Nobody hears of it before `takeSeat`. */
export function prepareJoin(
  { preview, token }: JoinRequest,
  media: LocalMedia,
) {
  const seat: CallSeat = {
    sessionId: preview.sessionId,
    uid: currentUid(),
    joinId: uuid(),
  };
  const sender = new SignalSender(seat);
  const failures = createEmitter<[unknown]>();
  let { iceServers } = preview;
  let admitted: Watchable<Session> | undefined;

  const mesh = new Mesh(seat.joinId, {
    connect: () => device().createConnection(iceServers),
    signal: (to, signal) => sender.send(to, signal),
    outgoing: to =>
      admitted
        ? outgoingTo(to, seat, admitted.get(), media.state.get())
        : NOTHING_YET,
    // The link tries again by itself, and its tile shows that.
    onError: error => console.warn('A connection step failed.', error),
  });
  const stopSignals = watchSignals(
    seat,
    (from, signal) => mesh.receive(from, signal),
    failures.emit,
  );
  function hangUp() {
    stopSignals();
    mesh.close();
  }

  const expected = rosterAfterJoin(preview.roster, seat.joinId, seat.uid);
  mesh.setRoster(expected);
  const offered = sender.awaitOpening(peopleOf(expected).length - 1);

  async function takeSeat(title?: string) {
    await offered;
    const status = statusOf(media.state.get());
    const admission = await askCalls('join', {
      ...seat,
      token,
      title,
      signals: sender.takeOpening(),
      status,
      platform: device().platform,
      hasCamera: status.cameraOn,
    }).catch(error => {
      hangUp();
      throw error;
    });

    const session = createWatchable(admission.session);
    admitted = session;
    iceServers = admission.iceServers;
    sender.release();
    return {
      session,
      status,
      met: preview.people,
      joinedAt: admission.serverTime,
    };
  }

  return { seat, media, mesh, failures, takeSeat, hangUp };
}
export type PreparedJoin = ReturnType<typeof prepareJoin>;

/** Prepares a join while the Lobby shows. `take` gives it once, unless it has gone stale. */
export function prepareAhead(request: JoinRequest, media: LocalMedia) {
  let kept: PreparedJoin | undefined;
  const stopWatching = device().watchOnline(() => kept && discard());
  const timer = setTimeout(discard, OFFERS_KEEP_MS);
  kept = prepareJoin(request, media);

  function take() {
    const taken = kept;
    kept = undefined;
    stopWatching();
    clearTimeout(timer);
    return taken;
  }
  function discard() {
    take()?.hangUp();
  }
  return { take, discard };
}

/** Whether the server has yet to hear that this device left its call. */
export const leaving = createWatchable(false);

/** Lets the last marks arrive first, as rules refuse them afterwards. If this fails, the sweep frees the seat. */
export async function giveUpSeat(seat: CallSeat) {
  leaving.set(true);
  await Promise.race([
    Promise.allSettled([waitForPendingWrites(db())]),
    pause(RECONNECT_LIMIT_MS),
  ]);
  await Promise.allSettled([askCalls('leave', seat)]);
  leaving.set(false);
}
