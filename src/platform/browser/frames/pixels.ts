// Runs on the page and in the tracker's worker.
import type { Size } from '../../../../core/marks/space';
import {
  BROWSER_TRACKING,
  trackingSize,
} from '../../../../core/tracking/settings';
import type { GreyFrame } from '../../../../core/tracking/types';
import type { Still } from '../../../types/frames';

let scratch: OffscreenCanvasRenderingContext2D | undefined;

export const sizeToTrack = (picture: Size) =>
  trackingSize(picture, BROWSER_TRACKING.longSide);

export const bitmapOf = ({ jpeg }: Still) =>
  createImageBitmap(new Blob([jpeg as Uint8Array<ArrayBuffer>]));

export function greyOf(
  source: ImageBitmap | HTMLCanvasElement | VideoFrame,
): GreyFrame {
  const { width, height } = sizeToTrack(
    'width' in source
      ? source
      : { width: source.displayWidth, height: source.displayHeight },
  );
  if (scratch?.canvas.width !== width || scratch.canvas.height !== height) {
    scratch = new OffscreenCanvas(width, height).getContext('2d', {
      alpha: false,
      willReadFrequently: true,
    })!;
    scratch.imageSmoothingQuality = 'medium';
  }
  scratch.drawImage(source, 0, 0, width, height);
  const { data } = scratch.getImageData(0, 0, width, height);
  const pixels = new Uint8Array(width * height);
  for (let index = 0; index < pixels.length; index++) {
    pixels[index] =
      (77 * data[4 * index] +
        150 * data[4 * index + 1] +
        29 * data[4 * index + 2]) >>
      8;
  }
  return { width, height, pixels };
}
