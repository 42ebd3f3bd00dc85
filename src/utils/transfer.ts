import { FILE_GONE } from '../../core/media/model';
import { Problem } from './errors';

export const ANSWER_LIMIT_MS = 30_000;

/** Counts as the server being out of reach, which is worth another try. */
export const transferBroken = (cause?: unknown) =>
  Object.assign(new Error('The transfer broke off.', { cause }), {
    code: 'unavailable',
  });

/** Firestore sets a transaction's requests no time limit, so a lost one would never fail. */
export const answeredInTime = <T>(request: Promise<T>) =>
  new Promise<T>((resolve, reject) => {
    const timer = setTimeout(() => reject(transferBroken()), ANSWER_LIMIT_MS);
    void request.then(resolve, reject).then(() => clearTimeout(timer));
  });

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
