import { FILE_GONE } from '../../core/media/model';
import { Problem } from './errors';

/** Counts as the server being out of reach, which is worth another try. */
export const transferBroken = (cause?: unknown) =>
  Object.assign(new Error('The transfer broke off.', { cause }), {
    code: 'unavailable',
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
