/** One step of following: every mark moves with the scene, and as many as the budget allows are checked. */
import { allow } from '../budget';
import { gap, isWithin, originOf, scaleOf } from '../geometry/warp';
import { locate, type Sighting } from '../patch/locate';
import { isBlind, type View } from '../scene/camera';
import { carry } from '../scene/motion';
import type { Group, Keyframe } from '../state';
import {
  EXPECTED,
  isBacked,
  isCertain,
  isIndirect,
  meets,
  SAME_PLACE,
} from './evidence';
import { NEVER, type Track } from './mark';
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
/** A part that moves by itself cannot wait as long for its turn, and a lost one can wait longer. */
const URGENCY = { moving: 4, resting: 1, lost: 0.4 };
/** A moving part may overdraw the work by this share, since one step without a look loses it. */
const MOVING_CREDIT = 0.4;
/** Among very many marks, one waits at most this long on the scene's motion alone. */
const MAX_UNCHECKED_MS = 2000;
/** A mark that has long been lost is looked for where it should be only this often. */
const LOST_INTERVAL_MS = 90;
/** A glance is credible if it scores about as before, within 1.5 samples of the expected place. */
const GLANCE_DROP = 0.12;
const GLANCE_GAP = 1.5;
/** In tracker pixels. Further off, it may have begun to slide, so the surface is asked too. */
const UNSURPRISING_GAP = 0.7;

/** After a step this short, in tracker pixels, the finest tier can do without a wider one. */
const CALM_GAP = 3;
const STEPS_BETWEEN_WIDE_LOOKS = 3;

const isCredible = (glance: Sighting, track: Track) =>
  isCertain(glance) &&
  !isIndirect(glance, track.patch) &&
  glance.score >= track.score - GLANCE_DROP &&
  gap(glance.warp, track.warp) < GLANCE_GAP * scaleOf(track.warp);

/** The quick look at where a mark is expected, which is all that most marks need. */
export function takeGlance(track: Track, view: View) {
  const look = (climb: number) =>
    locate(track.patch, 'recent', view.pyramid, track.warp, climb);
  const steps = (view.timeMs - track.seenMs) / view.elapsedMs;
  const isEnough = (sighting: Sighting) =>
    isCredible(sighting, track) &&
    !isMoving(track, view) &&
    gap(sighting.warp, track.warp) < UNSURPRISING_GAP * Math.sqrt(steps);
  const isCalm =
    track.clear &&
    view.serial % STEPS_BETWEEN_WIDE_LOOKS > 0 &&
    !isMoving(track, view) &&
    gap(track.warp, track.before) < CALM_GAP;
  const close = isCalm ? look(0) : null;
  const glance = close && isEnough(close) ? close : look(1);
  if (isEnough(glance)) {
    // The finest tier fixes a place well, but a shape poorly: beside a round knob, strokes would tilt.
    const wider = isBacked(glance) ? glance.context : null;
    const shape = glance === close ? track.warp : (wider ?? glance).warp;
    const warp = { ...shape, e: glance.warp.e, f: glance.warp.f };
    recordSighting(track, { ...glance, warp }, view);
  }
  return glance;
}

/** For a mark in doubt when the step's work is spent. */
function makeDo({ track, glance }: Turn, view: View) {
  if (glance && isCertain(glance)) {
    recordSighting(track, glance, view);
  } else if (
    glance &&
    meets(glance, EXPECTED) &&
    gap(glance.warp, track.warp) < SAME_PLACE &&
    mayWait(track, view)
  ) {
    track.placedMs = view.timeMs;
  } else {
    recordMiss(track, view);
  }
}

const mayWait = (track: Track, view: View) =>
  track.confidence === 1 &&
  view.link === 'measured' &&
  isHeld(track, view) &&
  view.timeMs - track.seenMs < MAX_UNCHECKED_MS;

/** Moves every mark with the scene, and lists those in view, the most urgent first. */
function lineUp(groups: readonly Group[], view: View) {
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
        const kind = isMoving(track, view)
          ? 'moving'
          : track.confidence > 0
            ? 'resting'
            : 'lost';
        const urgency = (view.timeMs - track.checkedMs) * URGENCY[kind];
        turns.push({ track, keyframe, urgency, glance: null });
      } else {
        track.confidence = 0;
      }
    }
  }
  return turns.sort((a, b) => b.urgency - a.urgency);
}

export function followMarks(
  groups: readonly Group[],
  view: View,
  work: number,
) {
  const turns = lineUp(groups, view);
  const left = allow(work);
  for (const turn of turns) {
    if (isHeld(turn.track, view) && left() > (1 - GLANCE_SHARE) * work) {
      turn.glance = takeGlance(turn.track, view);
    }
  }
  for (const turn of turns) {
    const { track, keyframe, glance } = turn;
    const isDue =
      isHeld(track, view) || view.timeMs - track.checkedMs >= LOST_INTERVAL_MS;
    const credit = glance && isMoving(track, view) ? MOVING_CREDIT * work : 0;
    if (glance ? track.seenMs === view.timeMs : mayWait(track, view)) {
      track.placedMs = view.timeMs;
    } else if (isDue && left() + credit > 0) {
      recover(track, keyframe, view, glance);
    } else {
      makeDo(turn, view);
    }
  }
  for (const { track } of turns) {
    if (left() > 0 && track.confidence === 1 && !isFresh(track, view)) {
      takeGlance(track, view);
    }
  }
}
