/** The tracker's own coordinates, and perspective maps within them. */
import type { PicturePoint, PointIn, Pose, Size } from '../../marks/space';

/**
 * Measured from the picture's centre, in pixels of a picture whose long side is SPAN.
 * A change of resolution therefore moves nothing.
 */
export type TrackerPoint = PointIn<'tracker'>;
export const SPAN = 320;

export const trackerPoint = (x: number, y: number) =>
  ({ x, y }) as TrackerPoint;
export const CENTRE = trackerPoint(0, 0);

/** x' = (a·x + c·y + e) / w and y' = (b·x + d·y + f) / w, where w = g·x + h·y + 1. */
export type Warp = Readonly<
  Record<'a' | 'b' | 'c' | 'd' | 'e' | 'f' | 'g' | 'h', number>
>;

export const affine = (
  a: number,
  b: number,
  c: number,
  d: number,
  e: number,
  f: number,
): Warp => ({ a, b, c, d, e, f, g: 0, h: 0 });

export const shift = (x: number, y: number) => affine(1, 0, 0, 1, x, y);
export const STILL = shift(0, 0);

/** Turns and scales by the complex number a + bi, and takes `from` to `to`. */
export const similarity = (
  a: number,
  b: number,
  from: TrackerPoint,
  to: TrackerPoint,
) =>
  affine(
    a,
    b,
    -b,
    a,
    to.x - a * from.x + b * from.y,
    to.y - b * from.x - a * from.y,
  );

export function project(m: Warp, { x, y }: TrackerPoint): TrackerPoint {
  const w = m.g * x + m.h * y + 1;
  return trackerPoint(
    (m.a * x + m.c * y + m.e) / w,
    (m.b * x + m.d * y + m.f) / w,
  );
}

/** First `m`, then `n`. */
export function chain(m: Warp, n: Warp): Warp {
  const w = n.g * m.e + n.h * m.f + 1;
  return {
    a: (n.a * m.a + n.c * m.b + n.e * m.g) / w,
    b: (n.b * m.a + n.d * m.b + n.f * m.g) / w,
    c: (n.a * m.c + n.c * m.d + n.e * m.h) / w,
    d: (n.b * m.c + n.d * m.d + n.f * m.h) / w,
    e: (n.a * m.e + n.c * m.f + n.e) / w,
    f: (n.b * m.e + n.d * m.f + n.f) / w,
    g: (n.g * m.a + n.h * m.b + m.g) / w,
    h: (n.g * m.c + n.h * m.d + m.h) / w,
  };
}

export function invert({ a, b, c, d, e, f, g, h }: Warp): Warp {
  const w = a * d - b * c;
  return {
    a: (d - f * h) / w,
    b: (f * g - b) / w,
    c: (e * h - c) / w,
    d: (a - e * g) / w,
    e: (c * f - d * e) / w,
    f: (b * e - a * f) / w,
    g: (b * h - d * g) / w,
    h: (c * g - a * h) / w,
  };
}

/** The affine map that takes small offsets from `point` to where `m` puts them. */
export function around(m: Warp, point: TrackerPoint): Warp {
  const w = m.g * point.x + m.h * point.y + 1;
  const { x, y } = project(m, point);
  return affine(
    (m.a - m.g * x) / w,
    (m.b - m.g * y) / w,
    (m.c - m.h * x) / w,
    (m.d - m.h * y) / w,
    x,
    y,
  );
}

/** Where a warp puts the origin. */
export const originOf = (m: Warp) => trackerPoint(m.e, m.f);

export const scaleOf = (m: Warp) => Math.sqrt(Math.abs(m.a * m.d - m.b * m.c));

/** A picture's size in tracker pixels. */
export function extentOf({ width, height }: Size): Size {
  const scale = SPAN / Math.max(width, height);
  return { width: width * scale, height: height * scale };
}

export const isWithin = ({ x, y }: TrackerPoint, extent: Size, margin = 0) =>
  Math.abs(x) <= extent.width / 2 + margin &&
  Math.abs(y) <= extent.height / 2 + margin;

export const toTracker = ({ x, y }: PicturePoint, extent: Size) =>
  trackerPoint((x - 0.5) * extent.width, (y - 0.5) * extent.height);

/** The pose between two pictures, given a map of offsets from `point` on the first. */
export function toPose(
  local: Warp,
  point: PicturePoint,
  from: Size,
  to: Size,
): Pose {
  const a = (local.a * from.width) / to.width;
  const b = (local.b * from.width) / to.height;
  const c = (local.c * from.height) / to.width;
  const d = (local.d * from.height) / to.height;
  const e = local.e / to.width + 0.5 - a * point.x - c * point.y;
  const f = local.f / to.height + 0.5 - b * point.x - d * point.y;
  return [a, b, c, d, e, f];
}

/** An affine map of offsets, recounted in samples that lie `spacing` apart. */
export const gridOf = (m: Warp, spacing: number) =>
  affine(m.a * spacing, m.b * spacing, m.c * spacing, m.d * spacing, m.e, m.f);

/** The distance between the places where two warps put the origin. */
export const gap = (m: Warp, n: Warp) => Math.hypot(m.e - n.e, m.f - n.f);

const MAX_ZOOM = 12;
/** A surface squeezed more than this is seen nearly edge-on. */
const MAX_SQUEEZE = 5;

/** False for a warp that mirrors, flattens or blows up its surface, or holds a NaN. */
export function isPlausible({ a, b, c, d, e, f, g, h }: Warp) {
  const area = a * d - b * c;
  return (
    area > 1 / (MAX_ZOOM * MAX_ZOOM) &&
    area < MAX_ZOOM * MAX_ZOOM &&
    a * a + b * b + c * c + d * d < MAX_SQUEEZE * area &&
    (g * g + h * h) * SPAN * SPAN < 2 &&
    Number.isFinite(e + f)
  );
}

/** Takes `share` off a warp's shear and perspective, and leaves its origin, turn and scale. */
export function relax(m: Warp, share: number): Warp {
  const { a, b, c, d, e, f } = around(m, CENTRE);
  const stretch = (share * (a - d)) / 2;
  const skew = (share * (b + c)) / 2;
  return chain(
    { ...STILL, g: m.g * (1 - share), h: m.h * (1 - share) },
    affine(a - stretch, b - skew, c - skew, d + stretch, e, f),
  );
}

/** About `share` times as much of a small movement. */
export const partOf = (m: Warp, share: number): Warp => ({
  a: 1 + (m.a - 1) * share,
  b: m.b * share,
  c: m.c * share,
  d: 1 + (m.d - 1) * share,
  e: m.e * share,
  f: m.f * share,
  g: m.g * share,
  h: m.h * share,
});
