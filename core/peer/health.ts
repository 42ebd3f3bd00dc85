import type { Stat } from './rtc';

export type Quality = 'good' | 'fair' | 'weak';

export interface LinkHealth {
  quality: Quality;
  /** What this side can send, in bits a second, once WebRTC has an estimate. */
  available: number | null;
  theySpeak: boolean;
  iSpeak: boolean;
}

export const UNMEASURED: LinkHealth = {
  quality: 'good',
  available: null,
  theySpeak: false,
  iSpeak: false,
};

const SPEAKING_LEVEL = 0.03;

/** The worst of each measure that still counts as that quality. */
const GRADES = [
  { quality: 'good', available: 290_000, roundTrip: 0.25, loss: 0.03 },
  { quality: 'fair', available: 200_000, roundTrip: 0.5, loss: 0.08 },
] as const;

export function readHealth(stats: Stat[]): LinkHealth {
  const read = (
    type: string,
    field: string,
    matches = (stat: Stat) => stat.kind === 'audio',
  ) =>
    stats.find(
      stat =>
        stat.type === type && typeof stat[field] === 'number' && matches(stat),
    )?.[field] as number | undefined;
  const inUse = (pair: Stat) => pair.availableOutgoingBitrate !== undefined;

  const available =
    read('candidate-pair', 'availableOutgoingBitrate', inUse) ?? null;
  const roundTrip = read('candidate-pair', 'currentRoundTripTime', inUse) ?? 0;
  const loss = read('remote-inbound-rtp', 'fractionLost') ?? 0;
  const grade = GRADES.find(
    least =>
      (available ?? Infinity) >= least.available &&
      roundTrip <= least.roundTrip &&
      loss <= least.loss,
  );
  return {
    quality: grade?.quality ?? 'weak',
    available,
    theySpeak: (read('inbound-rtp', 'audioLevel') ?? 0) > SPEAKING_LEVEL,
    iSpeak: (read('media-source', 'audioLevel') ?? 0) > SPEAKING_LEVEL,
  };
}
