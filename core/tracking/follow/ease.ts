/**
 * Steadies what is shown. The scene's motion is smoother than a doubtful sighting, so a
 * resting mark moves with the scene at once and takes up such corrections over a few frames.
 */
import type { View } from '../scene/camera';
import type { Track } from './mark';
import { isMoving } from './update';

const HALF_LIFE_MS = 100;
/** In tracker pixels: the most that a shown mark may trail its best known place. */
const MAX_LAG = 2.5;
/** The scene's motion is good to about this share of itself; so much of a correction is real. */
const SCENE_ERROR = 0.03;

export function ease(track: Track, view: View) {
  const { lag, warp, expected } = track;
  const isShown = track.confidence > 0;
  const isSure = track.confidence === 1 && track.clear;
  if (
    isShown &&
    track.shown !== 'not' &&
    !(isSure && track.shown === 'surely') &&
    view.link === 'measured' &&
    !isMoving(track, view)
  ) {
    const correction =
      Math.hypot(warp.e - expected.e, warp.f - expected.f) + 1e-9;
    const share =
      Math.max(
        0,
        1 -
          (SCENE_ERROR * Math.hypot(view.motion.e, view.motion.f)) / correction,
      ) *
      view.agreement ** 4;
    lag.x += share * (expected.e - warp.e);
    lag.y += share * (expected.f - warp.f);
  }
  const kept = isShown
    ? Math.min(
        0.5 ** (view.elapsedMs / HALF_LIFE_MS),
        MAX_LAG / Math.hypot(lag.x, lag.y),
      )
    : 0;
  lag.x *= kept;
  lag.y *= kept;
  track.shown = isSure ? 'surely' : isShown ? 'loosely' : 'not';
}
