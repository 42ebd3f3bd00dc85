import type { MarkShape } from '../../../core/marks/shapes';
import { clamp, type Rect, type Size } from '../../../core/marks/space';

interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

function cornersOf(shape: MarkShape) {
  if (shape.kind === 'ink') {
    return { points: shape.curves.flat(), margin: shape.haloWidth };
  }
  const { x, y, width, height } = shape.box;
  const points = [
    { x, y },
    { x: x + width, y: y + height },
  ];
  // Letters may be wider than the layout reckoned.
  return { points, margin: 2 * shape.fontSize };
}

function boxOf(shape: MarkShape, { width, height }: Size): Box {
  const { points, margin } = cornersOf(shape);
  const xs = points.map(({ x }) => x);
  const ys = points.map(({ y }) => y);
  return {
    left: clamp(Math.floor(Math.min(...xs) - margin), 0, width),
    top: clamp(Math.floor(Math.min(...ys) - margin), 0, height),
    right: clamp(Math.ceil(Math.max(...xs) + margin), 0, width),
    bottom: clamp(Math.ceil(Math.max(...ys) + margin), 0, height),
  };
}

const overlap = (a: Box, b: Box) =>
  a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;

const around = (a: Box, b: Box): Box => ({
  left: Math.min(a.left, b.left),
  top: Math.min(a.top, b.top),
  right: Math.max(a.right, b.right),
  bottom: Math.max(a.bottom, b.bottom),
});

function withBox(apart: Box[], box: Box): Box[] {
  const met = apart.filter(other => overlap(other, box));
  return met.length > 0
    ? withBox(
        apart.filter(other => !met.includes(other)),
        met.reduce(around, box),
      )
    : [...apart, box];
}

/** Areas of a frame that hold all the shapes, and do not overlap. */
export const areasOf = (shapes: MarkShape[], frame: Size): Rect[] =>
  shapes
    .map(shape => boxOf(shape, frame))
    .filter(({ left, top, right, bottom }) => left < right && top < bottom)
    .reduce(withBox, [])
    .map(({ left, top, right, bottom }) => ({
      x: left,
      y: top,
      width: right - left,
      height: bottom - top,
    }));
