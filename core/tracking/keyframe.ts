/**
 * A keyframe as bytes: version (1 byte), width, height and quantiser step (2 each), then
 * for every 8×8 block its rounded cosine coefficients, as runs of zeros and values.
 */
import { createReader, createWriter } from './codec/bits';
import {
  BLOCK,
  BLOCK_AREA,
  BY_FREQUENCY,
  fromFrequencies,
  toFrequencies,
} from './codec/cosine';
import { checkFrame, shrink } from './image/resize';
import type { GreyFrame } from './types';

export const KEYFRAME_MAX_BYTES = 16_000;
/** Larger frames are shrunk: the bytes could not hold their detail. */
const KEYFRAME_MAX_SIDE = 480;

const VERSION = 1;
const HEADER_BYTES = 7;
/** Leaves an error of about two grey levels, the noise of the video itself. */
const FINEST_STEP = 8;
/** Below a half, so that coefficients that are mostly noise become zeros. */
const ROUNDING = 0.38;
const END_OF_BLOCK = 0;

function transform({ width, height, pixels }: GreyFrame) {
  const blocks = Math.ceil(width / BLOCK) * Math.ceil(height / BLOCK);
  const values = new Float32Array(blocks * BLOCK_AREA);
  let at = 0;
  for (let top = 0; top < height; top += BLOCK) {
    for (let left = 0; left < width; left += BLOCK) {
      for (let y = top; y < top + BLOCK; y++) {
        const row = (y < height ? y : height - 1) * width;
        for (let x = left, right = left + BLOCK; x < right; x++) {
          values[at++] = pixels[row + (x < width ? x : width - 1)];
        }
      }
      toFrequencies(values, at - BLOCK_AREA);
    }
  }
  return values;
}

/** Returns the length needed. A block's mean is stored as its change from the last. */
function pack(values: Float32Array, step: number, bytes: Uint8Array) {
  const { write, finish } = createWriter(bytes, HEADER_BYTES);
  const least = step * (1 - ROUNDING);
  let mean = 0;
  for (let start = 0; start < values.length; start += BLOCK_AREA) {
    let last = -1;
    for (let i = 0; i < BLOCK_AREA; i++) {
      const value = values[start + BY_FREQUENCY[i]] - (i === 0 ? mean : 0);
      const excess = (value < 0 ? -value : value) - least;
      if (excess >= 0) {
        const extraSteps = (excess / step) | 0;
        write(i - last);
        write(2 * extraSteps + (value < 0 ? 1 : 0));
        last = i;
        if (i === 0) {
          mean += (extraSteps + 1) * (value < 0 ? -step : step);
        }
      }
    }
    write(END_OF_BLOCK);
  }
  return finish();
}

/** At most KEYFRAME_MAX_BYTES, whatever the frame shows. */
export function encodeKeyframe(frame: GreyFrame): Uint8Array {
  checkFrame(frame);
  const small = shrink(frame, KEYFRAME_MAX_SIDE);
  const values = transform(small);
  const bytes = new Uint8Array(KEYFRAME_MAX_BYTES);
  let step = FINEST_STEP;
  let length = pack(values, step, bytes);
  while (length > bytes.length) {
    // Size falls about as the root of the step, so the second try nearly always fits.
    step = Math.ceil(step * (length / bytes.length) ** 2);
    length = pack(values, step, bytes);
  }
  const header = new DataView(bytes.buffer);
  header.setUint8(0, VERSION);
  header.setUint16(1, small.width);
  header.setUint16(3, small.height);
  header.setUint16(5, step);
  return bytes.slice(0, length);
}

function readHeader(bytes: Uint8Array) {
  if (bytes.length > KEYFRAME_MAX_BYTES) {
    throw new Error(`The keyframe is over ${KEYFRAME_MAX_BYTES} bytes.`);
  }
  if (bytes.length <= HEADER_BYTES) {
    throw new Error('The keyframe is cut short.');
  }
  if (bytes[0] !== VERSION) {
    throw new Error(`The keyframe has the unknown format ${bytes[0]}.`);
  }
  const header = new DataView(bytes.buffer, bytes.byteOffset);
  const width = header.getUint16(1);
  const height = header.getUint16(3);
  if (width * height === 0 || Math.max(width, height) > KEYFRAME_MAX_SIDE) {
    throw new Error(`The keyframe's size, ${width}×${height}, is not allowed.`);
  }
  return { width, height, step: header.getUint16(5) };
}

/** Throws on anything that `encodeKeyframe` could not have written. */
export function decodeKeyframe(bytes: Uint8Array): GreyFrame {
  const { width, height, step } = readHeader(bytes);
  const { read, isAtEnd } = createReader(bytes, HEADER_BYTES);
  const pixels = new Uint8ClampedArray(width * height);
  const block = new Float32Array(BLOCK_AREA);
  let mean = 0;
  for (let top = 0; top < height; top += BLOCK) {
    for (let left = 0; left < width; left += BLOCK) {
      block.fill(0);
      for (let i = -1, run = read(); run !== END_OF_BLOCK; run = read()) {
        i += run;
        if (i >= BLOCK_AREA) {
          throw new Error('The keyframe is damaged.');
        }
        const code = read();
        block[BY_FREQUENCY[i]] = ((code >> 1) + 1) * (code & 1 ? -step : step);
      }
      block[0] = mean += block[0];
      fromFrequencies(block, 0);
      const columns = Math.min(BLOCK, width - left);
      for (let y = 0; y < BLOCK && top + y < height; y++) {
        for (let x = 0, at = (top + y) * width + left; x < columns; x++) {
          pixels[at++] = block[y * BLOCK + x];
        }
      }
    }
  }
  if (!isAtEnd()) {
    throw new Error('The keyframe has bytes after its end.');
  }
  return { width, height, pixels: new Uint8Array(pixels.buffer) };
}
