import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTaskDispatched } from 'firebase-functions/tasks';
import type { Ports } from '../ports';
import { logFailure } from '../shared/errors';
import { db } from '../shared/firestore';
import { download, streamOfFile, type BlobStore } from './blobs';
import { checkFile } from './checks';
import { Unusable } from './checks/checked';
import { findItem, publishItem, removeItem } from './items';
import {
  advance,
  findUpload,
  isOpen,
  quarantineOf,
  type Attempt,
  type StoredUpload,
} from './uploads';

export const CHECK_SECONDS = 1800;
const MAX_TRIES = 3;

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
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

async function checkUpload(
  blobs: BlobStore,
  attempt: Attempt,
  lastTry: boolean,
) {
  const upload = await findUpload(attempt.id);
  if (upload?.quarantineKey !== attempt.quarantineKey || !isOpen(upload)) {
    return;
  }
  let problem: string | undefined;
  try {
    await publishUpload(blobs, attempt, upload);
  } catch (error) {
    if (error instanceof Unusable) {
      problem = error.message;
    } else if (lastTry) {
      logFailure('An upload could not be checked', { id: attempt.id })(error);
      problem = 'The server could not check this file. Try again.';
      // The served copy may have been stored without its document.
      if (!(await findItem(attempt.id))) {
        await removeItem(blobs, attempt.id);
      }
    } else {
      throw error;
    }
  }
  // Cleared before a failure is told, since the owner may try again at once.
  await blobs.removeFolder(quarantineOf(attempt.id));
  if (problem) {
    await db().runTransaction(transaction =>
      advance(transaction, attempt, 'failed', problem),
    );
  }
}

/** Turns a quarantined file into an item, or says why it cannot be one. */
export const checkUploadTask = (ports: Ports) =>
  onTaskDispatched<Attempt>(
    {
      // The temporary folder is memory too.
      memory: '4GiB',
      concurrency: 1,
      timeoutSeconds: CHECK_SECONDS,
      retryConfig: { maxAttempts: MAX_TRIES, minBackoffSeconds: 5 },
    },
    ({ data, retryCount }) =>
      checkUpload(ports.blobs(), data, retryCount + 1 >= MAX_TRIES),
  );
