/** The ways in which a track changes: carried along, sighted, or missed. */
import { clamp } from '../../marks/space';
import {
  around,
  CENTRE,
  chain,
  gap,
  shift,
  STILL,
  type Warp,
} from '../geometry/warp';
import type { Fit } from '../patch/align';
import { isBlind, PAUSE_MS, type View } from '../scene/camera';
import { carry } from '../scene/motion';
import { isClear } from './evidence';
import { takeLesson } from './lesson';
import { NEVER, type Track } from './mark';

/** The share of a prediction's error that is put down to the mark's own speed. */
const SPEED_GAIN = 0.7;
/** Tracker pixels a millisecond: from this speed against the scene, a part moves by itself. */
const OWN_SPEED = 0.02;
/** With less grip a sighting may have slid, so neither speed nor looks are learnt from it. */
const FIRM_GRIP = 0.06;
/** The share of its own speed that a mark keeps in a step: unseen, and seen with little grip. */
const UNSEEN_SPEED = 0.6;
const SLIPPING_SPEED = 0.5;
/** The scene's motion is good to about this share of itself. */
const SCENE_ERROR = 0.1;
/** A moving part shows at least this share of its own speed in the picture. */
const VISIBLE_SPEED = 0.7;
const MOMENT_MS = 300;
/** A poorer sighting cannot show that a resting part has begun to move. */
const STARTING_SCORE = 0.7;
const MOVING_FOR_MS = 700;
/** From this speed across the picture, a frame is too blurred to learn from. */
const BLURRING_SPEED = 0.25;

/** A slant that is only carried along fades, so that its errors do not add up. */
const SLANT_KEPT = 0.998;

/** How long a mark stays shown unseen, by what holds it in place. */
const COAST_MS = { surroundings: 600, scene: 200, cover: 45, nothing: 30 };
/** Where the scene does not move as one, an unseen mark may not move with it: in tracker pixels. */
const MAX_DOUBT = 5;

export const isMoving = (track: Track, view: View) =>
  view.timeMs - track.movedMs < MOVING_FOR_MS;

/** Its place was known a moment ago, from itself or from its surroundings. */
export const isHeld = (track: Track, view: View) =>
  view.timeMs - track.placedMs <= MOMENT_MS;

/** It was itself seen a moment ago. */
export const isFresh = (track: Track, view: View) =>
  isHeld(track, view) && view.timeMs - track.seenMs <= MOMENT_MS;

export const nudged = (warp: Warp, { x, y }: Track['velocity'], ms: number) =>
  chain(warp, shift(x * ms, y * ms));

/** A place of the mark, with its surface's perspective. */
export const inPerspective = ({ slant: { g, h } }: Track, warp: Warp) =>
  chain({ a: 1, b: 0, c: 0, d: 1, e: 0, f: 0, g, h }, warp);

function halt(velocity: Track['velocity'], share = 0) {
  velocity.x *= share;
  velocity.y *= share;
}

/** Moves a track to where it is expected in the new frame. */
export function predict(track: Track, view: View) {
  if (view.elapsedMs > PAUSE_MS || view.link === 'cut') {
    halt(track.velocity);
    track.confidence = 0;
    track.oriented &&= view.link !== 'cut';
  }
  if (track.confidence === 0 || !isFresh(track, view)) {
    halt(track.ownVelocity, view.elapsedMs > PAUSE_MS ? 0 : UNSEEN_SPEED);
  }
  if (isBlind(view)) {
    track.placedMs = NEVER;
  }

  track.before = track.warp;
  const carried = carry(
    inPerspective(track, track.warp),
    view.motion,
    view.extent,
  );
  track.slant = { g: SLANT_KEPT * carried.g, h: SLANT_KEPT * carried.h };
  track.warp = track.expected = nudged(
    around(carried, CENTRE),
    track.ownVelocity,
    view.elapsedMs,
  );
}

export function recordSighting(track: Track, fit: Fit, view: View) {
  const { warp, score, grip } = fit;
  const { timeMs, elapsedMs } = view;
  const { velocity, ownVelocity } = track;
  const unseenMs = Math.max(elapsedMs, timeMs - track.seenMs);
  if (unseenMs <= PAUSE_MS) {
    ownVelocity.x += (SPEED_GAIN * (warp.e - track.warp.e)) / unseenMs;
    ownVelocity.y += (SPEED_GAIN * (warp.f - track.warp.f)) / unseenMs;
    velocity.x = (warp.e - track.before.e) / unseenMs;
    velocity.y = (warp.f - track.before.f) / unseenMs;
  } else {
    halt(ownVelocity);
    halt(velocity);
  }
  track.firm = grip >= FIRM_GRIP;
  if (!track.firm) {
    halt(ownVelocity, isMoving(track, view) ? SLIPPING_SPEED : 0);
  }
  // A mark that stays put in the picture while the scene moves is being passed by something large.
  const speed = Math.hypot(velocity.x, velocity.y);
  const ownSpeed = Math.hypot(ownVelocity.x, ownVelocity.y);
  const sceneSpeed = gap(view.motion, STILL) / elapsedMs;
  const movesItself =
    ownSpeed > OWN_SPEED + SCENE_ERROR * sceneSpeed &&
    speed > Math.max(OWN_SPEED, VISIBLE_SPEED * ownSpeed);
  if (movesItself && (score >= STARTING_SCORE || isMoving(track, view))) {
    track.movedMs = timeMs;
  }
  track.warp = warp;
  track.score = score;
  track.clear = track.surfaceMs !== timeMs && isClear(fit);
  track.carried = track.clear ? 0 : track.carried;
  track.confidence = 1;
  track.oriented = true;
  track.checkedMs = track.seenMs = track.placedMs = timeMs;
  if (speed < BLURRING_SPEED) {
    takeLesson(track, view, isMoving(track, view));
  }
}

/** Puts the mark where its surroundings say that it is. */
export function rest(track: Track, warp: Warp, view: View) {
  track.warp = warp;
  track.placedMs = view.timeMs;
  halt(track.ownVelocity);
}

/** The mark itself was not seen. */
export function recordMiss(track: Track, view: View) {
  const isBlurred =
    gap(track.warp, track.before) > BLURRING_SPEED * view.elapsedMs;
  let coastMs = COAST_MS.nothing;
  if (track.placedMs === view.timeMs) {
    coastMs = COAST_MS.surroundings;
  } else if (view.link === 'measured' && !isMoving(track, view)) {
    // If a sharp frame shows nothing of its surroundings, what moves is probably in front of them.
    coastMs =
      isBlurred || track.checkedMs < view.timeMs
        ? COAST_MS.scene
        : COAST_MS.cover;
  }
  const doubt =
    (gap(track.warp, track.before) * (1 - view.agreement) ** 2) / MAX_DOUBT;
  track.confidence = clamp(
    track.confidence - view.elapsedMs / coastMs - doubt,
    0,
    1,
  );
}
