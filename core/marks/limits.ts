export const TEXT_MAX = 200;
export const UNDO_DEPTH = 50;
/** Standing marks in one call or on one picture. */
export const MAX_MARKS = 500;
/** Points in one stroke. A longer one carries on as a new mark. */
export const MAX_STROKE_POINTS = 1000;
