/** A few numbers that tell whether two frames show about the same view. */
import { spend } from '../budget';
import type { GreyFrame } from '../types';

const SIDE = 10;
/** Each value is the mean of this many pixels each way. */
const TAPS = 3;

/** Has mean 0 and length 1. */
export function makeThumbnail({ width, height, pixels }: GreyFrame) {
  const values = new Float32Array(SIDE * SIDE);
  const taps = SIDE * TAPS;
  for (let y = 0; y < taps; y++) {
    const line = ((((y + 0.5) * height) / taps) | 0) * width;
    const row = ((y / TAPS) | 0) * SIDE;
    for (let x = 0; x < taps; x++) {
      values[row + ((x / TAPS) | 0)] +=
        pixels[line + ((((x + 0.5) * width) / taps) | 0)];
    }
  }
  spend(taps * taps);
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  const length = Math.sqrt(
    values.reduce((sum, value) => sum + (value - mean) ** 2, 1),
  );
  return values.map(value => (value - mean) / length);
}

/** From −1 to 1. */
export function likeness(a: Float32Array, b: Float32Array) {
  let sum = 0;
  for (let i = 0; i < SIDE * SIDE; i++) {
    sum += a[i] * b[i];
  }
  spend((SIDE * SIDE) / 3);
  return sum;
}
