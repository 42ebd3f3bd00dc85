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
  awaitDocument,
  buildQuery,
  dataOf,
  docAt,
  readWhenOnline,
  type OnError,
} from '../documents';

/** Server stamps can be a little out of order, so each window reaches back this far. */
const OVERLAP_MS = 5000;
/** The window moves on once at least this many of its changes, and half of them, are stale. Each move reads the rest again. */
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

export const readMark = (sessionId: string, id: string) =>
  awaitDocument<Annotation>(markAt(sessionId, id).path);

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
        const stale = times('changedAt').filter(
          time => time < newest - OVERLAP_MS,
        );
        if (
          !snapshot.metadata.fromCache &&
          stale.length >= Math.max(STALE_LIMIT, snapshot.size / 2)
        ) {
          watchChanges(newest);
        }
      },
      onError,
    );
  }

  // With a query for each join, the library builds on no result that it remembers from the last.
  stop = readWhenOnline(
    buildQuery(
      queries.standingMarks(sessionId, new Date(since)),
      limit(MAX_MARKS),
    ),
    docs => {
      onMarks(readMarks(docs).reverse());
      watchChanges(since);
    },
    onError,
  );
  return () => stop();
}
