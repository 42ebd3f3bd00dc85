import { AT_REST } from '../marks/space';
import { allow } from './budget';
import { readSnapshot, writeSnapshot } from './codec/snapshot';
import {
  around,
  chain,
  extentOf,
  isWithin,
  originOf,
  STILL,
  toPose,
  toTracker,
  type Warp,
} from './geometry/warp';
import { buildPyramid, type Pyramid } from './image/pyramid';
import { register } from './scene/register';
import type { TrackingSettings } from './settings';
import type { Anchor, GreyFrame, Placements, Tracker } from './types';

const STATE_VERSION = 1;
const MIN_AGREEMENT = 0.45;

interface State {
  keyframes: Map<string, { pyramid: Pyramid; warp: Warp; found: boolean }>;
  anchors: Map<string, Anchor>;
  previous: Pyramid | null;
}

const pyramidOf = (frame: GreyFrame) =>
  buildPyramid({ ...frame, pixels: new Uint8Array(frame.pixels) });

function run(state: State, settings: TrackingSettings): Tracker {
  const { keyframes, anchors } = state;
  function follow(current: Pyramid) {
    const left = allow(settings.followWork + settings.searchWork);
    const motion = state.previous
      ? register(state.previous, current, STILL).warp
      : STILL;
    for (const keyframe of keyframes.values()) {
      keyframe.warp = chain(keyframe.warp, motion);
      if (left() > 0) {
        const { warp, agreement } = register(
          keyframe.pyramid,
          current,
          keyframe.warp,
        );
        keyframe.found = agreement >= MIN_AGREEMENT;
        keyframe.warp = keyframe.found ? warp : keyframe.warp;
      }
    }
    return current;
  }
  return {
    addKeyframe(id, frame) {
      if (!keyframes.has(id)) {
        keyframes.set(id, {
          pyramid: pyramidOf(frame),
          warp: STILL,
          found: false,
        });
      }
    },
    removeKeyframe: id => keyframes.delete(id),
    setAnchor: anchor => anchors.set(anchor.id, anchor),
    removeAnchor: id => anchors.delete(id),
    step(frame) {
      state.previous = anchors.size > 0 ? follow(pyramidOf(frame)) : null;
      const extent = extentOf(frame);
      const placements: Placements = {};
      for (const { id, keyframeId, point } of anchors.values()) {
        const keyframe = keyframes.get(keyframeId);
        placements[id] = { state: 'lost', pose: AT_REST };
        if (keyframe) {
          const from = extentOf(keyframe.pyramid[0]);
          const local = around(keyframe.warp, toTracker(point, from));
          const inView = keyframe.found ? 'tracked' : 'lost';
          placements[id] = {
            state: isWithin(originOf(local), extent) ? inView : 'outside',
            pose: toPose(local, point, from, extent),
          };
        }
      }
      return placements;
    },
    save: () => writeSnapshot(STATE_VERSION, state),
  };
}

export const createTracker = (settings: TrackingSettings) =>
  run({ keyframes: new Map(), anchors: new Map(), previous: null }, settings);

export const restoreTracker = (bytes: Uint8Array, settings: TrackingSettings) =>
  run(readSnapshot(STATE_VERSION, bytes) as State, settings);
