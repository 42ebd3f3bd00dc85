/** Maps each sender's RTP timestamps to the server's clock. */

/** Short enough to follow a sender's drift, and long enough to hold a report that met no queue. */
const WINDOW_MS = 30_000;
const MAX_REPORTS = 200;
/** A longer delay is taken as a jump of the sender's clock. */
const MAX_DELAY_MS = 3000;
/** How far a report may put a sample after its own arrival. */
const TOLERANCE_MS = 30;
/** Smaller corrections wait, since each one is a click in the sound. */
const LEAST_CORRECTION_MS = 15;

export interface Timed {
  /** The RTP timestamp in milliseconds, unwrapped. */
  mediaMs: number;
  arrival: number;
}

/** A sender's wall clock, which its tracks share. */
export class SenderClock {
  private seen: { arrival: number; transit: number }[] = [];

  observe(wallMs: number, arrival: number) {
    this.seen = recent(this.seen, { arrival, transit: arrival - wallMs });
  }

  /** The quickest report tells the offset best, since a queue only ever adds delay. */
  toServer(wallMs: number, arrival: number) {
    const own = arrival - wallMs;
    const alike = this.seen
      .map(({ transit }) => transit)
      .filter(transit => own - transit < MAX_DELAY_MS);
    return wallMs + Math.min(own, ...alike);
  }
}

const recent = <T extends { arrival: number }>(known: T[], latest: T) => [
  ...known
    .filter(({ arrival }) => latest.arrival - arrival < WINDOW_MS)
    .slice(-MAX_REPORTS),
  latest,
];

export class TrackClock {
  private reports: (Timed & { wallMs: number })[] = [];
  private ticks?: number;
  private offset?: number;
  private lastAt = -Infinity;

  constructor(
    private readonly sender: SenderClock,
    private readonly ticksPerMs: number,
  ) {}

  /** Unwraps a 32-bit RTP timestamp. */
  mediaMs(timestamp: number) {
    this.ticks ??= timestamp;
    this.ticks += (timestamp - this.ticks) | 0;
    return this.ticks / this.ticksPerMs;
  }

  /** Takes an RTCP sender report. */
  report(timestamp: number, wallMs: number, arrival: number) {
    this.sender.observe(wallMs, arrival);
    const mediaMs = this.mediaMs(timestamp);
    this.reports = recent(this.reports, { mediaMs, wallMs, arrival });
  }

  /** When each of the track's next samples was captured. The times always rise. */
  timesOf(samples: Timed[]) {
    // Nothing arrives before it is captured, which bounds a sample's offset.
    const bounds = samples.map(({ mediaMs, arrival }) => arrival - mediaMs);
    for (let index = bounds.length - 2; index >= 0; index--) {
      bounds[index] = Math.min(bounds[index], bounds[index + 1]);
    }
    const offsets = this.reports.map(
      ({ mediaMs, wallMs, arrival }) =>
        this.sender.toServer(wallMs, arrival) - mediaMs,
    );
    let next = 0;
    return samples.map(({ mediaMs, arrival }, index) => {
      while (this.reports[next]?.arrival < arrival) {
        next++;
      }
      // A microphone that was away makes the timestamps jump between two reports.
      const bound = bounds[index];
      const fitting =
        [offsets[next], offsets[next - 1], this.offset].find(
          offset =>
            offset !== undefined &&
            offset < bound + TOLERANCE_MS &&
            offset > bound - MAX_DELAY_MS,
        ) ?? bound;
      if (
        this.offset === undefined ||
        Math.abs(fitting - this.offset) > LEAST_CORRECTION_MS
      ) {
        this.offset = fitting;
      }
      this.lastAt = Math.max(
        this.lastAt + 1,
        Math.round(mediaMs + this.offset),
      );
      return this.lastAt;
    });
  }
}
