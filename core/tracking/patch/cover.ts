/** Tells a mark that is covered from one whose faint texture has merely faded. */
import { spend } from '../budget';
import { gridOf, type Warp } from '../geometry/warp';
import { CELL_AREA, compareCell } from '../image/cell';
import type { Pyramid } from '../image/pyramid';
import { levelOf } from './align';
import { isResolved } from './locate';
import type { Patch } from './patch';

/** Compression makes and wipes out texture of up to this contrast. */
const FAINT = 6;
const SAME_THING = 0.6;
/** A cell this bright may lie under a glare. */
const BRIGHT = 200;

/**
 * The share of the mark's spot that shows something else. A glare that was on the keyframe
 * never counts. A new one does if the mark is hidden: it may be the wall behind a part now gone.
 */
export function coverOf(
  { tiers }: Patch,
  pyramid: Pyramid,
  warp: Warp,
  isShown: boolean,
) {
  const tier = tiers.find(each => isResolved(each, pyramid, warp)) ?? tiers[0];
  const level = levelOf(tier, pyramid, warp);
  const grid = gridOf(warp, tier.spacing);
  let all = 0.01;
  let covered = 0;

  for (const { original: cell, focus } of tier.slots) {
    if (!compareCell(cell, level, grid)) {
      continue;
    }
    all += focus;
    const differs =
      cell.match < SAME_THING &&
      Math.max(cell.contrast, cell.seenContrast) > FAINT;
    const isGlare = Math.max(cell.mean, isShown ? cell.seenMean : 0) > BRIGHT;
    covered += differs && !isGlare ? focus : 0;
  }
  spend(CELL_AREA * tier.slots.length);
  return covered / all;
}
