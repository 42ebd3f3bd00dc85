/** Scans the neighbourhood for a patch that is further off than fitting can reach. */
import { gridOf, scaleOf, shift, type Warp } from '../geometry/warp';
import { levelFor, type Pyramid } from '../image/pyramid';
import { drawSketch, ontoPeak, scan, type Sketch } from '../image/scan';
import { leadingTier } from './locate';
import { TIER_RADIUS, type Patch } from './patch';

/** The leading tier at half its resolution. */
export interface Outline {
  readonly sketch: Sketch;
  readonly spacing: number;
}

const SIDE = TIER_RADIUS + 2;
/** These three are in the outline's samples. */
const FOCUS = 4;
const REACH = 14;
export const WIDE_REACH = 24;
const MIN_SCORE = 0.4;
/** A place that scores this share of the patch's own score could be mistaken for it. */
const TWIN_SHARE = 0.75;

export function drawOutline(
  patch: Patch,
  pyramid: Pyramid,
  warp: Warp,
): Outline {
  const spacing = 2 * patch.tiers[leadingTier(patch, pyramid, warp)].spacing;
  const level = levelFor(pyramid, spacing * scaleOf(warp));
  return {
    sketch: drawSketch(level, gridOf(warp, spacing), SIDE, SIDE, FOCUS),
    spacing,
  };
}

const peaksOf = (
  { sketch, spacing }: Outline,
  pyramid: Pyramid,
  warp: Warp,
  reach: number,
) =>
  scan(
    sketch,
    levelFor(pyramid, spacing * scaleOf(warp)),
    gridOf(warp, spacing),
    reach,
  );

/** Likely places near `guess`, best first. */
export const lookAround = (
  outline: Outline,
  pyramid: Pyramid,
  guess: Warp,
  reach = REACH,
): Warp[] =>
  peaksOf(outline, pyramid, guess, reach)
    .filter(peak => peak.score >= MIN_SCORE)
    .map(peak => ontoPeak(guess, peak, outline.spacing));

/** The look-alikes near a patch on its keyframe, such as the next screw in a row, best first. */
export function findTwins(patch: Patch, keyframe: Pyramid) {
  const home = shift(patch.point.x, patch.point.y);
  const outline = drawOutline(patch, keyframe, home);
  const peaks = peaksOf(outline, keyframe, home, WIDE_REACH);
  return peaks
    .filter(peak => peak.score >= TWIN_SHARE * peaks[0].score)
    .filter(peak => Math.hypot(peak.x, peak.y) > 1.5)
    .map(peak => ontoPeak(home, peak, outline.spacing));
}
