/** Turns a keyframe's matches into sightings of its marks. Nothing is shown on matches alone. */
import { distance } from '../../marks/space';

import { SAME_SURFACE } from '../follow/evidence';
import { NEVER, type Mark, type Track } from '../follow/mark';
import { orient, pointOf, recognise } from '../follow/place';

import { hasSlipped, wasAlwaysThere } from '../follow/twins';
import { isMoving } from '../follow/update';
import { around, chain, gap, isPlausible, type Warp } from '../geometry/warp';
import type { View } from '../scene/camera';
import { registerDistant } from '../scene/register';
import type { Group, Keyframe } from '../state';
import { shareBearings } from './bearings';
import { findCluster } from './cluster';
import type { Match } from './match';
import type { Round } from './round';
import { isAdrift, isMissing } from './wanted';

const MIN_MEMBERS = 5;

const MIN_GRIP = 1.2;
const MIN_AGREEMENT = 0.4;
/** Matches within this many tracker pixels of a mark may lie on its part. */
const PART_RADIUS = 36;
/** How far a part that was never seen to move may have been taken unnoticed. */
const MAX_UNSEEN_MOVE = 80;
/** No part is turned by more than a right angle in less time than this. */
const TURNING_MS = 500;
/** Marks that get their try even if the matching used up the step's work. */
const ALWAYS_TRIED = 3;

const sought = (marks: readonly Mark[], view: View) =>
  marks.filter(mark => isMissing(mark) || isAdrift(mark, view));

/** Checks a guess at the whole keyframe's warp against its pixels, and places its marks by it. */
export function tryScene(
  { keyframe, marks }: Group,
  guess: Warp,
  { groups, view, left }: Round,
) {
  const { warp, agreement, grip } = registerDistant(
    keyframe.pyramid,
    view.pyramid,
    guess,
  );
  if (agreement < MIN_AGREEMENT || grip < MIN_GRIP || !isPlausible(warp)) {
    return false;
  }
  const slips = ({ track }: Mark) =>
    track && hasSlipped(track, keyframe, view, around(warp, track.patch.point));
  if (marks.slice(0, ALWAYS_TRIED).some(slips)) {
    return false;
  }
  if (keyframe.warp) {
    shareBearings(groups, keyframe.warp, warp, view);
  }
  keyframe.warp = warp;

  keyframe.foundMs = view.timeMs;
  sought(marks, view).forEach((mark, index) => {
    if (
      (index < ALWAYS_TRIED || left() > 0) &&
      recognise(
        mark,
        keyframe,
        warp,
        view,
        !mark.track || !isMoving(mark.track, view),
      )
    ) {
      return;
    }
    if (!mark.track) {
      keyframe.arriving = true;
      keyframe.trace = { serial: view.serial, warp };
    } else if (
      isMissing(mark) &&
      !isMoving(mark.track, view) &&
      mark.track.surfaceMs !== view.timeMs
    ) {
      const agrees =
        gap(around(warp, pointOf(mark, keyframe)), mark.track.warp) <
        SAME_SURFACE;
      if (agrees || mark.track.confidence === 0) {
        orient(mark, keyframe, warp, view);
      }
    }
  });
  return true;
}

/** Machines have many identical parts: a match where this one cannot have got to is another. */
function isAnotherPart(
  track: Track,
  keyframe: Keyframe,
  view: View,
  place: Warp,
) {
  if (!track.oriented) {
    return false;
  }
  const { a, b, c, d } = track.warp;
  const isTurnedAround =
    a * place.a + b * place.b + c * place.c + d * place.d < 0;
  if (isTurnedAround && view.timeMs - track.seenMs < TURNING_MS) {
    return true;
  }
  const moved = gap(place, track.warp);
  if (track.confidence === 1 && moved > PART_RADIUS) {
    return true;
  }
  return (
    track.movedMs === NEVER &&
    (moved > MAX_UNSEEN_MOVE || wasAlwaysThere(track, keyframe, view, place))
  );
}

/** For a part that moved by itself, or is much nearer than the rest. */
function findPart(
  mark: Mark,
  keyframe: Keyframe,
  matches: readonly Match[],
  motion: Warp,
  view: View,
) {
  const point = pointOf(mark, keyframe);
  const cluster = findCluster(
    matches.filter(({ from }) => distance(from, point) < PART_RADIUS),
  );
  if (!cluster) {
    return;
  }
  const warp = chain(cluster.warp, motion);
  const isLikely = cluster.members.length >= MIN_MEMBERS;
  const { track } = mark;
  if (
    track
      ? !isAnotherPart(track, keyframe, view, around(warp, point))
      : isLikely
  ) {
    recognise(mark, keyframe, warp, view, isLikely);
  }
}

/** `motion` leads from the frame that was matched to the current one. */
export function conclude(
  group: Group,
  matches: readonly Match[],
  motion: Warp,
  round: Round,
) {
  const { view, left } = round;
  const cluster =
    sought(group.marks, view).length > 0 ? findCluster(matches) : null;
  if (cluster && cluster.members.length >= MIN_MEMBERS) {
    tryScene(group, chain(cluster.warp, motion), round);
  }
  sought(group.marks, view).forEach((mark, index) => {
    if (index < ALWAYS_TRIED || left() > 0) {
      findPart(mark, group.keyframe, matches, motion, view);
    }
  });
}
