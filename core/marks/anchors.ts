import type { Anchor } from '../tracking/types';
import { unpackPoints, type Drawing } from './model';
import { picturePoint, type Size } from './space';

/** The place that a mark holds on to: an arrow's tip, or the middle of anything else. */
export function holdOf({ type, points }: Drawing) {
  const held = unpackPoints(type === 'arrow' ? points.slice(-2) : points);
  const xs = held.map(point => point.x);
  const ys = held.map(point => point.y);
  const [left, right, top, bottom] = [
    Math.min(...xs),
    Math.max(...xs),
    Math.min(...ys),
    Math.max(...ys),
  ];
  return {
    point: picturePoint((left + right) / 2, (top + bottom) / 2),
    width: right - left,
    height: bottom - top,
  };
}

/** What the tracker follows for a mark that was drawn on a keyframe of the given size. */
export function anchorOf(
  mark: Drawing,
  keyframeId: string,
  keyframe: Size,
): Anchor {
  const { point, width, height } = holdOf(mark);
  const extent = Math.max(width * keyframe.width, height * keyframe.height);
  return {
    id: mark.id,
    keyframeId,
    point,
    radius: extent / 2 / Math.max(keyframe.width, keyframe.height),
  };
}
