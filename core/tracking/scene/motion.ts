/** How the scene as a whole moved between two frames, and what that does to a point. */
import type { Size } from '../../marks/space';
import {
  affine,
  around,
  CENTRE,
  chain,
  extentOf,
  gap,
  gridOf,
  isPlausible,
  isWithin,
  originOf,
  scaleOf,
  similarity,
  STILL,
  type Warp,
} from '../geometry/warp';
import { levelFor, type Pyramid } from '../image/pyramid';
import { drawSketch, ontoPeak, scan, type Sketch } from '../image/scan';
import { register, type Registration } from './register';

/** With this agreement no other guess is tried. */
const CLEAR_AGREEMENT = 0.55;
const MIN_AGREEMENT = 0.25;
/** Streaks of blur, or one straight edge, agree with any movement along them. */
const MIN_GRIP = 0.1;
/** A later guess is less likely, so it has to be better by this factor. */
const LATER_GUESS_LEAD = 1.4;
const SCAN_SPACING = 10;
/** In samples: over a third of the picture between two frames. */
const SCAN_REACH = 12;
const SCAN_PEAKS = 2;
const SKETCH_SHARE = 0.9;
const QUARTER_TURNS = [affine(0, 1, -1, 0, 0, 0), affine(0, -1, 1, 0, 0, 0)];
/** Perspective is trusted this far beyond the picture's edge, in tracker pixels. */
const TRUSTED_MARGIN = 240;

const isUpright = ([{ width, height }]: Pyramid) => height > width;

export function sketchScene(pyramid: Pyramid) {
  const { width, height } = extentOf(pyramid[0]);
  const samples = (side: number) =>
    Math.ceil((SKETCH_SHARE * side) / SCAN_SPACING);
  return drawSketch(
    levelFor(pyramid, SCAN_SPACING),
    gridOf(STILL, SCAN_SPACING),
    samples(width),
    samples(height),
    20,
  );
}

/** The best shifts of `guess` for a sketch of a whole frame. */
export const scanScene = (sketch: Sketch, to: Pyramid, guess: Warp) =>
  scan(
    sketch,
    levelFor(to, SCAN_SPACING * scaleOf(guess)),
    gridOf(guess, SCAN_SPACING),
    SCAN_REACH,
  )
    .slice(0, SCAN_PEAKS)
    .map(peak => ({
      warp: ontoPeak(guess, peak, SCAN_SPACING),
      score: peak.score,
    }));

/** Starting points for lining up two frames, the likeliest first. */
export function* guessMotions(from: Pyramid, to: Pyramid, expected = STILL) {
  yield expected;
  const turns = isUpright(from) === isUpright(to) ? [] : QUARTER_TURNS;
  yield* turns;
  if (gap(expected, STILL) > SCAN_SPACING / 2) {
    yield STILL;
  }
  const sketch = sketchScene(from);
  for (const turn of [STILL, ...turns]) {
    for (const { warp: guess } of scanScene(sketch, to, turn)) {
      if (gap(guess, expected) > SCAN_SPACING / 2) {
        yield guess;
      }
    }
  }
}

/** Null when the two frames have too little in common. */
export function measureMotion(
  from: Pyramid,
  to: Pyramid,
  expected = STILL,
): Registration | null {
  let best: Registration | null = null;
  let needed = MIN_AGREEMENT;
  for (const guess of guessMotions(from, to, expected)) {
    const found = register(from, to, guess);
    if (
      found.agreement >= needed &&
      found.grip > MIN_GRIP &&
      isPlausible(found.warp)
    ) {
      best = found;
      needed = found.agreement * LATER_GUESS_LEAD;
      if (found.agreement >= CLEAR_AGREEMENT) {
        break;
      }
    }
  }
  return best;
}

/**
 * Moves a warp along with the scene. With its origin far outside the picture it only
 * shifts and turns, as on a panorama, which keeps its direction through any swing.
 */
export function carry(local: Warp, motion: Warp, extent: Size): Warp {
  if (isWithin(originOf(local), extent, TRUSTED_MARGIN)) {
    const moved = chain(local, motion);
    if (isPlausible(around(moved, CENTRE))) {
      return moved;
    }
  }
  const { a, b, c, d } = around(motion, CENTRE);
  const length = Math.hypot(a + d, b - c);
  return chain(
    local,
    similarity((a + d) / length, (b - c) / length, CENTRE, originOf(motion)),
  );
}
