/** Decides which keyframe to search for next. */
import { STEADY_GRIP } from '../follow/evidence';
import { NEVER, type Mark } from '../follow/mark';
import { isWithin, originOf } from '../geometry/warp';
import { likeness } from '../image/thumbnail';
import type { View } from '../scene/camera';
import type { Group } from '../state';

/** A mark believed this near the picture, in tracker pixels, may in fact be in it. */
const NEAR_MARGIN = 100;
/** The longer a mark has been missing, the rarer the searches, down to this interval. */
const MAX_INTERVAL_MS = 300;
const PATIENCE = 0.04;
/** For marks that are probably elsewhere, or followed but no longer like their keyframe. */
const IDLE_INTERVAL_MS = 700;

/** Followed on too little grip, or on what was learnt alone, so that it may have drifted. */
export const isAdrift = ({ track }: Mark, view: View) =>
  track !== null &&
  (track.surfaceMs === view.timeMs
    ? track.surfaceGrip < STEADY_GRIP
    : !track.firm ||
      (track.learntMs > track.recognisedMs &&
        view.timeMs - track.recognisedMs > MAX_INTERVAL_MS));

export const isMissing = ({ track }: Mark) => !track || track.confidence < 1;

function intervalFor(mark: Mark, view: View) {
  const { track } = mark;
  if (!isMissing(mark)) {
    return isAdrift(mark, view) ? IDLE_INTERVAL_MS : Infinity;
  }
  if (track?.oriented && !isWithin(originOf(track.warp), view.extent)) {
    const isSure = view.timeMs - track.placedMs < IDLE_INTERVAL_MS;
    if (isSure) {
      return IDLE_INTERVAL_MS;
    }
    return Math.min(IDLE_INTERVAL_MS, PATIENCE * (view.timeMs - track.seenMs));
  }
  return Math.min(
    MAX_INTERVAL_MS,
    PATIENCE * (view.timeMs - (track?.seenMs ?? NEVER)),
  );
}

/** The groups that are due for a search and have had none since `sinceMs`. */
export const wantedGroups = (
  groups: readonly Group[],
  view: View,
  sinceMs: number,
) =>
  groups.filter(
    ({ keyframe: { searchedMs, arriving }, marks }) =>
      !arriving &&
      searchedMs < sinceMs &&
      marks.some(mark => view.timeMs - searchedMs >= intervalFor(mark, view)),
  );

/** Waits are counted up to this, so that a likely keyframe can pass those never tried. */
const MAX_WAIT_MS = 60_000;
/** How many times sooner a keyframe's turn comes when its marks should be about in view. */
const NEARBY_HASTE = 30;

/** Longest wait first, but sooner for keyframes that look like the view or should be in it. */
export function mostWanted(
  wanted: readonly Group[],
  view: View,
  thumbnail: Float32Array,
) {
  const urgencies = wanted.map(({ keyframe, marks }) => {
    const isNearby = marks.some(
      ({ track }) =>
        track?.oriented &&
        isWithin(originOf(track.warp), view.extent, NEAR_MARGIN),
    );
    const haste = isNearby
      ? NEARBY_HASTE
      : NEARBY_HASTE ** Math.max(0, likeness(keyframe.thumbnail, thumbnail));
    const waitMs =
      keyframe.searchedMs === NEVER
        ? MAX_WAIT_MS
        : view.timeMs - keyframe.searchedMs;
    return haste * waitMs;
  });
  return wanted[urgencies.lastIndexOf(Math.max(...urgencies))];
}
