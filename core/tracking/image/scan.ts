/**
 * Slides a small picture over a larger one and scores how well their edges line up.
 * Only the direction of edges counts, so light and partial cover change little.
 */
import { spend } from '../budget';
import { chain, shift, type Warp } from '../geometry/warp';
import type { Level } from './pyramid';
import { sampleGrid, UNSEEN } from './sample';

/** The strongest edges of a grid of samples. */
export interface Sketch {
  readonly columns: number;
  readonly rows: number;
  readonly edges: readonly { x: number; y: number; direction: number }[];
}

export interface Peak {
  /** From the middle of the scan, in samples. */
  readonly x: number;
  readonly y: number;
  /** 1 if every edge lines up with a strong one. */
  readonly score: number;
}

const DIRECTIONS = 8;
const MAX_EDGES = 56;
const MIN_EDGES = 8;
/** A squared difference across two samples that may be mere noise. */
const NOISE = 36;
/** A place is dropped if its first edges score well below MIN_SCORE. */
const FIRST_EDGES = 14;
const MIN_SCORE = 0.25;
/** Room for the widest scan. */
const MAX_AREA = 72 * 72;

const values = new Float32Array(MAX_AREA);
const scores = new Float32Array(MAX_AREA);
/** For each sample, how well it suits an edge of each direction. */
const responses = new Float32Array(MAX_AREA * DIRECTIONS);

const isSeen = (at: number, stride: number) =>
  values[at - 1] !== UNSEEN &&
  values[at + 1] !== UNSEEN &&
  values[at - stride] !== UNSEEN &&
  values[at + stride] !== UNSEEN;

/** Keeps the strong edges within about `focus` samples of the middle, or else edges from all over. */
export function drawSketch(
  level: Level,
  grid: Warp,
  columns: number,
  rows: number,
  focus = Infinity,
): Sketch {
  const unseen = sampleGrid(level, grid, columns, rows, values);
  const edges: (Sketch['edges'][number] & { strength: number })[] = [];
  for (let y = 1; y < rows - 1; y++) {
    for (let x = 1; x < columns - 1; x++) {
      const at = y * columns + x;
      const dx = values[at + 1] - values[at - 1];
      const dy = values[at + columns] - values[at - columns];
      if (dx * dx + dy * dy > NOISE && (!unseen || isSeen(at, columns))) {
        const u = (x - (columns - 1) / 2) / focus;
        const v = (y - (rows - 1) / 2) / focus;
        const turns = Math.atan2(dy, dx) / (2 * Math.PI);
        edges.push({
          x,
          y,
          direction: Math.round(turns * DIRECTIONS) & (DIRECTIONS - 1),
          strength: Math.log(dx * dx + dy * dy) - u * u - v * v,
        });
      }
    }
  }
  spend(8 * edges.length);
  edges.sort((a, b) => b.strength - a.strength);
  const pool = edges.slice(
    0,
    focus < Infinity ? MAX_EDGES : Math.max(MAX_EDGES, 0.6 * edges.length),
  );
  const length = Math.min(
    pool.length,
    focus < Infinity ? MAX_EDGES : 1.5 * MAX_EDGES,
  );
  // A prime stride mixes them, so that the first few stand for all.
  return {
    columns,
    rows,
    edges: Array.from({ length }, (_, i) => pool[(i * 1009) % pool.length]),
  };
}

function respond(level: Level, grid: Warp, columns: number, rows: number) {
  const unseen = sampleGrid(level, grid, columns, rows, values);
  const { sqrt, SQRT1_2 } = Math;
  const out = responses;
  for (let at = columns, end = columns * (rows - 1); at < end; at++) {
    const dx = values[at + 1] - values[at - 1];
    const dy = values[at + columns] - values[at - columns];
    const unit =
      !unseen || isSeen(at, columns) ? 1 / sqrt(dx * dx + dy * dy + NOISE) : 0;
    const to = at * DIRECTIONS;
    out[to + 4] = -(out[to] = dx * unit);
    out[to + 5] = -(out[to + 1] = (dx + dy) * unit * SQRT1_2);
    out[to + 6] = -(out[to + 2] = dy * unit);
    out[to + 7] = -(out[to + 3] = (dy - dx) * unit * SQRT1_2);
  }
  spend(2 * columns * rows);
}

function scorePlaces({ edges }: Sketch, stride: number, side: number) {
  const offsets = edges.map(
    ({ x, y, direction }) => (y * stride + x) * DIRECTIONS + direction,
  );
  const count = offsets.length;
  const first = Math.min(FIRST_EDGES, count);
  const suits = responses;
  let reads = 0;
  for (let y = 0; y < side; y++) {
    for (let x = 0; x < side; x++) {
      const start = (y * stride + x) * DIRECTIONS;
      let sum = 0;
      let i = 0;
      while (i < first) {
        sum += suits[start + offsets[i++]];
      }
      if (sum > 0.8 * MIN_SCORE * first) {
        while (i < count) {
          sum += suits[start + offsets[i++]];
        }
      }
      scores[y * side + x] = sum / count;
      reads += i;
    }
  }
  spend(reads / 4);
}

/** The places within `reach` samples of the grid's middle that look like the sketch, best first. */
export function scan(
  sketch: Sketch,
  level: Level,
  grid: Warp,
  reach: number,
): Peak[] {
  if (sketch.edges.length < MIN_EDGES) {
    return [];
  }
  const stride = sketch.columns + 2 * reach;
  const side = 2 * reach + 1;
  respond(level, grid, stride, sketch.rows + 2 * reach);
  scorePlaces(sketch, stride, side);
  const tops = (at: number, step: number) =>
    scores[at] > scores[at - step] && scores[at] >= scores[at + step];
  const summit = (at: number, step: number) =>
    (scores[at + step] - scores[at - step]) /
    (4 * scores[at] - 2 * (scores[at + step] + scores[at - step]));
  const peaks = [];
  for (let y = 1; y < side - 1; y++) {
    for (let x = 1, at = y * side + 1; x < side - 1; x++, at++) {
      if (
        scores[at] > MIN_SCORE &&
        tops(at, 1) &&
        tops(at, side) &&
        tops(at, side - 1) &&
        tops(at, side + 1)
      ) {
        peaks.push({
          x: x - reach + summit(at, 1),
          y: y - reach + summit(at, side),
          score: scores[at],
        });
      }
    }
  }
  return peaks.sort((a, b) => b.score - a.score);
}

/** Moves the warp that a scan began from onto one of its peaks. */
export const ontoPeak = (warp: Warp, peak: Peak, spacing: number) =>
  chain(shift(peak.x * spacing, peak.y * spacing), warp);
