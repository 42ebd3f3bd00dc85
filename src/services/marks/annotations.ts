import {
  getDocFromServer,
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

/** If the server cannot be asked, the mark gets the benefit of the doubt. */
export const isMarkStored = (sessionId: string, id: string) =>
  getDocFromServer(markAt(sessionId, id)).then(
    found => found.exists(),
    () => true,
  );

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
        const times: number[] = snapshot.docs.flatMap(
          doc => doc.get('changedAt')?.toMillis() ?? [],
        );
        const newest = Math.max(...times);
        if (
          !snapshot.metadata.fromCache &&
          times.filter(time => time < newest - OVERLAP_MS).length >= STALE_LIMIT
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
