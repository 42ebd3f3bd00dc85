import { waitForPendingWrites } from 'firebase/firestore';
import { v4 as uuid } from 'uuid';
import type { CallPreview } from '../../../core/calls/api';
import type { Session } from '../../../core/calls/model';
import { peopleOf, rosterAfterJoin } from '../../../core/calls/roster';
import { createWatchable, type Watchable } from '../../../core/emitter';
import type { Outgoing } from '../../../core/peer/link';
import { Mesh } from '../../../core/peer/mesh';
import { pause } from '../../../core/serial';
import type { CallSeat } from '../../types/call';
import { currentUid } from '../account/session';
import { db, type OnError } from '../documents';
import { device } from '../environment';
import { askCalls } from './entry';
import { statusOf, type LocalMedia } from './localMedia';
import { outgoingTo } from './outgoing';
import { SignalSender, watchSignals } from './signals';

export interface JoinRequest {
  preview: CallPreview;
  token?: string;
  title?: string;
}

const LAST_WRITES_MS = 3000;

const NOTHING_YET: Outgoing = {
  audio: null,
  video: null,
  share: { role: 'thumbnail', receivers: 1, longSide: 0 },
};

/** Asks for a seat, bringing an offer for each person whom the Lobby knew of. */
export async function takeSeat(
  { preview, token, title }: JoinRequest,
  media: LocalMedia,
  onError: OnError,
) {
  const seat: CallSeat = {
    sessionId: preview.sessionId,
    uid: currentUid(),
    joinId: uuid(),
  };
  const sender = new SignalSender(seat);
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
    onError,
  );
  function hangUp() {
    stopSignals();
    mesh.close();
  }

  try {
    const expected = rosterAfterJoin(preview.roster, seat.joinId, seat.uid);
    mesh.setRoster(expected);
    const signals = await sender.takeOpening(peopleOf(expected).length - 1);
    const status = statusOf(media.state.get());
    const admission = await askCalls('join', {
      ...seat,
      token,
      title,
      signals,
      status,
      platform: device().platform,
      hasCamera: status.cameraOn,
    });

    const session = createWatchable(admission.session);
    admitted = session;
    iceServers = admission.iceServers;
    sender.release();
    return {
      seat,
      mesh,
      session,
      status,
      joinedAt: admission.serverTime,
      hangUp,
    };
  } catch (error) {
    hangUp();
    throw error;
  }
}

/** Lets the last marks arrive first, as rules refuse them afterwards. If this fails, the sweep frees the seat. */
export async function giveUpSeat(seat: CallSeat) {
  await Promise.race([
    Promise.allSettled([waitForPendingWrites(db())]),
    pause(LAST_WRITES_MS),
  ]);
  await Promise.allSettled([askCalls('leave', seat)]);
}
