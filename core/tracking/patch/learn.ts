/**
 * Keeps a tier up to date as light and viewpoint change. A cell goes back to the keyframe
 * whenever that matches, so marks do not drift; and one that changed abruptly is left
 * alone, so a hand that reaches in is not learnt.
 */
import { gridOf, type Warp } from '../geometry/warp';
import { createCell } from '../image/cell';
import type { Pyramid } from '../image/pyramid';
import { goodness, levelOf, readCell } from './align';
import { cutCells, type Slot, type Tier } from './patch';

/** Correlations: the keyframe still serves, and the cell is still the same thing. */
const ORIGINAL_SERVES = 0.85;
const SAME_THING = 0.6;
/** A recent cell that matches this well is kept, since every new cut adds a little drift. */
const RECENT_SERVES = 0.92;
const TRUST_RATE = 0.3;
const MIN_TRUST = 0.15;

export const hasLearnt = (tier: Tier) => tier.slots.some(slot => slot.recent);

/** `warp` must be verified for this frame. */
export function learnTier(
  tier: Tier,
  pyramid: Pyramid,
  warp: Warp,
  mayRecut: boolean,
) {
  const level = levelOf(tier, pyramid, warp);
  const grid = gridOf(warp, tier.spacing);
  const stale: Slot[] = [];
  for (const slot of tier.slots) {
    if (!readCell(slot.original, level, grid)) {
      continue;
    }
    const { original, recent } = slot;
    const keepsRecent =
      recent &&
      original.match < ORIGINAL_SERVES &&
      readCell(recent, level, grid) &&
      recent.match >= original.match;
    if (!keepsRecent) {
      slot.recent = null;
    }
    const cell = slot.recent ?? slot.original;
    slot.trust +=
      TRUST_RATE * (Math.max(MIN_TRUST, goodness(cell)) - slot.trust);
    if (
      cell.match >= SAME_THING &&
      cell.match < (slot.recent ? RECENT_SERVES : ORIGINAL_SERVES)
    ) {
      stale.push(slot);
    }
  }
  if (mayRecut && stale.length > 0) {
    const cells = stale.map(
      slot => (slot.recent ??= createCell(slot.original.x, slot.original.y)),
    );
    cutCells(cells, pyramid, warp, tier.spacing);
  }
}
