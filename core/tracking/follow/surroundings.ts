/** A mark's landmarks, chosen when first needed, since most marks are never in doubt. */
import type { Warp } from '../geometry/warp';
import { levelFor, type Pyramid } from '../image/pyramid';
import type { Keyframe } from '../state';
import { chooseLandmarks, findSpots } from '../surface/landmarks';
import { fitSurface } from '../surface/surface';
import type { Track } from './mark';

/** Coarse landmarks reach twice as far as fine ones, and survive blur. */
const SPACINGS = { fine: 2, coarse: 4 };
export type Grain = keyof typeof SPACINGS;

export function fitSurroundings(
  grain: Grain,
  track: Track,
  keyframe: Keyframe,
  frame: Pyramid,
  guess: Warp,
) {
  const level = levelFor(keyframe.pyramid, SPACINGS[grain]);
  const landmarks = (track.landmarks[grain] ??= chooseLandmarks(
    level,
    (keyframe.spots[grain] ??= findSpots(level)),
    track.patch.point,
  ));
  return fitSurface(landmarks, 1 / level.scale, frame, guess);
}
