import type { Timestamp } from 'firebase-admin/firestore';
import {
  GUESTS_ALONE_LIMIT_MS,
  GUESTS_EARLY_LIMIT_MS,
  SILENCE_LIMIT_MS,
  UNUSED_LIMIT_MS,
} from '../../core/calls/limits';
import { queries } from '../../core/calls/queries';
import type { QuerySpec } from '../../core/query';
import { unfinishedRecordings } from '../../core/recording/model';
import { removeSignIn } from '../accounts/users';
import { logFailure } from '../shared/errors';
import { db, pagesOf } from '../shared/firestore';
import { changeSession, rightfulHost } from './change';
import { inviteRef, readInvite, retireInvite } from './invites';
import { clearFrozenLayer } from './marks';
import {
  sessionIn,
  sessionPart,
  sessionRef,
  type StoredSession,
} from './sessions';

/** Needed only while a call runs or is being recorded. */
const SHORT_LIVED = [
  'keyframes',
  'stills',
  'freezes',
  'signals',
  'heartbeats',
  'guests',
];

const olderThan = (time: Timestamp | null, limitMs: number) =>
  !!time && Date.now() - time.toMillis() > limitMs;

function guestsHaveWaited({
  guestsAloneSince,
  memberIds,
  attendeeIds,
}: StoredSession) {
  const memberCame = memberIds.some(uid => attendeeIds.includes(uid));
  return olderThan(
    guestsAloneSince,
    memberCame ? GUESTS_ALONE_LIMIT_MS : GUESTS_EARLY_LIMIT_MS,
  );
}

async function tendLive(sessionId: string, session: StoredSession) {
  const heartbeats = await db().getAll(
    ...Object.keys(session.roster).map(joinId =>
      sessionPart(sessionId, 'heartbeats', joinId),
    ),
  );
  const silent = heartbeats.filter(heartbeat =>
    olderThan(heartbeat.get('at'), SILENCE_LIMIT_MS),
  );
  if (
    silent.length === 0 &&
    !guestsHaveWaited(session) &&
    rightfulHost(session) === session.hostId
  ) {
    return;
  }
  await changeSession(sessionId, change => {
    silent
      .filter(({ id }) => id in change.session.roster)
      .forEach(({ id }) => change.unseat(id, 'lost'));
    if (guestsHaveWaited(change.session)) {
      change.end();
    }
  });
}

const expire = (sessionId: string) =>
  changeSession(sessionId, change => {
    if (change.session.state === 'waiting') {
      change.end();
    }
  });

async function cleanUp(sessionId: string, session: StoredSession) {
  if (unfinishedRecordings(session).length > 0) {
    return;
  }
  for await (const guests of pagesOf({
    path: `sessions/${sessionId}/guests`,
  })) {
    for (const guest of guests) {
      await removeSignIn(guest.id);
    }
  }
  await clearFrozenLayer(sessionId);
  await Promise.all(
    SHORT_LIVED.map(name =>
      db().recursiveDelete(sessionRef(sessionId).collection(name)),
    ),
  );
  await db().runTransaction(async transaction => {
    const invite = await readInvite(transaction, sessionId);
    if (invite) {
      retireInvite(transaction, invite);
      transaction.delete(inviteRef(sessionId));
    }
    transaction.update(sessionRef(sessionId), { cleanedUp: true });
  });
}

async function forEachSession(
  spec: QuerySpec,
  tend: (id: string, session: StoredSession) => Promise<unknown>,
) {
  for await (const page of pagesOf(spec)) {
    await Promise.all(
      page.map(stored =>
        tend(stored.id, sessionIn(stored)).catch(
          logFailure('A call could not be swept', { sessionId: stored.id }),
        ),
      ),
    );
  }
}

export async function sweepCalls() {
  await forEachSession(queries.live(), tendLive);
  await forEachSession(
    queries.unusedSince(new Date(Date.now() - UNUSED_LIMIT_MS)),
    expire,
  );
  await forEachSession(queries.awaitingCleanUp(), cleanUp);
}
