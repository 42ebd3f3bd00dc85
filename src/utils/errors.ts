/** An error whose message is written for the user. */
export class Problem extends Error {}

const UNREACHABLE =
  'Could not reach the server. Check your connection and try again.';
const WRONG_LOGIN = 'The email address or password is wrong.';

const BY_CODE: Record<string, string> = {
  'auth/invalid-credential': WRONG_LOGIN,
  'auth/invalid-email': WRONG_LOGIN,
  'auth/user-not-found': WRONG_LOGIN,
  'auth/wrong-password': WRONG_LOGIN,
  'auth/user-disabled': 'This account is deactivated. Ask your admin.',
  'auth/too-many-requests':
    'Too many attempts. Wait a few minutes and try again.',
  'auth/network-request-failed': UNREACHABLE,
  // The Functions library reports a failed request as `internal`.
  'functions/internal': UNREACHABLE,
  'functions/unavailable': UNREACHABLE,
  'functions/deadline-exceeded': UNREACHABLE,
  unavailable: UNREACHABLE,
  'permission-denied': 'You do not have access to this.',
};

export const errorCode = (error: unknown) =>
  error instanceof Error && 'code' in error ? String(error.code) : '';

export const isUnreachable = (error: unknown) =>
  BY_CODE[errorCode(error)] === UNREACHABLE;

/** One sentence for the user. */
export function describeError(error: unknown): string {
  const code = errorCode(error);
  if (code in BY_CODE) {
    return BY_CODE[code];
  }
  if (
    error instanceof Problem ||
    (error instanceof Error && code.startsWith('functions/'))
  ) {
    // The Functions library appends the HTTP status.
    return error.message.replace(/ \[\d+]$/, '');
  }
  console.error(error);
  return 'Something went wrong. Try again.';
}
