/** Everything that a tracker knows. Plain data without shared parts, so that it can be saved. */
import type { Size } from '../marks/space';
import { readSnapshot, writeSnapshot } from './codec/snapshot';
import type { Grain } from './follow/surroundings';
import { createTrack, NEVER, type Mark } from './follow/mark';
import { extentOf, type Warp } from './geometry/warp';
import { buildPyramid, type Pyramid } from './image/pyramid';
import type { Sketch } from './image/scan';
import { makeThumbnail } from './image/thumbnail';
import { createCamera, type Camera } from './scene/camera';
import type { History } from './scene/history';
import type { FeatureSet } from './search/features';
import type { Matching } from './search/match';

import type { GreyFrame } from './types';

/** Raise it whenever the shape of the state changes. */
const VERSION = 2;

export interface Keyframe {
  readonly id: string;
  readonly pyramid: Pyramid;
  readonly extent: Size;
  readonly thumbnail: Float32Array;
  /** These three are made when first needed. */
  readonly spots: Partial<Record<Grain, Float32Array>>;
  features: FeatureSet | null;
  sketch: Sketch | null;
  /** It has new anchors, and has not been looked up in the history since. */
  arriving: boolean;
  /** How far it has been traced through the history. */
  trace: { serial: number; warp: Warp } | null;
  /** From the keyframe to the current frame, by the scene's motion since it was last found. */
  warp: Warp | null;
  /** When that was. */
  foundMs: number;
  searchedMs: number;
  scannedMs: number;
}

/** A search of one frame for lost keyframes, spread over several steps. */
export interface Search {
  readonly pyramid: Pyramid;
  readonly timeMs: number;
  readonly features: FeatureSet;
  /** From that frame to the current one. */
  motion: Warp;
  matching: (Matching & { readonly keyframeId: string }) | null;
  finished: boolean;
}

export interface State {
  readonly keyframes: Map<string, Keyframe>;
  readonly marks: Map<string, Mark>;
  readonly history: History;
  readonly camera: Camera;
  search: Search | null;
}

export const createState = (): State => ({
  keyframes: new Map(),
  marks: new Map(),
  history: [],
  camera: createCamera(),
  search: null,
});

export const createKeyframe = (id: string, frame: GreyFrame): Keyframe => ({
  id,
  pyramid: buildPyramid({
    width: frame.width,
    height: frame.height,
    pixels: new Uint8Array(frame.pixels),
  }),
  extent: extentOf(frame),
  thumbnail: makeThumbnail(frame),
  spots: {},
  features: null,
  sketch: null,
  arriving: true,
  trace: null,
  warp: null,
  foundMs: NEVER,

  searchedMs: NEVER,
  scannedMs: NEVER,
});

export const saveState = (state: State) => writeSnapshot(VERSION, state);

export function restoreState(bytes: Uint8Array) {
  if (bytes[0] !== 1) {
    return readSnapshot(VERSION, bytes) as State;
  }
  // Format 1 lacks all that concerns surfaces.
  const state = readSnapshot(1, bytes) as State;
  state.keyframes.forEach(keyframe => Object.assign(keyframe, { spots: {} }));
  state.marks.forEach(mark => {
    const { track } = mark;
    mark.track = track && {
      ...createTrack(track.patch, track.warp, NEVER),
      ...track,
    };
  });
  return state;
}

/** A keyframe and the marks that were drawn on it. */
export interface Group {
  readonly keyframe: Keyframe;
  readonly marks: Mark[];
}

/** Leaves out keyframes without marks, and marks whose keyframe has not come. */
export function groupMarks({ keyframes, marks }: State): Group[] {
  const groups = new Map<string, Group>();
  marks.forEach(mark => {
    const keyframe = keyframes.get(mark.anchor.keyframeId);
    if (keyframe) {
      const group = groups.get(keyframe.id) ?? { keyframe, marks: [] };
      group.marks.push(mark);
      groups.set(keyframe.id, group);
    }
  });
  return Array.from(groups.values());
}
