import {
  clamp,
  fitPicture,
  picturePoint,
  type PicturePoint,
  type Size,
  type ViewPoint,
  type Viewport,
} from './space';

const MAX_ZOOM = 6;

export interface Zoom {
  scale: number;
  /** The point of the picture, as it is shown, that lies in the middle of the view. */
  centre: PicturePoint;
}

export const WHOLE_PICTURE: Zoom = { scale: 1, centre: picturePoint(0.5, 0.5) };

/** Centres a side that fits, and leaves no gap at the ends of one that does not. */
const place = (length: number, room: number, centre: number) =>
  length <= room
    ? (room - length) / 2
    : clamp(room / 2 - centre * length, room - length, 0);

export function zoomedViewport(
  picture: Size,
  container: Size,
  mirrored: boolean,
  { scale, centre }: Zoom,
): Viewport {
  const whole = fitPicture(picture, container);
  const width = whole.width * scale;
  const height = whole.height * scale;
  return {
    x: place(width, container.width, centre.x),
    y: place(height, container.height, centre.y),
    width,
    height,
    mirrored,
  };
}

/** Zooms by `factor`, and moves what lay under `from` to `to`. */
export function zoomAround(
  zoom: Zoom,
  picture: Size,
  container: Size,
  factor: number,
  from: ViewPoint,
  to = from,
): Zoom {
  const before = zoomedViewport(picture, container, false, zoom);
  const scale = clamp(zoom.scale * factor, 1, MAX_ZOOM);
  const growth = scale / zoom.scale;
  return {
    scale,
    centre: picturePoint(
      (from.x - before.x + (container.width / 2 - to.x) / growth) /
        before.width,
      (from.y - before.y + (container.height / 2 - to.y) / growth) /
        before.height,
    ),
  };
}
