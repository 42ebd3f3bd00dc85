/** Decides where a mark shows and how strongly, from what the tracker says. */
import * as z from 'zod';
import { idField } from '../fields';
import type { Placement, Placements } from '../tracking/types';
import { holdOf } from './anchors';
import type { Drawing } from './model';
import { shapeOf, type MarkShape } from './shapes';
import { applyPose, AT_REST, type Pose, type Viewport } from './space';

const FADE_MS = 200;
/** A blur or a passing hand is not worth a notice. */
const MISSED_AFTER_MS = 1500;

export type PlacedMark = Drawing & { keyframeId?: string | null };

export interface Sighting extends Placement {
  lostForMs: number;
}
export type Sightings = Record<string, Sighting>;

export const IN_PLACE: Sighting = {
  state: 'tracked',
  pose: AT_REST,
  lostForMs: 0,
};
const NEVER_SEEN: Sighting = {
  state: 'lost',
  pose: AT_REST,
  lostForMs: FADE_MS,
};

/** A mark with no keyframe is fixed to the picture. One with a keyframe shows only where it was found. */
export const sightingOf = (mark: PlacedMark, sightings: Sightings) =>
  mark.keyframeId ? (sightings[mark.id] ?? NEVER_SEEN) : IN_PLACE;

export function nextSightings(
  before: Sightings,
  placements: Placements,
  elapsedMs: number,
): Sightings {
  const after: Sightings = {};
  for (const [id, { state, pose }] of Object.entries(placements)) {
    const lostForMs = {
      tracked: 0,
      outside: FADE_MS,
      lost: (before[id] ?? NEVER_SEEN).lostForMs + elapsedMs,
    }[state];
    after[id] = { state, pose, lostForMs };
  }
  return after;
}

export const opacityOf = ({ lostForMs }: Sighting) =>
  Math.max(0, 1 - lostForMs / FADE_MS);

export const isMissed = ({ lostForMs }: Sighting) =>
  lostForMs >= MISSED_AFTER_MS;

/** The shapes of the marks that are in sight, by id. */
export function shapesInSight(
  marks: PlacedMark[],
  sightings: Sightings,
  viewport: Viewport,
  zoom = 1,
) {
  const shapes = new Map<string, MarkShape>();
  for (const mark of marks) {
    const { state, pose } = sightingOf(mark, sightings);
    if (state === 'tracked') {
      shapes.set(mark.id, shapeOf(mark, viewport, pose, zoom));
    }
  }
  return shapes;
}

export type Side = 'left' | 'right' | 'up' | 'down';

/** Which way a mark lies that is out of the picture. */
export function sideOf(mark: Drawing, pose: Pose, mirrored: boolean): Side {
  const { x, y } = applyPose(holdOf(mark).point, pose);
  if (Math.abs(x - 0.5) > Math.abs(y - 0.5)) {
    return x < 0.5 !== mirrored ? 'left' : 'right';
  }
  return y < 0.5 ? 'up' : 'down';
}

/** Where the tracked marks were in one frame, by id. A frozen still carries these. */
export type Poses = Record<string, Pose>;

const factor = z.number().min(-100).max(100);
export const posesSchema = z.record(
  idField,
  z.tuple([factor, factor, factor, factor, factor, factor]),
);

export const posesOf = (sightings: Sightings): Poses =>
  Object.fromEntries(
    Object.entries(sightings).flatMap(([id, { state, pose }]) =>
      state === 'tracked' ? [[id, pose]] : [],
    ),
  );

export const sightingsAt = (poses: Poses): Sightings =>
  Object.fromEntries(
    Object.entries(poses).map(([id, pose]) => [id, { ...IN_PLACE, pose }]),
  );
