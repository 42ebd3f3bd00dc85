/** Optical flow: where cells spread over one frame went in another. */
import { spend } from '../budget';
import type { Movement } from '../geometry/fit';
import { affine, around, trackerPoint, type Warp } from '../geometry/warp';
import {
  CELL,
  CELL_AREA,
  compareCell,
  createCell,
  cutCell,
  worthOf,
  type Cell,
} from '../image/cell';
import type { Level } from '../image/pyramid';

export interface Flow {
  /** From where the guess put each cell to where it was found. */
  readonly movements: Movement[];
  /** The cells that have texture and should be in view, found or not. */
  readonly expected: number;
  /** The sum of their votes. */
  readonly votes: number;
}

const MAX_STEPS = 4;
/** A squared step, in samples, after which another would change little. */
const SETTLED = 0.1;
/** The slopes of a cell say nothing about places further off, in samples. */
const MAX_STEP = 1.5;
const MIN_MATCH = 0.7;
const MIN_CONTRAST = 1.2;
/** A cell and the border that its slopes need. */
const FOOTPRINT = CELL + 2;
/** Places tried each way in a region, in search of a corner. */
const PLACES = 3;

/** A region with nothing stronger is searched closely, since one screw may be all that it has. */
const PLAIN = 600;
/** In pixels: places this close together miss nothing. */
const CLOSE_STEP = 4;
/** A sixth of the squared frequency, in radians a pixel, that decides a typical cell's place. */
const OVERSHOOT = 0.2;

const probe = createCell(0, 0);

/** The first pixel of the cell in a region whose middle looks most like a corner. */
function bestPlace(
  level: Level,
  left: number,
  top: number,
  spanX: number,
  spanY: number,
  places = PLACES,
): number {
  const { pixels, width } = level;
  const stepX = spanX / places;
  const stepY = spanY / places;
  let best = 0;
  let most = -1;
  for (let row = 0.5; row < places; row++) {
    for (let column = 0.5; column < places; column++) {
      const start =
        ((top + row * stepY) | 0) * width + ((left + column * stepX) | 0);
      const upper = start + width + 1;
      const lower = upper + 3 * width;
      const falling = pixels[upper] - pixels[lower + 3];
      const rising = pixels[lower] - pixels[upper + 3];
      const twist =
        falling - rising + 2 * (pixels[lower + 3] - pixels[upper + 3]);
      const strength = 8 * twist * twist + falling * falling + rising * rising;
      if (strength > most) {
        best = start;
        most = strength;
      }
    }
  }
  spend(places * places);
  return most < PLAIN && stepX > CLOSE_STEP
    ? bestPlace(level, left, top, spanX, spanY, 2 * places + 1)
    : best;
}

/** Null if the cell is not there; undefined if it is out of view. */
export function followCell(
  cell: Cell,
  to: Level,
  local: Warp,
  spacing: number,
) {
  const a = local.a * spacing;
  const b = local.b * spacing;
  const c = local.c * spacing;
  const d = local.d * spacing;
  let dx = 0;
  let dy = 0;
  for (let step = 0; step < MAX_STEPS; step++) {
    spend(CELL_AREA + 10);
    if (
      !compareCell(cell, to, affine(a, b, c, d, local.e + dx, local.f + dy))
    ) {
      return undefined;
    }
    const length2 = cell.dx * cell.dx + cell.dy * cell.dy;
    const share =
      length2 > MAX_STEP * MAX_STEP ? MAX_STEP / Math.sqrt(length2) : 1;
    dx += share * (a * cell.dx + c * cell.dy);
    dy += share * (b * cell.dx + d * cell.dy);
    if (length2 < SETTLED) {
      break;
    }
  }
  if (cell.match < MIN_MATCH) {
    return null;
  }
  // The cell's sureness, turned into the directions of the other frame.
  const xx = d * d * cell.xx - 2 * b * d * cell.xy + b * b * cell.yy;
  const yy = c * c * cell.xx - 2 * a * c * cell.xy + a * a * cell.yy;
  const xy = (a * d + b * c) * cell.xy - c * d * cell.xx - a * b * cell.yy;
  const sum = xx + yy;
  return {
    x: local.e,
    y: local.f,
    dx,
    dy,
    xx: xx / sum,
    xy: xy / sum,
    yy: yy / sum,
    weight: worthOf(cell),
  };
}

/**
 * Interpolation shifts fine detail less than it should, so a cell near a whole pixel is
 * found too far from it. From frame to frame of a slow pan, that would add up.
 */
function overshoot(at: number, centre: number, scale: number) {
  const part = (at * scale + centre + 0.5) % 1;
  return (OVERSHOOT * part * (1 - part) * (1 - 2 * part)) / scale;
}

/** Follows about `count` cells, each starting from where `guess` puts it. */
export function measureFlow(
  from: Level,
  to: Level,
  guess: Warp,
  count: number,
): Flow {
  const { width, height, scale } = from;
  const movements: Movement[] = [];
  let expected = 0;
  let votes = 0;
  if (Math.min(width, height) <= FOOTPRINT) {
    return { movements, expected, votes };
  }
  const columns = Math.round(Math.sqrt((count * width) / height));
  const rows = Math.round(count / columns);
  const spanX = (width - FOOTPRINT + 1) / columns;
  const spanY = (height - FOOTPRINT + 1) / rows;
  const half = (CELL - 1) / 2;
  for (let row = 0; row < rows; row++) {
    for (let column = 0; column < columns; column++) {
      const start = bestPlace(
        from,
        1 + column * spanX,
        1 + row * spanY,
        spanX,
        spanY,
      );
      cutCell(probe, from.pixels, start, width);
      if (probe.contrast < MIN_CONTRAST) {
        continue;
      }
      const point = trackerPoint(
        ((start % width) + half - from.centreX) / scale,
        (((start / width) | 0) + half - from.centreY) / scale,
      );
      const movement = followCell(probe, to, around(guess, point), 1 / scale);
      if (movement !== undefined) {
        expected++;
        votes += worthOf(probe);
      }
      if (movement) {
        movement.dx -= overshoot(
          movement.x + movement.dx,
          to.centreX,
          to.scale,
        );
        movement.dy -= overshoot(
          movement.y + movement.dy,
          to.centreY,
          to.scale,
        );
        movements.push(movement);
      }
    }
  }
  spend(rows * columns * 1.75 * CELL_AREA);
  return { movements, expected, votes };
}
