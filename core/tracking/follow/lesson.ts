/** Decides when a mark learns from the frame in which it was just seen. */
import { alignTier } from '../patch/align';
import { hasLearnt, learnTier } from '../patch/learn';
import { leadingTier } from '../patch/locate';
import { drawOutline } from '../patch/lookAround';
import type { View } from '../scene/camera';
import { isClear } from './evidence';
import type { Track } from './mark';

/** The worse a patch matches, the sooner its next lesson: this long for a perfect match. */
const MAX_INTERVAL_MS = 400;
/** From this score down, every frame is a lesson. */
const URGENT_SCORE = 0.75;
/** Below these a lesson only changes which cells are trusted, not how they look. */
const RECUT_SCORE = { moving: 0.55, resting: 0.72 };
const MIN_SCORE = 0.45;
/** A resting patch that matches its keyframe this well has nothing to learn. */
const PERFECT_SCORE = 0.97;
const RECOGNISED_SCORE = 0.75;

export function takeLesson(
  track: Track,
  { pyramid, timeMs }: View,
  isMoving: boolean,
) {
  const { patch, score } = track;
  const intervalMs =
    (MAX_INTERVAL_MS * (score - URGENT_SCORE)) / (1 - URGENT_SCORE);
  if (
    score < MIN_SCORE ||
    timeMs - track.learntMs < intervalMs / (isMoving ? 2 : 1)
  ) {
    return;
  }
  const leading = leadingTier(patch, pyramid, track.warp);
  const tier = patch.tiers[leading];
  const original = hasLearnt(tier)
    ? alignTier(tier, 'original', pyramid, track.warp)
    : null;
  if (!original || original.score >= RECOGNISED_SCORE) {
    track.recognisedMs = timeMs;
  }
  if (original && isClear(original) && track.surfaceMs !== timeMs) {
    track.warp = original.warp;
  }
  if (!original && !isMoving && score >= PERFECT_SCORE) {
    return;
  }
  const mayRecut = isMoving
    ? score >= RECUT_SCORE.moving
    : track.firm && score >= RECUT_SCORE.resting;
  if (mayRecut) {
    track.outline =
      track.recognisedMs === timeMs
        ? null
        : drawOutline(patch, pyramid, track.warp);
  }
  learnTier(tier, pyramid, track.warp, mayRecut);
  const wider = patch.tiers[leading + 1 + (track.lessons++ % 2)];
  if (wider) {
    learnTier(wider, pyramid, track.warp, mayRecut);
  }
  track.learntMs = timeMs;
}
