/**
 * The corners and edges around a mark, wherever they are: many close by and ever fewer
 * further out, so that the mark's own surface has the most votes.
 */
import { spend } from '../budget';
import { trackerPoint, type TrackerPoint } from '../geometry/warp';
import {
  CELL,
  CELL_AREA,
  createCell,
  cutCell,
  worthOf,
  type Cell,
} from '../image/cell';
import type { Level } from '../image/pyramid';

export interface Landmark {
  /** From the mark's point, on the keyframe. */
  readonly offset: TrackerPoint;
  readonly distance: number;
  readonly cell: Cell;
  /** Higher the likelier it lies on the mark's own surface. */
  readonly say: number;
  /** Falls while it does not move with that surface. */
  trust: number;
}

/** What halves a landmark's say: tracker pixels from the mark, or grey levels crossed on the way. */
const NEAR = 50;
const BARRIER = 120;

const MAX_LANDMARKS = 44;
/** The view is split into rings around the mark, each this much wider than the last. */
const RING_GROWTH = 1.68;
const SECTORS = 8;
const MOST_IN_SECTOR = 2;
/** An edge fixes one direction only, so it counts for this share of a corner. */
const EDGE_SHARE = 0.1;
/** A bend in brightness that noise and compression do not produce. */
const MIN_BEND = 9;

/** The best pixel of a square and its strength, by how brightness bends along four lines. */
function bestSpot({ pixels, width, height }: Level, left: number, top: number) {
  const { abs, min, max } = Math;
  const right = min(left + CELL, width - CELL / 2);
  const bottom = min(top + CELL, height - CELL / 2);
  const down = 2 * width;
  let best = 0;
  let most = 0;
  for (let row = top; row < bottom; row++) {
    const end = row * width + right;
    for (let at = row * width + left + (row & 1); at < end; at += 2) {
      const twice = 2 * pixels[at];
      const p = abs(twice - pixels[at - 2] - pixels[at + 2]);
      const q = abs(twice - pixels[at - down] - pixels[at + down]);
      const r = abs(twice - pixels[at - down - 2] - pixels[at + down + 2]);
      const s = abs(twice - pixels[at - down + 2] - pixels[at + down - 2]);
      const edge = max(p, q, r, s);
      const strength = min(p, q, r, s) + EDGE_SHARE * edge;
      if (strength > most && edge >= MIN_BEND) {
        best = at;
        most = strength;
      }
    }
  }
  return most > 0 ? [best, most] : [];
}

/** The places on a keyframe that could be landmarks, as pairs of pixel index and strength. */
export function findSpots(level: Level) {
  const spots: number[] = [];
  for (let top = CELL / 2 + 1; top < level.height; top += CELL) {
    for (let left = CELL / 2 + 1; left < level.width; left += CELL) {
      spots.push(...bestSpot(level, left, top));
    }
  }
  spend(0.6 * level.pixels.length);
  return new Float32Array(spots);
}

/** How much brightness changes on the way from a spot to the mark, past the spot's own cell. */
function barrierOn(
  { pixels, width }: Level,
  at: number,
  dx: number,
  dy: number,
) {
  const length = Math.hypot(dx, dy);
  let sum = 0;
  let last = NaN;
  for (let step = CELL / 2; step < length - 1; step += 2) {
    const share = step / length;
    const value =
      pixels[at + Math.round(share * dy) * width + Math.round(share * dx)];
    sum += Math.abs(value - last) || 0;
    last = value;
  }
  return sum;
}

export function chooseLandmarks(
  level: Level,
  spots: Float32Array,
  point: TrackerPoint,
): Landmark[] {
  const { pixels, width, scale, centreX, centreY } = level;
  const places = [];
  for (let i = 0; i < spots.length; i += 2) {
    const at = spots[i];
    const x = ((at % width) - 0.5 - centreX) / scale - point.x;
    const y = (((at / width) | 0) - 0.5 - centreY) / scale - point.y;
    const distance = Math.hypot(x, y);
    const ring = (Math.log(1 + distance) / Math.log(RING_GROWTH)) | 0;
    const turn = Math.floor((SECTORS * Math.atan2(y, x)) / (2 * Math.PI));
    const sector = ring * SECTORS + (turn & (SECTORS - 1));
    places.push({
      at,
      x,
      y,
      distance,
      sector,
      strength: spots[i + 1],
      rank: 0,
    });
  }
  const taken: Record<number, number> = {};
  for (const place of places.sort((a, b) => b.strength - a.strength)) {
    place.rank = taken[place.sector] = (taken[place.sector] ?? 0) + 1;
  }
  spend(10 * places.length + 2 * CELL_AREA * MAX_LANDMARKS);
  return places
    .filter(({ rank }) => rank <= MOST_IN_SECTOR)
    .sort((a, b) => a.rank - b.rank || a.distance - b.distance)
    .slice(0, MAX_LANDMARKS)
    .map(({ at, x, y, distance }) => {
      const cell = createCell(0, 0);
      cutCell(cell, pixels, at - (CELL / 2) * (width + 1), width);
      const barrier = barrierOn(level, at, -x * scale, -y * scale);
      const say =
        (1.7 * worthOf(cell)) / (1 + distance / NEAR + barrier / BARRIER);
      return { offset: trackerPoint(x, y), distance, cell, say, trust: 1 };
    })
    .filter(({ cell }) => cell.contrast > 0);
}
