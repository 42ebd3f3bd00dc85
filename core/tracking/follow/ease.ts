/**
 * Steadies what is shown. The scene's motion is smoother than a doubtful sighting, so a
 * resting mark moves with the scene at once and takes up such corrections over a few frames.
 */
import type { View } from '../scene/camera';
import { STEADY_GRIP } from './evidence';
import type { Track } from './mark';
import { isMoving } from './update';

const HALF_LIFE_MS = { loose: 120, steady: 50 };
/** In tracker pixels: the most that a shown mark may trail its best known place. */
const MAX_LAG = 3;
/** The more grip its surface has beyond this, the less a mark may trail it. */
const LOOSE_GRIP = 0.05;

export function ease(track: Track, view: View) {
  const { lag, warp, expected } = track;
  const isShown = track.confidence > 0;
  const isSure = track.confidence === 1 && track.clear;
  const isDoubtful =
    track.shown === 'loosely' || (track.shown === 'surely' && !isSure);
  if (isDoubtful && !isMoving(track, view)) {
    // The less of the scene agreed on its motion, the more of the correction is real.
    const share = view.agreement ** 4;
    lag.x += share * (expected.e - warp.e);
    lag.y += share * (expected.f - warp.f);
  }
  const isOnSurface = track.surfaceMs === view.timeMs;
  const maxLag =
    MAX_LAG / Math.sqrt(1 + (isOnSurface ? track.surfaceGrip / LOOSE_GRIP : 0));
  const isSteady = isOnSurface && track.surfaceGrip > STEADY_GRIP;
  const halfLifeMs = HALF_LIFE_MS[isSteady ? 'steady' : 'loose'];
  const kept = isShown
    ? Math.min(
        0.5 ** (view.elapsedMs / halfLifeMs),
        maxLag / Math.hypot(lag.x, lag.y),
      )
    : 0;
  lag.x *= kept;
  lag.y *= kept;
  track.shown = isSure ? 'surely' : isShown ? 'loosely' : 'not';
}
