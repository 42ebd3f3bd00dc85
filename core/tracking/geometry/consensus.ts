/** Finds the warp that most movements agree on, ignoring the rest. */
import { spend } from '../budget';
import { fitWarp, misfit, type Movement, type Stiffness } from './fit';
import { similarity, STILL, trackerPoint, type Warp } from './warp';

const PAIRS_TRIED = 16;
/** With this share in agreement, no other pair could do much better. */
const CLEAR_MAJORITY = 0.75;
const REFITS = 2;

function throughPair(p: Movement, q: Movement) {
  const x = q.x - p.x;
  const y = q.y - p.y;
  const dx = q.dx - p.dx;
  const dy = q.dy - p.dy;
  // The 1 makes a point paired with itself a plain shift.
  const length2 = x * x + y * y + 1;
  return similarity(
    1 + (x * dx + y * dy) / length2,
    (x * dy - y * dx) / length2,
    trackerPoint(p.x, p.y),
    trackerPoint(p.x + p.dx, p.y + p.dy),
  );
}

function support(movements: Movement[], warp: Warp, limit: number) {
  let sum = 0;
  for (let i = 0; i < movements.length; i++) {
    const closeness = 1 - misfit(movements[i], warp) / limit;
    sum += closeness > 0 ? closeness * movements[i].weight : 0;
  }
  spend(2 * movements.length);
  return sum;
}

/** Weights go in as votes, and come out as zero for the movements that were left out. */
export function fitConsensus(
  movements: Movement[],
  tolerance: number,
  stiffness: Stiffness,
): Warp {
  const count = movements.length;
  const limit = tolerance * tolerance;
  const votes = movements.map(movement => movement.weight);
  const enough = CLEAR_MAJORITY * votes.reduce((sum, vote) => sum + vote, 0);
  let best = STILL;
  let most = support(movements, best, limit);
  for (let pair = 0; pair < PAIRS_TRIED && most < enough; pair++) {
    // Strides that are prime spread the pairs without a random generator.
    const warp = throughPair(
      movements[(pair * 101) % count],
      movements[(pair * 211 + (count >> 2) + 1) % count],
    );
    const sum = support(movements, warp, limit);
    if (sum > most) {
      best = warp;
      most = sum;
    }
  }
  for (let refit = REFITS; refit > 0; refit--) {
    for (let i = 0; i < count; i++) {
      const closeness = 1 - misfit(movements[i], best) / (refit * limit);
      movements[i].weight =
        closeness > 0 ? votes[i] * closeness * closeness : 0;
    }
    best = fitWarp(movements, stiffness);
    spend(8 * count);
  }
  return best;
}
