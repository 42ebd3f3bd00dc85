/** The thorough look for a mark that was not clearly where it was expected. */
import { around, gap, STILL } from '../geometry/warp';
import type { Fit } from '../patch/align';
import { locate, type Sighting } from '../patch/locate';
import type { View } from '../scene/camera';
import type { Keyframe } from '../state';
import { candidates, followFromLastFrame } from './candidates';
import { CONFIRMING, HOLDING, isBacked, isCertain, meets } from './evidence';
import { NEVER, type Track } from './mark';
import { checkTethered, SAME_SURFACE } from './tether';
import { isHeld, isMoving, recordMiss, recordSighting, rest } from './update';

/** The score that a sighting loses for each tracker pixel from the expected place. */
const SURPRISE = 0.004;
const SWING_PER_MS = 0.3;
const BACKING_BONUS = 0.1;
/** A sighting ends the look if it scores this, and nearly what the last one did. */
const GOOD_SCORE = 0.8;
const MAX_DROP = 0.1;
/** A mark leaves its tethered place only for one with this share of the mismatch, or less. */
const LEAVING_MISMATCH = 0.6;
/** A tethered place that matches this well needs no further look. */
const SETTLED_SCORE = 0.87;

/** How the patch matches where it would be at rest, if that place is known. */
function checkAtRest(track: Track, keyframe: Keyframe, view: View) {
  const fit = isHeld(track, view) ? checkTethered(track, keyframe, view) : null;
  if (!fit || !track.tether) {
    return null;
  }
  if (isMoving(track, view)) {
    if (
      gap(around(track.tether.scene, track.patch.point), fit.warp) >
      SAME_SURFACE
    ) {
      track.tether = null;
      track.untetheredMs = view.timeMs;
      return null;
    }
    // It only seemed to move, because something large passed by.
    track.movedMs = NEVER;
  }
  return fit;
}

const beats = (sighting: Sighting, atRest: Fit) =>
  isCertain(sighting)
    ? sighting.score >= atRest.score
    : 1 - sighting.score < LEAVING_MISMATCH * (1 - atRest.score);

function bestSighting(
  track: Track,
  keyframe: Keyframe,
  view: View,
  first: Sighting[],
  atRest: Fit | null,
) {
  let best: Sighting | null = null;
  let most = 0;
  for (const sighting of candidates(track, keyframe.pyramid, view, first)) {
    const merit =
      sighting.score -
      SURPRISE * gap(sighting.warp, track.warp) +
      (isBacked(sighting) ? BACKING_BONUS : 0);
    if (merit > most && (!atRest || beats(sighting, atRest))) {
      best = sighting;
      most = merit;
    }
    if (most >= Math.max(GOOD_SCORE, track.score - MAX_DROP)) {
      break;
    }
  }
  return best;
}

export function recover(
  track: Track,
  keyframe: Keyframe,
  view: View,
  glance: Sighting | null,
) {
  const wasJustSeen = view.timeMs - track.seenMs < 1.5 * view.elapsedMs;
  track.checkedMs = view.timeMs;
  const atRest = checkAtRest(track, keyframe, view);
  let context: Fit | null = null;
  if (!atRest || atRest.score < SETTLED_SCORE) {
    const wide = locate(track.patch, 'recent', view.pyramid, track.warp, 2);
    context = wide.context;
    let best = bestSighting(
      track,
      keyframe,
      view,
      glance ? [glance, wide] : [wide],
      atRest,
    );
    if (!best && wasJustSeen && isMoving(track, view)) {
      best = followFromLastFrame(track, keyframe.pyramid, view);
    }
    if (best) {
      track.tether = null;
      recordSighting(track, best, view);
      return;
    }
  }
  const surroundings =
    context && meets(context, HOLDING) && !isMoving(track, view)
      ? context
      : null;
  // A fast swing bends the picture, so that the close surroundings know better than the whole.
  const isSwinging = gap(view.motion, STILL) > SWING_PER_MS * view.elapsedMs;
  const holder = isSwinging
    ? (surroundings ?? atRest)
    : (atRest ?? surroundings);
  if (holder) {
    rest(track, holder.warp, view);
  }
  if (atRest && meets(atRest, CONFIRMING)) {
    recordSighting(track, atRest, view);
  } else {
    recordMiss(track, view);
  }
}
