import {
  shapesInSight,
  type PlacedMark,
  type Sightings,
} from '../../../core/marks/placing';
import { fitPicture } from '../../../core/marks/space';
import type { Still } from '../../types/frames';
import { device } from '../environment';

const QUALITY = 0.94;

/** A picture at its full size, with the marks that were in sight drawn into it. */
export function withMarks(
  still: Still,
  marks: PlacedMark[],
  sightings: Sightings = {},
) {
  const { width, height } = still;
  return device().frames.paint({
    width,
    height,
    layers: [{ still }],
    shapes: [
      ...shapesInSight(marks, sightings, fitPicture(still, still)).values(),
    ],
    quality: QUALITY,
  });
}
