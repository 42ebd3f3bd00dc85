import type { Participant, Session } from '../../../core/calls/model';
import {
  createEmitter,
  createWatchable,
  type Watchable,
} from '../../../core/emitter';
import type { Unsubscribe, WithId } from '../../../core/fields';
import type { Mesh } from '../../../core/peer/mesh';
import type { CallEnding, CallSeat } from '../../types/call';
import { describeError, errorCode, isUnreachable } from '../../utils/errors';
import { watchDocument, type OnError } from '../documents';
import { device } from '../environment';
import { notifyError } from '../notices';
import { giveUpSeat, type PreparedJoin } from './admission';
import { askCalls, previewCall } from './entry';
import { keepLifeline } from './lifeline';
import type { LocalMedia } from './localMedia';
import { publishStatus } from './outgoing';

/** A joined call: its seat, its links and its session, until it is over for this device. */
export interface Connection {
  seat: CallSeat;
  media: LocalMedia;
  mesh: Mesh;
  session: Watchable<Session>;
  reconnecting: Watchable<boolean>;
  /** The server's clock when this device joined. */
  joinedAt: number;
  /** The others whom the Lobby knew of. */
  met: WithId<Participant>[];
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
  { seat, media, mesh, failures, takeSeat, hangUp }: PreparedJoin,
  title?: string,
): Promise<Connection> {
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

  failures.subscribe(report);
  const { session, status, met, joinedAt } = await takeSeat(title);
  const { sessionId } = seat;
  const { joinCount } = session.get();
  const reconnecting = createWatchable(false);
  const refreshLinks = () => mesh.forEachLink(link => link.refresh());

  function follow(latest: Session | null) {
    // The library may first offer a copy from before this join.
    if (!latest || latest.joinCount < joinCount) {
      return;
    }
    if (latest.roster[seat.joinId]) {
      // A newcomer's offer is answered before the screen is redrawn for them.
      mesh.setRoster(latest.roster);
      session.set(latest);
      refreshLinks();
    } else {
      finish(endingIn(latest, seat.uid));
    }
  }

  follow(session.get());
  const measuring = setInterval(
    () => mesh.forEachLink(link => link.measure()),
    MEASURE_EVERY_MS,
  );
  [
    watchDocument<Session>(`sessions/${sessionId}`, follow, async () => {
      hangUp();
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
    hangUp,
  ].forEach(stop => over.subscribe(stop));

  return {
    seat,
    media,
    mesh,
    session,
    reconnecting,
    joinedAt,
    met,
    onOver: over.subscribe,
    report,
    leave() {
      if (!isOver) {
        void giveUpSeat(seat);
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
