/** Lines up two stills of one scene, such as a blurred freeze and the sharp photo that may replace it. */
import { picturePoint, type Pose } from '../marks/space';
import { allow } from './budget';
import { fitConsensus } from './geometry/consensus';
import { firmnessOf, misfit, type Stiffness } from './geometry/fit';
import {
  around,
  CENTRE,
  chain,
  extentOf,
  scaleOf,
  SPAN,
  toPose,
  type Warp,
} from './geometry/warp';
import { buildPyramid, levelFor, type Pyramid } from './image/pyramid';
import { checkFrame, shrink } from './image/resize';
import { measureFlow } from './scene/flow';
import { guessMotions } from './scene/motion';
import { registerDistant } from './scene/register';
import { findCluster } from './search/cluster';
import {
  createFeatureSet,
  FRAME_SIZES,
  gatherFeatures,
  KEYFRAME_SIZES,
} from './search/features';
import { matchFeatures } from './search/match';
import type { GreyFrame } from './types';

/** Tried in turn, until one is coarse enough for the blur. */
const SPACINGS = [2, 4, 8];
const CELLS = 120;
/** Of the cells with texture, the share that must be found; and of those, that must fit. */
const MIN_FOUND = 0.75;
const MIN_FITTING = 0.93;
/** In tracker pixels. */
const TOLERANCE = 2;
const MIN_GRIP = 4;
const AFFINE: Stiffness = {
  shift: 0.01,
  turn: 1,
  shear: 1,
  perspective: Infinity,
};

/** The affine warp nearest to `guess`, if it holds all over the frame. */
function verify(from: Pyramid, to: Pyramid, guess: Warp) {
  for (const spacing of SPACINGS) {
    const source = levelFor(from, spacing);
    const target = levelFor(to, scaleOf(guess) / source.scale);
    const { movements, expected } = measureFlow(source, target, guess, CELLS);
    if (movements.length >= MIN_FOUND * expected) {
      const correction = fitConsensus(movements, TOLERANCE, AFFINE);
      const fitting = movements.filter(
        movement => misfit(movement, correction) < TOLERANCE ** 2,
      );
      const holds =
        fitting.length >= MIN_FITTING * movements.length &&
        firmnessOf(fitting).grip >= MIN_GRIP;
      return holds ? chain(guess, correction) : null;
    }
  }
  return null;
}

/** Shifts first, since they survive any blur; then features, for a turn or a step closer. */
function* guesses(from: Pyramid, to: Pyramid) {
  yield* guessMotions(from, to);
  const unlimited = allow(Infinity);
  const [known, seen] = [createFeatureSet(), createFeatureSet()];
  const matching = { matches: [], done: 0 };
  gatherFeatures(known, from, KEYFRAME_SIZES, unlimited);
  gatherFeatures(seen, to, FRAME_SIZES, unlimited);
  matchFeatures(matching, seen, known, unlimited);
  const cluster = findCluster(matching.matches);
  if (cluster) {
    yield cluster.warp;
  }
}

/** The pose that takes points of `from` to `to`. Null when unsure, or when no one pose fits. */
export function alignFrames(from: GreyFrame, to: GreyFrame): Pose | null {
  [from, to].forEach(checkFrame);
  const longSide = Math.min(
    SPAN,
    ...[from, to].map(({ width, height }) => Math.max(width, height)),
  );
  const source = buildPyramid(shrink(from, longSide));
  const target = buildPyramid(shrink(to, longSide));
  for (const guess of guesses(source, target)) {
    const warp = verify(
      source,
      target,
      around(registerDistant(source, target, guess).warp, CENTRE),
    );
    if (warp) {
      return toPose(warp, picturePoint(0.5, 0.5), extentOf(from), extentOf(to));
    }
  }
  return null;
}
