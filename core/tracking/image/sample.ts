import { spend } from '../budget';
import type { Warp } from '../geometry/warp';
import type { Level } from './pyramid';

/** The value of a sample beyond the picture's edge. */
export const UNSEEN = -1;

/**
 * Reads a grid of samples into `out`. The affine `grid` takes offsets from the grid's
 * middle, counted in samples, to tracker points. Returns how many samples are UNSEEN.
 */
export function sampleGrid(
  level: Level,
  grid: Warp,
  columns: number,
  rows: number,
  out: Float32Array,
) {
  const { pixels, width, scale } = level;
  const right = width - 1;
  const bottom = level.height - 1;
  const stepX = grid.a * scale;
  const stepY = grid.b * scale;
  const u = (1 - columns) / 2;
  let unseen = 0;
  for (let row = 0, to = 0; row < rows; row++) {
    const v = row - (rows - 1) / 2;
    let x = (grid.a * u + grid.c * v + grid.e) * scale + level.centreX;
    let y = (grid.b * u + grid.d * v + grid.f) * scale + level.centreY;
    for (const end = to + columns; to < end; to++, x += stepX, y += stepY) {
      if (x >= 0 && y >= 0 && x < right && y < bottom) {
        const left = x | 0;
        const top = y | 0;
        const at = top * width + left;
        const p = pixels[at];
        const q = pixels[at + width];
        const upper = p + (x - left) * (pixels[at + 1] - p);
        const lower = q + (x - left) * (pixels[at + width + 1] - q);
        out[to] = upper + (y - top) * (lower - upper);
      } else {
        out[to] = UNSEEN;
        unseen++;
      }
    }
  }
  spend(columns * rows);
  return unseen;
}
