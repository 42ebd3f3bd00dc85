/** How much video each receiver gets. */
import type { LinkHealth } from './health';
import type { Encoding } from './rtc';

export interface VideoShare {
  role: 'camera' | 'screen' | 'thumbnail' | 'none';
  /** How many peers this device sends to. */
  receivers: number;
  /** The long side of the source. */
  longSide: number;
}

/** For all receivers together, except a thumbnail's, which is for each. */
const BUDGETS = {
  camera: { longSide: 1280, bitrate: 2_500_000, rate: 30 },
  screen: { longSide: 1920, bitrate: 2_500_000, rate: 8 },
  thumbnail: { longSide: 320, bitrate: 150_000, rate: 10 },
};

/** On a weak link the rate falls first, to what tracking needs, and then the size. */
const TRACKING_RATE = 8;
const SIZE_STEPS = [
  { available: 400_000, longSide: Infinity },
  { available: 200_000, longSide: 640 },
  { available: 100_000, longSide: 480 },
  { available: 0, longSide: 320 },
];

const VOICE_BITRATE = 60_000;
const PARCEL_BITRATE = { least: 30_000, unlimited: 8_000_000 };

export function planVideo(
  { role, receivers, longSide }: VideoShare,
  { quality, available }: LinkHealth,
): Encoding {
  if (role === 'none') {
    return { active: false };
  }
  const budget = BUDGETS[role];
  const shares = role === 'thumbnail' ? 1 : Math.max(1, receivers);
  const strained = quality !== 'good' && available !== null;
  const step = strained
    ? SIZE_STEPS.find(least => available >= least.available)
    : undefined;
  // Text on a screen must stay readable, so it keeps its size.
  const size =
    role === 'screen'
      ? budget.longSide
      : Math.min(
          budget.longSide / Math.sqrt(shares),
          step?.longSide ?? Infinity,
        );
  return {
    active: true,
    maxBitrate: Math.round(budget.bitrate / shares),
    maxFramerate: strained ? TRACKING_RATE : budget.rate,
    scaleResolutionDownBy: Math.max(1, longSide / size),
  };
}

/** The pace of keyframes and stills. */
export const parcelBitrate = ({ quality, available }: LinkHealth) =>
  quality === 'good'
    ? PARCEL_BITRATE.unlimited
    : Math.max(PARCEL_BITRATE.least, ((available ?? 0) - VOICE_BITRATE) / 2);
