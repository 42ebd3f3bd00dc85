import {
  limit,
  onSnapshot,
  serverTimestamp,
  setDoc,
  updateDoc,
  writeBatch,
} from 'firebase/firestore';
import { v4 as uuid } from 'uuid';
import type { Invite } from '../../../core/calls/invite';
import type { MediaStatus, Participant } from '../../../core/calls/model';
import { queries } from '../../../core/calls/queries';
import type { WithId } from '../../../core/fields';
import type { CallSeat } from '../../types/call';
import {
  buildQuery,
  dataOf,
  db,
  docAt,
  watchDocument,
  type OnError,
} from '../documents';

/** Six at a time, with room for many comings and goings. */
const MAX_PARTICIPANTS = 200;

export const watchParticipants = (
  sessionId: string,
  onChange: (participants: WithId<Participant>[]) => void,
  onError: OnError,
) =>
  onSnapshot(
    buildQuery(queries.participants(sessionId), limit(MAX_PARTICIPANTS)),
    snapshot => onChange(snapshot.docs.map(dataOf<Participant>)),
    onError,
  );

export const watchInvite = (
  sessionId: string,
  onChange: (invite: Invite | null) => void,
  onError: OnError,
) =>
  watchDocument<Invite>(
    `sessions/${sessionId}/private/invite`,
    onChange,
    onError,
    { fresh: true },
  );

export const sendHeartbeat = ({ sessionId, joinId }: CallSeat) =>
  updateDoc(docAt(`sessions/${sessionId}/heartbeats/${joinId}`), {
    at: serverTimestamp(),
  });

/** The two kinds of event that a person logs for themselves, as a reference and its data. */
const ownEvent = (
  { sessionId, uid }: CallSeat,
  type: 'camera_switch' | 'measure',
  payload: object,
) =>
  [
    docAt(`sessions/${sessionId}/events/${uuid()}`),
    { sessionId, actorId: uid, type, payload, at: serverTimestamp() },
  ] as const;

export const logMeasurement = (seat: CallSeat, measurementMm: number) =>
  setDoc(...ownEvent(seat, 'measure', { measurementMm }));

export function saveStatus(
  seat: CallSeat,
  status: MediaStatus,
  switchedCamera: boolean,
) {
  const batch = writeBatch(db()).update(
    docAt(`sessions/${seat.sessionId}/participants/${seat.uid}`),
    { status },
  );
  if (switchedCamera) {
    batch.set(...ownEvent(seat, 'camera_switch', { camera: status.camera }));
  }
  return batch.commit();
}
