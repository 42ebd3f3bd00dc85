/**
 * Finds a keyframe that should be about in view, as when the worker looks back. Its turn and
 * size are known well enough, so a coarse scan will do, and that works through blur.
 */

import { NEVER } from '../follow/mark';
import {
  around,
  CENTRE,
  isWithin,
  originOf,
  type Warp,
} from '../geometry/warp';
import type { View } from '../scene/camera';
import { scanScene, sketchScene } from '../scene/motion';
import type { Group } from '../state';
import { tryScene } from './conclude';
import type { Round } from './round';
import { isAdrift, isMissing } from './wanted';

/** In tracker pixels: further out, too little of the keyframe can be in view. */
const MAX_OUTSIDE = 60;
const UNPLACED_MS = 60;
/** A best place that does not stand out by this factor is one of a repeated pattern. */
const MIN_LEAD = 1.15;
const MIN_SCORE = 0.28;
/** A mark believed this near the picture, in tracker pixels, may be about to enter it. */
const EDGE_MARGIN = 70;
const IDLE_INTERVAL_MS = 200;
/** A keyframe found this lately is still where the scene's motion says. */
const FRESH_MS = 500;

function isDue({ keyframe, marks }: Group, view: View) {
  if (
    !keyframe.warp ||
    !isWithin(originOf(keyframe.warp), view.extent, MAX_OUTSIDE)
  ) {
    return false;
  }
  const isIdle = view.timeMs - keyframe.scannedMs >= IDLE_INTERVAL_MS;
  const margin = view.timeMs - keyframe.foundMs > FRESH_MS ? EDGE_MARGIN : 0;
  return marks.some(mark => {
    const { track } = mark;
    const isUrgent =
      track &&
      view.timeMs - track.placedMs >= UNPLACED_MS &&
      isWithin(originOf(track.warp), view.extent, margin);
    return isMissing(mark)
      ? isIdle || isUrgent
      : isIdle && isAdrift(mark, view);
  });
}

function scanFor(group: Group, guess: Warp, round: Round) {
  const { view } = round;
  const { keyframe, marks } = group;
  keyframe.scannedMs = view.timeMs;
  const knownMs = Math.max(
    keyframe.foundMs,
    ...marks.map(({ track }) => track?.placedMs ?? NEVER),
  );
  if (view.timeMs - knownMs <= FRESH_MS && tryScene(group, guess, round)) {
    return;
  }
  keyframe.sketch ??= sketchScene(keyframe.pyramid);
  const [best, next] = scanScene(
    keyframe.sketch,
    view.pyramid,
    around(guess, CENTRE),
  );
  if (
    best &&
    best.score >= Math.max(MIN_SCORE, MIN_LEAD * (next?.score ?? 0))
  ) {
    tryScene(group, best.warp, round);
  }
}

export function scanNearby(round: Round) {
  const { groups, view, left } = round;
  const due = groups
    .filter(group => isDue(group, view))
    .sort((a, b) => a.keyframe.scannedMs - b.keyframe.scannedMs);
  for (const group of due) {
    if (group.keyframe.warp && left() > 0) {
      scanFor(group, group.keyframe.warp, round);
    }
  }
}
