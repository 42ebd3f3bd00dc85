/** Credible sightings of a mark that is in doubt, the cheapest and likeliest first. */
import { gap, isWithin, originOf } from '../geometry/warp';

import { hasLearnt } from '../patch/learn';
import { leadingTier, locate, type Sighting } from '../patch/locate';
import { drawOutline, lookAround } from '../patch/lookAround';
import { cutTier } from '../patch/patch';
import type { View } from '../scene/camera';
import type { Keyframe } from '../state';
import {
  EXPECTED,
  isBacked,
  LEAPING,
  meets,
  RETURNING,
  SAME_PLACE,
  SWERVING,
} from './evidence';
import { outlineOf, type Track } from './mark';
import { mayBeTwin } from './twins';
import { isFresh, isHeld, isMoving, nudged } from './update';

const PEAKS_TRIED = 2;
/** For a mark that has been covered for a while. */
const STEPS_BETWEEN_SCANS = 3;
/** With less grip, a fit that ends away from a resting mark has only slid along an edge. */
const SLIDING_GRIP = 0.06;
/** A resting mark this near the edge, in tracker pixels, is merely leaving the picture. */
const EDGE_MARGIN = 6;

/** Fits that start from where the mark should be. `first` are those already made. */
function* fitsNearby(track: Track, view: View, first: readonly Sighting[]) {
  const { patch, warp: expected } = track;
  yield* first;
  if (isFresh(track, view)) {
    // The part may have stopped, or the scene's motion may be that of a passing hand.
    const stopped = nudged(expected, track.ownVelocity, -view.elapsedMs);
    const steady = nudged(track.before, track.velocity, view.elapsedMs);
    if (gap(stopped, expected) > SAME_PLACE) {
      yield locate(patch, 'recent', view.pyramid, stopped, 1);
    }
    if (Math.min(gap(steady, expected), gap(steady, stopped)) > SAME_PLACE) {
      yield locate(patch, 'recent', view.pyramid, steady, 1);
    }
    if (first.every(sighting => sighting.context)) {
      // The surroundings may have led away from a small part.
      yield locate(patch, 'recent', view.pyramid, expected, 0);
    }
  }
  if (hasLearnt(patch.tiers[leadingTier(patch, view.pyramid, expected)])) {
    yield locate(patch, 'original', view.pyramid, expected, 1);
  }
}

export function* candidates(
  track: Track,
  keyframe: Keyframe,
  view: View,
  first: readonly Sighting[],
) {
  const { patch, warp: expected } = track;
  const fresh = isFresh(track, view);
  const moving = isMoving(track, view);
  for (const sighting of fitsNearby(track, view, first)) {
    const isCredible = isHeld(track, view)
      ? isBacked(sighting) || meets(sighting, fresh ? EXPECTED : RETURNING)
      : isBacked(sighting) &&
        meets(sighting, RETURNING) &&
        !mayBeTwin(track, keyframe, view, sighting.warp);
    const hasSlid =
      !moving &&
      sighting.grip < SLIDING_GRIP &&
      !sighting.context &&
      gap(sighting.warp, expected) > SAME_PLACE;
    if (isCredible && !hasSlid) {
      yield sighting;
    }
  }
  const isLeaving = !isWithin(originOf(expected), view.extent, -EDGE_MARGIN);
  const isCovered = !fresh && isHeld(track, view);
  if (
    !moving &&
    (isLeaving || (isCovered && view.serial % STEPS_BETWEEN_SCANS > 0))
  ) {
    return;
  }
  const outline = outlineOf(track, keyframe.pyramid);
  for (const guess of lookAround(outline, view.pyramid, expected).slice(
    0,
    PEAKS_TRIED,
  )) {
    const sighting = locate(patch, 'recent', view.pyramid, guess, 0);
    if (
      meets(sighting, fresh && moving ? SWERVING : LEAPING) &&
      !mayBeTwin(track, keyframe, view, sighting.warp)
    ) {
      yield sighting;
    }
  }
}

/** For a part that turns so fast that only the frame before still looks like it. Learns that look. */
export function followFromLastFrame(
  track: Track,
  keyframe: Keyframe,
  view: View,
) {
  const { patch, before, warp: expected } = track;
  const { spacing, slots } =
    patch.tiers[leadingTier(patch, view.pyramid, expected)];
  const tier = cutTier(view.previous, before, spacing);
  const lately = { point: patch.point, tiers: [tier] };
  const peaks = lookAround(
    drawOutline(lately, view.previous, before),
    view.pyramid,
    expected,
  );
  for (const guess of [...peaks.slice(0, 1), expected]) {
    const sighting = locate(lately, 'original', view.pyramid, guess, 0);
    if (
      meets(sighting, SWERVING) &&
      !mayBeTwin(track, keyframe, view, sighting.warp)
    ) {
      slots.forEach((slot, index) => {
        slot.recent = tier.slots[index].original;
      });
      return sighting;
    }
  }
  return null;
}
