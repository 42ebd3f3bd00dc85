/** Finds lost marks again by their keyframes' features, a slice of the work in each step. */

import { chain, STILL } from '../geometry/warp';
import { copyPyramid } from '../image/pyramid';
import type { View } from '../scene/camera';
import { latest, thumbnailOf } from '../scene/history';
import type { Group, Search, State } from '../state';
import { conclude } from './conclude';
import {
  createFeatureSet,
  FRAME_SIZES,
  gatherFeatures,
  KEYFRAME_SIZES,
} from './features';
import { matchFeatures } from './match';
import type { Round } from './round';
import { mostWanted, wantedGroups } from './wanted';

/** No further keyframe is matched against a frame older than this. */
const STALE_MS = 600;

const begin = (view: View, old: Search | null): Search => ({
  pyramid: copyPyramid(view.pyramid, old?.pyramid),
  timeMs: view.timeMs,
  features: createFeatureSet(),
  motion: STILL,
  matching: null,
  finished: false,
});

function nextGroup(
  search: Search,
  state: State,
  groups: readonly Group[],
  view: View,
) {
  const current = groups.find(
    ({ keyframe }) => keyframe.id === search.matching?.keyframeId,
  );
  if (current) {
    return current;
  }
  search.matching = null;
  const wanted = wantedGroups(groups, view, search.timeMs);
  return wanted.length > 0
    ? mostWanted(wanted, view, thumbnailOf(latest(state.history)))
    : null;
}

export function searchForMarks(state: State, round: Round) {
  const { groups, view, left } = round;
  if (state.search && !state.search.finished && view.link !== 'cut') {
    state.search.motion = chain(state.search.motion, view.motion);
  } else if (wantedGroups(groups, view, view.timeMs).length > 0) {
    state.search = begin(view, state.search);
  } else {
    if (state.search) {
      state.search.finished = true;
    }
    return;
  }
  const { search } = state;
  while (
    !search.finished &&
    gatherFeatures(search.features, search.pyramid, FRAME_SIZES, left) &&
    left() > 0
  ) {
    const group = nextGroup(search, state, groups, view);
    if (!group) {
      search.finished = true;
      return;
    }
    const { keyframe } = group;
    const features = (keyframe.features ??= createFeatureSet());
    const matching = (search.matching ??= {
      keyframeId: keyframe.id,
      matches: [],
      done: 0,
    });
    if (
      gatherFeatures(features, keyframe.pyramid, KEYFRAME_SIZES, left) &&
      matchFeatures(matching, search.features, features, left)
    ) {
      conclude(group, matching.matches, search.motion, round);
      keyframe.searchedMs = view.timeMs;
      search.matching = null;
      search.finished = view.timeMs - search.timeMs > STALE_MS;
    }
  }
}
