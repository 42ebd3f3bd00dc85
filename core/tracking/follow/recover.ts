/** The thorough look for a mark that was not clearly where it was expected. */
import { gap } from '../geometry/warp';
import { locate, type Sighting } from '../patch/locate';
import type { View } from '../scene/camera';
import type { Keyframe } from '../state';
import { followFromLastFrame } from './candidates';
import { bestSighting } from './choose';
import { HOLDING, isCertain, isIndirect, meets } from './evidence';
import { findSurface } from './hold';
import type { Track } from './mark';
import { settle } from './settle';
import { isMoving, nudged, recordMiss, recordSighting, rest } from './update';

/** In tracker pixels: a surface fitted from this far away may turn out another. */
const NEW_START = 1.2;

const wasLastStep = (timeMs: number, view: View) =>
  view.timeMs - timeMs < 1.5 * view.elapsedMs;

function likeliestPlace(track: Track, view: View, glance: Sighting | null) {
  const { patch, warp, slip } = track;
  if (isMoving(track, view)) {
    const leads = glance && isCertain(glance) && !isIndirect(glance, patch);
    return leads ? glance.warp : warp;
  }
  // While a hand passes, the scene's motion errs by about the same in every step.
  const isSlipping =
    wasLastStep(track.surfaceMs, view) &&
    Math.hypot(slip.x, slip.y) > NEW_START;
  return isSlipping ? nudged(warp, slip, 1) : warp;
}

/** Without its surface, a mark has only its own patch to go by. */
function goByPatch(
  track: Track,
  keyframe: Keyframe,
  view: View,
  first: Sighting[],
) {
  const moving = isMoving(track, view);
  const best =
    bestSighting(track, keyframe, view, first, null) ??
    (moving && wasLastStep(track.seenMs, view)
      ? followFromLastFrame(track, keyframe, view)
      : null);
  if (best) {
    recordSighting(track, best, view);
    return;
  }
  const { context } = first[first.length - 1];
  if (context && meets(context, HOLDING) && !moving) {
    rest(track, context.warp, view);
  }
  recordMiss(track, view);
}

export function recover(
  track: Track,
  keyframe: Keyframe,
  view: View,
  glance: Sighting | null,
) {
  track.checkedMs = view.timeMs;
  const first = glance ? [glance] : [];
  const start = likeliestPlace(track, view, glance);
  let surface = findSurface(track, keyframe, view, start);
  if (!surface) {
    const wide = locate(track.patch, 'recent', view.pyramid, track.warp, 2);
    first.push(wide);
    const other = wide.context?.warp ?? track.warp;
    if (gap(other, start) > NEW_START) {
      surface = findSurface(track, keyframe, view, other);
    }
  }
  if (surface) {
    settle(track, keyframe, view, surface, first);
  } else {
    goByPatch(track, keyframe, view, first);
  }
}
