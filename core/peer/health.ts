import type { Sample } from './sample';

/** Best first. */
export const QUALITIES = ['good', 'fair', 'weak'] as const;
export type Quality = (typeof QUALITIES)[number];

export const bestOf = (some: Quality[]) =>
  QUALITIES.find(quality => some.includes(quality));

export const worstOf = (some: Quality[]) =>
  QUALITIES[Math.max(0, ...some.map(quality => QUALITIES.indexOf(quality)))];

export interface LinkHealth {
  quality: Quality;
  /** WebRTC's latest estimate of what this side can send, in bits a second. */
  estimate: number;
  /** The same, held steady, and infinite unless the link has really been filled. */
  capacity: number;
  /** The most that a narrow link has lately carried without queueing, parcels included. */
  carried: number;
  theySpeak: boolean;
  iSpeak: boolean;
}

export const UNMEASURED: LinkHealth = {
  quality: 'good',
  estimate: Infinity,
  capacity: Infinity,
  carried: 0,
  theySpeak: false,
  iSpeak: false,
};

/**
 * What this side is sending. Only the large `view` wants enough to show that a link is narrow,
 * and a `parcel` takes room that WebRTC's estimate does not count.
 */
export type Load = 'view' | 'light' | 'parcel';

/** The worst of each measure that still counts as that quality. */
const GRADES = [
  { quality: 'good', capacity: 280_000, roundTripMs: 400, loss: 0.025 },
  { quality: 'fair', capacity: 170_000, roundTripMs: 800, loss: 0.08 },
] as const;
/** Getting better takes this much more than staying there. */
const MARGIN = 1.25;

const WARM_UP_MS = 3000;
const FALL_AFTER_MS = 2000;
const RISE_AFTER_MS = 5000;
/** WebRTC measures the round trip about every 2.5 s, so this spans two readings. */
const ROUND_TRIP_MS = 3000;
const MEMORY_MS = 8000;
/** The estimate stops growing while less than about this share of it is used. */
const FILLED_SHARE = 0.6;

/** A round trip this much over the shortest of late means that packets are queueing. */
const QUEUEING_MS = 250;
/** What was once carried counts for a little less with each sample. */
const CARRIED_FADE = 0.997;

const SPEAKING_LEVEL = 0.03;
/** Bridges the pauses between words. */
const SPEAKING_HOLD_MS = 1200;

/** Leaves out the worst interval: one cut is over, and says nothing about the link now. */
function lossIn(samples: Sample[]) {
  const losses = samples
    .slice(1)
    .map((sample, index) => sample.packetsLost - samples[index].packetsLost);
  const lost = losses.reduce((a, b) => a + b, 0) - Math.max(0, ...losses);
  const received =
    samples[samples.length - 1].packetsReceived - samples[0].packetsReceived;
  return lost > 0 ? lost / (lost + received) : 0;
}

/** Turns a connection's jumpy statistics into a verdict that falls quickly and rises slowly. */
export class HealthMeter {
  private samples: Sample[] = [];
  private grades: { at: number; quality: Quality }[] = [];
  private quality: Quality = 'good';
  private capacity = Infinity;
  private carried = 0;
  private startedAt?: number;
  private filledAt = 0;
  private now = 0;

  read(sample: Sample, load: Load): LinkHealth {
    this.now = sample.at;
    this.startedAt ??= sample.at;
    this.samples = this.within(MEMORY_MS, [...this.samples, sample]);
    const warm = this.now - this.startedAt >= WARM_UP_MS;
    if (load === 'parcel') {
      this.filledAt = this.now;
    } else if (warm) {
      this.followEstimate();
    }
    this.followTraffic(sample);
    this.followGrade(warm ? this.grade(load) : 'good');

    return {
      quality: this.quality,
      estimate: sample.estimate,
      capacity: this.capacity,
      // A collapse shows in the estimate before it shows in the round trip.
      carried: Math.min(this.carried, 2 * sample.estimate),
      theySpeak: this.hasSpeech('theirEnergy'),
      iSpeak: this.hasSpeech('myEnergy'),
    };
  }

  private hasSpeech(energy: 'theirEnergy' | 'myEnergy') {
    const levels = this.samples.slice(1).map((sample, index) => {
      const before = this.samples[index];
      const seconds = (sample.at - before.at) / 1000;
      return {
        at: sample.at,
        level: Math.sqrt((sample[energy] - before[energy]) / seconds),
      };
    });
    return this.within(SPEAKING_HOLD_MS, levels).some(
      ({ level }) => level > SPEAKING_LEVEL,
    );
  }

  private within<T extends { at: number }>(spanMs: number, entries: T[]) {
    return entries.filter(({ at }) => this.now - at <= spanMs);
  }

  private lately(spanMs: number, measure: keyof Sample) {
    return this.within(spanMs, this.samples).map(sample => sample[measure]);
  }

  /** In bits a second. */
  private sendingOver(spanMs: number) {
    const [earlier] = this.within(spanMs, this.samples);
    const latest = this.samples[this.samples.length - 1];
    return (
      (8000 * (latest.bytesSent - earlier.bytesSent)) /
      Math.max(1, latest.at - earlier.at)
    );
  }

  private followTraffic({ roundTripMs }: Sample) {
    const shortest = Math.min(
      GRADES[0].roundTripMs,
      ...this.lately(MEMORY_MS, 'roundTripMs'),
    );
    this.carried =
      roundTripMs > shortest + QUEUEING_MS
        ? 0
        : Math.max(
            CARRIED_FADE * this.carried,
            this.sendingOver(ROUND_TRIP_MS),
          );
  }

  private followEstimate() {
    const sending = this.sendingOver(FALL_AFTER_MS);
    const highest = Math.max(...this.lately(FALL_AFTER_MS, 'estimate'));
    const lowest = Math.min(...this.lately(RISE_AFTER_MS, 'estimate'));
    if (sending >= FILLED_SHARE * highest) {
      this.filledAt = this.now;
      this.capacity = Math.min(this.capacity, highest);
    }
    this.capacity =
      this.now - this.filledAt > MEMORY_MS
        ? Infinity
        : Math.max(this.capacity, lowest / MARGIN);
  }

  private grade(load: Load): Quality {
    const capacity = load === 'light' ? Infinity : this.capacity;
    const roundTripMs = Math.min(...this.lately(ROUND_TRIP_MS, 'roundTripMs'));
    const loss = lossIn(this.samples);
    const met = GRADES.find(worst => {
      const rising = worstOf([worst.quality, this.quality]) !== worst.quality;
      const margin = rising ? MARGIN : 1;
      return (
        capacity >= worst.capacity * margin &&
        roundTripMs * margin <= worst.roundTripMs &&
        // Few packets make a noisy share, which needs more room.
        loss * margin ** 3 <= worst.loss
      );
    });
    return met?.quality ?? 'weak';
  }

  private followGrade(quality: Quality) {
    this.grades = this.within(RISE_AFTER_MS, [
      ...this.grades,
      { at: this.now, quality },
    ]);
    const over = (spanMs: number) =>
      this.within(spanMs, this.grades).map(grade => grade.quality);
    const fallen = worstOf([this.quality, bestOf(over(FALL_AFTER_MS))!]);
    this.quality = bestOf([fallen, worstOf(over(RISE_AFTER_MS))])!;
  }
}
