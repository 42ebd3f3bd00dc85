/** Draws a measurement as ordinary marks, so that every screen and snapshot can show it. */
import {
  MARK_COLORS,
  MARK_WIDTHS,
  packPoints,
  type Drawing,
} from '../marks/model';
import {
  clamp,
  longSideOf,
  picturePoint,
  type PicturePoint,
  type Size,
} from '../marks/space';
import type { Pin, SurfaceView } from './model';
import { fromSensor } from './sensor';

/** Half the bar across each end, as a share of the picture's long side. */
const BAR_REACH = 0.016;
const DOT_WIDTH = 22;

export type TapePart = Omit<Drawing, 'id'>;

const part = (
  type: Drawing['type'],
  points: PicturePoint[],
  details?: Partial<TapePart>,
): TapePart => ({
  type,
  points: packPoints(points).map(value => clamp(value, 0, 1)),
  text: null,
  color: MARK_COLORS.Cyan,
  width: MARK_WIDTHS.Thin,
  ...details,
});

const mix = (from: number, to: number, share: number) =>
  from + (to - from) * share;

/** How far a pin is inside each edge of the view. Scaled by depth, these change evenly along a line in the room. */
const margins = ({ x, y, depth }: Pin) =>
  [x, 1 - x, y, 1 - y].map(margin => margin * depth);

/** The shares of the way between two pins at which the line enters and leaves the picture. */
function stretchInView(from: Pin, to: Pin) {
  let [enters, leaves] = [0, 1];
  for (const [edge, start] of margins(from).entries()) {
    const end = margins(to)[edge];
    if (start < 0 && end < 0) {
      return null;
    }
    if (start < 0) {
      enters = Math.max(enters, start / (start - end));
    } else if (end < 0) {
      leaves = Math.min(leaves, start / (start - end));
    }
  }
  return enters < leaves ? { enters, leaves } : null;
}

/** A dot for the first pin. With the second, the line as far as it is in view, and its label if there is one. */
export function drawTape(
  { pins, rotation }: SurfaceView,
  picture: Size,
  label: string | null,
): TapePart[] {
  const [from, to = from] = pins;
  const stretch = from && stretchInView(from, to);
  if (!stretch) {
    return [];
  }
  const [start, end] = [stretch.enters, stretch.leaves].map(share => {
    const depth = mix(from.depth, to.depth, share);
    const x = mix(from.x * from.depth, to.x * to.depth, share) / depth;
    const y = mix(from.y * from.depth, to.y * to.depth, share) / depth;
    return fromSensor({ x, y }, rotation);
  });
  if (from === to) {
    return [part('stroke', [start], { width: DOT_WIDTH })];
  }

  const heading = Math.atan2(
    (end.y - start.y) * picture.height,
    (end.x - start.x) * picture.width,
  );
  const beside = ({ x, y }: PicturePoint, bars: number) => {
    const reach = bars * BAR_REACH * longSideOf(picture);
    return picturePoint(
      x + (reach * Math.sin(heading)) / picture.width,
      y - (reach * Math.cos(heading)) / picture.height,
    );
  };
  const bar = (at: PicturePoint) => [beside(at, 1), beside(at, -1)];
  const line = part('stroke', [
    ...(stretch.enters === 0 ? bar(start) : []),
    start,
    end,
    ...(stretch.leaves === 1 ? bar(end) : []),
  ]);

  // The label stands clear of the line: above it, or further off beside an upright one.
  const middle = picturePoint(
    mix(start.x, end.x, 0.5),
    mix(start.y, end.y, 0.5),
  );
  const above = Math.cos(heading) < 0 ? -1 : 1;
  const labelAt = beside(middle, above * (3 + 3 * Math.abs(Math.sin(heading))));
  return label ? [line, part('text', [labelAt], { text: label })] : [line];
}
