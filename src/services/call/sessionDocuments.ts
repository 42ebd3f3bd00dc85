import {
  limit,
  onSnapshot,
  serverTimestamp,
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
  );

export const sendHeartbeat = ({ sessionId, joinId }: CallSeat) =>
  updateDoc(docAt(`sessions/${sessionId}/heartbeats/${joinId}`), {
    at: serverTimestamp(),
  });

export function saveStatus(
  { sessionId, uid }: CallSeat,
  status: MediaStatus,
  switchedCamera: boolean,
) {
  const batch = writeBatch(db()).update(
    docAt(`sessions/${sessionId}/participants/${uid}`),
    { status },
  );
  if (switchedCamera) {
    batch.set(docAt(`sessions/${sessionId}/events/${uuid()}`), {
      sessionId,
      actorId: uid,
      type: 'camera_switch',
      payload: { camera: status.camera },
      at: serverTimestamp(),
    });
  }
  return batch.commit();
}
