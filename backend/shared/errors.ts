import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';

// The app shows these messages as they are, so write them for users.
export const invalid = (message: string) =>
  new HttpsError('invalid-argument', message);
export const forbidden = (message: string) =>
  new HttpsError('permission-denied', message);
export const missing = (message: string) =>
  new HttpsError('not-found', message);
export const notNow = (message: string) =>
  new HttpsError('failed-precondition', message);
export const tooMany = (message: string) =>
  new HttpsError('resource-exhausted', message);

export const logFailure =
  (message: string, details: Record<string, string> = {}) =>
  (error: unknown) =>
    logger.error(message, {
      ...details,
      error: error instanceof Error ? error.stack : String(error),
    });
