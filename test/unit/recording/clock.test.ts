import fc from 'fast-check';
import {
  SenderClock,
  TrackClock,
} from '../../../backend/recording/capture/clock';

const START = 1_800_000_000_000;
const SEGMENT_MS = 10_000;
const VOICE = {
  ticksPerMs: 48,
  everyMs: 20,
  reportEveryMs: 5000,
  encodingMs: 20,
};
const PICTURE = {
  ticksPerMs: 90,
  everyMs: 100,
  reportEveryMs: 1000,
  encodingMs: 250,
};

const senders = fc.record({
  wallOffsetMs: fc.integer({ min: -86_400_000, max: 86_400_000 }),
  skewPpm: fc.integer({ min: -500, max: 500 }),
  delayMs: fc.integer({ min: 5, max: 40 }),
  jitterMs: fc.integer({ min: 0, max: 150 }),
  // Close enough to the end of 32 bits that most wrap.
  firstTick: fc.integer({ min: 2 ** 32 - 9_000_000, max: 2 ** 32 - 1 }),
});

/** Sends both tracks for a while, and gives each sample's error against the true time. */
function send(
  sender,
  lengthMs: number,
  { stallAt = _ => 0, queueAt = _ => 0 } = {},
) {
  const wall = new SenderClock();
  const tracks = [VOICE, PICTURE].map(track => ({
    ...track,
    clock: new TrackClock(wall, track.ticksPerMs),
    waiting: [],
    errors: [],
  }));
  for (let time = 20; time <= lengthMs; time += 20) {
    const own = time * (1 + sender.skewPpm / 1e6);
    for (const track of tracks) {
      const stalled = track === tracks[0] ? stallAt(time) : 0;
      const tick =
        Math.round(sender.firstTick + (own - stalled) * track.ticksPerMs) %
        2 ** 32;
      const jitter = sender.jitterMs * Math.sin(time * track.ticksPerMs) ** 2;
      const arrival = START + time + sender.delayMs + jitter + queueAt(time);
      if (Number.isNaN(stalled)) {
        continue;
      }
      if (time % track.reportEveryMs === 500) {
        track.clock.report(tick, START + sender.wallOffsetMs + own, arrival);
      }
      if (time % track.everyMs === 0) {
        const mediaMs = track.clock.mediaMs(tick);
        track.waiting.push({
          time,
          mediaMs,
          arrival: arrival + track.encodingMs,
        });
      }
      if (time % SEGMENT_MS === 0) {
        const samples = track.waiting.splice(0);
        const times = track.clock.timesOf(samples);
        track.errors.push(
          ...times.map((at, index) => at - START - samples[index].time),
        );
      }
    }
  }
  return tracks.map(track => track.errors);
}

const spreadOf = (errors: number[]) =>
  Math.max(...errors) - Math.min(...errors);
const STEADY = {
  wallOffsetMs: 0,
  skewPpm: 0,
  delayMs: 30,
  jitterMs: 40,
  firstTick: 7,
};

test('two senders with wrong, skewed clocks keep sound and picture within 80 ms', () => {
  fc.assert(
    fc.property(senders, senders, (worker, expert) => {
      // Without the mapping, three minutes of this skew alone would part them by 180 ms.
      const errors = [...send(worker, 180_000), ...send(expert, 180_000)];
      const network = Math.abs(worker.delayMs - expert.delayMs);
      expect(spreadOf([...errors[0], ...errors[1]])).toBeLessThan(50);
      expect(spreadOf(errors.flat()) - network).toBeLessThan(80);
    }),
    { seed: 6, numRuns: 8 },
  );
});

test('a steady voice is never shifted, however its packets jitter', () => {
  expect(spreadOf(send(STEADY, 60_000)[0])).toBe(0);
});

test('a microphone that was away for two seconds returns at the right time', () => {
  const stallAt = time => (time < 13_000 ? 0 : time < 15_000 ? NaN : 2000);
  expect(spreadOf(send(STEADY, 30_000, { stallAt }).flat())).toBeLessThan(20);
});

test('speech that waited in a queue keeps the time when it was spoken', () => {
  const queueAt = time => Math.max(0, 1500 - Math.abs(time - 20_000) / 5);
  expect(spreadOf(send(STEADY, 40_000, { queueAt }).flat())).toBeLessThan(20);
});

test('without any report, samples are timed by the quickest arrival', () => {
  const clock = new TrackClock(new SenderClock(), 48);
  const samples = [90, 30, 55].map((delay, index) => ({
    mediaMs: clock.mediaMs(960 * index),
    arrival: START + 20 * index + delay,
  }));
  expect(clock.timesOf(samples)).toEqual([START + 30, START + 50, START + 70]);
});
