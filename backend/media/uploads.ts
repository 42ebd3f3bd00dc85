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
import type { ItemDraft } from './items';

/** Long enough for a large file on a weak link, and then for every attempt at its check. */
const KEPT_FOR_MS = 6 * 60 * 60_000;

export interface StoredUpload extends UploadStatus {
  ownerId: string;
  draft: Omit<ItemDraft, 'kind' | 'mime'>;
  /** Where the latest attempt's bytes go. Nothing is ever served from there. */
  quarantineKey: string;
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

/** Moves an attempt on, unless it is over or another has replaced it. Says whether it did. */
export async function advance(
  transaction: Transaction,
  { id, quarantineKey }: Attempt,
  state: UploadStatus['state'],
  problem: string | null = null,
) {
  const upload = await findUpload(id, transaction);
  const current = upload?.quarantineKey === quarantineKey && isOpen(upload);
  if (current) {
    transaction.update(uploadRef(id), {
      state,
      problem,
      expiresAt: newExpiry(),
    });
  }
  return current;
}

async function emptyQuarantines(
  blobs: BlobStore,
  spec: QuerySpec,
  settle: (record: DocumentReference) => Promise<unknown>,
) {
  for await (const page of pagesOf(spec)) {
    await Promise.all(
      page.map(async ({ id, ref }) => {
        await blobs.removeFolder(quarantineOf(id));
        await settle(ref);
      }),
    );
  }
}

/** Leaves of each record only what the sweep needs. */
export const cancelUploadsOf = (blobs: BlobStore, uid: string) =>
  emptyQuarantines(blobs, queries.uploadsBy(uid), record =>
    record.set({ state: 'cancelled', expiresAt: newExpiry() }),
  );

/** A record outlasts its grant, so this also finds bytes that were sent after a cancellation. */
export const sweepUploads = (blobs: BlobStore) =>
  emptyQuarantines(blobs, queries.lapsedUploads(new Date()), record =>
    record.delete(),
  );
