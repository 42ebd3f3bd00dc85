/** Pictures as the codecs take them: planar 4:2:0, BT.601, limited range, with even sides. */
import {
  fitPicture,
  type Rect,
  type Size,
  type Viewport,
} from '../../../core/marks/space';
import type { GreyFrame } from '../../../core/tracking';

export interface Picture extends Size {
  readonly planes: Buffer;
}

const BLACK = 16;
const NEUTRAL = 128;

export const pictureBytes = ({ width, height }: Size) => width * height * 1.5;

/** A picture is decoded, shown, marked and written before this many more follow it. */
const RING = 4;

/** Hands out the same few buffers in turn. A new one for each frame kept the garbage collector busy. */
export function bufferRing(bytes: number) {
  const buffers: Buffer[] = [];
  let turn = 0;
  return () => (buffers[turn++ % RING] ??= Buffer.alloc(bytes));
}

const even = (value: number) => 2 * Math.round(value / 2);

/** Where a picture lies in a frame, on whole chroma samples. */
export function placeIn(picture: Size, frame: Size): Viewport {
  const fitted = fitPicture(picture, frame);
  const width = Math.max(2, even(fitted.width));
  const height = Math.max(2, even(fitted.height));
  return centred({ width, height }, frame);
}

export const centred = ({ width, height }: Size, frame: Size): Viewport => ({
  x: ((frame.width - width) >> 2) << 1,
  y: ((frame.height - height) >> 2) << 1,
  width,
  height,
  mirrored: false,
});

export function blackPicture({ width, height }: Size): Picture {
  const planes = Buffer.alloc(pictureBytes({ width, height }), NEUTRAL);
  return { width, height, planes: planes.fill(BLACK, 0, width * height) };
}

/** Puts a picture between black bars, unless it fills the frame. */
export function framed(picture: Picture, size: Size): Picture {
  if (picture.width === size.width && picture.height === size.height) {
    return picture;
  }
  const frame = blackPicture(size);
  const { x, y } = centred(picture, size);
  let source = 0;
  let plane = 0;
  for (const shift of [0, 1, 1]) {
    const width = picture.width >> shift;
    const stride = size.width >> shift;
    for (let row = 0; row < picture.height >> shift; row++) {
      const target = plane + ((y >> shift) + row) * stride + (x >> shift);
      source += picture.planes.copy(
        frame.planes,
        target,
        source,
        source + width,
      );
    }
    plane += stride * (size.height >> shift);
  }
  return frame;
}

/** The tracker's frame, in full range. Four samples a pixel are enough, and far cheaper than a true average. */
export function greyOf(picture: Picture, { width, height }: Size): GreyFrame {
  const { planes } = picture;
  const taps = (count: number, side: number, stride: number) =>
    Int32Array.from(
      { length: 2 * count },
      (_, tap) => Math.floor(((tap + 0.5) * side) / (2 * count)) * stride,
    );
  const columns = taps(width, picture.width, 1);
  const rows = taps(height, picture.height, picture.width);
  const pixels = new Uint8ClampedArray(width * height);
  let at = 0;
  for (let row = 0; row < rows.length; row += 2) {
    const upper = rows[row];
    const lower = rows[row + 1];
    for (let column = 0; column < columns.length; column += 2) {
      const left = columns[column];
      const right = columns[column + 1];
      const sum =
        planes[upper + left] +
        planes[upper + right] +
        planes[lower + left] +
        planes[lower + right];
      pixels[at++] = ((sum - 4 * BLACK) * 298 + 512) >> 10;
    }
  }
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
}

/** RGBA pixels, not premultiplied, and their place in a frame. */
export interface Patch extends Rect {
  readonly rgba: Uint8Array | Uint8ClampedArray;
}

export function blend({ width, height, planes }: Picture, patch: Patch) {
  const { rgba } = patch;
  const blues = width * height;
  const reds = blues * 1.25;
  const right = patch.x + patch.width;
  let at = 0;
  for (let y = patch.y; y < patch.y + patch.height; y++) {
    for (let x = patch.x; x < right; x++, at += 4) {
      if (rgba[at + 3] === 0) {
        continue;
      }
      const cover = rgba[at + 3] + 1;
      const r = rgba[at];
      const g = rgba[at + 1];
      const b = rgba[at + 2];
      const luma = BLACK + ((66 * r + 129 * g + 25 * b + 128) >> 8);
      const pixel = y * width + x;
      planes[pixel] += ((luma - planes[pixel]) * cover) >> 8;
      if (((x | y) & 1) === 0) {
        const blue = NEUTRAL + ((112 * b - 38 * r - 74 * g + 128) >> 8);
        const red = NEUTRAL + ((112 * r - 94 * g - 18 * b + 128) >> 8);
        const cell = (y >> 1) * (width >> 1) + (x >> 1);
        planes[blues + cell] += ((blue - planes[blues + cell]) * cover) >> 8;
        planes[reds + cell] += ((red - planes[reds + cell]) * cover) >> 8;
      }
    }
  }
}
