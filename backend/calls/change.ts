import { isDeepStrictEqual } from 'node:util';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import { HOST_AWAITED_MS } from '../../core/calls/limits';
import type { LeaveReason, Seat, SessionEvent } from '../../core/calls/model';
import { peopleOf, pickPresenter, seatOf } from '../../core/calls/roster';
import { createKeyedQueue } from '../../core/serial';
import { forbidden } from '../shared/errors';
import { db } from '../shared/firestore';
import { clearFrozenLayer } from './marks';
import {
  newEvent,
  sessionIn,
  sessionPart,
  sessionRef,
  type StoredSession,
} from './sessions';

export function requireSeat(session: StoredSession, uid: string) {
  const seat = seatOf(session.roster, uid);
  if (!seat) {
    throw forbidden('You are not in this call.');
  }
  return seat;
}

/** A host who has left, or does not come, hands over to the member who has been there longest. */
export function rightfulHost({
  hostId,
  roster,
  attendeeIds,
  startedAt,
}: StoredSession) {
  const isAwaited =
    !attendeeIds.includes(hostId) &&
    Date.now() - startedAt.toMillis() < HOST_AWAITED_MS;
  const heir = peopleOf(roster).find(seat => seat.standing === 'member');
  return !heir || isAwaited || seatOf(roster, hostId) ? hostId : heir.uid;
}

/** One change to a session. Edit `session`; what follows from the roster is worked out afterwards. */
export class SessionChange {
  readonly now = Timestamp.now();

  constructor(
    readonly id: string,
    readonly session: StoredSession,
    readonly transaction: Transaction,
  ) {}

  log(
    type: SessionEvent['type'],
    actorId: string,
    payload?: SessionEvent['payload'],
  ) {
    this.transaction.create(
      sessionPart(this.id, 'events'),
      newEvent(this.id, type, actorId, payload),
    );
  }

  /** Seats a connection. It takes over from an earlier one of the same user. */
  seat(joinId: string, seat: Omit<Seat, 'order' | 'rank'>) {
    const { session } = this;
    const earlier = seatOf(session.roster, seat.uid);
    if (earlier) {
      delete session.roster[earlier.joinId];
      this.stopScreenOf(seat.uid);
    }
    const order = ++session.joinCount;
    session.roster[joinId] = { ...seat, order, rank: earlier?.rank ?? order };
    this.transaction.set(sessionPart(this.id, 'heartbeats', joinId), {
      at: this.now,
    });
  }

  unseat(joinId: string, reason: LeaveReason) {
    const { uid, standing } = this.session.roster[joinId];
    delete this.session.roster[joinId];
    if (standing === 'recorder') {
      return;
    }
    this.stopScreenOf(uid);
    if (this.session.freeze?.byId === uid) {
      this.unfreeze(uid);
    }
    this.transaction.update(sessionPart(this.id, 'participants', uid), {
      leftAt: this.now,
    });
    this.log('leave', uid, { reason });
  }

  stopScreenOf(uid: string) {
    if (this.session.screenId === uid) {
      this.session.screenId = null;
      this.log('screen_share', uid, { active: false });
    }
  }

  unfreeze(actorId: string) {
    if (this.session.freeze) {
      this.log('unfreeze', actorId, { freezeId: this.session.freeze.id });
      this.session.freeze = null;
    }
  }

  end() {
    Object.keys(this.session.roster).forEach(joinId =>
      this.unseat(joinId, 'ended'),
    );
    this.session.state = 'ended';
    this.session.endedAt ??= this.now;
  }

  /** Derives the state, the host and the presenter from the roster. */
  settle() {
    const { session } = this;
    const people = peopleOf(session.roster);
    const members = people.filter(seat => seat.standing === 'member');
    if (session.state === 'waiting' && people.length > 0) {
      session.state = 'live';
      session.startedAt = this.now;
    } else if (session.state === 'live' && people.length === 0) {
      this.end();
    }

    session.presentIds = people.map(seat => seat.uid);
    session.attendeeIds = [
      ...new Set([...session.attendeeIds, ...session.presentIds]),
    ];
    if (people.length > 0) {
      session.memberIds = [
        ...new Set([
          ...session.memberIds,
          session.hostId,
          ...members.map(seat => seat.uid),
        ]),
      ];
    }
    session.hostId = rightfulHost(session);
    const guestsAlone = people.length > 0 && members.length === 0;
    session.guestsAloneSince = guestsAlone
      ? (session.guestsAloneSince ?? this.now)
      : null;

    const presenterId = pickPresenter(session);
    if (presenterId && presenterId !== session.presenterId) {
      this.log('presenter', presenterId);
    }
    session.presenterId = presenterId;
  }
}

// Of two transactions on one session, one would be aborted and wait a second or more.
const inTurn = createKeyedQueue();

/** Every change to a session's roster, view or state goes through here, in a transaction. */
export async function changeSession(
  sessionId: string,
  edit: (change: SessionChange) => void | Promise<void>,
) {
  const { before, after } = await inTurn(sessionId, () =>
    db().runTransaction(async transaction => {
      const snapshot = await transaction.get(sessionRef(sessionId));
      const change = new SessionChange(
        sessionId,
        sessionIn(snapshot),
        transaction,
      );
      await edit(change);
      change.settle();
      const original = sessionIn(snapshot);
      if (!isDeepStrictEqual(original, change.session)) {
        transaction.set(snapshot.ref, change.session);
      }
      return { before: original, after: change.session };
    }),
  );
  if (before.freeze && before.freeze.id !== after.freeze?.id) {
    await clearFrozenLayer(sessionId, before.freeze.id);
  }
  return after;
}
