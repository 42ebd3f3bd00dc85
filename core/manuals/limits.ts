export const MANUAL_TITLE_MAX = 80;
/** With these two, the longest manual still fits one Firestore document. */
export const MAX_STEPS = 100;
export const STEP_TEXT_MAX = 1000;

/** How many of the manuals opened last stay on a device. */
export const RECENT_MANUALS = 10;

/** A save may copy many videos. */
export const SAVE_SECONDS = 300;
