import fc from 'fast-check';
import { AT_REST } from '../../../core/marks/space';
import {
  createTracker,
  PHONE_TRACKING,
  restoreTracker,
} from '../../../core/tracking';
import {
  readSnapshot,
  writeSnapshot,
} from '../../../core/tracking/codec/snapshot';
import { HOME, marked, paint, SPOT, Studio } from './studio';

test('a tracker that is saved and restored at every step gives the same results', () => {
  const film = afterEach => {
    const studio = marked();
    const results = [];
    const note = () => {
      results.push(studio.placements);
      afterEach(studio);
    };
    studio.moveTo({ x: 850, roll: 0.1 }, 5, note);
    studio.aim = { ...HOME, roll: 2 };
    studio.moveTo({ x: 820 }, 15, note);
    expect(studio.errorOf('a')).toBeLessThan(1);
    return results;
  };
  const restored = film(studio => {
    studio.tracker = restoreTracker(
      Buffer.from(studio.tracker.save()),
      PHONE_TRACKING,
    );
  });
  expect(restored).toEqual(film(() => {}));
});

test('state in format 1, which knew no surfaces, still opens', () => {
  const studio = marked();
  const state = readSnapshot(2, studio.tracker.save());
  delete state.keyframes.get('a').spots;
  for (const key of [
    'slant',
    'carried',
    'surfaceMs',
    'surfaceGrip',
    'slip',
    'landmarks',
    'twins',
  ]) {
    delete state.marks.get('a').track[key];
  }
  studio.tracker = restoreTracker(writeSnapshot(1, state), PHONE_TRACKING);
  studio.aim = { ...HOME, roll: 2 };
  studio.wait(15);
  expect(studio.errorOf('a')).toBeLessThan(1);
});

test('damaged or unknown saved state is refused', () => {
  const bytes = marked().tracker.save();
  expect(() => restoreTracker(bytes.subarray(0, -9), PHONE_TRACKING)).toThrow(
    'damaged',
  );
  expect(() => restoreTracker(bytes.fill(99, 0, 1), PHONE_TRACKING)).toThrow(
    'unknown format 99',
  );
});

test('an anchor is lost without its keyframe, and gone when removed', () => {
  const studio = marked();
  studio.tracker.setAnchor({
    id: 'b',
    keyframeId: 'late',
    point: SPOT,
    radius: 0,
  });
  studio.tracker.removeKeyframe('a');
  studio.step();
  expect(studio.placements).toMatchObject({
    a: { state: 'lost' },
    b: { state: 'lost', pose: AT_REST },
  });
  studio.tracker.removeAnchor('a');
  studio.tracker.addKeyframe('late', studio.frame());
  studio.step();
  expect(Object.keys(studio.placements)).toEqual(['b']);
  expect(studio.placements.b.state).toBe('tracked');
});

test("the caller may reuse a frame's memory", () => {
  const studio = new Studio();
  const pixels = new Uint8Array(320 * 180);
  studio.effect = frame => {
    pixels.set(frame.pixels);
    return { ...frame, pixels };
  };
  studio.draw('a', SPOT);
  studio.moveTo({ x: 950 }, 8, () =>
    expect(studio.errorOf('a')).toBeLessThan(1),
  );
});

test('a clock that is set back does not stop the search', () => {
  const studio = marked();
  studio.aim = { ...HOME, roll: 2 };
  studio.wait(15);
  studio.timeMs -= 3_600_000;
  studio.aim = HOME;
  studio.wait(15);
  expect(studio.errorOf('a')).toBeLessThan(1);
});

test('bad frames and anchors are refused, and tracking goes on', () => {
  const studio = marked();
  expect(() =>
    studio.step({ width: 320, height: 180, pixels: new Uint8Array(9) }),
  ).toThrow('cannot have 9 pixels');
  expect(() =>
    studio.tracker.setAnchor({
      id: 'a',
      keyframeId: 'a',
      point: { x: NaN, y: 0 },
      radius: 0,
    }),
  ).toThrow('finite');
  studio.step();
  expect(studio.errorOf('a')).toBeLessThan(1);
});

test('poses are finite for frames of any size and content, at any times', () => {
  const side = fc.oneof(
    fc.integer({ min: 1, max: 12 }),
    fc.integer({ min: 1, max: 340 }),
  );
  const share = fc.double({ min: 0, max: 1, noNaN: true });
  const event = fc.record({
    size: fc.record({ width: side, height: side }),
    grain: fc.nat(40),
    waitMs: fc.integer({ min: -50, max: 900 }),
    point: fc.record({ x: share, y: share }),
    radius: share,
  });
  fc.assert(
    fc.property(fc.array(event, { minLength: 2, maxLength: 5 }), events => {
      const tracker = createTracker(PHONE_TRACKING);
      let timeMs = 0;
      events.forEach(({ size, grain, waitMs, point, radius }, index) => {
        const frame = paint(
          (x, y) => ((x * x + 3 * y * x) * grain) % 251,
          size,
        );
        tracker.addKeyframe(`k${index}`, frame);
        tracker.setAnchor({
          id: `m${index}`,
          keyframeId: `k${index}`,
          point,
          radius,
        });
        tracker.step(frame, (timeMs += waitMs));
        for (const { pose } of Object.values(tracker.step(frame, timeMs))) {
          expect(pose.every(Number.isFinite)).toBe(true);
        }
      });
    }),
    { seed: 2, numRuns: 40 },
  );
});
