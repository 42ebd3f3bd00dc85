import { toByteArray } from 'base64-js';
import type { Size } from '../../../../core/marks/space';
import type { Still } from '../../../types/frames';

export const newCanvas = ({ width, height }: Size) =>
  Object.assign(document.createElement('canvas'), { width, height }).getContext(
    '2d',
    { alpha: false },
  )!;

/** `toBlob` waits for an idle moment, which in a call can take seconds. */
export function stillOf(canvas: HTMLCanvasElement, quality: number): Still {
  return {
    width: canvas.width,
    height: canvas.height,
    jpeg: toByteArray(canvas.toDataURL('image/jpeg', quality).split(',')[1]),
  };
}
