import type { Point } from '../marks/space';

/** A point that was chosen on a real surface. Its x and y are where the camera's sensor sees it now. */
export interface Pin extends Point {
  /** In the room, in metres. */
  readonly position: number[];
  /** How far it is in front of the camera. Behind it, the depth is negative. */
  readonly depth: number;
}

/** What the phone knows of its surroundings at one moment. */
export interface SurfaceView {
  tracking: 'steady' | 'starting' | 'tooFast' | 'featureless' | 'interrupted';
  /** Whether a surface has been found in the middle of the picture. */
  surfaceAhead: boolean;
  /** How far the sensor's picture turns clockwise to be upright: 0, 90, 180 or 270 degrees. */
  rotation: number;
  pins: Pin[];
}
