import { picturePoint, type Pose } from '../marks/space';
import { around, CENTRE, extentOf, SPAN, STILL, toPose } from './geometry/warp';
import { buildPyramid } from './image/pyramid';
import { shrink } from './image/resize';
import { register } from './scene/register';
import type { GreyFrame } from './types';

const MIN_AGREEMENT = 0.7;

/** The pose that takes one still of a scene onto another, or null when unsure. */
export function alignFrames(from: GreyFrame, to: GreyFrame): Pose | null {
  const { warp, agreement } = register(
    buildPyramid(shrink(from, SPAN)),
    buildPyramid(shrink(to, SPAN)),
    STILL,
  );
  return agreement < MIN_AGREEMENT
    ? null
    : toPose(
        around(warp, CENTRE),
        picturePoint(0.5, 0.5),
        extentOf(from),
        extentOf(to),
      );
}
