/** Groups marks that can share one path, so that a crowded picture needs few views. */
import {
  opacityOf,
  sightingOf,
  type PlacedMark,
  type Sightings,
} from './placing';
import { shapeOf, type MarkShape } from './shapes';
import type { Pose, Viewport } from './space';

/** About this many views are redrawn for a frame. Up to this many marks, each has its own. */
const VIEWS = 12;

export interface Bundle {
  opacity: number;
  posed: { mark: PlacedMark; pose: Pose }[];
}

/** The marks that show. Ink is bundled with ink that looks the same, and a text with nothing. */
export function bundleMarks(marks: PlacedMark[], sightings: Sightings) {
  const size = Math.ceil(marks.length / VIEWS);
  const bundles: Bundle[] = [];
  const newest = new Map<string, Bundle>();
  for (const mark of marks) {
    const { id, type, color, width } = mark;
    const sighting = sightingOf(mark, sightings);
    const opacity = opacityOf(sighting);
    if (opacity > 0) {
      const look = type === 'text' ? id : [type, color, width, opacity].join();
      let bundle = newest.get(look);
      if (!bundle || bundle.posed.length === size) {
        bundle = { opacity, posed: [] };
        newest.set(look, bundle);
        bundles.push(bundle);
      }
      bundle.posed.push({ mark, pose: sighting.pose });
    }
  }
  return bundles;
}

export function shapeOfBundle(
  { posed }: Bundle,
  viewport: Viewport,
  zoom: number,
): MarkShape {
  const shapes = posed.map(({ mark, pose }) =>
    shapeOf(mark, viewport, pose, zoom),
  );
  const curves = shapes.flatMap(shape =>
    shape.kind === 'ink' ? shape.curves : [],
  );
  return shapes[0].kind === 'ink' ? { ...shapes[0], curves } : shapes[0];
}
