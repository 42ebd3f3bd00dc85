import type { Timed } from './clock';

const BITRATE = { least: 100_000, most: 3_000_000 };
/** A standing queue this long means that the sender's link is full. */
const QUEUE_LIMIT_MS = 200;
const BACK_OFF = 0.85;
const RECOVERY = 1.2;
/** Reviews over which the link's own delay is remembered. */
const MEMORY = 20;

type Kind = 'audio' | 'video';

/** The bitrate to ask of a sender. It falls when packets queue, so that the recorder never starves the live call. */
export class Bandwidth {
  private bitrate = BITRATE.most;
  private bytes = 0;
  /** The quickest transit in each period, newest first. */
  private readonly quickest: Record<Kind, number[]> = {
    audio: [Infinity],
    video: [Infinity],
  };

  count(kind: Kind, { mediaMs, arrival }: Timed, bytes: number) {
    const periods = this.quickest[kind];
    periods[0] = Math.min(periods[0], arrival - mediaMs);
    this.bytes += bytes;
  }

  review(elapsedMs: number) {
    const tracks = Object.values(this.quickest);
    // A slow encoder delays one track. A full link delays all.
    const queues = tracks
      .filter(([latest]) => latest < Infinity)
      .map(periods => periods[0] - Math.min(...periods));
    const full = queues.length > 0 && Math.min(...queues) > QUEUE_LIMIT_MS;
    const received = (this.bytes * 8000) / elapsedMs;
    this.bitrate = full
      ? Math.max(BITRATE.least, Math.min(this.bitrate, received * BACK_OFF))
      : Math.min(BITRATE.most, this.bitrate * RECOVERY);
    this.bytes = 0;
    for (const periods of tracks) {
      periods.unshift(Infinity);
      periods.splice(MEMORY);
    }
    return Math.round(this.bitrate);
  }
}
