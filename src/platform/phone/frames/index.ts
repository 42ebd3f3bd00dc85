import { fromByteArray } from 'base64-js';
import { alignFrames, PHONE_TRACKING } from '../../../../core/tracking';
import type { Frames, Still } from '../../../types/frames';
import NativeFrames from '../specs/NativeFrames';
import { readGrey } from './grey';
import { paint } from './paint';
import { openTap } from './tap';

const greyOf = async ({ jpeg }: Still) =>
  readGrey(
    await NativeFrames.greyOf(fromByteArray(jpeg), PHONE_TRACKING.longSide),
  );

export const frames: Frames = {
  tap: openTap,
  paint,
  align: async (from, to) => alignFrames(await greyOf(from), await greyOf(to)),
};
