/** Least-squares fit of a small warp to measured movements. */
import type { Warp } from './warp';

/**
 * The point (x, y) moved by (dx, dy). The matrix [xx xy; xy yy] tells how surely in each
 * direction: an edge says nothing about movement along itself.
 */
export interface Movement {
  x: number;
  y: number;
  dx: number;
  dy: number;
  xx: number;
  xy: number;
  yy: number;
  weight: number;
}

/** How strongly each kind of change is held at zero, where the movements leave it open. */
export interface Stiffness {
  readonly shift: number;
  /** Turning and scaling. */
  readonly turn: number;
  readonly shear: number;
  /** Infinite for an affine fit. */
  readonly perspective: number;
}

/** Eight unknowns (e, a, c, f, b, d, g, h) and the right-hand side. */
const RIGHT = 8;
const rows = Array.from({ length: 8 }, () => new Float64Array(RIGHT + 1));
const solution = new Float64Array(8);

/** Gaussian elimination on the upper triangle of a symmetric, positive system. */
function solve(size: number) {
  for (let i = 0; i < size; i++) {
    const pivot = rows[i];
    for (let j = i + 1; j < size; j++) {
      const row = rows[j];
      const factor = pivot[j] / pivot[i];
      for (let k = j; k < size; k++) {
        row[k] -= factor * pivot[k];
      }
      row[RIGHT] -= factor * pivot[RIGHT];
    }
  }
  solution[6] = solution[7] = 0;
  for (let i = size - 1; i >= 0; i--) {
    const row = rows[i];
    let rest = row[RIGHT];
    for (let k = i + 1; k < size; k++) {
      rest -= row[k] * solution[k];
    }
    solution[i] = rest / row[i];
  }
}

/** Sums are kept in variables: on Hermes an array element costs several times more. */
// prettier-ignore
function setAffineTerms(movements: readonly Movement[], stiffness: Stiffness) {
  let p = 0, px = 0, py = 0, pxx = 0, pxy = 0, pyy = 0;
  let q = 0, qx = 0, qy = 0, qxx = 0, qxy = 0, qyy = 0;
  let r = 0, rx = 0, ry = 0, rxx = 0, rxy = 0, ryy = 0;
  let u = 0, ux = 0, uy = 0, v = 0, vx = 0, vy = 0;
  for (let i = 0; i < movements.length; i++) {
    const { x, y, dx, dy, xx, xy, yy, weight } = movements[i];
    if (weight > 0) {
      const wp = weight * xx, wq = weight * xy, wr = weight * yy;
      const wu = wp * dx + wq * dy, wv = wq * dx + wr * dy;
      const x2 = x * x, both = x * y, y2 = y * y;
      p += wp; px += wp * x; py += wp * y; pxx += wp * x2; pxy += wp * both; pyy += wp * y2;
      q += wq; qx += wq * x; qy += wq * y; qxx += wq * x2; qxy += wq * both; qyy += wq * y2;
      r += wr; rx += wr * x; ry += wr * y; rxx += wr * x2; rxy += wr * both; ryy += wr * y2;
      u += wu; ux += wu * x; uy += wu * y;
      v += wv; vx += wv * x; vy += wv * y;
    }
  }
  const own = (stiffness.turn + stiffness.shear) / 4;
  const tie = (stiffness.turn - stiffness.shear) / 4;
  const e = rows[0], a = rows[1], c = rows[2], f = rows[3], b = rows[4], d = rows[5];
  e[0] = p + stiffness.shift; e[1] = px; e[2] = py; e[3] = q; e[4] = qx; e[5] = qy;
  a[1] = pxx + own; a[2] = pxy; a[3] = qx; a[4] = qxx; a[5] = qxy + tie;
  c[2] = pyy + own; c[3] = qy; c[4] = qxy - tie; c[5] = qyy;
  f[3] = r + stiffness.shift; f[4] = rx; f[5] = ry;
  b[4] = rxx + own; b[5] = rxy;
  d[5] = ryy + own;
  e[RIGHT] = u; a[RIGHT] = ux; c[RIGHT] = uy; f[RIGHT] = v; b[RIGHT] = vx; d[RIGHT] = vy;
}

// prettier-ignore
function setPerspectiveTerms(movements: readonly Movement[], stiffness: number) {
  let px = 0, py = 0, pxx = 0, pxy = 0, pyy = 0;
  let qx = 0, qy = 0, qxx = 0, qxy = 0, qyy = 0;
  let rxx = 0, rxy = 0, ryy = 0, ux = 0, uy = 0;
  for (let i = 0; i < movements.length; i++) {
    const { x, y, dx, dy, xx, xy, yy, weight } = movements[i];
    const p = -weight * (xx * (x + dx) + xy * (y + dy));
    const q = -weight * (xy * (x + dx) + yy * (y + dy));
    const r = -p * (x + dx) - q * (y + dy);
    const u = p * dx + q * dy;
    px += p * x; py += p * y; pxx += p * x * x; pxy += p * x * y; pyy += p * y * y;
    qx += q * x; qy += q * y; qxx += q * x * x; qxy += q * x * y; qyy += q * y * y;
    ux += u * x; uy += u * y; rxx += r * x * x; rxy += r * x * y; ryy += r * y * y;
  }
  const withG = [px, pxx, pxy, qx, qxx, qxy, rxx + stiffness, rxy];
  const withH = [py, pxy, pyy, qy, qxy, qyy, rxy, ryy + stiffness];
  for (let i = 0; i < rows.length; i++) {
    rows[i][6] = withG[i];
    rows[i][7] = withH[i];
  }
  rows[6][RIGHT] = ux;
  rows[7][RIGHT] = uy;
}

export function fitWarp(
  movements: readonly Movement[],
  stiffness: Stiffness,
): Warp {
  setAffineTerms(movements, stiffness);
  if (stiffness.perspective === Infinity) {
    solve(6);
  } else {
    setPerspectiveTerms(movements, stiffness.perspective);
    solve(8);
  }
  return {
    a: 1 + solution[1],
    b: solution[4],
    c: solution[2],
    d: 1 + solution[5],
    e: solution[0],
    f: solution[3],
    g: solution[6],
    h: solution[7],
  };
}

/** The squared distance between a movement and a warp, in the directions that it is sure of. */
export function misfit(movement: Movement, m: Warp) {
  const { x, y, xx, xy, yy } = movement;
  const w = m.g * x + m.h * y + 1;
  const ex = (m.a * x + m.c * y + m.e) / w - x - movement.dx;
  const ey = (m.b * x + m.d * y + m.f) / w - y - movement.dy;
  return (xx * ex * ex + 2 * xy * ex * ey + yy * ey * ey) / (xx + yy);
}

/** A straight edge seems this much as sure along itself as across. */
const FALSE_GRIP = 0.05;

/**
 * How firmly weighted movements fix a place: `grip` in the direction where they do so
 * least, which is none along a straight edge, and `most` across that.
 */
export function firmnessOf(
  movements: readonly Movement[],
  falseGrip = FALSE_GRIP,
) {
  let xx = 0;
  let xy = 0;
  let yy = 0;
  for (let i = 0; i < movements.length; i++) {
    const movement = movements[i];
    xx += movement.weight * movement.xx;
    xy += movement.weight * movement.xy;
    yy += movement.weight * movement.yy;
  }
  const most = (xx + yy + Math.hypot(xx - yy, 2 * xy)) / 2;
  return { grip: xx + yy - most - falseGrip * most, most };
}
