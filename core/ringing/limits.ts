/** A ring that nobody answers in this time is missed. */
export const RING_MS = 30_000;

export const PRESENCE_BEAT_MS = 60_000;
/** Allows for one late beat, since a background tab runs its timers once a minute. */
export const ONLINE_MS = 150_000;
