import {
  onSnapshot,
  type DocumentReference,
  type DocumentSnapshot,
  type Query,
  type QuerySnapshot,
} from 'firebase/firestore';
import type { Unsubscribe } from '../../core/fields';
import { deferred } from '../../core/serial';

type SnapshotOf<Target> = Target extends Query
  ? QuerySnapshot
  : DocumentSnapshot;

const unanswered = new Set<Promise<void>>();

/** Settles once each listener that is open now has heard from the server, or has stopped. */
export const waitForFirstAnswers = () => Promise.all([...unanswered]);

/** `onSnapshot` that also tells when the server confirms what the library remembered. */
export function listenTo<Target extends Query | DocumentReference>(
  target: Target,
  onNext: (snapshot: SnapshotOf<Target>) => void,
  onError: (error: unknown) => void,
): Unsubscribe {
  const answer = deferred();
  unanswered.add(answer.promise);
  void answer.promise.then(() => unanswered.delete(answer.promise));
  const stop = onSnapshot(
    target as Query,
    { includeMetadataChanges: true },
    snapshot => {
      if (!snapshot.metadata.fromCache) {
        answer.resolve();
      }
      onNext(snapshot as SnapshotOf<Target>);
    },
    error => {
      answer.resolve();
      onError(error);
    },
  );
  return () => {
    answer.resolve();
    stop();
  };
}
