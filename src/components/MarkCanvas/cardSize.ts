import { fitPicture, type Size } from '../../../core/marks/space';

/** Bars beside a picture that are thinner than this look like a fault. */
const THINNEST_BAR = 32;
/** The colours and the shutter need this much, side by side. */
const NARROWEST = 340;

export function cardSize(picture: Size, area: Size): Size {
  const fitted = fitPicture(picture, area);
  const isSnug =
    Math.max(fitted.x, fitted.y) < THINNEST_BAR &&
    Math.round(fitted.width) >= NARROWEST;
  return isSnug ? fitted : area;
}
