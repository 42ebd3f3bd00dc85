/** Fits the surface that a mark lies on to the landmarks around it. */
import { spend } from '../budget';
import {
  firmnessOf,
  fitWarp,
  misfit,
  type Movement,
  type Stiffness,
} from '../geometry/fit';
import {
  around,
  chain,
  gap,
  isPlausible,
  scaleOf,
  shift,
  STILL,
  type Warp,
} from '../geometry/warp';
import { isWashedOut } from '../image/cell';
import { levelFor, type Pyramid } from '../image/pyramid';
import { followCell } from '../scene/flow';
import type { Landmark } from './landmarks';

export interface Surface {
  /** Takes offsets from the mark's point into the frame, with perspective. */
  readonly warp: Warp;
  readonly landmarks: readonly Landmark[];
  readonly inView: readonly Landmark[];
  readonly agreeing: readonly Landmark[];
  /** Their share of the say of all in view, and that share by how far each is trusted. */
  readonly share: number;
  readonly trustedShare: number;
  /** The share among the distant ones: high if the whole scene moves with the mark. */
  readonly distantShare: number;
  /** About how many fix it in the direction where fewest do. */
  readonly grip: number;
  /** Where they were found. */
  readonly votes: readonly Movement[];
}

interface Vote extends Movement {
  readonly landmark: Landmark;
}

/** In tracker pixels of the keyframe. */
const DISTANT = 70;
/** In samples. The fit narrows step by step onto the surface with the most say. */
const TOLERANCES = [3.2, 1.6, 0.9, 0.55];
const STIFFNESS: Stiffness = {
  shift: 0.03,
  turn: 300,
  shear: 2000,
  perspective: 1e7,
};
const ANY_SLANT: Stiffness = {
  shift: 1e-3,
  turn: 9,
  shear: 20,
  perspective: 2e5,
};
const PULL = 1000;
/** Each is as strong as a sighting that is good to two or three pixels. */
const PULLS = [0, PULL].map((dx): Movement => ({
  x: 0,
  y: 0,
  dx,
  dy: PULL - dx,
  xx: 1,
  xy: 0,
  yy: 1,
  weight: 0.014,
}));
/** After a change this large, in samples, landmarks that were out of reach get another try. */
const LARGE_CHANGE = 0.35;
const ROUNDS = 3;
const HOPELESS_SHARE = 0.15;
const MIN_VOTES = 2;
const FALSE_GRIP = 0.02;
/** Trust is lost quickly and regained slowly, since two surfaces may line up for a moment. */
const TRUST_RATE = { lost: 0.12, gained: 0.03 };
const MIN_TRUST = 0.1;

/** Where each landmark is found, measured from where `warp` puts the mark. */
function poll(
  landmarks: readonly Landmark[],
  spacing: number,
  frame: Pyramid,
  warp: Warp,
) {
  const level = levelFor(frame, spacing * scaleOf(warp));
  const inView: Landmark[] = [];
  const votes: Vote[] = [];
  for (const landmark of landmarks) {
    const { cell, offset, say, trust } = landmark;
    const found = followCell(cell, level, around(warp, offset), spacing);
    if (found === undefined || isWashedOut(cell)) {
      continue;
    }
    inView.push(landmark);
    if (found) {
      const { dx, dy, xx, xy, yy } = found;
      const x = found.x - warp.e;
      const y = found.y - warp.f;
      const weight = (say * trust) / (1 + 8 * (1 - cell.match));
      votes.push({ x, y, dx, dy, xx, xy, yy, weight, landmark });
    }
  }
  return { inView, votes };
}

/** Leaves a weight of zero on the votes that disagree. */
function agreeOn(votes: Vote[], sample: number) {
  const weights = votes.map(vote => vote.weight);
  let change = STILL;
  for (const tolerance of TOLERANCES) {
    const limit = (tolerance * sample) ** 2;
    for (let i = 0; i < votes.length; i++) {
      const closeness = 1 - misfit(votes[i], change) / limit;
      votes[i].weight = closeness > 0 ? weights[i] * closeness * closeness : 0;
    }
    change = fitWarp(votes, STIFFNESS);
    spend(8 * votes.length + 60);
  }
  return change;
}

/** Its landmarks lie far to one side or along one line, so that a light pull would move the mark. */
export function isLoose({ votes }: Surface) {
  spend(16 * votes.length);
  const settled = fitWarp(votes, ANY_SLANT);
  return PULLS.some(
    pull => gap(fitWarp([pull, ...votes], ANY_SLANT), settled) > PULL / 2,
  );
}

const total = <T>(items: readonly T[], valueOf: (item: T) => number) =>
  items.reduce((sum, item) => sum + valueOf(item), 0);

/** The surface within about two samples of `guess`; null if no landmarks are there. */
export function fitSurface(
  landmarks: readonly Landmark[],
  spacing: number,
  frame: Pyramid,
  guess: Warp,
): Surface | null {
  const sample = spacing * Math.max(0.7, scaleOf(guess));
  let warp = guess;
  for (let round = 1; ; round++) {
    const { inView, votes } = poll(landmarks, spacing, frame, warp);
    const change = agreeOn(votes, sample);
    const { e, f } = warp;
    warp = chain(chain(chain(warp, shift(-e, -f)), change), shift(e, f));
    const ayes = votes.filter(vote => vote.weight > 0);
    if (ayes.length < MIN_VOTES || !isPlausible(warp)) {
      return null;
    }
    const agreeing = ayes.map(vote => vote.landmark);
    const shareBy = (valueOf: (landmark: Landmark) => number, doubt = 0) =>
      total(agreeing, valueOf) / (total(inView, valueOf) + doubt);
    const share = shareBy(({ say }) => say);
    const moved =
      total(ayes, vote => vote.weight * misfit(vote, STILL)) /
      total(ayes, vote => vote.weight);
    if (
      round === ROUNDS ||
      share < HOPELESS_SHARE ||
      moved < (LARGE_CHANGE * sample) ** 2
    ) {
      return {
        warp,
        landmarks,
        inView,
        agreeing,
        share,
        trustedShare: shareBy(({ say, trust }) => say * trust),
        distantShare: shareBy(({ distance }) => Number(distance > DISTANT), 2),
        grip: firmnessOf(ayes, FALSE_GRIP).grip,
        votes: ayes,
      };
    }
  }
}

export function learnTrust({ inView, agreeing }: Surface) {
  for (const landmark of inView) {
    landmark.trust += agreeing.includes(landmark)
      ? TRUST_RATE.gained * (1 - landmark.trust)
      : TRUST_RATE.lost * (MIN_TRUST - landmark.trust);
  }
}
