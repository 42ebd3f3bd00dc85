import fc from 'fast-check';
import { HealthMeter, type Load } from '../../../core/peer/health';
import { readSample } from '../../../core/peer/sample';

const STEP_MS = 500;
const GOOD = {
  estimate: 3_000_000,
  sending: 2_000_000,
  roundTripMs: 40,
  received: 25,
  lost: 0,
  level: 0,
  load: 'view' as Load,
};
const NARROW = { estimate: 140_000, sending: 125_000 };

/** Gives a function that feeds one meter some seconds of a link, and returns each verdict. */
function newLink() {
  const meter = new HealthMeter();
  const counts = {
    at: 0,
    bytesSent: 0,
    packetsReceived: 0,
    packetsLost: 0,
    theirEnergy: 0,
  };
  return (seconds: number, conditions: Partial<typeof GOOD> = {}) =>
    Array.from({ length: (1000 * seconds) / STEP_MS }, () => {
      const now = { ...GOOD, ...conditions };
      counts.at += STEP_MS;
      counts.bytesSent += (now.sending * STEP_MS) / 8000;
      counts.packetsReceived += now.received;
      counts.packetsLost += now.lost;
      counts.theirEnergy += (now.level ** 2 * STEP_MS) / 1000;
      return meter.read(
        { ...now, ...counts, myEnergy: 0, myLevel: 0 },
        now.load,
      );
    });
}

const changesIn = (verdicts: { quality: string }[]) =>
  verdicts
    .map(({ quality }) => quality)
    .filter((quality, index, all) => quality !== all[index - 1]);

test.each([
  ['fresh', { estimate: 300_000, sending: 290_000 }],
  ['quiet', { estimate: 120_000, sending: 60_000 }],
  ['carrying only a thumbnail', { ...NARROW, load: 'light' }],
  ['without an estimate', { estimate: Infinity }],
  ['to another continent', { roundTripMs: 320 }],
])('a good link that is %s counts as good', (_, conditions) => {
  expect(changesIn(newLink()(30, conditions))).toEqual(['good']);
});

test.each([
  ['weak', NARROW],
  ['weak', { lost: 5 }],
  ['weak', { roundTripMs: 1200 }],
  ['fair', { lost: 2 }],
  ['fair', { estimate: 220_000, sending: 200_000 }],
])('a link is %s within 8 s of %j, and recovers', (quality, conditions) => {
  const run = newLink();
  run(10);
  expect(run(8, conditions).pop().quality).toBe(quality);
  expect(run(15).pop().quality).toBe('good');
});

test('a stall, a burst of loss or one slow round trip changes nothing', () => {
  const run = newLink();
  const verdicts = [
    ...run(2.5, { roundTripMs: 1500 }),
    ...run(5),
    ...run(1.5, NARROW),
    ...run(0.5, { lost: 200 }),
    ...run(2.5, { roundTripMs: 2000 }),
    ...run(10),
  ];
  expect(changesIn(verdicts)).toEqual(['good']);
});

test('an estimate that wanders around a limit does not make the verdict flap', () => {
  const estimates = fc.array(fc.integer({ min: 230_000, max: 340_000 }), {
    minLength: 20,
  });
  fc.assert(
    fc.property(estimates, wandering => {
      const run = newLink();
      const verdicts = wandering.flatMap(estimate =>
        run(3, { estimate, sending: 0.9 * estimate }),
      );
      expect(changesIn(verdicts).length).toBeLessThanOrEqual(2);
    }),
    { seed: 1, numRuns: 30 },
  );
});

test('what a link has carried outlasts a dip in the estimate, but not a queue', () => {
  const run = newLink();
  const dipped = { estimate: 70_000, sending: 60_000 };
  run(10, NARROW);
  expect(run(5, dipped).pop().carried).toBeGreaterThan(115_000);
  expect(run(0.5, { ...dipped, roundTripMs: 400 }).pop().carried).toBe(0);
});

test('a still on its way does not lower the capacity', () => {
  const run = newLink();
  run(10, NARROW);
  expect(
    run(15, { estimate: 50_000, sending: 130_000, load: 'parcel' }).pop(),
  ).toMatchObject({ capacity: NARROW.estimate, quality: 'weak' });
});

test('a low capacity is forgotten once the link is no longer filled', () => {
  const run = newLink();
  run(10, NARROW);
  expect(run(20, { ...NARROW, sending: 50_000 }).pop()).toMatchObject({
    capacity: Infinity,
    quality: 'good',
  });
});

test('speaking lasts over a pause between words', () => {
  const run = newLink();
  const verdicts = [
    ...run(1, { level: 0.02 }),
    ...run(0.5, { level: 0.2 }),
    ...run(1.5),
  ];
  expect(verdicts.map(each => each.theySpeak)).toEqual([
    false,
    false,
    true,
    true,
    true,
    false,
  ]);
});

test('a sample reads the path in use, not one from before an ICE restart', () => {
  const pair = { type: 'candidate-pair', bytesSent: 7 };
  expect(
    readSample(
      [
        {
          ...pair,
          id: 'old',
          currentRoundTripTime: 3,
          availableOutgoingBitrate: 1,
        },
        { ...pair, id: 'new', currentRoundTripTime: 0.05 },
        { type: 'transport', selectedCandidatePairId: 'new' },
        { type: 'inbound-rtp', packetsReceived: 10, packetsLost: 1 },
        { type: 'inbound-rtp', packetsReceived: 20, packetsLost: 2 },
      ],
      0,
    ),
  ).toMatchObject({
    estimate: Infinity,
    roundTripMs: 50,
    bytesSent: 7,
    packetsReceived: 30,
    packetsLost: 3,
  });
});
