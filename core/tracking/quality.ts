/** Quick judgements of a view, cheap enough for pen-down. */
import type { GreyFrame, ViewQuality } from './types';

/** Views are judged in this many regions each way. */
const REGIONS = 6;
/** About this many samples along the long side. */
const SAMPLES = 100;
/** A step in brightness that noise and compression do not produce. */
const EDGE = 7;
/** A view with a smaller share of edges has nothing to hold a mark. */
const MIN_EDGE_SHARE = 0.003;
const DARK_MEAN = 40;
/** The movement, in pixels, from which two views count as different. */
const MAX_MOVEMENT = 0.4;
/** The squared difference that noise and the keyframe's compression leave. */
const NOISE_VARIANCE = 16;

const strideOf = ({ width, height }: GreyFrame) =>
  Math.max(1, Math.round(Math.max(width, height) / SAMPLES));

export function assessView(frame: GreyFrame): ViewQuality {
  const { width, height, pixels } = frame;
  const stride = strideOf(frame);
  const above = new Float32Array(width);
  let samples = 0;
  let edges = 0;
  let sum = 0;
  for (let y = 0; y < height - 1; y += stride) {
    for (let x = 0; x < width - 1; x += stride) {
      const at = y * width + x;
      const below = at + width;
      // The mean of four pixels, because a dark view is mostly sensor noise.
      const value =
        (pixels[at] + pixels[at + 1] + pixels[below] + pixels[below + 1]) / 4;
      const dx = x > 0 ? value - above[x - stride] : 0;
      const dy = y > 0 ? value - above[x] : 0;
      above[x] = value;
      edges += dx * dx + dy * dy > EDGE * EDGE ? 1 : 0;
      sum += value;
      samples++;
    }
  }
  if (edges > MIN_EDGE_SHARE * samples) {
    return 'good';
  }
  return sum < DARK_MEAN * samples ? 'dark' : 'blank';
}

/** A movement of d pixels changes brightness by about d times the slope. */
function sameRegion(a: GreyFrame, b: GreyFrame, column: number, row: number) {
  const { width, height, pixels } = a;
  const stride = strideOf(a);
  const edge = (side: number, index: number) =>
    1 + Math.floor(((side - 2) * index) / REGIONS);
  const [left, right] = [edge(width, column), edge(width, column + 1)];
  let allowed = 0;
  let change = 0;
  for (let y = edge(height, row); y < edge(height, row + 1); y += 2) {
    // Staggered, so that no upright edge falls between the samples.
    for (let x = left + ((y >> 1) % stride); x < right; x += stride) {
      const at = y * width + x;
      const dx = (pixels[at + 1] - pixels[at - 1]) / 2;
      const dy = (pixels[at + width] - pixels[at - width]) / 2;
      const difference = b.pixels[at] - pixels[at];
      change += difference * difference - NOISE_VARIANCE;
      allowed += (dx * dx + dy * dy) / 2;
    }
  }
  return change <= MAX_MOVEMENT ** 2 * allowed;
}

/** Whether `b` shows so nearly the picture of keyframe `a` that a new mark may share it. */
export function sameView(a: GreyFrame, b: GreyFrame): boolean {
  if (a.width !== b.width || a.height !== b.height) {
    return false;
  }
  for (let region = 0; region < REGIONS * REGIONS; region++) {
    if (!sameRegion(a, b, region % REGIONS, Math.floor(region / REGIONS))) {
      return false;
    }
  }
  return true;
}
