import { toByteArray } from 'base64-js';
import { PHONE_TRACKING } from '../../../../core/tracking';
import type { HeldFrame, Still } from '../../../types/frames';
import { Problem } from '../../../utils/errors';
import NativeFrames from '../specs/NativeFrames';
import { readGrey } from './grey';

const QUALITY = 0.9;

/** The native view cannot pause, so this image is laid over it. */
export interface JpegFrame extends HeldFrame {
  readonly image: { uri: string };
}

/** The frame that was tracked last, so the marks' places belong to it exactly. */
export async function holdFrame(): Promise<JpegFrame> {
  const held = await NativeFrames.hold(PHONE_TRACKING.longSide, QUALITY);
  if (!held) {
    throw new Problem('There is no picture yet.');
  }
  const { grey, ...size } = held.frame;
  let still: Still | undefined;
  return {
    ...size,
    grey: readGrey(grey),
    image: { uri: `data:image/jpeg;base64,${held.jpeg}` },
    still: async () => (still ??= { ...size, jpeg: toByteArray(held.jpeg) }),
  };
}
