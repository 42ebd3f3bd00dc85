import { getDoc } from 'firebase/firestore';
import { batched } from '../../../core/batched';
import type { Unsubscribe } from '../../../core/fields';
import { GRANT_LIFETIME_MS, MAX_BATCH } from '../../../core/media/limits';
import {
  FILE_GONE,
  type MediaItem,
  type MediaPart,
  type UploadStatus,
} from '../../../core/media/model';
import { createSerialQueue } from '../../../core/serial';
import type { MediaStore } from '../../types/media';
import { Problem } from '../../utils/errors';
import { whileMoving } from '../../utils/transfer';
import { dataOf, docAt, watchDocument } from '../documents';
import { device } from '../environment';
import { askMedia } from './requests';

// A member's uploads share one rate counter, which parallel requests would fight over.
const inTurn = createSerialQueue();

const askGrant = batched(
  MAX_BATCH,
  (wanted: { id: string; part: MediaPart }[]) => askMedia('grant', { wanted }),
);

function untilChecked(id: string, signal?: AbortSignal) {
  let stop: Unsubscribe;
  return new Promise<void>((resolve, reject) => {
    signal?.addEventListener('abort', () => resolve());
    stop = watchDocument<UploadStatus>(
      `uploads/${id}`,
      upload => {
        if (upload?.state === 'ready') {
          resolve();
        } else if (
          upload?.state !== 'processing' &&
          upload?.state !== 'waiting'
        ) {
          reject(new Problem(upload?.problem ?? 'This upload has lapsed.'));
        }
      },
      reject,
      // The library remembers how an earlier attempt ended.
      { fresh: true },
    );
  }).finally(() => stop());
}

/** Files in the operator's store, reached with grants from the media function. */
export const serverStore: MediaStore = {
  async upload({ uri, ...file }, { onProgress, signal, ...meta }) {
    const { id, grant } = await inTurn(() =>
      askMedia('begin', { ...file, ...meta }),
    );
    const unlessCancelled = async <T>(step: () => Promise<T>) => {
      if (signal?.aborted) {
        throw new Problem('The upload was cancelled.');
      }
      return step();
    };
    try {
      if (grant) {
        await unlessCancelled(() =>
          whileMoving(watched => device().files.send(uri, grant, watched), {
            onProgress,
            signal,
          }),
        );
        await unlessCancelled(() => inTurn(() => askMedia('finish', { id })));
      }
      onProgress?.(1);
      await unlessCancelled(() => untilChecked(id, signal));
      return dataOf<MediaItem>(
        await unlessCancelled(() => getDoc(docAt(`media/${id}`))),
      );
    } finally {
      if (signal?.aborted) {
        await serverStore.remove(id);
      }
    }
  },

  async getSignedUrl(id, part = 'original') {
    const askedAt = Date.now();
    const grant = await askGrant({ id, part });
    if (!grant) {
      throw new Problem(FILE_GONE);
    }
    // By this device's clock, which need not agree with the server's.
    return { ...grant, expiresAt: askedAt + GRANT_LIFETIME_MS };
  },

  remove: id => askMedia('remove', { id }),
};
