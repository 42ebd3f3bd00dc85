/** Tells a mark's part from identical parts beside it. */
import { locate } from '../patch/locate';
import { EXPECTED, meets, SAME_SURFACE } from './evidence';
import {
  around,
  CENTRE,
  chain,
  gap,
  invert,
  scaleOf,
  shift,
  type Warp,
} from '../geometry/warp';
import type { Pyramid } from '../image/pyramid';
import { findTwins } from '../patch/lookAround';
import type { View } from '../scene/camera';
import type { Keyframe } from '../state';
import type { Track } from './mark';
import { fitSurroundings } from './surroundings';
import { inPerspective, isHeld, isMoving } from './update';

export interface Twins {
  /** Tracker pixels to the nearest on the keyframe; 0 if there is none. */
  readonly gap: number;
  /** The largest share of the mark's landmarks that also fits around one of them. */
  readonly share: number;
}

const TWINS_TRIED = 3;
/** The true place must have this much more of its surroundings than a twin has. */
const TELLING_SHARE = 0.12;

const CHANCE_SHARE = 0.25;
/** Twins that share this much of their surroundings form a grid, which fits a whole keyframe too. */
const GRID_SHARE = 0.65;
/** For this long the scene's motion knows a resting mark's place to within KNOWN_GAP tracker pixels. */
const KNOWN_MS = 1500;
const KNOWN_GAP = 10;

/** The share of the mark's landmarks that fits around a place. */
function shareAt(track: Track, keyframe: Keyframe, frame: Pyramid, at: Warp) {
  const surface = fitSurroundings('fine', track, keyframe, frame, at);
  return surface && gap(surface.warp, at) < SAME_SURFACE ? surface.share : 0;
}

function measureTwins(track: Track, keyframe: Keyframe): Twins {
  const home = shift(track.patch.point.x, track.patch.point.y);
  const places = findTwins(track.patch, keyframe.pyramid);
  const gaps = places.map(place => gap(place, home));
  const shares = places
    .slice(0, TWINS_TRIED)
    .map(place => shareAt(track, keyframe, keyframe.pyramid, place));
  return {
    gap: gaps.length > 0 ? Math.min(...gaps) : 0,
    share: Math.max(CHANCE_SHARE, ...shares),
  };
}

/** Measured when first needed, since most marks are never in doubt. */
const twinsOf = (track: Track, keyframe: Keyframe) =>
  (track.twins ??= measureTwins(track, keyframe));

const restsElsewhere = (track: Track, view: View, place: Warp) =>
  view.timeMs - track.placedMs < KNOWN_MS &&
  !isMoving(track, view) &&
  gap(place, track.warp) > KNOWN_GAP;

/** Whether a whole keyframe that puts the mark at `place` has slipped by some rows of a grid. */
export const hasSlipped = (
  track: Track,
  keyframe: Keyframe,
  view: View,
  place: Warp,
) =>
  view.timeMs - track.seenMs < KNOWN_MS &&
  restsElsewhere(track, view, place) &&
  twinsOf(track, keyframe).share > GRID_SHARE;

/** Whether a mark that is in sight would gain too little of its surroundings by going to `place`. */
export function gainsLittle(
  track: Track,
  keyframe: Keyframe,
  view: View,
  place: Warp,
) {
  const share = (at: Warp) =>
    shareAt(track, keyframe, view.pyramid, inPerspective(track, at));
  return (
    track.confidence === 1 &&
    (track.surfaceMs === view.timeMs ||
      gap(place, track.warp) > SAME_SURFACE) &&
    share(place) < share(track.warp) + TELLING_SHARE
  );
}

/** Whether the look-alike at `place` was there already when the mark was drawn. */
export function wasAlwaysThere(
  track: Track,
  keyframe: Keyframe,
  view: View,
  place: Warp,
) {
  if (!restsElsewhere(track, view, place)) {
    return false;
  }
  const { patch, warp } = track;
  const back = chain(
    invert(inPerspective(track, warp)),
    shift(patch.point.x, patch.point.y),
  );
  const then = around(chain(place, back), CENTRE);
  return meets(locate(patch, 'original', keyframe.pyramid, then, 1), EXPECTED);
}

/** Whether `place` could be one of the look-alikes right beside the mark. */
export function mayBeTwin(
  track: Track,
  keyframe: Keyframe,
  view: View,
  place: Warp,
) {
  const twins = twinsOf(track, keyframe);
  const isTooNear =
    isHeld(track, view) &&
    gap(place, track.warp) < (twins.gap * scaleOf(track.warp)) / 2;
  return (
    twins.gap > 0 &&
    !isTooNear &&
    shareAt(track, keyframe, view.pyramid, inPerspective(track, place)) <
      twins.share + TELLING_SHARE
  );
}
