/** How one link's room is divided: voice first, then a still on its way, then video. */
import type { LinkHealth } from './health';
import type { Parcel } from './parcels';
import type { Encoding } from './rtc';
import { voiceOnWire } from './voice';

export interface VideoShare {
  role: 'camera' | 'screen' | 'thumbnail' | 'none';
  /** How many peers this device sends to. */
  receivers: number;
  /** The long side of the source. */
  longSide: number;
  /** A still covers the live picture. */
  frozen?: boolean;
}

/** For all receivers together, except a thumbnail's, which is for each. */
const BUDGETS = {
  camera: { longSide: 1280, bitrate: 2_500_000, rate: 30 },
  screen: { longSide: 1920, bitrate: 2_500_000, rate: 8 },
  thumbnail: { longSide: 320, bitrate: 150_000, rate: 10 },
};

/** On a weak link the rate falls first, to what tracking needs, and then the size. */
export const TRACKING_RATE = 8;
const SMALLER_SIDES = [960, 640, 480];
/** The tracker's own size. */
const SMALLEST_SIDE = 320;
/** Sides are multiples of this, which keeps both sides of a 16:9 picture even. */
const SIDE_STEP = 32;
/** With fewer bits for each pixel of each frame, an encoder starts to drop frames. */
const BITS_PER_PIXEL = { smooth: 0.025, tracking: 0.05 };

const VOICE = {
  easy: { bitrate: 24_000, bufferMs: null },
  // The buffer gives a lost packet's copy time to arrive.
  strained: { bitrate: 14_000, bufferMs: 200 },
};
/** A link that is filled to the brim queues, and voice waits in that queue. */
const USABLE_SHARE = 0.9;
const BITRATE_STEP = 10_000;
const LEAST = { video: 20_000, parcel: 30_000 };
const MOST_FOR_PARCELS = 8_000_000;
/** The rest of a parcel's packet is headers. */
const PAYLOAD_SHARE = 0.9;
/** Keeps a picture that nobody sees alive, so that it needs no keyframe to return. */
const HIDDEN = { maxBitrate: 10_000, maxFramerate: 1 };

export const isStrained = ({ quality }: Pick<LinkHealth, 'quality'>) =>
  quality !== 'good';

export const planVoice = (health: LinkHealth) =>
  isStrained(health) ? VOICE.strained : VOICE.easy;

const afterVoice = (total: number, health: LinkHealth) =>
  USABLE_SHARE * total - voiceOnWire(planVoice(health).bitrate);

const pixelsAt = (longSide: number) => (longSide ** 2 * 9) / 16;

function fitPicture(side: number, rate: number, room: number) {
  if (room >= pixelsAt(side) * rate * BITS_PER_PIXEL.smooth) {
    return { side, rate };
  }
  const fitting = [side, ...SMALLER_SIDES].find(
    each =>
      each <= side &&
      room >= pixelsAt(each) * TRACKING_RATE * BITS_PER_PIXEL.tracking,
  );
  return { side: fitting ?? SMALLEST_SIDE, rate: TRACKING_RATE };
}

/** `yielding` says that a sharp still is on its way over this link. */
export function planVideo(
  { role, receivers, longSide, frozen }: VideoShare,
  health: LinkHealth,
  yielding: boolean,
): Encoding {
  if (role === 'none') {
    return { active: false };
  }
  const budget = BUDGETS[role];
  const shares = role === 'thumbnail' ? 1 : Math.max(1, receivers);
  const sharedSide =
    SIDE_STEP * Math.round(budget.longSide / Math.sqrt(shares) / SIDE_STEP);
  // Text on a screen must stay readable, so it keeps its size.
  const { side, rate } =
    role === 'screen'
      ? { side: budget.longSide, rate: budget.rate }
      : fitPicture(
          Math.min(sharedSide, longSide || Infinity),
          budget.rate,
          afterVoice(health.capacity, health),
        );

  const strained = isStrained(health);
  const room = strained
    ? afterVoice(health.estimate, health) / (yielding ? 2 : 1)
    : Infinity;
  return {
    active: true,
    maxBitrate: Math.min(
      Math.round(budget.bitrate / shares),
      Math.max(LEAST.video, BITRATE_STEP * Math.floor(room / BITRATE_STEP)),
    ),
    maxFramerate: rate,
    scaleResolutionDownBy: Math.max(1, longSide / side),
    ...(strained && yielding && frozen && HIDDEN),
  };
}

/** The pace of a parcel, in bits a second. */
export function parcelBitrate(
  kind: Parcel['kind'],
  { frozen }: VideoShare,
  health: LinkHealth,
) {
  const strained = isStrained(health);
  // A keyframe is small, and its mark cannot show without it.
  if (kind === 'keyframe' && !strained) {
    return MOST_FOR_PARCELS;
  }
  const { estimate, carried } = health;
  // The estimate counts only media, so it sinks while a still takes the place of video.
  const share =
    strained && frozen
      ? afterVoice(Math.max(estimate, carried), health) - HIDDEN.maxBitrate
      : afterVoice(estimate, health) / 2;
  return Math.min(
    MOST_FOR_PARCELS,
    Math.max(LEAST.parcel, PAYLOAD_SHARE * share),
  );
}
