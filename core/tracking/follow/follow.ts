/** One step of following: every mark moves with the scene, and as many as the budget allows are checked. */
import { allow } from '../budget';
import { gap, isWithin, originOf, scaleOf } from '../geometry/warp';

import { locate, type Sighting } from '../patch/locate';
import { isBlind, type View } from '../scene/camera';
import { carry } from '../scene/motion';
import type { Group, Keyframe } from '../state';
import { NEVER, type Track } from './mark';
import { isCertain } from './evidence';
import { recover } from './recover';
import {
  isFresh,
  isHeld,
  isMoving,
  predict,
  recordMiss,
  recordSighting,
} from './update';

interface Turn {
  readonly track: Track;
  readonly keyframe: Keyframe;
  readonly urgency: number;
  glance: Sighting | null;
}

/** Marks this near the picture, in tracker pixels, still have part of their patch in it. */
const EDGE_MARGIN = 6;
/** The share of the work that goes to glances; marks in trouble come first for the rest. */
const GLANCE_SHARE = 0.5;
/** A part that moves by itself cannot wait as long for its turn. */
const MOVING_URGENCY = 4;
/** Among very many marks, one waits at most this long on the scene's motion alone. */
const MAX_UNCHECKED_MS = 2000;
/** A glance is enough if it scores about as before, this close to the expected place. */

const GLANCE_DROP = 0.12;
const GLANCE_GAP = 1.5;

/** The quick look at where a mark is expected, which is all that most marks need. */
export function takeGlance(track: Track, view: View) {
  const glance = locate(track.patch, 'recent', view.pyramid, track.warp, 1);

  if (
    isCertain(glance) &&
    glance.score >= track.score - GLANCE_DROP &&
    gap(glance.warp, track.warp) < GLANCE_GAP * scaleOf(track.warp)
  ) {
    track.tether = null;
    recordSighting(track, glance, view);
  }
  return glance;
}

export function followMarks(
  groups: readonly Group[],
  view: View,
  work: number,
) {
  const turns: Turn[] = [];
  for (const { keyframe, marks } of groups) {
    keyframe.warp &&= carry(keyframe.warp, view.motion, view.extent);
    keyframe.foundMs = isBlind(view) ? NEVER : keyframe.foundMs;
    for (const { track } of marks) {
      if (!track) {
        continue;
      }
      predict(track, view);
      if (isWithin(originOf(track.warp), view.extent, EDGE_MARGIN)) {
        const urgency =
          (view.timeMs - track.checkedMs) *
          (isMoving(track, view) ? MOVING_URGENCY : 1);
        turns.push({ track, keyframe, urgency, glance: null });
      } else {
        track.confidence = 0;
      }
    }
  }
  turns.sort((a, b) => b.urgency - a.urgency);

  const left = allow(work);
  for (const turn of turns) {
    if (isHeld(turn.track, view) && left() > (1 - GLANCE_SHARE) * work) {
      turn.glance = takeGlance(turn.track, view);
    }
  }
  for (const { track, keyframe, glance } of turns) {
    const isSettled = glance
      ? track.seenMs === view.timeMs
      : track.confidence === 1 &&
        view.link === 'measured' &&
        isHeld(track, view) &&
        view.timeMs - track.seenMs < MAX_UNCHECKED_MS;
    if (isSettled) {
      track.placedMs = view.timeMs;
      continue;
    }
    if (left() > 0) {
      recover(track, keyframe, view, glance);
    } else {
      recordMiss(track, view);
    }
  }
  for (const { track } of turns) {
    if (left() > 0 && track.confidence === 1 && !isFresh(track, view)) {
      takeGlance(track, view);
    }
  }
}
