/**
 * What a mark's surroundings look like: tiers of 4×4 cells around its point, each twice
 * as wide and as coarse as the one before. The finest tells where the part itself is. The
 * wider ones reach further, survive blur, and hold the mark while the part is covered.
 */
import { clamp } from '../../marks/space';
import { spend } from '../budget';
import { firmnessOf } from '../geometry/fit';
import {
  gridOf,
  scaleOf,
  shift,
  type TrackerPoint,
  type Warp,
} from '../geometry/warp';
import { CELL, CELL_AREA, createCell, cutCell, type Cell } from '../image/cell';
import { levelFor, type Pyramid } from '../image/pyramid';
import { sampleGrid } from '../image/sample';

export interface Slot {
  /** As the keyframe shows it. */
  readonly original: Cell;
  /** As it looked lately, while that differs from the keyframe. */
  recent: Cell | null;
  /** Higher near the mark's point. */
  readonly focus: number;
  /** Falls for a cell that does not move with the mark, such as the wall behind a part. */
  trust: number;
}

export interface Tier {
  /** Tracker pixels of the keyframe between samples. */
  readonly spacing: number;
  readonly slots: readonly Slot[];
  /** About how many of its middle cells have texture. */
  readonly texture: number;
  /** How firmly its cells fix its place when they all match. */
  readonly grip: number;
}

export interface Patch {
  /** On the keyframe. A mark's warp takes offsets from here into the current frame. */
  readonly point: TrackerPoint;
  /** Finest first. */
  readonly tiers: readonly Tier[];
}

const CELLS_ACROSS = 4;
/** In samples. */
export const TIER_RADIUS = (CELLS_ACROSS * CELL) / 2;
const SPACINGS = [1, 2, 4, 8];
/** In samples: the four middle cells get about half of the say, and less in wide tiers. */
const FOCUS_RADIUS = 6;
/** With a border for the slopes. */
const SIDE = 2 * TIER_RADIUS + 2;

/** A tier with less grip is plain, or a straight edge along which it would slide. */
export const MIN_GRIP = 0.2;
/** The squared contrast at which a cell is as much noise as texture. */
const NOISE = 6;

export const textureOf = ({ contrast }: Cell) =>
  (contrast * contrast) / (contrast * contrast + NOISE);

const values = new Float32Array(SIDE * SIDE);

/** Cuts cells of a tier from the frame in which `warp` places the patch. */
export function cutCells(
  cells: readonly Cell[],
  pyramid: Pyramid,
  warp: Warp,
  spacing: number,
) {
  sampleGrid(
    levelFor(pyramid, spacing * scaleOf(warp)),
    gridOf(warp, spacing),
    SIDE,
    SIDE,
    values,
  );
  const corner = (SIDE - CELL) / 2;
  for (const cell of cells) {
    cutCell(cell, values, (cell.y + corner) * SIDE + cell.x + corner, SIDE);
  }
  spend(2 * CELL_AREA * cells.length);
}

function createSlot(index: number, spacing: number): Slot {
  const x = ((index % CELLS_ACROSS) + 0.5) * CELL - TIER_RADIUS;
  const y = (Math.floor(index / CELLS_ACROSS) + 0.5) * CELL - TIER_RADIUS;
  const focus = Math.exp(
    -(x * x + y * y) / (2 * (FOCUS_RADIUS + spacing / 2) ** 2),
  );
  return { original: createCell(x, y), recent: null, focus, trust: 1 };
}

/** A wide mark starts at a wide tier, so that all of it moves with its surface. */
export const finestSpacing = (radius: number) =>
  2 ** clamp(Math.floor(Math.log2(radius / TIER_RADIUS)), 0, 2);

export function cutTier(pyramid: Pyramid, warp: Warp, spacing: number): Tier {
  const slots = Array.from({ length: CELLS_ACROSS ** 2 }, (_, index) =>
    createSlot(index, spacing),
  );
  const cells = slots.map(slot => slot.original);
  cutCells(cells, pyramid, warp, spacing);
  let texture = 0;
  for (const { original, focus } of slots) {
    original.weight = focus * textureOf(original);
    texture += original.weight;
  }
  return { spacing, slots, texture, grip: firmnessOf(cells).grip };
}

export const cutPatch = (
  keyframe: Pyramid,
  point: TrackerPoint,
  radius: number,
): Patch => ({
  point,
  tiers: SPACINGS.filter(spacing => spacing >= finestSpacing(radius)).map(
    spacing => cutTier(keyframe, shift(point.x, point.y), spacing),
  ),
});
