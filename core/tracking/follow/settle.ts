/** Keeps a mark on the surface around it, unless its own part is seen to lie elsewhere. */
import { around, CENTRE, gap } from '../geometry/warp';
import type { Fit } from '../patch/align';
import { coverOf } from '../patch/cover';
import { check, type Sighting } from '../patch/locate';
import type { View } from '../scene/camera';
import type { Keyframe } from '../state';
import { isLoose, type Surface } from '../surface/surface';
import { bestSighting } from './choose';
import {
  CONFIRMING,
  isCertain,
  isIndirect,
  meets,
  SAME_PLACE,
} from './evidence';
import { isScene } from './hold';
import { NEVER, type Track } from './mark';
import { isFresh, isMoving, recordMiss, recordSighting, rest } from './update';

const MAX_COVER = 0.3;
/** This share of distant landmarks agrees with any surface, by chance. */
const PART_SHARE = 0.12;
/** In tracker pixels: how far a surface that cannot fix a mark may carry it. */
const MAX_CARRIED = 30;
/** A fit of the patch alone always scores a little better than the same patch on its surface. */
const FITTING_GAIN = 0.04;

/** A clear sighting just off the surface, as of a knob that stands out from its panel. */
const standsOut = (sighting: Sighting, onSurface: Fit) =>
  isCertain(sighting) &&
  sighting.score > onSurface.score + FITTING_GAIN &&
  gap(sighting.warp, onSurface.warp) < 2 * SAME_PLACE;

export function settle(
  track: Track,
  keyframe: Keyframe,
  view: View,
  surface: Surface,
  first: Sighting[],
) {
  const { patch } = track;
  const warp = around(surface.warp, CENTRE);
  const fit = check(patch, view.pyramid, warp);
  const isResting = isScene(surface);
  if (isResting && isFresh(track, view) && track.confidence > 0) {
    // It only seemed to move, because something large passed by.
    track.movedMs = NEVER;
  }
  track.slant = surface.warp;

  const isBare =
    meets(fit, CONFIRMING) ||
    coverOf(patch, view.pyramid, warp, track.confidence > 0) < MAX_COVER;
  const own = isBare
    ? first.find(sighting => standsOut(sighting, fit))
    : bestSighting(track, keyframe, view, first, fit);
  if (own && !(isBare && isIndirect(own, patch))) {
    recordSighting(track, own, view);
    return;
  }

  track.surfaceMs = track.recognisedMs = view.timeMs;
  track.surfaceGrip = surface.grip;
  track.slip = { x: warp.e - track.expected.e, y: warp.f - track.expected.f };
  const loose = isLoose(surface);
  track.carried = loose ? track.carried + gap(warp, track.before) : 0;
  // A surface that ends close by is the marked part itself.
  const isPart = isMoving(track, view)
    ? !isResting
    : surface.distantShare < PART_SHARE;
  const isSeen = isBare || (isPart && isFresh(track, view));
  if (isResting || !isSeen || loose) {
    rest(track, warp, view);
  }
  if (track.carried > MAX_CARRIED) {
    track.confidence = 0;
  } else if (isSeen) {
    recordSighting(track, { ...fit, grip: surface.grip }, view);
  } else {
    recordMiss(track, view);
  }
}
