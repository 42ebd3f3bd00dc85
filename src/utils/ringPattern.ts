import { RING_MS } from '../../core/ringing/limits';

export const RING_CYCLE_MS = 2000;
const BUZZ_MS = 1000;

/** Buzzes and pauses for the length of a ring. They are equal, since a browser starts with one and a phone with the other. */
export const ringVibration = () =>
  Array.from({ length: RING_MS / BUZZ_MS }, () => BUZZ_MS);
