/** Fits one tier of a patch to a frame, and tells how well it then matches. */
import { spend } from '../budget';
import { firmnessOf, fitWarp, misfit, type Stiffness } from '../geometry/fit';
import { chain, gridOf, scaleOf, type Warp } from '../geometry/warp';
import {
  CELL,
  CELL_AREA,
  compareCell,
  FULL_MATCH,
  isWashedOut,
  type Cell,
} from '../image/cell';
import { levelFor, type Level, type Pyramid } from '../image/pyramid';
import { MIN_GRIP, textureOf, type Tier } from './patch';

/** Compare with the keyframe alone, or with what has been learnt since. */
export type Look = 'original' | 'recent';

export interface Fit {
  readonly warp: Warp;
  /** That of the tier. */
  readonly spacing: number;
  /** The share of the tier's texture in view that matches, from 0 to 1. */
  readonly score: number;
  /** The same for the middle cells, leaning to `score` where they are plain. */
  readonly core: number;
  /** About how many textured cells match. */
  readonly evidence: number;
  /** How firmly the matching cells fix its place. */
  readonly grip: number;
}

/** The correlation that counts as no match. */
const CHANCE_MATCH = 0.45;
/** A cell's say falls with its mismatch; this much is assumed even of a perfect one. */
const MISMATCH_FLOOR = 0.3;
const MAX_EXTRA_GAIN = 1.3;
const MAX_STEPS = 5;
/** In samples. */
const SETTLED = 0.15;
/** The squared distance from the common movement, in samples, that halves a cell's say. */
const STRAY = 0.3;
const HARMLESS_STRAY = 0.3;
/** A tier with hardly more texture in view than this cannot score well. */
const MIN_SAY = 0.05;
const CORE_LEAN = 0.3;
/** A fit that is going to succeed gains at least this much score with each step. */
const GAIN_PER_STEP = 0.12;
const STIFFNESS: Stiffness = {
  shift: 0.015,
  turn: 6,
  shear: 30,
  perspective: Infinity,
};
/** Holds back a tier with too little grip, which noise would push along its edge. */
const SLIPPERY: Stiffness = {
  shift: 0.05,
  turn: 100,
  shear: 1000,
  perspective: Infinity,
};

export function goodness({ match }: Cell) {
  const share = (match - CHANCE_MATCH) / (FULL_MATCH - CHANCE_MATCH);
  return share < 0 ? 0 : share > 1 ? 1 : share;
}

/** False if the cell is plain, out of view or washed out. */
export function readCell(cell: Cell, level: Level, grid: Warp) {
  if (cell.contrast === 0 || !compareCell(cell, level, grid)) {
    return false;
  }
  spend(CELL_AREA + 15);
  return !isWashedOut(cell);
}

/** A cell that gained far more contrast than the others has a foreign edge in it. */
function doubtIntruders(voters: readonly Cell[]) {
  let weights = 0;
  let losses = 0;
  for (let i = 0; i < voters.length; i++) {
    const { weight, contrast, seenContrast } = voters[i];
    weights += weight;
    losses += (weight * contrast) / seenContrast;
  }
  const limit = MAX_EXTRA_GAIN * Math.max(1, weights / losses);
  for (let i = 0; i < voters.length; i++) {
    const excess = voters[i].seenContrast / (voters[i].contrast * limit);
    voters[i].weight /= excess > 1 ? excess * excess * excess : 1;
  }
}

/** Compares every cell at `warp`, and leaves those with something to say in `voters`. */
function compareTier(
  tier: Tier,
  look: Look,
  level: Level,
  warp: Warp,
  voters: Cell[],
) {
  const grid = gridOf(warp, tier.spacing);
  let all = MIN_SAY;
  let matching = 0;
  let coreAll = 0;
  let coreMatching = 0;
  let evidence = 0;
  for (let i = 0; i < tier.slots.length; i++) {
    const slot = tier.slots[i];
    const cell = (look === 'recent' && slot.recent) || slot.original;
    if (readCell(cell, level, grid)) {
      const texture = textureOf(cell);
      const say = texture * slot.focus * slot.trust;
      const good = goodness(cell);
      all += say;
      matching += say * good;
      evidence += texture * good;
      if (cell.x * cell.x + cell.y * cell.y < CELL * CELL) {
        coreAll += say;
        coreMatching += say * good;
      }
      if (cell.match > 0) {
        const explained = cell.match * cell.match;
        cell.weight =
          (say * MISMATCH_FLOOR * explained) / (MISMATCH_FLOOR + 1 - explained);
        voters.push(cell);
      }
    }
  }
  doubtIntruders(voters);
  const score = matching / all;
  return {
    score,
    core: (coreMatching + CORE_LEAN * score) / (coreAll + CORE_LEAN),
    evidence,
  };
}

function correctionFor(voters: Cell[], stiffness: Stiffness) {
  const rough = fitWarp(voters, stiffness);
  let worst = 0;
  for (let i = 0; i < voters.length; i++) {
    const stray = misfit(voters[i], rough) / STRAY;
    voters[i].weight /= 1 + stray;
    worst = stray > worst ? stray : worst;
  }
  spend(200);
  return worst < HARMLESS_STRAY ? rough : fitWarp(voters, stiffness);
}

export const levelOf = (tier: Tier, pyramid: Pyramid, warp: Warp) =>
  levelFor(pyramid, tier.spacing * scaleOf(warp));

/** How well the tier matches exactly at `warp`. */
export function checkTier(
  tier: Tier,
  look: Look,
  pyramid: Pyramid,
  warp: Warp,
): Fit {
  const voters: Cell[] = [];
  const { score, core, evidence } = compareTier(
    tier,
    look,
    levelOf(tier, pyramid, warp),
    warp,
    voters,
  );
  return {
    warp,
    spacing: tier.spacing,
    score,
    core,
    evidence,
    grip: firmnessOf(voters).grip,
  };
}

/** Finds the best match within about two samples of `guess`. */
export function alignTier(
  tier: Tier,
  look: Look,
  pyramid: Pyramid,
  guess: Warp,
): Fit {
  const level = levelOf(tier, pyramid, guess);
  let warp = guess;
  for (let step = 1; ; step++) {
    const voters: Cell[] = [];
    const { score, core, evidence } = compareTier(
      tier,
      look,
      level,
      warp,
      voters,
    );
    const { grip, most } = firmnessOf(voters);
    const change = correctionFor(
      voters,
      grip < MIN_GRIP / 2
        ? { ...SLIPPERY, shift: SLIPPERY.shift + most / 4 }
        : STIFFNESS,
    );
    warp = gridOf(chain(change, gridOf(warp, tier.spacing)), 1 / tier.spacing);
    const moved =
      Math.hypot(change.e, change.f) +
      (CELL / 2) * Math.hypot(change.a - 1, change.b, change.c, change.d - 1);
    const hopeless = score < GAIN_PER_STEP * (step - 1);
    if (moved < SETTLED || hopeless || step === MAX_STEPS) {
      return { warp, spacing: tier.spacing, score, core, evidence, grip };
    }
  }
}
