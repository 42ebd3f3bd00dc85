/** What a sighting must show before a mark is put there: the less expected, the more. */
import { gap, scaleOf } from '../geometry/warp';
import type { Fit } from '../patch/align';
import type { Sighting } from '../patch/locate';

import type { Patch } from '../patch/patch';

type Bar = Pick<Fit, 'score' | 'core' | 'evidence'> & {
  readonly grip?: number;
};

/** Something else already fixes the place, and part of the patch shows there. */
export const CONFIRMING: Bar = { score: 0.35, core: 0.3, evidence: 0.7 };
/** Near where the mark was heading. */
export const EXPECTED: Bar = { score: 0.55, core: 0.5, evidence: 1.5 };
/** Found by a scan, for a part that was already on the move. */
export const SWERVING: Bar = {
  score: 0.6,
  core: 0.62,
  evidence: 3,
  grip: 0.06,
};
/** After an absence. */
export const RETURNING: Bar = {
  score: 0.72,
  core: 0.75,
  evidence: 3,
  grip: 0.06,
};
/** Found by a scan, for a part that was at rest. */
export const LEAPING: Bar = { ...RETURNING, score: 0.8, evidence: 5 };
/** For a wide tier to hold a mark in place. */
export const HOLDING: Bar = { score: 0.55, core: 0, evidence: 3, grip: 0.04 };

/** A surface with less grip may slide along its edges. */
export const STEADY_GRIP = 0.5;
const CLEAR_SCORE = 0.8;
/** The limit of a clear sighting's looseness, which is about ten times its error in pixels. */
const MAX_LOOSENESS = 1;
/** In tracker pixels. */
export const SAME_PLACE = 2;
export const SAME_SURFACE = 2.5;

export const meets = (fit: Fit, bar: Bar) =>
  fit.score >= bar.score &&
  fit.core >= bar.core &&
  fit.evidence >= bar.evidence &&
  fit.grip >= (bar.grip ?? -Infinity);

/** The sighting fixes the mark's place by itself. */
export const isClear = (fit: Fit) =>
  fit.score >= CLEAR_SCORE &&
  meets(fit, EXPECTED) &&
  fit.spacing ** 2 * (1.02 - fit.score) < MAX_LOOSENESS ** 2 * fit.grip;

/** The mark's own spot is plain, so the fit rests on whatever lies around it, at any depth. */
export const isIndirect = (fit: Fit, { tiers }: Patch) =>
  fit.spacing * Math.min(1, scaleOf(fit.warp)) > 1.2 * tiers[0].spacing;

/** The mark's surroundings match too, and put it in the same place. */
export const isBacked = (sighting: Sighting) =>
  sighting.context !== null &&
  meets(sighting.context, HOLDING) &&
  gap(sighting.context.warp, sighting.warp) <
    SAME_PLACE * Math.max(1, scaleOf(sighting.warp)) &&
  meets(sighting, CONFIRMING);

/** The sighting fixes the mark's place, by itself or with its close surroundings. */
export const isCertain = (sighting: Sighting) =>
  isClear(sighting) ||
  (sighting.score >= CLEAR_SCORE &&
    sighting.context !== null &&
    isClear(sighting.context) &&
    isBacked(sighting));
