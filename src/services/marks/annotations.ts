import {
  limit,
  onSnapshot,
  serverTimestamp,
  setDoc,
  updateDoc,
  type DocumentSnapshot,
  type QuerySnapshot,
} from 'firebase/firestore';
import { queries } from '../../../core/calls/queries';
import type { Unsubscribe, WithId } from '../../../core/fields';
import { MAX_MARKS } from '../../../core/marks/limits';
import {
  layerOf,
  pointsField,
  type Annotation,
  type Mark,
} from '../../../core/marks/model';
import {
  buildQuery,
  dataOf,
  docAt,
  readWhenOnline,
  watchDocument,
  type OnError,
} from '../documents';

/** Server stamps can be a little out of order, so each window reaches back this far. */
const OVERLAP_MS = 5000;
/** The window moves on once it holds this many changes that it no longer needs. */
const STALE_LIMIT = 8;

const markAt = (sessionId: string, id: string) =>
  docAt(`sessions/${sessionId}/annotations/${id}`);

export function saveMark(sessionId: string, { id, ...mark }: Mark) {
  const now = serverTimestamp();
  const annotation: Annotation<typeof now> = {
    ...mark,
    sessionId,
    layer: layerOf(mark),
    createdAt: now,
    changedAt: now,
    deleted: false,
    deletedAt: null,
  };
  return setDoc(markAt(sessionId, id), annotation);
}

/** A mark as the server has it, once the server can be reached. */
export const readMark = (sessionId: string, id: string) =>
  new Promise<WithId<Annotation> | null>((resolve, reject) => {
    const stop = watchDocument<Annotation>(
      markAt(sessionId, id).path,
      found => {
        stop();
        resolve(found);
      },
      reject,
      { fresh: true },
    );
  });

export const deleteOwnMark = (sessionId: string, id: string) =>
  updateDoc(markAt(sessionId, id), {
    deleted: true,
    deletedAt: serverTimestamp(),
    changedAt: serverTimestamp(),
  });

// Rules cannot check the type of each point.
const readMarks = (docs: DocumentSnapshot[]) =>
  docs
    .map(dataOf<Annotation>)
    .filter(mark => mark.deleted || pointsField.safeParse(mark.points).success);

const confirmedIn = (snapshot: QuerySnapshot) =>
  readMarks(
    snapshot
      .docChanges()
      .filter(
        ({ type, doc }) => type !== 'removed' && !doc.metadata.hasPendingWrites,
      )
      .map(({ doc }) => doc),
  );

/**
 * Reads the standing marks once, and then watches a moving window of recent changes,
 * so that a new mark costs the same however many there are.
 */
export function watchMarks(
  sessionId: string,
  since: number,
  onMarks: (marks: WithId<Annotation>[]) => void,
  onError: OnError,
): Unsubscribe {
  let stop: Unsubscribe;

  function watchChanges(from: number) {
    stop();
    stop = onSnapshot(
      buildQuery(
        queries.marksChangedSince(sessionId, new Date(from - OVERLAP_MS)),
      ),
      snapshot => {
        onMarks(confirmedIn(snapshot));
        const times = (field: keyof Annotation): number[] =>
          snapshot.docs.flatMap(doc => doc.get(field)?.toMillis() ?? []);
        // Not by `changedAt`: one's own deletion shows here before the changes that precede it.
        const newest = Math.max(...times('createdAt'));
        if (
          !snapshot.metadata.fromCache &&
          times('changedAt').filter(time => time < newest - OVERLAP_MS)
            .length >= STALE_LIMIT
        ) {
          watchChanges(newest);
        }
      },
      onError,
    );
  }

  stop = readWhenOnline(
    buildQuery(queries.standingMarks(sessionId), limit(MAX_MARKS)),
    docs => {
      onMarks(readMarks(docs).reverse());
      watchChanges(since);
    },
    onError,
  );
  return () => stop();
}
