/** Lines up two whole frames, coarse to fine, starting from a guess. */
import { fitConsensus } from '../geometry/consensus';
import { firmnessOf, type Stiffness } from '../geometry/fit';
import { chain, scaleOf, type Warp } from '../geometry/warp';
import { levelFor, type Pyramid } from '../image/pyramid';
import { measureFlow } from './flow';

export interface Registration {
  readonly warp: Warp;
  /** The share of cells that agree with the warp, averaged over the stages. */
  readonly agreement: number;
  /** About how many of them fix it in the direction where fewest do. */
  readonly grip: number;
}

export interface Stage {
  /** Tracker pixels between samples. */
  readonly spacing: number;
  readonly cells: number;
  readonly stiffness: Stiffness;
}

/** A few coarse cells can tell little more than shift, turn and scale. */
const RIGID = { shift: 0.01, turn: 1e3, shear: 3e4, perspective: Infinity };
const FREE = { shift: 0.01, turn: 200, shear: 1e3, perspective: 1e7 };
const STAGES: readonly Stage[] = [
  { spacing: 8, cells: 15, stiffness: RIGID },
  { spacing: 4, cells: 28, stiffness: FREE },
  { spacing: 2, cells: 40, stiffness: FREE },
];
/** For a guess that knows nothing of the tilt between two views. */
const WARM_UP: readonly Stage[] = [
  { spacing: 8, cells: 28, stiffness: FREE },
  { spacing: 8, cells: 28, stiffness: FREE },
  { spacing: 4, cells: 40, stiffness: FREE },
];
/** In samples. */
const TOLERANCE = 0.38;
/** This many cells, or this share of them, can agree by chance. Of few cells, most must agree. */
const CHANCE_COUNT = 1.3;
const MIN_SHARE = 0.25;
/** Over a whole frame the errors in the directions of edges mostly cancel. */
const FALSE_GRIP = 0.015;

export function register(
  from: Pyramid,
  to: Pyramid,
  guess: Warp,
  stages = STAGES,
): Registration {
  let warp = guess;
  let shares = 0;
  let grip = 0;
  for (const { spacing, cells, stiffness } of stages) {
    const source = levelFor(from, spacing);
    const target = levelFor(to, scaleOf(warp) / source.scale);
    const { movements, votes } = measureFlow(source, target, warp, cells);
    const cast = movements.map(({ weight }) => weight);
    const correction = fitConsensus(
      movements,
      TOLERANCE / target.scale,
      stiffness,
    );
    const ayes = cast.filter((_, index) => movements[index].weight > 0);
    const share = ayes.reduce((sum, vote) => sum + vote, 0) / votes;
    if (share >= Math.max(MIN_SHARE, CHANCE_COUNT / ayes.length)) {
      warp = chain(warp, correction);
      shares += share;
      grip = Math.max(grip, firmnessOf(movements, FALSE_GRIP).grip);
    }
  }
  return { warp, agreement: shares / stages.length, grip };
}

/** For a guess that is at most a few pixels off. */
const registerClose = (from: Pyramid, to: Pyramid, guess: Warp) =>
  register(from, to, guess, STAGES.slice(1));

/** For views that lie far apart in time, such as a keyframe and the current frame. */
export function registerDistant(from: Pyramid, to: Pyramid, guess: Warp) {
  const rough = register(from, to, guess, WARM_UP);
  return rough.agreement > 0 ? registerClose(from, to, rough.warp) : rough;
}
