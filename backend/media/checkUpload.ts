import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTaskDispatched } from 'firebase-functions/tasks';
import type { Ports } from '../ports';
import { db } from '../shared/firestore';
import { retriedFor } from '../shared/retries';
import { download, streamOfFile, type BlobStore } from './blobs';
import { checkFile } from './checks';
import { Unusable } from './checks/checked';
import { publishItem } from './items';
import {
  advance,
  clearLeftovers,
  countCheck,
  findUpload,
  hasArrived,
  isOpen,
  KEPT_FOR_MS,
  type Attempt,
  type StoredUpload,
} from './uploads';

export const CHECK_SECONDS = 1800;
/** Of one attempt. A file can be what crashes its check. */
const MAX_CHECKS = 3;
const NOT_CHECKED = 'The server could not check this file. Try again.';

/** Gives the problem, if the file has one. */
async function publishUpload(
  blobs: BlobStore,
  attempt: Attempt,
  { draft }: StoredUpload,
) {
  const folder = await mkdtemp(join(tmpdir(), 'upload-'));
  try {
    const received = join(folder, 'received');
    await download(blobs, attempt.quarantineKey, received);
    const { path, poster, ...facts } = await checkFile(received, draft.name);
    await publishItem(
      blobs,
      { ...draft, ...facts },
      { original: await streamOfFile(path), poster },
      transaction => advance(transaction, attempt, 'ready'),
    );
    return null;
  } catch (error) {
    if (error instanceof Unusable) {
      return error.message;
    }
    throw error;
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

/** Safe to repeat, wherever an earlier run broke off. */
async function checkUpload(blobs: BlobStore, attempt: Attempt) {
  // Asked first, so that a store that is down uses up no check.
  const arrived = await hasArrived(blobs, attempt);
  const upload = await countCheck(attempt);
  const problem =
    upload &&
    (arrived && upload.checks <= MAX_CHECKS
      ? await publishUpload(blobs, attempt, upload)
      : NOT_CHECKED);
  const latest = await findUpload(attempt.id);
  if (
    latest &&
    isOpen(latest) &&
    latest.quarantineKey !== attempt.quarantineKey
  ) {
    return;
  }
  // Cleared before a failure is told, since the owner may try again at once.
  await clearLeftovers(blobs, attempt.id);
  if (problem) {
    await db().runTransaction(transaction =>
      advance(transaction, attempt, 'failed', problem),
    );
  }
}

/** Turns a quarantined file into an item, or says why it cannot be one. */
export const checkUploadTask = (ports: Pick<Ports, 'blobs'>) =>
  onTaskDispatched<Attempt>(
    {
      // The temporary folder is memory too.
      memory: '4GiB',
      concurrency: 1,
      timeoutSeconds: CHECK_SECONDS,
      retryConfig: retriedFor(KEPT_FOR_MS),
    },
    ({ data }) => checkUpload(ports.blobs(), data),
  );
