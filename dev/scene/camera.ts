import type { Point, Size } from '../../core/marks/space';

/** Where a camera looks, in the scene's pixels. */
export interface Aim extends Point {
  /** How much of the scene the picture's long side takes in. */
  span: number;
  /** In radians. */
  roll: number;
}

/** Wanders over the machine with a hand's sway and tremor. */
export function handheld(timeMs: number): Aim {
  const wave = (hertz: number, phase = 0) =>
    Math.sin((2 * Math.PI * hertz * timeMs) / 1000 + phase);
  return {
    x: 800 + 110 * wave(0.09) + 14 * wave(0.53, 1) + 2.5 * wave(2.3),
    y: 790 + 70 * wave(0.07, 2) + 11 * wave(0.61) + 2.5 * wave(1.9, 4),
    span: 1020 + 130 * wave(0.05, 1),
    roll: 0.06 * wave(0.11, 3) + 0.008 * wave(0.9),
  };
}

/** The matrix from the scene's pixels to a picture's, in the order that a canvas takes. */
export function sceneToPicture(
  { x, y, span, roll }: Aim,
  { width, height }: Size,
) {
  const scale = Math.max(width, height) / span;
  const cos = scale * Math.cos(roll);
  const sin = scale * Math.sin(roll);
  return [
    cos,
    sin,
    -sin,
    cos,
    width / 2 - cos * x + sin * y,
    height / 2 - sin * x - cos * y,
  ] as const;
}
