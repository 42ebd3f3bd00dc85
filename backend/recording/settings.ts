import type { PeerConfig } from 'werift';
import { RECORDING_LIMIT_MS } from '../../core/recording/limits';

/** A recording keeps the plan that it started with. */
export interface Plan {
  limitMs: number;
  /** How long one function records before it calls the next. */
  legMs: number;
  /** The most that a crash can lose. */
  segmentMs: number;
  /** Of the finished video, in pixels. */
  longSide: number;
}

export const STANDARD_PLAN: Plan = {
  limitMs: RECORDING_LIMIT_MS,
  legMs: 20 * 60_000,
  segmentMs: 10_000,
  longSide: 1280,
};

export interface RecorderSettings {
  plan: Plan;
  /** Narrows the addresses that the recorder uses. */
  network?: Partial<
    Pick<
      PeerConfig,
      | 'iceAdditionalHostAddresses'
      | 'iceInterfaceAddresses'
      | 'iceTransportPolicy'
      | 'iceUseIpv4'
      | 'iceUseIpv6'
    >
  >;
}
