import {
  clamp,
  distance,
  viewPoint,
  type Point,
  type ViewPoint,
} from './space';

/** A start, then two control points and an end for each cubic Bézier segment. */
export type Curve = ViewPoint[];

/** A turn sharper than about 70° is a corner, and stays one. */
const CORNER_COSINE = 0.35;

/** The tangent at `point`, as long as a handle can be without overshooting either neighbour. */
function handleAt(
  before: Point | undefined,
  point: Point,
  after: Point | undefined,
): Point {
  const back = before ? distance(before, point) : 0;
  const ahead = after ? distance(point, after) : 0;
  if (!before || !after || back === 0 || ahead === 0) {
    return { x: 0, y: 0 };
  }
  const into = {
    x: (point.x - before.x) / back,
    y: (point.y - before.y) / back,
  };
  const out = {
    x: (after.x - point.x) / ahead,
    y: (after.y - point.y) / ahead,
  };
  const reach =
    into.x * out.x + into.y * out.y < CORNER_COSINE
      ? 0
      : Math.min(back, ahead) / 6;
  return { x: (into.x + out.x) * reach, y: (into.y + out.y) * reach };
}

/** A smooth curve through every point. A single point gives a dot. */
export function curveThrough(given: ViewPoint[]): Curve {
  // A canvas leaves out a line of no length, so a dot is given a little.
  const points =
    given.length === 1
      ? [given[0], viewPoint(given[0].x + 0.2, given[0].y)]
      : given;
  const handles = points.map((point, index) =>
    handleAt(points[index - 1], point, points[index + 1]),
  );
  const curve = points.slice(0, 1);
  for (let index = 1; index < points.length; index++) {
    const from = points[index - 1];
    const to = points[index];
    curve.push(
      viewPoint(from.x + handles[index - 1].x, from.y + handles[index - 1].y),
      viewPoint(to.x - handles[index].x, to.y - handles[index].y),
      to,
    );
  }
  return curve;
}

const tenths = ({ x, y }: Point) =>
  `${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`;

/** Path data for SVG and for a canvas. */
export const pathData = (curves: Curve[]) =>
  curves
    .map(
      ([start, ...rest]) => `M${tenths(start)}C${rest.map(tenths).join(' ')}`,
    )
    .join('');

export function distanceToSegment<P extends Point>(point: P, from: P, to: P) {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const along = clamp(
    ((point.x - from.x) * dx + (point.y - from.y) * dy) /
      (dx * dx + dy * dy || 1),
    0,
    1,
  );
  return Math.hypot(
    point.x - from.x - along * dx,
    point.y - from.y - along * dy,
  );
}

/** Drops the points that lie within `tolerance` of the line through the rest (Douglas–Peucker). */
export function simplify<P extends Point>(points: P[], tolerance: number): P[] {
  const kept = new Set([0, points.length - 1]);
  const spans = [[0, points.length - 1]];
  for (let span = spans.pop(); span; span = spans.pop()) {
    const [first, last] = span;
    let farthest = -1;
    let greatest = tolerance;
    for (let index = first + 1; index < last; index++) {
      const away = distanceToSegment(
        points[index],
        points[first],
        points[last],
      );
      if (away > greatest) {
        farthest = index;
        greatest = away;
      }
    }
    if (farthest >= 0) {
      kept.add(farthest);
      spans.push([first, farthest], [farthest, last]);
    }
  }
  return points.filter((_, index) => kept.has(index));
}
