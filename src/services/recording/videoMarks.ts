import {
  deleteDoc,
  limit,
  onSnapshot,
  serverTimestamp,
  setDoc,
} from 'firebase/firestore';
import type { WithId } from '../../../core/fields';
import { MAX_MARKS } from '../../../core/marks/limits';
import type { Drawing } from '../../../core/marks/model';
import type {
  CallMoment,
  Timeline,
  VideoMark,
} from '../../../core/recording/model';
import { queries } from '../../../core/recording/queries';
import { currentUid } from '../account/session';
import {
  buildQuery,
  dataOf,
  docAt,
  watchDocument,
  type OnError,
} from '../documents';
import { askRecording } from './recordings';

const markAt = (mediaId: string, id: string) =>
  docAt(`media/${mediaId}/marks/${id}`);

/** Only a recording has any. */
export const watchCallMoments = (
  mediaId: string,
  onChange: (moments: CallMoment[]) => void,
  onError: OnError,
) =>
  watchDocument<Timeline>(
    `media/${mediaId}/timeline/call`,
    timeline => onChange(timeline?.moments ?? []),
    onError,
  );

export const watchVideoMarks = (
  mediaId: string,
  onChange: (marks: WithId<VideoMark>[]) => void,
  onError: OnError,
) =>
  onSnapshot(
    buildQuery(queries.marksOnVideo(mediaId), limit(MAX_MARKS)),
    snapshot => onChange(snapshot.docs.map(dataOf<VideoMark>)),
    onError,
  );

export function saveVideoMark(
  mediaId: string,
  { id, ...drawing }: Drawing,
  atMs: number,
) {
  const mark: VideoMark<unknown> = {
    ...drawing,
    authorId: currentUid(),
    atMs,
    createdAt: serverTimestamp(),
  };
  return setDoc(markAt(mediaId, id), mark);
}

/** Only the server may delete another's. */
export function eraseVideoMarks(mediaId: string, marks: WithId<VideoMark>[]) {
  const own = marks.filter(({ authorId }) => authorId === currentUid());
  const markIds = marks.filter(mark => !own.includes(mark)).map(({ id }) => id);
  return Promise.all([
    ...own.map(({ id }) => deleteDoc(markAt(mediaId, id))),
    markIds.length > 0 && askRecording('eraseMarks', { mediaId, markIds }),
  ]);
}
