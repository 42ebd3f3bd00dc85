import {
  collection,
  collectionGroup,
  doc,
  orderBy,
  query,
  runTransaction,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Query,
  type QueryConstraint,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase/firestore';
import type { WithId } from '../../core/fields';
import type { QuerySpec } from '../../core/query';
import { environment } from './environment';
import { listenTo } from './listening';

export type OnError = (error: unknown) => void;

export const db = () => environment().firebase.db;

export const docAt = (path: string) => doc(db(), path);

export function buildQuery(spec: QuerySpec, ...constraints: QueryConstraint[]) {
  return query(
    spec.group ? collectionGroup(db(), spec.path) : collection(db(), spec.path),
    ...(spec.where ?? []).map(filter => where(...filter)),
    ...(spec.orderBy ? [orderBy(...spec.orderBy)] : []),
    ...constraints,
  );
}

/** Fails at once when offline, where a plain write would wait unseen and go out later. */
export const writeNow = <T>(
  write: (transaction: Transaction) => T | Promise<T>,
) =>
  runTransaction(db(), async transaction => write(transaction), {
    maxAttempts: 1,
  });

function withMillis(value: unknown): unknown {
  if (value instanceof Timestamp) {
    return value.toMillis();
  }
  if (Array.isArray(value)) {
    return value.map(withMillis);
  }
  if (value && Object.getPrototypeOf(value) === Object.prototype) {
    return Object.fromEntries(
      Object.entries(value).map(([name, field]) => [name, withMillis(field)]),
    );
  }
  return value;
}

/** A document as plain data, with its id, and times in milliseconds. */
export const dataOf = <T>(snapshot: DocumentSnapshot) =>
  withMillis({
    ...snapshot.data({ serverTimestamps: 'estimate' }),
    id: snapshot.id,
  }) as WithId<T>;

/** Reads a query once, as soon as the server can be reached. What the library remembers may have changed since. */
export function readWhenOnline(
  wanted: Query,
  onRead: (docs: QueryDocumentSnapshot[]) => void,
  onError: OnError,
) {
  const stop = listenTo(
    wanted,
    ({ docs, metadata }) => {
      if (!metadata.fromCache) {
        stop();
        onRead(docs);
      }
    },
    onError,
  );
  return stop;
}

/**
 * Gives null only once the server has said that the document does not exist.
 * With `fresh`, it gives nothing that the library merely remembers.
 */
export function watchDocument<T>(
  path: string,
  onChange: (data: WithId<T> | null) => void,
  onError: OnError,
  { fresh = false } = {},
) {
  return listenTo(
    docAt(path),
    snapshot => {
      if ((snapshot.exists() && !fresh) || !snapshot.metadata.fromCache) {
        onChange(snapshot.exists() ? dataOf<T>(snapshot) : null);
      }
    },
    onError,
  );
}

/** A document as the server has it, once the server can be reached and `isAwaited` holds. */
export const awaitDocument = <T>(
  path: string,
  isAwaited = (_: T | null) => true,
) =>
  new Promise<WithId<T> | null>((resolve, reject) => {
    const stop = watchDocument<T>(
      path,
      found => {
        if (isAwaited(found)) {
          stop();
          resolve(found);
        }
      },
      reject,
      { fresh: true },
    );
  });
