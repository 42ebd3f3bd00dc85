export interface Retry {
  /** How long to let the connection recover, or the attempt before succeed. */
  afterMs: number;
  how: 'restart' | 'rebuild';
}

const AFTER_A_CUT: Retry[] = [
  { afterMs: 1000, how: 'restart' },
  { afterMs: 6000, how: 'restart' },
  { afterMs: 6000, how: 'rebuild' },
];
const FROM_THEN_ON: Retry = { afterMs: 12_000, how: 'rebuild' };

/** An ICE restart keeps the channels and decoders, so it comes before a rebuild. */
export const nextRetry = (attempts: number, everConnected: boolean): Retry =>
  (everConnected && AFTER_A_CUT[attempts]) || FROM_THEN_ON;
