/** Lowers the rate and then the size of tracked frames while steps crowd out the UI. */
import type { TrackingSettings } from './settings';

export interface Gear {
  readonly longSide: number;
  readonly intervalMs: number;
}

export interface Pace {
  current(): Gear;
  /** Tells how long a step took. */
  record(costMs: number): void;
}

/** Shares of the full rate and size. Rate goes first: small frames lose small parts. */
const GEARS = [
  { rate: 1, size: 1 },
  { rate: 1 / 2, size: 1 },
  { rate: 1 / 3, size: 1 },
  { rate: 1 / 3, size: 0.8 },
  { rate: 1 / 4, size: 0.7 },
];
/** The share of the thread that tracking may take. */
const MAX_LOAD = 0.45;
/** A faster gear must fit with room to spare, or the pace would swing between two. */
const EASY_LOAD = 0.33;
/** Costs are averaged over this many steps, so that one slow step changes nothing. */
const STEPS_PER_DECISION = 15;

export function createPace(
  settings: Pick<TrackingSettings, 'longSide' | 'framesPerSecond'>,
): Pace {
  const gears = GEARS.map(({ rate, size }) => ({
    longSide: Math.round(settings.longSide * size),
    intervalMs: 1000 / (settings.framesPerSecond * rate),
  }));
  let gear = 0;
  let totalMs = 0;
  let steps = 0;

  return {
    current: () => gears[gear],
    record(costMs) {
      // A pause of the whole app says nothing about the cost of a step.
      totalMs += Math.min(costMs, 2 * gears[gear].intervalMs);
      if (++steps < STEPS_PER_DECISION) {
        return;
      }
      const meanMs = totalMs / steps;
      totalMs = steps = 0;
      if (meanMs > MAX_LOAD * gears[gear].intervalMs) {
        gear = Math.min(gear + 1, gears.length - 1);
      } else if (gear > 0 && meanMs < EASY_LOAD * gears[gear - 1].intervalMs) {
        gear--;
      }
    },
  };
}
