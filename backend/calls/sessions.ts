import { randomUUID } from 'node:crypto';
import {
  FieldValue,
  Timestamp,
  type DocumentSnapshot,
} from 'firebase-admin/firestore';
import { CODE_NOT_VALID } from '../../core/calls/invite';
import type {
  Participant,
  Session,
  SessionEvent,
} from '../../core/calls/model';
import { queries } from '../../core/calls/queries';
import type { Member } from '../shared/caller';
import { missing } from '../shared/errors';
import { buildQuery, db } from '../shared/firestore';

export type StoredSession = Session<Timestamp>;

export const sessionRef = (sessionId: string) =>
  db().doc(`sessions/${sessionId}`);

/** A document under a session. */
export const sessionPart = (
  sessionId: string,
  collection: string,
  id: string = randomUUID(),
) => sessionRef(sessionId).collection(collection).doc(id);

export function sessionIn(snapshot: DocumentSnapshot) {
  if (!snapshot.exists) {
    throw missing(CODE_NOT_VALID);
  }
  return snapshot.data() as StoredSession;
}

export const findSession = async (sessionId: string) =>
  (await sessionRef(sessionId).get()).data() as StoredSession | undefined;

export const readSession = async (sessionId: string) =>
  sessionIn(await sessionRef(sessionId).get());

export async function presentParticipants(sessionId: string) {
  const { docs } = await buildQuery(
    queries.presentParticipants(sessionId),
  ).get();
  return docs.map(doc => ({
    ...(doc.data() as Participant),
    id: doc.id,
    joinedAt: doc.get('joinedAt').toMillis(),
  }));
}

export const newSession = (
  sessionId: string,
  kind: Session['kind'],
  host: Pick<Member, 'id' | 'orgId'>,
): StoredSession => ({
  orgId: host.orgId,
  hostId: host.id,
  kind,
  state: 'waiting',
  title: '',
  roomName: `${kind}-${sessionId}`,
  startedAt: Timestamp.now(),
  endedAt: null,
  locked: false,
  roster: {},
  joinCount: 0,
  presentIds: [],
  attendeeIds: [],
  memberIds: [],
  barredIds: [],
  inviteVersion: 1,
  chosenId: null,
  screenId: null,
  presenterId: null,
  freeze: null,
  guestsAloneSince: null,
  snapshotCount: 0,
  recordingCount: 0,
  recordings: [],
  cleanedUp: false,
  counted: false,
});

export const newEvent = (
  sessionId: string,
  type: SessionEvent['type'],
  actorId: string,
  payload: SessionEvent['payload'] = {},
): SessionEvent<FieldValue> => ({
  sessionId,
  type,
  actorId,
  payload,
  at: FieldValue.serverTimestamp(),
});

/** A session as the app holds it, with times in milliseconds. */
export const plainSession = (session: StoredSession): Session => ({
  ...session,
  startedAt: session.startedAt.toMillis(),
  endedAt: session.endedAt?.toMillis() ?? null,
  guestsAloneSince: session.guestsAloneSince?.toMillis() ?? null,
});
