import type { Size } from '../marks/space';

export interface TrackingSettings {
  /** The long side of the grey frames to ask for, in pixels. */
  readonly longSide: number;
  readonly framesPerSecond: number;
  /** Work allowed in a step for checking the marks in view. See budget.ts for the unit. */
  readonly followWork: number;
  /** Work allowed in a step for finding new and lost marks. */
  readonly searchWork: number;
}

export const BROWSER_TRACKING: TrackingSettings = {
  longSide: 320,
  framesPerSecond: 30,
  followWork: 100_000,
  searchWork: 180_000,
};

/** Hermes has no JIT and shares its thread with the UI, so a step does less. */
export const PHONE_TRACKING: TrackingSettings = {
  longSide: 320,
  framesPerSecond: 30,
  followWork: 55_000,
  searchWork: 40_000,
};

/** The grey frame size to ask for: the picture's aspect, and never more than its size. */
export function trackingSize(picture: Size, longSide: number): Size {
  const scale = Math.min(1, longSide / Math.max(picture.width, picture.height));
  return {
    width: Math.max(1, Math.round(picture.width * scale)),
    height: Math.max(1, Math.round(picture.height * scale)),
  };
}
