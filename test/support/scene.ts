import type { Point, Size } from '../../core/marks/space';
import { sceneToPicture, type Aim } from '../../dev/scene/camera';

/** Where a point of the drawn machine is seen, as shares of the picture's width and height. */
export function spotOf(
  { x, y }: Point,
  aim: Aim,
  picture: Size,
): [x: number, y: number] {
  const [a, b, c, d, e, f] = sceneToPicture(aim, picture);
  return [
    (a * x + c * y + e) / picture.width,
    (b * x + d * y + f) / picture.height,
  ];
}
