/**
 * A cell is a small square of a picture, and the unit of all following. Each is compared
 * at its own brightness and contrast, so glare, shadows and exposure hardly matter.
 */
import type { Movement } from '../geometry/fit';
import type { Warp } from '../geometry/warp';
import type { Level } from './pyramid';
import { UNSEEN } from './sample';

export const CELL = 6;
export const CELL_AREA = CELL * CELL;

/** Lengths are in samples of the cell's grid. `compareCell` sets dx, dy and the last three. */
export interface Cell extends Movement {
  /** For each sample its brightness, and its slopes in x and y. */
  readonly samples: Float32Array;
  mean: number;
  /** The standard deviation of brightness; 0 for a cell that holds nothing. */
  contrast: number;
  /** What of the slopes a change of brightness, or of contrast, would also explain. */
  meanSlopeX: number;
  meanSlopeY: number;
  gainSlopeX: number;
  gainSlopeY: number;
  /** Correlation with the frame, from −1 to 1. */
  match: number;
  seenMean: number;
  seenContrast: number;
}

/** Keeps a step along a straight edge finite. */
const DAMPING = 0.01;
/** Less than this is rounding, not texture. */
const MIN_CONTRAST = 0.8;

export const createCell = (
  x: number,
  y: number,
  samples: Float32Array = new Float32Array(3 * CELL_AREA),
): Cell => ({
  x,
  y,
  dx: 0,
  dy: 0,
  xx: 0,
  xy: 0,
  yy: 0,
  weight: 0,
  samples,
  mean: 0,
  contrast: 0,
  meanSlopeX: 0,
  meanSlopeY: 0,
  gainSlopeX: 0,
  gainSlopeY: 0,
  match: 0,
  seenMean: 0,
  seenContrast: 0,
});

/** Fills a cell from `values`, which must reach one sample beyond it on every side. */
// prettier-ignore
export function cutCell(cell: Cell, values: Float32Array | Uint8Array, start: number, stride: number) {
  const { samples } = cell;
  const side = CELL, unseen = UNSEEN;
  let t = 0, tt = 0, x = 0, y = 0, xt = 0, yt = 0, xx = 0, xy = 0, yy = 0;
  cell.contrast = 0;
  for (let row = 0, to = 0; row < side; row++) {
    let at = start + row * stride;
    let left = values[at - 1];
    let value = values[at];
    for (const end = at + side; at < end; at++, to += 3) {
      const right = values[at + 1], above = values[at - stride], below = values[at + stride];
      if (left === unseen || right === unseen || above === unseen || below === unseen) {
        return;
      }
      const slopeX = (right - left) * 0.5, slopeY = (below - above) * 0.5;
      samples[to] = value; samples[to + 1] = slopeX; samples[to + 2] = slopeY;
      t += value; tt += value * value;
      x += slopeX; xt += slopeX * value; xx += slopeX * slopeX;
      y += slopeY; yt += slopeY * value; yy += slopeY * slopeY;
      xy += slopeX * slopeY;
      left = value; value = right;
    }
  }
  const mean = t / CELL_AREA;
  const energy = tt - t * mean;
  if (energy < CELL_AREA * MIN_CONTRAST * MIN_CONTRAST) {
    return;
  }
  const meanX = x / CELL_AREA, gainX = (xt - x * mean) / energy;
  const meanY = y / CELL_AREA, gainY = (yt - y * mean) / energy;
  cell.mean = mean;
  cell.contrast = Math.sqrt(energy / CELL_AREA);
  cell.meanSlopeX = meanX; cell.gainSlopeX = gainX;
  cell.meanSlopeY = meanY; cell.gainSlopeY = gainY;
  cell.xx = (xx - x * meanX) / energy - gainX * gainX + DAMPING;
  cell.xy = (xy - x * meanY) / energy - gainX * gainY;
  cell.yy = (yy - y * meanY) / energy - gainY * gainY + DAMPING;
}

/**
 * Compares a cell with the frame where the affine `grid` puts it, and works out one
 * Lucas-Kanade step towards a better match. False if the cell is not wholly in view.
 */
// prettier-ignore
export function compareCell(cell: Cell, level: Level, grid: Warp) {
  const { pixels, width, scale } = level;
  const { samples } = cell;
  const side = CELL, half = (CELL - 1) / 2;
  const a = grid.a * scale, b = grid.b * scale, c = grid.c * scale, d = grid.d * scale;
  const middleX = a * cell.x + c * cell.y + grid.e * scale + level.centreX;
  const middleY = b * cell.x + d * cell.y + grid.f * scale + level.centreY;
  const reachX = half * ((a < 0 ? -a : a) + (c < 0 ? -c : c));
  const reachY = half * ((b < 0 ? -b : b) + (d < 0 ? -d : d));
  const inView =
    middleX > reachX && middleX + reachX < width - 1.001 &&
    middleY > reachY && middleY + reachY < level.height - 1.001;
  if (!inView) {
    return false;
  }
  let sum = 0, squares = 0, withValue = 0, withX = 0, withY = 0;
  for (let row = 0, i = 0; row < side; row++) {
    let x = middleX - half * a + (row - half) * c;
    let y = middleY - half * b + (row - half) * d;
    for (const end = i + 3 * side; i < end; i += 3, x += a, y += b) {
      // Interpolated in place: this is the tracker's hottest loop, and Hermes inlines nothing.
      const column = x | 0, line = y | 0, across = x - column;
      const at = line * width + column, under = at + width;
      const p = pixels[at], q = pixels[under];
      const upper = p + across * (pixels[at + 1] - p);
      const seen = upper + (y - line) * (q + across * (pixels[under + 1] - q) - upper);
      sum += seen;
      squares += seen * seen;
      withValue += seen * samples[i];
      withX += seen * samples[i + 1];
      withY += seen * samples[i + 2];
    }
  }
  const seenMean = sum / CELL_AREA;
  const seenContrast = Math.sqrt((squares - sum * seenMean) / CELL_AREA + 0.01);
  const norm = CELL_AREA * cell.contrast * seenContrast;
  const covariance = withValue - sum * cell.mean;
  const pullX = (sum * cell.meanSlopeX + covariance * cell.gainSlopeX - withX) / norm;
  const pullY = (sum * cell.meanSlopeY + covariance * cell.gainSlopeY - withY) / norm;
  const { xx, xy, yy } = cell;
  cell.dx = (yy * pullX - xy * pullY) / (xx * yy - xy * xy);
  cell.dy = (xx * pullY - xy * pullX) / (xx * yy - xy * xy);
  cell.match = covariance / norm;
  cell.seenMean = seenMean;
  cell.seenContrast = seenContrast;
  return true;
}
