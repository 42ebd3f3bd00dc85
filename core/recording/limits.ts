export const RECORDING_LIMIT_MS = 2 * 60 * 60_000;
/** How long before the limit people are warned. */
export const LIMIT_WARNING_MS = 5 * 60_000;
/** Recordings of one call that are unfinished or failed. */
export const MAX_LISTED_RECORDINGS = 20;
/** For each member. Every start takes up a function instance. */
export const STARTS_ALLOWED = { limit: 30, windowMs: 10 * 60_000 };
/** Points on one recording's timeline. */
export const MAX_MOMENTS = 300;
