/** Places new marks without a search, by tracing their keyframe through the recent frames. */
import type { Allowance } from '../budget';
import { takeGlance } from '../follow/follow';
import { orient } from '../follow/place';
import { recover } from '../follow/recover';
import { chain, isWithin, originOf, STILL } from '../geometry/warp';
import { buildPyramid } from '../image/pyramid';
import { likeness } from '../image/thumbnail';
import { sameView } from '../quality';
import type { View } from '../scene/camera';
import {
  latest,
  recall,
  thumbnailOf,
  type History,
  type PastFrame,
} from '../scene/history';
import { measureMotion } from '../scene/motion';
import type { Group, Keyframe } from '../state';
import type { Round } from './round';

const MIN_LIKENESS = 0.6;
/** Of frames that look equally alike, the newest needs the least tracing. */
const NEWER_BONUS = 0.0002;
const MIN_AGREEMENT = 0.5;
/** Frames skipped at once where no motion was measured at the time. */
const HOPS = [6, 2, 1];

function findOrigin(keyframe: Keyframe, history: History): Keyframe['trace'] {
  const merits = history.map(
    (frame, index) =>
      likeness(keyframe.thumbnail, thumbnailOf(frame)) + NEWER_BONUS * index,
  );
  const most = Math.max(...merits);
  if (most < MIN_LIKENESS) {
    return null;
  }
  const origin = history[merits.indexOf(most)];
  if (sameView(keyframe.pyramid[0], origin)) {
    return { serial: origin.serial, warp: STILL };
  }
  const found = measureMotion(keyframe.pyramid, buildPyramid(origin));
  return found && found.agreement >= MIN_AGREEMENT
    ? { serial: origin.serial, warp: found.warp }
    : null;
}

function measureLink(frame: PastFrame, history: History) {
  const pyramid = buildPyramid(frame);
  for (const hop of HOPS) {
    const later = recall(history, frame.serial + hop) ?? latest(history);
    const found = measureMotion(pyramid, buildPyramid(later));
    if (found && (hop === 1 || found.agreement >= MIN_AGREEMENT)) {
      return { serial: later.serial, warp: found.warp };
    }
  }
  return { serial: frame.serial + 1, warp: null };
}

/** One hop towards the present; null where the trail ends. */
function extend(
  { serial, warp }: NonNullable<Keyframe['trace']>,
  history: History,
) {
  const frame = recall(history, serial);
  const link = frame && (frame.link ??= measureLink(frame, history));
  return link?.warp
    ? { serial: link.serial, warp: chain(warp, link.warp) }
    : null;
}

/** False if the work ran out first. */
function welcome(
  { keyframe, marks }: Group,
  history: History,
  view: View,
  left: Allowance,
) {
  keyframe.trace ??= findOrigin(keyframe, history);
  while (keyframe.trace && keyframe.trace.serial < latest(history).serial) {
    if (left() <= 0 && !recall(history, keyframe.trace.serial)?.link) {
      return false;
    }
    keyframe.trace = extend(keyframe.trace, history);
  }
  keyframe.warp = keyframe.trace?.warp ?? keyframe.warp;
  let placed = 0;
  for (const mark of marks) {
    if (keyframe.trace && !mark.track) {
      if (placed > 0 && left() <= 0) {
        return false;
      }
      const track = orient(mark, keyframe, keyframe.trace.warp, view);
      placed += track ? 1 : 0;
      if (track && isWithin(originOf(track.warp), view.extent)) {
        const glance = takeGlance(track, view);
        if (track.confidence === 0) {
          recover(track, keyframe, view, glance);
        }
      }
    }
  }
  return true;
}

export function placeArrivals(history: History, { groups, view, left }: Round) {
  // Newest first: someone may be drawing on it now.
  for (let i = groups.length - 1; i >= 0 && left() > 0; i--) {
    const { keyframe } = groups[i];
    if (keyframe.arriving && welcome(groups[i], history, view, left)) {
      keyframe.arriving = false;
      keyframe.trace = null;
    }
  }
}
