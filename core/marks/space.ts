/** The coordinate spaces of marks, as distinct types, and the ways between them. */

declare const space: unique symbol;

export interface Point {
  readonly x: number;
  readonly y: number;
}
export type PointIn<Space extends string> = Point & { readonly [space]: Space };

/** 0–1, edge to edge, on the upright, unmirrored picture. */
export type PicturePoint = PointIn<'picture'>;
/** Pixels on whatever shows the picture: a view, a snapshot or a recording. */
export type ViewPoint = PointIn<'view'>;

export interface Size {
  readonly width: number;
  readonly height: number;
}
export type Rect = Point & Size;

/** Where the picture lies in its view. */
export interface Viewport extends Rect {
  readonly mirrored: boolean;
}

/**
 * Moves picture points from where they were drawn to where their surface is now:
 * x' = a·x + c·y + e and y' = b·x + d·y + f.
 */
export type Pose = readonly [
  a: number,
  b: number,
  c: number,
  d: number,
  e: number,
  f: number,
];
export const AT_REST: Pose = [1, 0, 0, 1, 0, 0];

export const picturePoint = (x: number, y: number) =>
  ({ x, y }) as PicturePoint;
export const viewPoint = (x: number, y: number) => ({ x, y }) as ViewPoint;

export const clamp = (value: number, low: number, high: number) =>
  Math.min(high, Math.max(low, value));

export const distance = <P extends Point>(a: P, b: P) =>
  Math.hypot(a.x - b.x, a.y - b.y);

export const longSideOf = ({ width, height }: Size) => Math.max(width, height);

/** Centres the whole picture in its container, never cropping it. */
export function fitPicture(
  picture: Size,
  container: Size,
  mirrored = false,
): Viewport {
  const scale = Math.min(
    container.width / picture.width,
    container.height / picture.height,
  );
  const width = picture.width * scale;
  const height = picture.height * scale;
  return {
    x: (container.width - width) / 2,
    y: (container.height - height) / 2,
    width,
    height,
    mirrored,
  };
}

export function toView(point: PicturePoint, viewport: Viewport): ViewPoint {
  const x = viewport.mirrored ? 1 - point.x : point.x;
  return viewPoint(
    viewport.x + x * viewport.width,
    viewport.y + point.y * viewport.height,
  );
}

/** A point beside the picture lands on its nearest edge. */
export function toPicture(point: ViewPoint, viewport: Viewport): PicturePoint {
  const x = clamp((point.x - viewport.x) / viewport.width, 0, 1);
  const y = clamp((point.y - viewport.y) / viewport.height, 0, 1);
  return picturePoint(viewport.mirrored ? 1 - x : x, y);
}

export function applyPose(
  { x, y }: PicturePoint,
  [a, b, c, d, e, f]: Pose,
): PicturePoint {
  return picturePoint(a * x + c * y + e, b * x + d * y + f);
}
