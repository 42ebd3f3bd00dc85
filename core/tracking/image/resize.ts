import type { Size } from '../../marks/space';
import { trackingSize } from '../settings';
import type { GreyFrame } from '../types';

export function checkFrame({ width, height, pixels }: GreyFrame) {
  const whole = Number.isInteger(width) && Number.isInteger(height);
  if (!whole || width < 1 || height < 1 || pixels.length !== width * height) {
    throw new Error(
      `A grey frame of ${width}×${height} cannot have ${pixels.length} pixels.`,
    );
  }
}

/** Each new pixel is the mean of the area that it covers. */
export function resize(frame: GreyFrame, { width, height }: Size): GreyFrame {
  const { pixels: source, width: stride } = frame;
  const spanX = stride / width;
  const spanY = frame.height / height;
  const pixels = new Uint8Array(width * height);
  const row = new Float64Array(stride + 1);
  for (let y = 0; y < height; y++) {
    const top = y * spanY;
    const bottom = Math.min(top + spanY, frame.height);
    row.fill(0);
    for (let line = top | 0; line < bottom; line++) {
      const share = Math.min(line + 1, bottom) - Math.max(line, top);
      for (let x = 0, at = line * stride; x < stride; x++) {
        row[x] += share * source[at++];
      }
    }
    let whole = 0;
    let before = 0;
    for (let x = 0, column = 0; x < width; x++) {
      const right = (x + 1) * spanX;
      while (column + 1 <= right) {
        whole += row[column++];
      }
      const upToRight = whole + (right - column) * row[column];
      pixels[y * width + x] = (upToRight - before) / (spanX * spanY) + 0.5;
      before = upToRight;
    }
  }
  return { width, height, pixels };
}

/** The frame itself, if it is small enough already. */
export const shrink = (frame: GreyFrame, longSide: number) =>
  Math.max(frame.width, frame.height) > longSide
    ? resize(frame, trackingSize(frame, longSide))
    : frame;
