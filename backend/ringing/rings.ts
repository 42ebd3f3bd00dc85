import { Timestamp, type DocumentReference } from 'firebase-admin/firestore';
import type { Invite } from '../../core/calls/invite';
import type { RingingApi } from '../../core/ringing/api';
import { RING_MS } from '../../core/ringing/limits';
import {
  isOnline,
  presencePath,
  ringPath,
  type Ring,
  type RingState,
} from '../../core/ringing/model';
import { queries } from '../../core/ringing/queries';
import { readUser } from '../accounts/users';
import { changeSession } from '../calls/change';
import { inviteRef } from '../calls/invites';
import { readSession, type StoredSession } from '../calls/sessions';
import { checkEntry } from '../calls/visitor';
import { composeMail } from '../delivery/mail';
import type { Ports } from '../ports';
import type { Member } from '../shared/caller';
import type { Handlers } from '../shared/domain';
import { logFailure, missing, notNow } from '../shared/errors';
import { db, pagesOf } from '../shared/firestore';
import { hourly, limitRate } from '../shared/rateLimit';
import { checkInviter } from './inviter';
import { memberLetter } from './letters';

type StoredRing = Ring<Timestamp>;

const RINGS_PER_CALLER = 120;
const RINGS_PER_PAIR = 20;
const KEPT_MS = 30 * 24 * 60 * 60_000;
/** The caller's app hangs up by its own estimate of this clock. */
const CLOCK_SLACK_MS = 3000;

const ringRef = (orgId: string, sessionId: string, toId: string) =>
  db().doc(ringPath(orgId, sessionId, toId));

/** Mails the link once for each member and call. A failure leaves the ring as it is. */
async function mailLink(ring: StoredRing, ports: Ports) {
  const { orgId, sessionId, fromId, toId } = ring;
  try {
    const [session, invite, from, to] = await Promise.all([
      readSession(sessionId),
      inviteRef(sessionId).get(),
      readUser(fromId),
      readUser(toId),
    ]);
    if (ring.mailed || session.state === 'ended' || !from || !to?.active) {
      return;
    }
    const summons = {
      appUrl: ports.appUrl(),
      invite: invite.data() as Invite,
      callerName: from.displayName,
      title: session.title,
    };
    await ports
      .mail()
      .send(composeMail(to.email, memberLetter(summons, sessionId)));
    await ringRef(orgId, sessionId, toId).update({ mailed: true });
  } catch (error) {
    logFailure('A call’s link was not mailed', { sessionId })(error);
  }
}

/** Moves a ring to the state that `decide` gives, if it gives one, and returns the moved ring. */
const moveRing = (
  ref: DocumentReference,
  decide: (ring: StoredRing) => Promise<RingState | null> | RingState | null,
) =>
  db().runTransaction(async transaction => {
    const ring = (await transaction.get(ref)).data() as StoredRing | undefined;
    const state = ring && (await decide(ring));
    if (!ring || !state) {
      return null;
    }
    transaction.update(ref, { state });
    return { ...ring, state };
  });

async function stopRinging(ref: DocumentReference, ports: Ports, by?: Member) {
  const ring = await moveRing(
    ref,
    async ({ state, fromId, toId, sessionId }) => {
      if (state !== 'ringing') {
        return null;
      }
      const session = await readSession(sessionId);
      if (by && by.id !== fromId) {
        checkInviter(session, by);
      }
      // They may have come in by the code meanwhile.
      return session.presentIds.includes(toId) ? 'accepted' : 'missed';
    },
  );
  const missed = ring?.state === 'missed';
  if (
    missed &&
    Date.now() - ring.rungAt.toMillis() >= RING_MS - CLOCK_SLACK_MS
  ) {
    await mailLink(ring, ports);
  }
  return { missed };
}

function checkRingable(session: StoredSession, member: Member) {
  const { id: uid, displayName: name, orgId } = member;
  if (session.presentIds.includes(uid)) {
    throw notNow(`${name} is already in this call.`);
  }
  if (session.barredIds.includes(uid)) {
    throw notNow(`The host removed ${name} from this call.`);
  }
  checkEntry(session, { uid, name, orgId, holdsLink: true });
}

export const ringHandlers = {
  async ring({ sessionId, uid }, caller, ports) {
    const [from, to] = await Promise.all([caller.member(), readUser(uid)]);
    if (!to?.active || to.orgId !== from.orgId || to.id === from.id) {
      throw missing('You can ring only other members of your organisation.');
    }
    const [presence] = await Promise.all([
      db().doc(presencePath(to)).get(),
      limitRate(
        [
          hourly(`rings-by:${from.id}`, RINGS_PER_CALLER),
          hourly(`rings-between:${from.id}:${uid}`, RINGS_PER_PAIR),
        ],
        'You have rung too often in the last hour. Share the link instead.',
      ),
    ]);
    const ref = ringRef(from.orgId, sessionId, uid);
    let started: StoredRing | undefined;
    await changeSession(sessionId, async ({ session, transaction, now }) => {
      started = undefined;
      checkInviter(session, from);
      checkRingable(session, to);
      const earlier = (await transaction.get(ref)).data() as
        StoredRing | undefined;
      if (
        earlier?.state === 'ringing' &&
        now.toMillis() - earlier.rungAt.toMillis() < RING_MS
      ) {
        return;
      }
      started = {
        orgId: from.orgId,
        sessionId,
        fromId: from.id,
        toId: uid,
        partyIds: [from.id, uid],
        state: 'ringing',
        mailed: earlier?.mailed ?? false,
        rungAt: now,
        purgeAt: Timestamp.fromMillis(now.toMillis() + KEPT_MS),
      };
      transaction.set(ref, started);
      session.memberIds = [...new Set([...session.memberIds, uid])];
    });
    if (started && !isOnline(presence.get('seenAt')?.toMillis(), Date.now())) {
      await mailLink(started, ports);
    }
  },

  async hangUp({ sessionId, uid }, caller, ports) {
    const member = await caller.member();
    return stopRinging(ringRef(member.orgId, sessionId, uid), ports, member);
  },

  // An answer that crosses the caller's hanging up still counts.
  async answer({ sessionId, answer }, caller) {
    const { id, orgId } = await caller.member();
    await moveRing(ringRef(orgId, sessionId, id), ({ state }) =>
      state === 'missed' || (state === 'ringing' && answer !== 'dismissed')
        ? answer
        : null,
    );
  },
} satisfies Partial<Handlers<RingingApi>>;

/** Ends the rings whose caller's app did not. */
export async function sweepRings(ports: Ports) {
  for await (const rings of pagesOf(
    queries.overdue(new Date(Date.now() - RING_MS)),
  )) {
    for (const { ref } of rings) {
      await stopRinging(ref, ports).catch(
        logFailure('A ring could not be swept', { path: ref.path }),
      );
    }
  }
}

/** Deletes a member's presence, and every ring from or to them. */
export async function forgetRinging(member: Member) {
  await db().doc(presencePath(member)).delete();
  for await (const rings of pagesOf(queries.recent(member.orgId, member.id))) {
    await Promise.all(rings.map(ring => ring.ref.delete()));
  }
}
