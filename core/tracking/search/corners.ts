import { spend } from '../budget';
import type { Level } from '../image/pyramid';

/** A pixel of a level. */
export interface Corner {
  readonly column: number;
  readonly row: number;
}

/** Corners keep this many pixels from the edge, so that they can be described. */
export const MARGIN = 6;
const MIN_STRENGTH = 7;

/**
 * The best corner of each square in a band of the level, `side` pixels high. A corner is a
 * pixel from which brightness changes along every line (the Trajković–Hedley measure).
 */
export function findCorners(level: Level, top: number, side: number): Corner[] {
  const { pixels, width } = level;
  const bottom = Math.min(top + side, level.height - MARGIN);
  const lines = [2 * width, 2 * width + 2, 2 * width - 2];
  const corners = [];
  for (let left = MARGIN; left < width - MARGIN; left += side) {
    const columns = Math.min(side, width - MARGIN - left);
    let most = MIN_STRENGTH * MIN_STRENGTH;
    let best = 0;
    for (let row = top; row < bottom; row++) {
      for (let at = row * width + left, end = at + columns; at < end; at++) {
        const middle = pixels[at];
        let ahead = pixels[at + 2] - middle;
        let behind = pixels[at - 2] - middle;
        let least = ahead * ahead + behind * behind;
        for (let i = 0; least > most && i < 3; i++) {
          ahead = pixels[at + lines[i]] - middle;
          behind = pixels[at - lines[i]] - middle;
          const change = ahead * ahead + behind * behind;
          least = change < least ? change : least;
        }
        if (least > most) {
          most = least;
          best = at;
        }
      }
    }
    if (best > 0) {
      corners.push({ column: best % width, row: (best / width) | 0 });
    }
  }
  spend(0.7 * width * side);
  return corners;
}
