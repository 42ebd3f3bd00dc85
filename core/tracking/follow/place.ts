/** Ties a mark to its anchor: its first sighting, later changes, and what is reported. */
import { distance } from '../../marks/space';
import {
  around,
  chain,
  gap,
  isPlausible,
  isWithin,
  originOf,
  shift,
  SPAN,
  toPose,
  toTracker,
  trackerPoint,
  type Warp,
} from '../geometry/warp';
import { locate } from '../patch/locate';
import { cutPatch, finestSpacing } from '../patch/patch';
import type { View } from '../scene/camera';
import type { Keyframe } from '../state';
import type { Placement } from '../types';
import { createTrack, NEVER, type Mark, type Track } from './mark';
import { EXPECTED, isBacked, meets, RETURNING, SAME_PLACE } from './evidence';
import { gainsLittle, hasSlipped, mayBeTwin, wasAlwaysThere } from './twins';
import { recordSighting } from './update';

/** A growing stroke gets a new patch at most this often. */
const RECUT_INTERVAL_MS = 250;
/** So many cells do not match by chance. */
const PROVING_EVIDENCE = 7;

export const pointOf = ({ anchor, track }: Mark, keyframe: Keyframe) =>
  track?.patch.point ?? toTracker(anchor.point, keyframe.extent);

const patchFor = ({ anchor }: Mark, { pyramid, extent }: Keyframe) =>
  cutPatch(pyramid, toTracker(anchor.point, extent), anchor.radius * SPAN);

/** Takes the mark to be where a verified warp of its whole keyframe puts it, without showing it. */
export function orient(
  mark: Mark,
  keyframe: Keyframe,
  warp: Warp,
  view: View,
): Track | null {
  const local = around(warp, pointOf(mark, keyframe));
  if (!isPlausible(local)) {
    return null;
  }
  const track = (mark.track ??= createTrack(
    patchFor(mark, keyframe),
    local,
    view.timeMs,
  ));
  track.warp = track.before = local;
  track.slant = chain(shift(track.patch.point.x, track.patch.point.y), warp);
  track.oriented = true;
  track.placedMs = view.timeMs;
  return track;
}

/** Shows the mark where `warp` puts it, if the keyframe's patch matches there. An unlikely warp needs proof. */
export function recognise(
  mark: Mark,
  keyframe: Keyframe,
  warp: Warp,
  view: View,
  isLikely: boolean,
) {
  const guess = around(warp, pointOf(mark, keyframe));
  if (!isPlausible(guess) || !isWithin(originOf(guess), view.extent)) {
    return false;
  }
  const patch = mark.track?.patch ?? patchFor(mark, keyframe);
  const sighting = locate(patch, 'original', view.pyramid, guess, 2);
  const isStrong = meets(sighting, RETURNING);
  const confirms =
    isBacked(sighting) ||
    (meets(sighting, EXPECTED) && gap(sighting.warp, guess) < SAME_PLACE);
  const proves =
    isStrong && (isBacked(sighting) || sighting.evidence > PROVING_EVIDENCE);
  if (!(isLikely ? isStrong || confirms : proves)) {
    return false;
  }
  const track = mark.track ?? createTrack(patch, guess, view.timeMs);
  const doubts = isLikely
    ? [gainsLittle, hasSlipped]
    : [gainsLittle, wasAlwaysThere, mayBeTwin];
  if (doubts.some(doubt => doubt(track, keyframe, view, sighting.warp))) {
    return false;
  }
  mark.track = track;
  for (const slot of patch.tiers.flatMap(tier => tier.slots)) {
    slot.recent = null;
  }
  track.slant = chain(shift(patch.point.x, patch.point.y), warp);
  track.seenMs = NEVER;
  track.recognisedMs = view.timeMs;
  recordSighting(track, sighting, view);
  return true;
}

/** Moves the patch after its anchor, which shifts while a stroke is drawn. */
export function followAnchor(mark: Mark, keyframe: Keyframe, timeMs: number) {
  const { anchor, track } = mark;
  if (!track || timeMs - track.cutMs < RECUT_INTERVAL_MS) {
    return;
  }
  const point = toTracker(anchor.point, keyframe.extent);
  const old = track.patch;
  if (
    distance(point, old.point) > 1 ||
    finestSpacing(anchor.radius * SPAN) !== old.tiers[0].spacing
  ) {
    track.patch = patchFor(mark, keyframe);
    track.warp = chain(
      shift(point.x - old.point.x, point.y - old.point.y),
      track.warp,
    );
    track.cutMs = timeMs;
    track.landmarks = {};
    track.outline = track.twins = null;
  }
}

export function placementOf(
  mark: Mark,
  keyframe: Keyframe | undefined,
  view: View | null,
): Placement {
  const { anchor, track } = mark;
  if (!track?.oriented || !keyframe || !view) {
    return { state: 'lost', pose: mark.pose };
  }
  const { x, y } = toTracker(anchor.point, keyframe.extent);
  const local = around(
    chain(track.warp, shift(track.lag.x, track.lag.y)),
    trackerPoint(x - track.patch.point.x, y - track.patch.point.y),
  );
  const inView = isWithin(originOf(local), view.extent);
  if (inView && track.confidence === 0) {
    return { state: 'lost', pose: mark.pose };
  }
  mark.pose = toPose(local, anchor.point, keyframe.extent, view.extent);
  return { state: inView ? 'tracked' : 'outside', pose: mark.pose };
}
