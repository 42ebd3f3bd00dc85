/**
 * While no mark is in sight, all keyframes gather the same error from the scene's motion.
 * So the first one to be found again tells where the others are.
 */
import { isHeld } from '../follow/update';
import {
  around,
  CENTRE,
  chain,
  gap,
  invert,
  isPlausible,
  type Warp,
} from '../geometry/warp';
import type { View } from '../scene/camera';
import type { Group } from '../state';

/** Keyframes this close, in tracker pixels, place each other to within a few pixels. */
const NEIGHBOURING = 100;

/** A keyframe believed to be at `believed` was found at `found`. */
export function shareBearings(
  groups: readonly Group[],
  believed: Warp,
  found: Warp,
  view: View,
) {
  if (
    groups.some(({ marks }) =>
      marks.some(({ track }) => track && isHeld(track, view)),
    )
  ) {
    return;
  }
  const near = chain(invert(believed), found);
  const far = chain(invert(around(believed, CENTRE)), around(found, CENTRE));
  for (const { keyframe, marks } of groups) {
    if (!keyframe.warp) {
      continue;
    }
    const isNeighbour = gap(keyframe.warp, believed) < NEIGHBOURING;
    const correct = (warp: Warp) => {
      const corrected = chain(warp, isNeighbour ? near : far);
      return isPlausible(corrected) ? corrected : warp;
    };
    keyframe.warp = correct(keyframe.warp);
    for (const { track } of marks) {
      if (track) {
        track.warp = around(correct(track.warp), CENTRE);
        track.placedMs =
          isNeighbour && track.oriented ? view.timeMs : track.placedMs;
      }
    }
  }
}
