// An upload's record and its quarantine, from the grant until the check or the sweep.
import {
  Timestamp,
  type DocumentReference,
  type Transaction,
} from 'firebase-admin/firestore';
import type { UploadStatus } from '../../core/media/model';
import { queries } from '../../core/media/queries';
import type { QuerySpec } from '../../core/query';
import { db, pagesOf } from '../shared/firestore';
import type { BlobStore } from './blobs';
import { removeUnpublished, type ItemDraft } from './items';

/** Long enough for a large file on a weak link, and then for every attempt at its check. */
export const KEPT_FOR_MS = 6 * 60 * 60_000;

export interface StoredUpload extends UploadStatus {
  ownerId: string;
  draft: Omit<ItemDraft, 'kind' | 'mime'>;
  /** Where the latest attempt's bytes go. Nothing is ever served from there. */
  quarantineKey: string;
  /** How often the check of that attempt has begun. */
  checks?: number;
  expiresAt: Timestamp;
}

export const uploadRef = (id: string) => db().doc(`uploads/${id}`);
export const quarantineOf = (id: string) => `quarantine/${id}/`;
export const newExpiry = () => Timestamp.fromMillis(Date.now() + KEPT_FOR_MS);

export const findUpload = async (id: string, transaction?: Transaction) =>
  (await (transaction?.get(uploadRef(id)) ?? uploadRef(id).get())).data() as
    StoredUpload | undefined;

export const isOpen = ({ state }: UploadStatus) =>
  state === 'waiting' || state === 'processing';

/** One attempt at an upload. */
export interface Attempt {
  id: string;
  quarantineKey: string;
}

/** An attempt's record, unless the attempt is over or another has replaced it. */
async function findCurrent(
  transaction: Transaction,
  { id, quarantineKey }: Attempt,
) {
  const upload = await findUpload(id, transaction);
  return upload?.quarantineKey === quarantineKey && isOpen(upload)
    ? upload
    : null;
}

/** Moves an attempt on if it is current. Says whether it did. */
export async function advance(
  transaction: Transaction,
  attempt: Attempt,
  state: UploadStatus['state'],
  problem: string | null = null,
) {
  const current = !!(await findCurrent(transaction, attempt));
  if (current) {
    transaction.update(uploadRef(attempt.id), {
      state,
      problem,
      expiresAt: newExpiry(),
    });
  }
  return current;
}

/** Notes that a check begins, after which no attempt replaces this one. Gives null if none is needed. */
export const countCheck = (attempt: Attempt) =>
  db().runTransaction(async transaction => {
    const upload = await findCurrent(transaction, attempt);
    if (!upload) {
      return null;
    }
    const checks = (upload.checks ?? 0) + 1;
    transaction.update(uploadRef(attempt.id), {
      state: 'processing',
      checks,
      expiresAt: newExpiry(),
    });
    return { ...upload, checks };
  });

export const hasArrived = async (
  blobs: BlobStore,
  { id, quarantineKey }: Attempt,
) =>
  (await blobs.list(quarantineOf(id))).some(({ key }) => key === quarantineKey);

/** Removes all of an upload's bytes but those of its item. */
export const clearLeftovers = (blobs: BlobStore, id: string) =>
  Promise.all([
    blobs.removeFolder(quarantineOf(id)),
    removeUnpublished(blobs, id),
  ]);

async function clearUploads(
  blobs: BlobStore,
  spec: QuerySpec,
  settle: (record: DocumentReference) => Promise<unknown>,
) {
  for await (const page of pagesOf(spec)) {
    await Promise.all(
      page.map(async ({ id, ref }) => {
        await clearLeftovers(blobs, id);
        await settle(ref);
      }),
    );
  }
}

/** Leaves of each record only what the sweep needs. */
export const cancelUploadsOf = (blobs: BlobStore, uid: string) =>
  clearUploads(blobs, queries.uploadsBy(uid), record =>
    record.set({ state: 'cancelled', expiresAt: newExpiry() }),
  );

/** A record outlasts its grant, so this also finds bytes that were sent after a cancellation. */
export const sweepUploads = (blobs: BlobStore) =>
  clearUploads(blobs, queries.lapsedUploads(new Date()), record =>
    record.delete(),
  );
