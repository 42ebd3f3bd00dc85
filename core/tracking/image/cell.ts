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

/** What of a cell's slopes a change of light would also explain. */
type Slope = Record<'mean' | 'rampX' | 'rampY' | 'gain', number>;

/** Lengths are in samples of the cell's grid. `compareCell` sets dx, dy and the last three. */
export interface Cell extends Movement {
  /** For each sample its brightness, and its slopes in x and y. */
  readonly samples: Float32Array;
  mean: number;
  /** The standard deviation of brightness; 0 for a cell that holds nothing. */
  contrast: number;
  /** The even rise in brightness across the cell, and down it. */
  rampX: number;
  rampY: number;
  readonly slopeX: Slope;
  readonly slopeY: Slope;
  /** Turns the pull of the slopes into a step. */
  stepXX: number;
  stepXY: number;
  stepYY: number;
  /** Correlation with the frame, from −1 to 1. */
  match: number;
  seenMean: number;
  seenContrast: number;
}

/** Keeps a step along a straight edge finite. */
const DAMPING = 0.007;
/** This share of an even ramp is ignored: glare makes ramps, and all ramps look alike. */
const RAMP = 0.78 / ((CELL_AREA * (CELL_AREA - 1)) / 12);
/** Sureness that is false: from a straight edge's jagged pixels, and from noise. */
const JAGGED_SHARE = 0.1;
const SLOPE_NOISE = 0.3;
/** Less than this is rounding, not texture. */
const MIN_CONTRAST = 0.8;

const GLARE = 215;
/** The correlation that counts as a full match. */
export const FULL_MATCH = 0.85;

/** A compared cell that is bright and lost most of its contrast is under glare, and tells nothing. */
export const isWashedOut = (cell: Cell) =>
  cell.seenMean >= GLARE &&
  cell.match <= FULL_MATCH &&
  cell.seenContrast <= cell.contrast / 2;

/** The squared contrast of compression's patterns, and the sureness of a glare's soft rim. */
const ARTEFACTS = 9;
const SOFT = 0.08;

/** From 0 to 1: how likely a cell shows the surface itself, and so moves with it. */
export const worthOf = ({ contrast, xx, yy }: Cell) =>
  1 / ((1 + ARTEFACTS / (contrast * contrast)) * (1 + (SOFT / (xx + yy)) ** 2));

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
  rampX: 0,
  rampY: 0,
  slopeX: { mean: 0, rampX: 0, rampY: 0, gain: 0 },
  slopeY: { mean: 0, rampX: 0, rampY: 0, gain: 0 },
  stepXX: 0,
  stepXY: 0,
  stepYY: 0,
  match: 0,
  seenMean: 0,
  seenContrast: 0,
});

function setSureness(cell: Cell, xx: number, xy: number, yy: number) {
  const determinant = (xx + DAMPING) * (yy + DAMPING) - xy * xy;
  cell.stepXX = (yy + DAMPING) / determinant;
  cell.stepXY = -xy / determinant;
  cell.stepYY = (xx + DAMPING) / determinant;
  const spread = Math.sqrt((xx - yy) * (xx - yy) + 4 * xy * xy) + 1e-9;
  const least = (xx + yy - spread) / 2;
  const doubt =
    JAGGED_SHARE * spread + SLOPE_NOISE / (cell.contrast * cell.contrast);
  const excess = (doubt < least ? doubt : least) - 1e-4;
  cell.xx = xx - excess;
  cell.xy = xy;
  cell.yy = yy - excess;
}

/** Fills a cell from `values`, which must reach one sample beyond it on every side. */
// prettier-ignore
export function cutCell(cell: Cell, values: Float32Array | Uint8Array, start: number, stride: number) {
  const { samples } = cell;
  const side = CELL, half = (CELL - 1) / 2, unseen = UNSEEN;
  // Sums of products of brightness t, slopes x and y, and place u and v.
  let t = 0, tt = 0, x = 0, y = 0, xt = 0, yt = 0, xx = 0, xy = 0, yy = 0;
  let tu = 0, xu = 0, yu = 0, tv = 0, xv = 0, yv = 0;
  cell.contrast = 0;
  for (let row = 0, to = 0; row < side; row++) {
    let at = start + row * stride;
    let left = values[at - 1];
    let value = values[at];
    for (let u = -half; u <= half; u++, at++, to += 3) {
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
      tu += value * u; xu += slopeX * u; yu += slopeY * u;
      left = value; value = right;
    }
    tv -= t; xv -= x; yv -= y;
  }
  tv += (half + 1) * t; xv += (half + 1) * x; yv += (half + 1) * y;
  cell.mean = t / CELL_AREA;
  const energy = tt - (t * t) / CELL_AREA - RAMP * (tu * tu + tv * tv);
  if (energy < CELL_AREA * MIN_CONTRAST * MIN_CONTRAST) {
    return;
  }
  const { slopeX: sx, slopeY: sy } = cell;
  cell.contrast = Math.sqrt(energy / CELL_AREA);
  cell.rampX = RAMP * tu; cell.rampY = RAMP * tv;
  sx.mean = x / CELL_AREA; sx.rampX = RAMP * xu; sx.rampY = RAMP * xv;
  sy.mean = y / CELL_AREA; sy.rampX = RAMP * yu; sy.rampY = RAMP * yv;
  sx.gain = (xt - sx.mean * t - sx.rampX * tu - sx.rampY * tv) / energy;
  sy.gain = (yt - sy.mean * t - sy.rampX * tu - sy.rampY * tv) / energy;
  setSureness(
    cell,
    (xx - sx.mean * x - sx.rampX * xu - sx.rampY * xv) / energy - sx.gain * sx.gain,
    (xy - sx.mean * y - sx.rampX * yu - sx.rampY * yv) / energy - sx.gain * sy.gain,
    (yy - sy.mean * y - sy.rampX * yu - sy.rampY * yv) / energy - sy.gain * sy.gain,
  );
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
  let sum = 0, squares = 0, withValue = 0, withX = 0, withY = 0, withU = 0, withV = 0;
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
      withU -= sum;
      squares += seen * seen;
      withValue += seen * samples[i];
      withX += seen * samples[i + 1];
      withY += seen * samples[i + 2];
    }
    withV -= sum;
  }
  // Sums of running sums, turned into sums weighted by row and by column.
  withV += (half + 1) * sum;
  withU += ((CELL_AREA + 1) / 2) * sum - side * withV;
  const { slopeX: sx, slopeY: sy } = cell;
  const seenMean = sum / CELL_AREA;
  const energy = squares - sum * seenMean - RAMP * (withU * withU + withV * withV);
  const seenContrast = Math.sqrt(energy / CELL_AREA + 0.01);
  const norm = CELL_AREA * cell.contrast * seenContrast || Infinity;
  const covariance = withValue - sum * cell.mean - withU * cell.rampX - withV * cell.rampY;
  const pullX = (sum * sx.mean + withU * sx.rampX + withV * sx.rampY + covariance * sx.gain - withX) / norm;
  const pullY = (sum * sy.mean + withU * sy.rampX + withV * sy.rampY + covariance * sy.gain - withY) / norm;
  cell.dx = cell.stepXX * pullX + cell.stepXY * pullY;
  cell.dy = cell.stepXY * pullX + cell.stepYY * pullY;
  cell.match = covariance / norm;
  cell.seenMean = seenMean;
  cell.seenContrast = seenContrast;
  return true;
}
