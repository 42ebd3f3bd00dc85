/** Pairs the features of a frame with those of a keyframe. */
import { spend, type Allowance } from '../budget';
import { trackerPoint, type TrackerPoint } from '../geometry/warp';
import {
  WORDS,
  type Feature,
  type FeatureList,
  type FeatureSet,
} from './features';

/** From the keyframe to the frame, turned and scaled by the complex number a + bi. */
export interface Match {
  readonly from: TrackerPoint;
  readonly to: TrackerPoint;
  readonly a: number;
  readonly b: number;
  /** Its distance as a share of the next best's: lower is surer. */
  readonly ratio: number;
}

export interface Matching {
  readonly matches: Match[];
  /** How many of the frame's features have had their turn. */
  done: number;
}

/** In differing bits, of the whole descriptor and of its first two words. */
const MAX_DISTANCE = 30;
const MAX_EARLY_DISTANCE = 10;
/** A feature that resembles two places nearly as well belongs to a repeated pattern. */
const MAX_RATIO = 0.8;
/** Features closer than this, in tracker pixels, are one place at several sizes. */
const SAME_PLACE = 5;

const ONES = new Uint8Array(1 << 16);
for (let word = 1; word < ONES.length; word++) {
  ONES[word] = ONES[word >> 1] + (word & 1);
}

const samePlace = (p: Feature, q: Feature) =>
  (p.x - q.x) ** 2 + (p.y - q.y) ** 2 < SAME_PLACE ** 2;

function bestMatch(
  seen: FeatureList,
  index: number,
  known: FeatureList,
): Match | null {
  const { words, features } = known;
  const ones = ONES;
  const early = MAX_EARLY_DISTANCE;
  const step = WORDS;
  const start = index * step;
  const first = seen.words[start];
  const second = seen.words[start + 1];
  let best: Feature | null = null;
  let least = MAX_DISTANCE / MAX_RATIO;
  let next = least;
  for (let at = 0, end = words.length; at < end; at += step) {
    let distance = ones[first ^ words[at]] + ones[second ^ words[at + 1]];
    if (distance > early) {
      continue;
    }
    for (let i = 2; i < step && distance < next; i++) {
      distance += ones[seen.words[start + i] ^ words[at + i]];
    }
    if (distance < next) {
      const feature = features[at / step];
      if (best && !samePlace(best, feature)) {
        next = Math.max(distance, least);
      }
      if (distance < least) {
        best = feature;
        least = distance;
      }
    }
  }
  spend(0.7 * features.length + 10);
  if (!best || least + 1 > MAX_RATIO * next) {
    return null;
  }
  const { x, y, a, b } = seen.features[index];
  const size2 = best.a * best.a + best.b * best.b;
  return {
    from: trackerPoint(best.x, best.y),
    to: trackerPoint(x, y),
    a: (a * best.a + b * best.b) / size2,
    b: (b * best.a - a * best.b) / size2,
    ratio: least / next,
  };
}

/** Carries on while work is left. True when done. */
export function matchFeatures(
  matching: Matching,
  seen: FeatureSet,
  known: FeatureSet,
  left: Allowance,
) {
  const [dark, bright] = seen.lists.map(list => list.features.length);
  for (; matching.done < dark + bright && left() > 0; matching.done++) {
    const list = matching.done < dark ? 0 : 1;
    const match = bestMatch(
      seen.lists[list],
      matching.done - list * dark,
      known.lists[list],
    );
    if (match) {
      matching.matches.push(match);
    }
  }
  return matching.done === dark + bright;
}
