import { FILE_GONE } from '../../core/media/model';
import type { Transfer } from '../types/files';
import { Problem } from './errors';

export const ANSWER_LIMIT_MS = 30_000;
export const STANDSTILL_LIMIT_MS = 60_000;

/** Counts as the server being out of reach, which is worth another try. */
export const transferBroken = (cause?: unknown) =>
  Object.assign(new Error('The transfer broke off.', { cause }), {
    code: 'unavailable',
  });

/** Gives up on a wait that has no time limit of its own. */
export const answeredInTime = <T>(request: Promise<T>) =>
  new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => reject(transferBroken()), ANSWER_LIMIT_MS);
    void request.then(resolve, reject).then(() => clearTimeout(timer));
  });

/** A connection can die without an error, so a transfer that stops moving is broken off. */
export function whileMoving<T>(
  run: (watched: Transfer) => Promise<T>,
  { onProgress, signal }: Transfer = {},
) {
  const controller = new AbortController();
  const breakOff = () => controller.abort();
  let timer = setTimeout(breakOff, STANDSTILL_LIMIT_MS);
  signal?.addEventListener('abort', breakOff);
  if (signal?.aborted) {
    breakOff();
  }
  return run({
    signal: controller.signal,
    onProgress(fraction) {
      clearTimeout(timer);
      timer = setTimeout(breakOff, STANDSTILL_LIMIT_MS);
      onProgress?.(fraction);
    },
  }).finally(() => clearTimeout(timer));
}

/** Throws unless the store's answer was a success. */
export function checkStoreStatus(status: number) {
  if (status === 0 || status === 429 || status >= 500) {
    throw transferBroken(status);
  }
  if (status >= 300) {
    throw new Problem(
      status === 404
        ? FILE_GONE
        : `The file store refused the request (${status}). Try again.`,
    );
  }
}
