/** The last frames, kept so that a keyframe that arrives late can be traced to the present. */
import type { Warp } from '../geometry/warp';
import { reuse } from '../image/pyramid';
import { makeThumbnail } from '../image/thumbnail';
import type { GreyFrame } from '../types';

export interface PastFrame extends GreyFrame {
  /** Counts frames from the tracker's start. */
  readonly serial: number;
  /** The caller's time, and the tracker's own, which never stands still or runs back. */
  readonly clockMs: number;
  readonly timeMs: number;
  thumbnail: Float32Array | null;
  /** The motion to a later frame, once measured; its warp is null across a cut. */
  link: { readonly serial: number; readonly warp: Warp | null } | null;
}

/** Oldest first. */
export type History = PastFrame[];

/** Copies the frame, into the memory of the oldest one once there are `limit`. */
export function remember(
  history: History,
  frame: GreyFrame,
  clockMs: number,
  limit: number,
) {
  const last =
    history.length > 0 ? latest(history) : { serial: -1, clockMs, timeMs: 0 };
  const serial = last.serial + 1;
  const timeMs =
    last.timeMs + (clockMs > last.clockMs + 1 ? clockMs - last.clockMs : 1);
  const spare = history.length >= limit ? history.shift() : undefined;
  const pixels = reuse(spare, frame.pixels.length);
  pixels.set(frame.pixels);
  const { width, height } = frame;
  history.push({
    width,
    height,
    pixels,
    serial,
    clockMs,
    timeMs,
    thumbnail: null,
    link: null,
  });
}

export const recall = (
  history: History,
  serial: number,
): PastFrame | undefined => history[serial - history[0].serial];

export const latest = (history: History) => history[history.length - 1];

export const thumbnailOf = (frame: PastFrame) =>
  (frame.thumbnail ??= makeThumbnail(frame));
