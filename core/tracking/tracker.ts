/** The tracker's front: keeps its state, and runs the stages of each step in order. */
import { allow } from './budget';

import { ease } from './follow/ease';
import { followMarks } from './follow/follow';
import { createMark } from './follow/mark';
import { followAnchor, placementOf } from './follow/place';
import { checkFrame, shrink } from './image/resize';
import { advance, type View } from './scene/camera';
import { remember } from './scene/history';
import { placeArrivals } from './search/arrival';
import { scanNearby } from './search/nearby';
import type { Round } from './search/round';
import { searchForMarks } from './search/search';
import { sweepForParts } from './search/sweep';
import type { TrackingSettings } from './settings';
import {
  createKeyframe,
  createState,
  groupMarks,
  restoreState,
  saveState,
  type State,
} from './state';
import type { GreyFrame, Placements, Tracker } from './types';

/** A keyframe may arrive two seconds late, and tracing it takes a few steps more. */
const HISTORY_SECONDS = 2.3;

function moveMarks(state: State, settings: TrackingSettings): View | null {
  const groups = groupMarks(state);
  if (groups.length === 0) {
    state.search = null;
    return null;
  }
  const view = advance(state.camera, state.history);
  for (const { keyframe, marks } of groups) {
    marks.forEach(mark => followAnchor(mark, keyframe, view.timeMs));
  }
  followMarks(groups, view, settings.followWork);
  const left = allow(settings.searchWork);
  placeArrivals(state.history, { groups, view, left });
  // The ways of searching take turns to go first, so that none starves.
  const searches = [
    scanNearby,
    sweepForParts,
    (round: Round) => searchForMarks(state, round),
  ];
  for (const search of view.serial % 2 ? searches : searches.reverse()) {
    search({ groups, view, left });
  }
  state.marks.forEach(({ track }) => track && ease(track, view));
  return view;
}

function run(state: State, settings: TrackingSettings): Tracker {
  const { keyframes, marks, history } = state;
  const historyLength = Math.ceil(HISTORY_SECONDS * settings.framesPerSecond);

  function accept(frame: GreyFrame) {
    checkFrame(frame);
    return shrink(frame, settings.longSide);
  }

  return {
    addKeyframe(id, frame) {
      if (!keyframes.has(id)) {
        keyframes.set(id, createKeyframe(id, accept(frame)));
      }
    },
    removeKeyframe(id) {
      keyframes.delete(id);
      if (state.search?.matching?.keyframeId === id) {
        state.search.matching = null;
      }
      marks.forEach(mark => {
        mark.track = mark.anchor.keyframeId === id ? null : mark.track;
      });
    },
    setAnchor(anchor) {
      if (
        !Number.isFinite(anchor.point.x + anchor.point.y + anchor.radius) ||
        anchor.radius < 0
      ) {
        throw new Error(`Anchor ${anchor.id} needs a finite point and radius.`);
      }
      const mark = marks.get(anchor.id);
      if (mark?.anchor.keyframeId === anchor.keyframeId) {
        mark.anchor = anchor;
        return;
      }
      marks.set(anchor.id, createMark(anchor));
      const keyframe = keyframes.get(anchor.keyframeId);
      if (keyframe) {
        keyframe.arriving = true;
      }
    },
    removeAnchor(id) {
      marks.delete(id);
    },
    step(frame, timeMs) {
      remember(history, accept(frame), timeMs, historyLength);
      const view = moveMarks(state, settings);
      const placements: Placements = {};
      marks.forEach((mark, id) => {
        placements[id] = placementOf(
          mark,
          keyframes.get(mark.anchor.keyframeId),
          view,
        );
      });
      return placements;
    },
    save: () => saveState(state),
  };
}

export const createTracker = (settings: TrackingSettings) =>
  run(createState(), settings);

/** Carries on from `Tracker.save`, with the same results as the tracker that saved. */
export const restoreTracker = (bytes: Uint8Array, settings: TrackingSettings) =>
  run(restoreState(bytes), settings);
