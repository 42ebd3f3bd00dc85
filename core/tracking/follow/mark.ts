/** What the tracker knows about one anchor. Plain data, so that it can be saved. */
import { AT_REST, type Pose } from '../../marks/space';
import { shift, type Warp } from '../geometry/warp';
import type { Pyramid } from '../image/pyramid';
import { drawOutline, type Outline } from '../patch/lookAround';
import type { Patch } from '../patch/patch';
import type { Landmark } from '../surface/landmarks';
import type { Grain } from './surroundings';
import type { Twins } from './twins';
import type { Anchor } from '../types';

/** A time long before any frame. */
export const NEVER = -1e15;

/** A mark whose place in the video has been known at some time. */
export interface Track {
  patch: Patch;
  /** Takes offsets from the patch's point into the current frame. */
  warp: Warp;
  /** The perspective of its surface, which `warp` leaves out. */
  slant: Pick<Warp, 'g' | 'h'>;
  /** False from a cut until the mark is found again: `warp` then tells nothing. */
  oriented: boolean;
  /** Tracker pixels a millisecond: across the picture, and against the scene. */
  velocity: { x: number; y: number };
  ownVelocity: { x: number; y: number };
  /** Where the mark was in the frame before. */
  before: Warp;
  /** Where it was expected in this frame, before any sighting. */
  expected: Warp;
  /** How it was shown in the last frame, and how far that trailed `warp`. */
  shown: 'surely' | 'loosely' | 'not';
  lag: { x: number; y: number };
  /** The leading tier's score at the last sighting. */
  score: number;
  /** That sighting fixed its place in every direction, and did so precisely. */
  firm: boolean;
  clear: boolean;
  /** How much longer the mark may be shown without a sighting, from 1 down to 0. */
  confidence: number;
  /** When it was last looked for, last seen itself, and last placed by its surroundings. */
  checkedMs: number;
  seenMs: number;
  placedMs: number;
  /** How far it has been carried, in tracker pixels, since anything fixed its place. */
  carried: number;
  /** When its surface last held it, how firmly, and how far from the expected place. */
  surfaceMs: number;
  surfaceGrip: number;
  slip: { x: number; y: number };
  /** When it last matched the keyframe rather than what was learnt since. */
  recognisedMs: number;
  /** When it last moved against the scene. */
  movedMs: number;
  learntMs: number;
  lessons: number;
  cutMs: number;

  landmarks: Partial<Record<Grain, Landmark[]>>;
  outline: Outline | null;
  twins: Twins | null;
}

export interface Mark {
  anchor: Anchor;
  track: Track | null;
  /** The last pose that was reported. */
  pose: Pose;
}

export const createMark = (anchor: Anchor): Mark => ({
  anchor,
  track: null,
  pose: AT_REST,
});

export const createTrack = (
  patch: Patch,
  warp: Warp,
  timeMs: number,
): Track => ({
  patch,
  warp,
  slant: { g: 0, h: 0 },
  oriented: true,
  velocity: { x: 0, y: 0 },
  ownVelocity: { x: 0, y: 0 },
  before: warp,
  expected: warp,
  shown: 'not',
  lag: { x: 0, y: 0 },
  score: 1,
  firm: true,
  clear: false,
  confidence: 0,
  checkedMs: NEVER,
  seenMs: NEVER,
  placedMs: timeMs,
  carried: 0,
  surfaceMs: NEVER,
  surfaceGrip: 0,
  slip: { x: 0, y: 0 },
  recognisedMs: timeMs,
  movedMs: NEVER,
  learntMs: timeMs,
  lessons: 0,
  cutMs: timeMs,

  landmarks: {},
  outline: null,
  twins: null,
});

export const outlineOf = (track: Track, keyframe: Pyramid) =>
  (track.outline ??= drawOutline(
    track.patch,
    keyframe,
    shift(track.patch.point.x, track.patch.point.y),
  ));
