export const MAX_PEOPLE = 6;
export const TITLE_MAX = 80;
export const SIGNAL_MAX = 65_536;

export const HEARTBEAT_MS = 20_000;
/** The sweep drops a participant who has been silent for this long. */
export const SILENCE_LIMIT_MS = 90_000;
export const GUESTS_ALONE_LIMIT_MS = 2 * 60_000;
/** Guests who come before any member may wait this long. */
export const GUESTS_EARLY_LIMIT_MS = 15 * 60_000;
/** A host who has not yet joined a live call keeps it for this long. */
export const HOST_AWAITED_MS = 5 * 60_000;
export const UNUSED_LIMIT_MS = 24 * 60 * 60_000;
export const RECONNECT_LIMIT_MS = 30_000;

/** A frozen still must fit one Firestore document. */
export const STILL_MAX_BYTES = 700 * 1024;
