/** Picks the best of a doubtful mark's sightings. */
import { gap } from '../geometry/warp';
import type { Fit } from '../patch/align';
import type { Sighting } from '../patch/locate';
import type { View } from '../scene/camera';
import type { Keyframe } from '../state';
import { candidates } from './candidates';
import { isBacked, isCertain } from './evidence';
import type { Track } from './mark';

/** The score that a sighting loses for each tracker pixel from the expected place. */
const SURPRISE = 0.004;
const BACKING_BONUS = 0.1;
/** A sighting ends the look if it scores this, and nearly what the last one did. */
const GOOD_SCORE = 0.8;
const MAX_DROP = 0.1;
/** A mark leaves its place of rest only for one with this share of the mismatch, or less. */
const LEAVING_MISMATCH = 0.6;

const beats = (sighting: Sighting, atRest: Fit) =>
  isCertain(sighting)
    ? sighting.score >= atRest.score
    : 1 - sighting.score < LEAVING_MISMATCH * (1 - atRest.score);

export function bestSighting(
  track: Track,
  keyframe: Keyframe,
  view: View,
  first: Sighting[],
  atRest: Fit | null,
) {
  let best: Sighting | null = null;
  let most = 0;
  for (const sighting of candidates(track, keyframe, view, first)) {
    const merit =
      sighting.score -
      SURPRISE * gap(sighting.warp, track.warp) +
      (isBacked(sighting) ? BACKING_BONUS : 0);
    if (merit > most && (!atRest || beats(sighting, atRest))) {
      best = sighting;
      most = merit;
    }
    if (most >= Math.max(GOOD_SCORE, track.score - MAX_DROP)) {
      break;
    }
  }
  return best;
}
