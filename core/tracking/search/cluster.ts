/** Finds the largest group of matches that tell of one movement. */
import { spend } from '../budget';
import { fitWarp, type Stiffness } from '../geometry/fit';
import {
  chain,
  isPlausible,
  project,
  shift,
  similarity,
  type Warp,
} from '../geometry/warp';
import type { Match } from './match';

export interface Cluster {
  /** From the keyframe to the frame. */
  readonly warp: Warp;
  readonly members: readonly Match[];
}

/** Each of this many of the surest matches proposes a movement. */
const PROPOSALS = 16;
/** How far two matches may differ in turn and scale, as a share. */
const MAX_TWIST = 0.55;
/** In tracker pixels. */
const TOLERANCE = 4;
/** The error allowed for each pixel from the proposing match, round by round. */
const SLACK = [0.3, 0.12, 0.05];
const STIFFNESS: Stiffness = {
  shift: 0.01,
  turn: 50,
  shear: 400,
  perspective: Infinity,
};

function followers(
  matches: readonly Match[],
  leader: Match,
  { a, b, c, d, e, f }: Warp,
  slack: number,
) {
  const twist2 = MAX_TWIST ** 2 * (leader.a ** 2 + leader.b ** 2);
  spend(2 * matches.length);
  return matches.filter(match => {
    const da = match.a - leader.a;
    const db = match.b - leader.b;
    if (da * da + db * db > twist2) {
      return false;
    }
    const { from, to } = match;
    const ex = a * from.x + c * from.y + e - to.x;
    const ey = b * from.x + d * from.y + f - to.y;
    const dx = to.x - leader.to.x;
    const dy = to.y - leader.to.y;
    return (
      ex * ex + ey * ey <
      TOLERANCE * TOLERANCE + slack * slack * (dx * dx + dy * dy)
    );
  });
}

function refit({ warp, members }: Cluster, { to: pivot }: Match) {
  const centred = chain(warp, shift(-pivot.x, -pivot.y));
  const movements = members.map(({ from, to }) => {
    const { x, y } = project(centred, from);
    return {
      x,
      y,
      dx: to.x - pivot.x - x,
      dy: to.y - pivot.y - y,
      xx: 1,
      xy: 0,
      yy: 1,
      weight: 1,
    };
  });
  return chain(
    chain(centred, fitWarp(movements, STIFFNESS)),
    shift(pivot.x, pivot.y),
  );
}

export function findCluster(matches: readonly Match[]): Cluster | null {
  const proposals = [...matches]
    .sort((p, q) => p.ratio - q.ratio)
    .slice(0, PROPOSALS)
    .map(leader => {
      const warp = similarity(leader.a, leader.b, leader.from, leader.to);
      return {
        leader,
        warp,
        members: followers(matches, leader, warp, SLACK[0]),
      };
    });
  if (proposals.length === 0) {
    return null;
  }
  const best = proposals.reduce((p, q) =>
    q.members.length > p.members.length ? q : p,
  );
  for (const slack of SLACK.slice(1)) {
    best.warp = refit(best, best.leader);
    best.members = followers(matches, best.leader, best.warp, slack);
  }
  const warp = refit(best, best.leader);
  return isPlausible(warp) ? { warp, members: best.members } : null;
}
