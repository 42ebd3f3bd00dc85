import type { HeldFrame, Still } from '../../../types/frames';
import { Problem } from '../../../utils/errors';
import { newCanvas, stillOf } from './canvas';
import { greyOf } from './pixels';

const QUALITY = 0.9;

/** Showing the canvas itself makes the hold instant. A JPEG is made only if someone asks. */
export interface CanvasFrame extends HeldFrame {
  readonly canvas: HTMLCanvasElement;
}

export function holdFrame(video: HTMLVideoElement | null): CanvasFrame {
  if (!video?.videoWidth) {
    throw new Problem('There is no picture yet.');
  }
  const size = { width: video.videoWidth, height: video.videoHeight };
  const context = newCanvas(size);
  context.drawImage(video, 0, 0);
  const { canvas } = context;
  let still: Still | undefined;
  return {
    ...size,
    canvas,
    grey: greyOf(canvas),
    still: async () => (still ??= stillOf(canvas, QUALITY)),
  };
}
