import { createHash } from 'node:crypto';
import {
  getFirestore,
  type Query,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import type { QuerySpec } from '../../core/query';

const PAGE_SIZE = 200;

export const db = () => getFirestore();

/** A document id for a secret or an address, which must not be stored as it is. */
export const hashedId = (text: string) =>
  createHash('sha256').update(text).digest('hex');

export function buildQuery({
  path,
  group,
  where = [],
  orderBy,
}: QuerySpec): Query {
  const source: Query = group
    ? db().collectionGroup(path)
    : db().collection(path);
  const filtered = where.reduce(
    (query, filter) => query.where(...filter),
    source,
  );
  return orderBy ? filtered.orderBy(...orderBy) : filtered;
}

/** Reads a result of any size in bounded memory. */
export async function* pagesOf(
  spec: QuerySpec,
): AsyncGenerator<QueryDocumentSnapshot[]> {
  const first = buildQuery(spec).limit(PAGE_SIZE);
  let page = (await first.get()).docs;
  while (page.length > 0) {
    yield page;
    page =
      page.length < PAGE_SIZE
        ? []
        : (await first.startAfter(page[PAGE_SIZE - 1]).get()).docs;
  }
}

export async function deleteAll(spec: QuerySpec) {
  for await (const page of pagesOf(spec)) {
    await page
      .reduce((batch, { ref }) => batch.delete(ref), db().batch())
      .commit();
  }
}
