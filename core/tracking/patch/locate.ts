/** Fits a whole patch to a frame, from its wide tiers down to the finest that is of use. */
import { isPlausible, scaleOf, type Warp } from '../geometry/warp';
import type { Pyramid } from '../image/pyramid';
import { alignTier, checkTier, type Fit, type Look } from './align';
import { hasLearnt } from './learn';
import { MIN_GRIP, type Patch, type Tier } from './patch';

export interface Sighting extends Fit {
  /** The fit of the narrowest wider tier that matched, if any did. */
  readonly context: Fit | null;
}

/** A tier whose samples lie closer than this many pixels finds no detail of its own. */
const MIN_PIXELS_PER_SAMPLE = 0.55;
const MIN_FINER_TEXTURE = 1.5;
const MIN_CONTEXT_SCORE = 0.5;
const MIN_CONTEXT_EVIDENCE = 2.5;

export const isResolved = (tier: Tier, pyramid: Pyramid, warp: Warp) =>
  tier.spacing * scaleOf(warp) * pyramid[0].scale >= MIN_PIXELS_PER_SAMPLE;

/** The index of the finest tier that can fix the mark's place at this size. */
export function leadingTier({ tiers }: Patch, pyramid: Pyramid, warp: Warp) {
  let firmest = tiers.length - 1;
  for (let i = 0; i < tiers.length; i++) {
    if (isResolved(tiers[i], pyramid, warp)) {
      if (tiers[i].grip >= MIN_GRIP) {
        return i;
      }
      firmest = tiers[i].grip > tiers[firmest].grip ? i : firmest;
    }
  }
  return firmest;
}

/** Starts `climb` tiers above the leading one; each doubles how far off the guess may be. */
export function locate(
  patch: Patch,
  look: Look,
  pyramid: Pyramid,
  guess: Warp,
  climb: number,
): Sighting {
  const leading = leadingTier(patch, pyramid, guess);
  let context: Fit | null = null;
  let start = guess;
  for (
    let i = Math.min(leading + climb, patch.tiers.length - 1);
    i > leading;
    i--
  ) {
    const fit = alignTier(patch.tiers[i], look, pyramid, start);
    if (
      fit.score >= MIN_CONTEXT_SCORE &&
      fit.evidence >= MIN_CONTEXT_EVIDENCE &&
      isPlausible(fit.warp)
    ) {
      context = fit;
      start = fit.warp;
    }
  }
  let { warp, score, core, evidence, grip } = alignTier(
    patch.tiers[leading],
    look,
    pyramid,
    start,
  );
  // A finer tier that is only an edge cannot lead, but it can still correct or object.
  const finer = patch.tiers[leading - 1];
  if (
    finer?.texture > MIN_FINER_TEXTURE &&
    score > MIN_CONTEXT_SCORE &&
    isResolved(finer, pyramid, guess)
  ) {
    const close = alignTier(finer, look, pyramid, warp);
    warp = close.score > MIN_CONTEXT_SCORE ? close.warp : warp;
    score = (score + close.score) / 2;
    core = (core + close.core) / 2;
  }
  return {
    warp,
    spacing: patch.tiers[leading].spacing,
    score: isPlausible(warp) ? score : 0,
    core,
    evidence,
    grip,
    context,
  };
}

/** How well the patch matches exactly at `warp`, by whichever of its looks does better. */
export function check(patch: Patch, pyramid: Pyramid, warp: Warp): Fit {
  const tier = patch.tiers[leadingTier(patch, pyramid, warp)];
  const original = checkTier(tier, 'original', pyramid, warp);
  const recent = hasLearnt(tier)
    ? checkTier(tier, 'recent', pyramid, warp)
    : original;
  return recent.score > original.score ? recent : original;
}
