import { distanceToSegment } from './curves';
import type { MarkShape } from './shapes';
import { clamp, distance, viewPoint, type ViewPoint } from './space';

/** How far a point is from a shape's edge; 0 on it. */
function distanceToShape(point: ViewPoint, shape: MarkShape) {
  if (shape.kind === 'label') {
    const { x, y, width, height } = shape.box;
    return distance(
      point,
      viewPoint(clamp(point.x, x, x + width), clamp(point.y, y, y + height)),
    );
  }
  let nearest = Infinity;
  for (const curve of shape.curves) {
    for (let end = 3; end < curve.length; end += 3) {
      nearest = Math.min(
        nearest,
        distanceToSegment(point, curve[end - 3], curve[end]),
      );
    }
  }
  return Math.max(0, nearest - shape.width / 2);
}

/**
 * The marks that an eraser meets between two points. At each step it takes only the
 * nearest, and the topmost of equals, so that a tap among several erases one.
 */
export function marksUnderEraser(
  shapes: Map<string, MarkShape>,
  from: ViewPoint,
  to: ViewPoint,
  reach: number,
) {
  const steps = Math.ceil(distance(from, to) / (reach / 2));
  const met = new Set<string>();
  for (let step = 0; step <= steps; step++) {
    const along = step / (steps || 1);
    const point = viewPoint(
      from.x + (to.x - from.x) * along,
      from.y + (to.y - from.y) * along,
    );
    let nearest: string | undefined;
    let least = reach;
    shapes.forEach((shape, id) => {
      const away = distanceToShape(point, shape);
      if (away <= least) {
        nearest = id;
        least = away;
      }
    });
    if (nearest) {
      met.add(nearest);
    }
  }
  return [...met];
}
