/**
 * While a mark itself is hard to see, it is tied to its whole keyframe. A hand or a glare
 * never matches the keyframe, so it cannot drag the mark along as it can drag a patch.
 */
import {
  around,
  CENTRE,
  chain,
  gap,
  invert,
  isPlausible,
  partOf,
  shift,
  type Warp,
} from '../geometry/warp';
import { check } from '../patch/locate';
import type { View } from '../scene/camera';
import { registerClose, registerDistant } from '../scene/register';
import type { Keyframe } from '../state';
import type { Track } from './mark';

/** To tie a mark, and to keep it tied while a hand covers most of the view. */
const FIRST_AGREEMENT = 0.35;
const LATER_AGREEMENT = 0.2;
/** A view of little but straight edges would let the tether slide. */
const MIN_GRIP = 0.3;
/** With this grip the tether is steadier than the scene's motion, which a hand can spoil. */
const STEADY_GRIP = 2.5;
const RETRY_MS = 300;
/** In tracker pixels: a scene found further from its expected place is another surface. */
const MAX_PULL = 7;
const ON_PLANE = 0.3;
/** The share of its distance from the plane that a mark keeps in each step. */
const EASING = 0.7;
/** Differences of score that mean something, and nothing. */
const TELLING_SCORE = 0.3;
const SCORE_NOISE = 0.02;
/** In tracker pixels: places this close are on one surface. */
export const SAME_SURFACE = 2.5;

function findKeyframe(
  keyframe: Keyframe,
  guess: Warp,
  track: Track,
  view: View,
) {
  const { point } = track.patch;
  const known = keyframe.foundMs === view.timeMs && keyframe.warp;
  if (known && gap(around(known, point), around(guess, point)) < SAME_SURFACE) {
    return known;
  }
  const { warp, agreement, grip } = (
    track.tether ? registerClose : registerDistant
  )(keyframe.pyramid, view.pyramid, guess);
  if (
    agreement < (track.tether ? LATER_AGREEMENT : FIRST_AGREEMENT) ||
    grip < MIN_GRIP ||
    !isPlausible(warp)
  ) {
    return null;
  }
  keyframe.warp = warp;
  keyframe.grip = grip;
  keyframe.foundMs = view.timeMs;
  return warp;
}

/** How the patch matches if it has kept its place in the scene; null if the scene is not found. */
export function checkTethered(track: Track, keyframe: Keyframe, view: View) {
  if (!keyframe.warp || view.timeMs - track.untetheredMs < RETRY_MS) {
    return null;
  }
  const { point } = track.patch;
  const home = around(keyframe.warp, point);
  const guess =
    track.tether?.scene ??
    chain(keyframe.warp, shift(track.warp.e - home.e, track.warp.f - home.f));
  const scene = findKeyframe(keyframe, guess, track, view);
  if (
    !scene ||
    (track.tether && gap(around(scene, point), around(guess, point)) > MAX_PULL)
  ) {
    track.tether = null;
    track.untetheredMs = view.timeMs;
    return null;
  }
  const checkAt = (at: Warp) =>
    check(track.patch, view.pyramid, around(chain(at, scene), CENTRE));
  const drawn = shift(point.x, point.y);
  const place = track.tether?.place ?? chain(track.warp, invert(scene));
  const fit = checkAt(place);
  const steady = keyframe.grip >= STEADY_GRIP;
  const offPlane = gap(place, drawn);
  const onPlane = offPlane < ON_PLANE ? fit : checkAt(drawn);
  if (onPlane.score > fit.score + TELLING_SCORE) {
    track.tether = { scene, steady, place: drawn };
    return onPlane;
  }
  // Unless the patch shows that its part lies off the scene's plane, it eases back onto it.
  const belongs =
    onPlane.score >= fit.score - SCORE_NOISE &&
    (fit.score > TELLING_SCORE || offPlane < SAME_SURFACE);
  track.tether = {
    scene,
    steady,
    place: belongs
      ? chain(partOf(chain(place, invert(drawn)), EASING), drawn)
      : place,
  };
  return fit;
}
