/** Finds the surface around a mark that is plain, blurred or covered. */
import { around, CENTRE, gap, relax, type Warp } from '../geometry/warp';
import type { View } from '../scene/camera';
import type { Keyframe } from '../state';
import { learnTrust, type Surface } from '../surface/surface';
import type { Track } from './mark';
import { fitSurroundings, type Grain } from './surroundings';
import { mayBeTwin } from './twins';
import { inPerspective, isHeld, isMoving } from './update';

/**
 * What a surface must show while the mark's place is known, and after that. Straight edges
 * fit in many places, so each landmark that the mark has adds to the grip needed.
 */
const KEEPING = { share: 0.3, gripEach: 0.0008 };
const FINDING = { share: 0.55, gripEach: 0.015 };
/** About this many landmarks agree by chance, so of few nearly all must. */
const CHANCE_COUNT = 1.5;
/** Below these shares another place may fit better, and is tried in every step or now and then. */
const DOUBTFUL_SHARE = 0.6;
const CLEAR_SHARE = 0.8;
const STEPS_BETWEEN_RIVALS = 4;
/** A coarse fit is worth refining from this share, and this many tracker pixels away. */
const RIVAL = { share: 0.2, gap: 0.7 };
/** The lead in share that a later fit needs, by its grain. */
const LEAD = { fine: 0.05, coarse: 0.2 };
/** What the landmarks leave open of a surface's slant fades by this share in each fit. */
const RELAXING = 0.04;

const SCENE_SHARE = 0.4;
const DISTANT_GRIP = 0.6;

/** Even its distant landmarks agree, so the mark is at rest. */
export const isScene = (surface: Surface) =>
  surface.distantShare >= SCENE_SHARE;

function holds(surface: Surface, track: Track, keyframe: Keyframe, view: View) {
  const { trustedShare, landmarks, agreeing, grip, warp } = surface;
  const held = isHeld(track, view);
  const bar = held ? KEEPING : FINDING;
  // A hand may cover all that is near.
  const isHeldFromAfar =
    held && !isMoving(track, view) && isScene(surface) && grip >= DISTANT_GRIP;
  return (
    (isHeldFromAfar ||
      trustedShare - CHANCE_COUNT / agreeing.length >= bar.share) &&
    grip >= bar.gripEach * landmarks.length &&
    (held || !mayBeTwin(track, keyframe, view, around(warp, CENTRE)))
  );
}

const isSettled = ({ share, trustedShare }: Surface, { serial }: View) =>
  trustedShare >= DOUBTFUL_SHARE &&
  (share >= CLEAR_SHARE || serial % STEPS_BETWEEN_RIVALS > 0);

/** The mark's surface near `place`, if enough of it is there. */
export function findSurface(
  track: Track,
  keyframe: Keyframe,
  view: View,
  place: Warp,
): Surface | null {
  const fit = (grain: Grain, from: Warp) =>
    fitSurroundings(grain, track, keyframe, view.pyramid, from);
  const ifHolding = (surface: Surface | null) =>
    surface && holds(surface, track, keyframe, view) ? surface : null;

  const guess = relax(inPerspective(track, place), RELAXING);
  let fine = ifHolding(fit('fine', guess));
  const coarse = fine && isSettled(fine, view) ? null : fit('coarse', guess);
  if (
    coarse &&
    coarse.share > RIVAL.share &&
    gap(coarse.warp, fine?.warp ?? guess) > RIVAL.gap
  ) {
    const rival = ifHolding(fit('fine', coarse.warp));
    fine = rival && rival.share > (fine?.share ?? 0) + LEAD.fine ? rival : fine;
  }
  const isBlurred =
    fine &&
    coarse &&
    coarse.share > fine.share + LEAD.coarse &&
    coarse.grip > 2 * fine.grip;
  if (!fine || isBlurred) {
    return ifHolding(coarse);
  }
  learnTrust(fine);
  return fine;
}
