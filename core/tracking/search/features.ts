/** Corners with binary descriptors that survive turning, gathered a band at a time. */
import { spend, type Allowance } from '../budget';
import { affine } from '../geometry/warp';
import type { Level, Pyramid } from '../image/pyramid';
import { sampleGrid } from '../image/sample';
import { findCorners, MARGIN, type Corner } from './corners';

/** A tracker point, with its descriptor's direction and spacing as the vector (a, b). */
export type Feature = Readonly<Record<'x' | 'y' | 'a' | 'b', number>>;

export interface FeatureList {
  readonly features: Feature[];
  /** WORDS numbers for each feature. */
  readonly words: number[];
}

export interface FeatureSet {
  /** Dark and bright corners, which never match each other. */
  readonly lists: readonly [FeatureList, FeatureList];
  /** Where gathering goes on. */
  level: number;
  top: number;
}

/** Words of 16 bits, whose ones a table can count. */
export const WORDS = 8;
const WORD_BITS = 16;
/** Pixels between corners, by level. The full size is left out: blur and noise rule there. */
const CORNER_SPACING = [0, 8, 5];
/** Levels are an octave apart; a second size on one side covers the zooms between. */
export const FRAME_SIZES = [1];
export const KEYFRAME_SIZES = [1, Math.SQRT2];
const GRID = 7;
const DIRECTION_RADIUS = 5;

/** Pairs of samples up to four apart within the grid's circle, spread evenly. */
const PAIRS = (() => {
  const places = Array.from({ length: GRID * GRID }, (_, at) => ({
    at,
    x: (at % GRID) - (GRID - 1) / 2,
    y: Math.floor(at / GRID) - (GRID - 1) / 2,
  })).filter(({ x, y }) => x * x + y * y <= 13);
  const all = places.flatMap(p =>
    places
      .filter(q => {
        const distance2 = (p.x - q.x) ** 2 + (p.y - q.y) ** 2;
        return (
          q.at > p.at &&
          distance2 >= 2 &&
          distance2 <= 16 &&
          Math.abs(p.x - q.x) <= 2
        );
      })
      .map(q => [p.at, q.at]),
  );
  // A prime stride visits each pair at most once.
  return Array.from(
    { length: WORDS * WORD_BITS },
    (_, i) => all[(i * 1009) % all.length],
  ).flat();
})();

const samples = new Float32Array(GRID * GRID);

/** The direction from a corner to the brighter side of its surroundings. */
function orient({ pixels, width }: Level, { column, row }: Corner) {
  const middle = row * width + column;
  let x = 0.01;
  let y = 0;
  let excess = 0;
  for (let v = 0; v <= DIRECTION_RADIUS; v++) {
    const reach =
      Math.sqrt(DIRECTION_RADIUS * (DIRECTION_RADIUS + 1) - v * v) | 0;
    for (let u = v === 0 ? 1 : -reach; u <= reach; u++) {
      const ahead = pixels[middle + v * width + u];
      const behind = pixels[middle - v * width - u];
      x += u * (ahead - behind);
      y += v * (ahead - behind);
      if (u * u + v * v < 10) {
        excess += 2 * pixels[middle] - ahead - behind;
      }
    }
  }
  const length = Math.hypot(x, y);
  return { cos: x / length, sin: y / length, bright: excess > 0 };
}

function describe(list: FeatureList, feature: Feature, smooth: Level) {
  const { x, y, a, b } = feature;
  const values = samples;
  const pairs = PAIRS;
  sampleGrid(smooth, affine(a, b, -b, a, x, y), GRID, GRID, values);
  for (let i = 0, count = pairs.length; i < count;) {
    let word = 0;
    for (const end = i + 2 * WORD_BITS; i < end; i += 2) {
      word += values[pairs[i]] > values[pairs[i + 1]] ? word + 1 : word;
    }
    list.words.push(word);
  }
  list.features.push(feature);
  spend(WORDS * WORD_BITS * 0.8);
}

export const createFeatureSet = (): FeatureSet => ({
  lists: [
    { features: [], words: [] },
    { features: [], words: [] },
  ],
  level: 1,
  top: MARGIN,
});

/** Carries on while work is left, describing each corner at all `sizes`. True when done. */
export function gatherFeatures(
  set: FeatureSet,
  pyramid: Pyramid,
  sizes: readonly number[],
  left: Allowance,
) {
  while (set.level < Math.min(CORNER_SPACING.length, pyramid.length - 1)) {
    if (left() <= 0) {
      return false;
    }
    const level = pyramid[set.level];
    const smooth = pyramid[set.level + 1];
    for (const corner of findCorners(
      level,
      set.top,
      CORNER_SPACING[set.level],
    )) {
      const { cos, sin, bright } = orient(level, corner);
      const x = (corner.column - level.centreX) / level.scale;
      const y = (corner.row - level.centreY) / level.scale;
      for (const size of sizes) {
        const spacing = size / smooth.scale;
        describe(
          set.lists[bright ? 1 : 0],
          { x, y, a: cos * spacing, b: sin * spacing },
          smooth,
        );
      }
    }
    set.top += CORNER_SPACING[set.level];
    if (set.top >= level.height - MARGIN) {
      set.level++;
      set.top = MARGIN;
    }
  }
  return true;
}
