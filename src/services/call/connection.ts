import { v4 as uuid } from 'uuid';
import type { Session } from '../../../core/calls/model';
import {
  createEmitter,
  createWatchable,
  type Watchable,
} from '../../../core/emitter';
import type { Unsubscribe } from '../../../core/fields';
import { Mesh } from '../../../core/peer/mesh';
import type { CallEnding, CallSeat } from '../../types/call';
import { describeError, errorCode, isUnreachable } from '../../utils/errors';
import { currentUid } from '../account/session';
import { watchDocument, type OnError } from '../documents';
import { device } from '../environment';
import { notifyError } from '../notices';
import { askCalls, previewCall } from './entry';
import { keepLifeline } from './lifeline';
import { statusOf, type LocalMedia } from './localMedia';
import { outgoingTo, publishStatus } from './outgoing';
import { createSignalSender, watchSignals } from './signals';

export interface JoinRequest {
  sessionId: string;
  token?: string;
  title?: string;
}

/** A joined call: its seat, its links and its session, until it is over for this device. */
export interface Connection {
  seat: CallSeat;
  media: LocalMedia;
  mesh: Mesh;
  session: Watchable<Session>;
  reconnecting: Watchable<boolean>;
  /** The server's clock when this device joined. */
  joinedAt: number;
  /** Runs when the call is over for this device. Hand it whatever must stop then. */
  onOver(listener: (ending: CallEnding) => void): Unsubscribe;
  /** Shows a failure, unless it only follows from having lost the seat. */
  report: OnError;
  leave(): void;
  endForAll(): Promise<void>;
}

const MEASURE_EVERY_MS = 500;

const LOST: CallEnding = {
  message: 'The connection was lost.',
  canRejoin: true,
};

function endingIn(session: Session, uid: string): CallEnding {
  if (session.barredIds.includes(uid)) {
    return { message: 'The host removed you from this call.' };
  }
  if (session.state === 'ended') {
    return { message: 'This call has ended.' };
  }
  return session.presentIds.includes(uid)
    ? { message: 'You joined this call on another device.', canRejoin: true }
    : LOST;
}

/** A guest who has lost their seat may no longer read the session, so they ask why. */
const askEnding = (sessionId: string) =>
  previewCall(sessionId).then(
    () => LOST,
    (error): CallEnding =>
      isUnreachable(error) ? LOST : { message: describeError(error) },
  );

export async function connect(
  request: JoinRequest,
  media: LocalMedia,
): Promise<Connection> {
  const { sessionId } = request;
  const seat: CallSeat = { sessionId, uid: currentUid(), joinId: uuid() };
  const over = createEmitter<[CallEnding]>();
  let isOver = false;

  function finish(ending: CallEnding) {
    if (!isOver) {
      isOver = true;
      over.emit(ending);
    }
  }

  function report(error: unknown) {
    if (!isOver && errorCode(error) !== 'permission-denied') {
      notifyError(error);
    }
  }

  // If this does not arrive, the sweep frees the seat.
  const giveUpSeat = () => Promise.allSettled([askCalls('leave', seat)]);

  const mesh: Mesh = new Mesh(seat.joinId, {
    connect: () => device().createConnection(admission.iceServers),
    signal: createSignalSender(seat),
    outgoing: to => outgoingTo(to, seat, session.get(), media.state.get()),
    // The link tries again by itself, and its tile shows that.
    onError: error => console.warn('A connection step failed.', error),
  });

  const status = statusOf(media.state.get());
  const joining = askCalls('join', {
    ...request,
    joinId: seat.joinId,
    platform: device().platform,
    hasCamera: status.cameraOn,
    status,
  });
  over.subscribe(
    watchSignals(seat, (from, signal) => mesh.receive(from, signal), report),
  );
  const admission = await joining.catch(error => {
    finish(LOST);
    throw error;
  });

  const session = createWatchable(admission.session);
  const reconnecting = createWatchable(false);
  const refreshLinks = () => mesh.forEachLink(link => link.refresh());

  function follow(latest: Session | null) {
    // The library may first offer a copy from before this join.
    if (!latest || latest.joinCount < admission.session.joinCount) {
      return;
    }
    if (latest.roster[seat.joinId]) {
      session.set(latest);
      mesh.setRoster(latest.roster);
      refreshLinks();
    } else {
      finish(endingIn(latest, seat.uid));
    }
  }

  mesh.setRoster(admission.session.roster);
  const measuring = setInterval(
    () => mesh.forEachLink(link => link.measure()),
    MEASURE_EVERY_MS,
  );
  [
    watchDocument<Session>(`sessions/${sessionId}`, follow, async () => {
      mesh.close();
      finish(await askEnding(sessionId));
    }),
    media.state.subscribe(refreshLinks),
    publishStatus(seat, media, status, report),
    keepLifeline(seat, mesh, {
      onReconnecting: reconnecting.set,
      onGiveUp: () => finish(LOST),
    }),
    device().enterCall(),
    () => clearInterval(measuring),
    () => mesh.close(),
  ].forEach(stop => over.subscribe(stop));

  return {
    seat,
    media,
    mesh,
    session,
    reconnecting,
    joinedAt: admission.serverTime,
    onOver: over.subscribe,
    report,
    leave() {
      if (!isOver) {
        void giveUpSeat();
        finish({
          message: 'You left the call.',
          chosen: true,
          canRejoin: true,
        });
      }
    },
    async endForAll() {
      await askCalls('end', { sessionId });
      finish({ message: 'This call has ended.', chosen: true });
    },
  };
}
