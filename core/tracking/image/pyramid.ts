/** A frame at full, half, quarter… size. */
import { clamp } from '../../marks/space';
import { spend } from '../budget';
import { SPAN } from '../geometry/warp';
import type { GreyFrame } from '../types';

/** The tracker point (x, y) lies at pixel (x·scale + centreX, y·scale + centreY). */
export interface Level extends GreyFrame {
  readonly scale: number;
  readonly centreX: number;
  readonly centreY: number;
}
export type Pyramid = readonly Level[];

/** A smaller level would show too little to follow. */
const MIN_LONG_SIDE = 26;

/** The spare frame's memory if it has the right size, or else new memory. */
export const reuse = (spare: GreyFrame | undefined, length: number) =>
  spare?.pixels.length === length ? spare.pixels : new Uint8Array(length);

function halve({ pixels, width: stride }: Level, half: Level) {
  const { pixels: out, width, height } = half;
  for (let y = 0, to = 0; y < height; y++) {
    let top = 2 * y * stride;
    let low = top + stride;
    for (const end = to + width; to < end; to++, top += 2, low += 2) {
      out[to] =
        (pixels[top] + pixels[top + 1] + pixels[low] + pixels[low + 1] + 2) >>
        2;
    }
  }
}

/** Weighs 4×4 pixels by 1, 3, 3, 1, so that grilles and fins leave no false pattern. */
function halveSmoothly(full: Level, half: Level) {
  const { pixels, width: stride } = full;
  const { pixels: out, width, height } = half;
  for (let y = 0, to = 0; y < height; y++) {
    const r1 = 2 * y * stride;
    const r2 = r1 + stride;
    const r0 = y > 0 ? r1 - stride : r1;
    const r3 = 2 * y + 2 < full.height ? r2 + stride : r2;
    let carry = 4 * (pixels[r0] + pixels[r3] + 3 * (pixels[r1] + pixels[r2]));
    for (let x = 1, end = 2 * width; x < end; x += 2) {
      const n = x + 1 < stride ? x + 1 : x;
      const near =
        pixels[r0 + x] + pixels[r3 + x] + 3 * (pixels[r1 + x] + pixels[r2 + x]);
      const far =
        pixels[r0 + n] + pixels[r3 + n] + 3 * (pixels[r1 + n] + pixels[r2 + n]);
      out[to++] = (carry + 3 * near + far + 32) >> 6;
      carry = near + 3 * far;
    }
  }
}

/** Shares the frame's pixels, and takes over the smaller levels' memory from `spare`. */
export function buildPyramid(frame: GreyFrame, spare: Pyramid = []): Pyramid {
  let level: Level = {
    pixels: frame.pixels,
    width: frame.width,
    height: frame.height,
    scale: Math.max(frame.width, frame.height) / SPAN,
    centreX: (frame.width - 1) / 2,
    centreY: (frame.height - 1) / 2,
  };
  const levels = [level];
  while (Math.max(level.width, level.height) >= 2 * MIN_LONG_SIDE) {
    const width = level.width >> 1;
    const height = level.height >> 1;
    const half: Level = {
      pixels: reuse(spare[levels.length], width * height),
      width,
      height,
      scale: level.scale / 2,
      centreX: (level.centreX - 0.5) / 2,
      centreY: (level.centreY - 0.5) / 2,
    };
    // The first halving is three quarters of the work, so it gets the cheap filter.
    (levels.length === 1 ? halve : halveSmoothly)(level, half);
    spend(0.7 * width * height);
    levels.push(half);
    level = half;
  }
  return levels;
}

/** The level whose pixels best suit samples that lie `spacing` tracker pixels apart. */
export function levelFor(pyramid: Pyramid, spacing: number): Level {
  const index = Math.round(Math.log2(spacing * pyramid[0].scale) - 0.1);
  return pyramid[clamp(index || 0, 0, pyramid.length - 1)];
}

export const copyPyramid = (pyramid: Pyramid, spare: Pyramid = []): Pyramid =>
  pyramid.map((level, index) => {
    const pixels = reuse(spare[index], level.pixels.length);
    pixels.set(level.pixels);
    const { width, height, scale, centreX, centreY } = level;
    return { pixels, width, height, scale, centreX, centreY };
  });
