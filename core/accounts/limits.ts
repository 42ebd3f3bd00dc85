const MINUTE_MS = 60_000;

export const PASSWORD_MIN = 10;
export const PASSWORD_MAX = 128;

/** How long each kind of mailed link works. */
export const LINK_LIFETIMES = {
  join: { ms: 7 * 24 * 60 * MINUTE_MS, words: '7 days' },
  signIn: { ms: 15 * MINUTE_MS, words: '15 minutes' },
  reset: { ms: 60 * MINUTE_MS, words: '1 hour' },
};

export const INVITEES_PER_REQUEST = 20;
export const INVITEES_PER_LIST = 500;
export const LIST_MAX_CHARACTERS = 100_000;
