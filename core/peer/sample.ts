import type { Stat } from './rtc';

/** What one statistics report says about a link. The counts run from the connection's start. */
export interface Sample {
  at: number;
  /** WebRTC's estimate of what this side can send, in bits a second. Infinite where it gives none. */
  estimate: number;
  roundTripMs: number;
  bytesSent: number;
  packetsReceived: number;
  packetsLost: number;
  /** Squared sound levels times their seconds. Unlike a level, these miss nothing between two reports. */
  theirEnergy: number;
  myEnergy: number;
  /** At this moment, from 0 to 1. */
  myLevel: number;
}

const sum = (stats: Stat[], field: string) =>
  stats.reduce((total, stat) => total + (Number(stat[field]) || 0), 0);

export function readSample(stats: Stat[], at: number): Sample {
  const ofType = (type: string) => stats.filter(stat => stat.type === type);
  const selected = ofType('transport').map(
    transport => transport.selectedCandidatePairId,
  );
  // Firefox marks the pair itself.
  const path = ofType('candidate-pair')
    .filter(pair => pair.selected || selected.includes(pair.id))
    .slice(0, 1);
  const inbound = ofType('inbound-rtp');
  return {
    at,
    estimate: sum(path, 'availableOutgoingBitrate') || Infinity,
    roundTripMs: 1000 * sum(path, 'currentRoundTripTime'),
    bytesSent: sum(path, 'bytesSent'),
    packetsReceived: sum(inbound, 'packetsReceived'),
    packetsLost: sum(inbound, 'packetsLost'),
    theirEnergy: sum(inbound, 'totalAudioEnergy'),
    myEnergy: sum(ofType('media-source'), 'totalAudioEnergy'),
    myLevel: sum(ofType('media-source'), 'audioLevel'),
  };
}
