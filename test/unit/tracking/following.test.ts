import fc from 'fast-check';
import {
  shoot,
  spreadPoint,
  toPicturePoint,
  toScenePoint,
} from '../../../bench/tracking/film';
import { applyPose } from '../../../core/marks/space';
import {
  cloth,
  HOME,
  marked,
  paint,
  partAt,
  pixelsBetween,
  pointAt,
  retouch,
  SPOT,
  Studio,
} from './studio';

/** An effect that repaints the machine within `radius` pixels of the marked spot. */
const onSpot = (studio, radius, brightnessAt) => frame => {
  const spot = toPicturePoint(toScenePoint(SPOT, HOME), studio.aim);
  return retouch(frame, (value, x, y) =>
    (x - 320 * spot.x) ** 2 + (y - 180 * spot.y) ** 2 < radius ** 2
      ? brightnessAt(x, y)
      : value,
  );
};

test('a new mark is tracked on the very next step', () => {
  expect(marked().errorOf('a')).toBeLessThan(0.3);
});

test('a mark stays on its part through any pan, zoom and roll', () => {
  const within = (min, max) => fc.integer({ min, max });
  const moves = fc.record({
    x: within(720, 880),
    y: within(740, 840),
    span: within(600, 1400),
    roll: within(-9, 9).map(tenths => tenths / 10),
  });
  fc.assert(
    fc.property(moves, move => {
      const studio = marked();
      studio.moveTo(move, 20, () =>
        expect(studio.errorOf('a')).toBeLessThan(1),
      );
    }),
    { seed: 1, numRuns: 6 },
  );
});

test("a wide stroke's far end turns and scales with the surface", () => {
  const studio = new Studio();
  const end = { x: 0.62, y: 0.45 };
  studio.draw('a', SPOT, 0.2);
  studio.moveTo({ roll: 0.5, span: 700 }, 15);
  const truth = toPicturePoint(toScenePoint(end, HOME), studio.aim);
  expect(
    pixelsBetween(applyPose(end, studio.placements.a.pose), truth),
  ).toBeLessThan(1);
});

test('a stroke stays in place while it grows', () => {
  const studio = marked();
  let length = 0;
  studio.moveTo({ x: 860, roll: 0.2 }, 25, () => {
    length += 0.008;
    studio.tracker.setAnchor({
      id: 'a',
      keyframeId: 'a',
      point: { ...SPOT, x: SPOT.x + length },
      radius: length,
    });
    expect(studio.errorOf('a')).toBeLessThan(1);
  });
});

test('dimmed light with a glare does not move a mark', () => {
  const studio = marked();
  studio.effect = frame =>
    retouch(
      frame,
      (value, x, y) =>
        0.45 * value + 140 / (1 + ((x - 120) ** 2 + (y - 70) ** 2) / 900),
    );
  studio.moveTo({ x: 880 }, 10, () =>
    expect(studio.errorOf('a')).toBeLessThan(1),
  );
});

test.each([
  ['that is plain', () => 110, () => 110],
  ['whose faint texture fades', (x, y) => 100 + cloth(x, y) / 9, () => 113],
  ['that a glare washes out', null, () => 250],
  ['that a glare hid when it was drawn', () => 250, null],
])('a mark stays shown on a spot %s', (_, before, after) => {
  const studio = new Studio();
  const repaint = look => onSpot(studio, look ? 22 : 0, look);
  studio.effect = repaint(before);
  studio.draw('a', SPOT);
  studio.effect = repaint(after);
  studio.moveTo({ x: 860, span: 800, roll: 0.2 }, 25, () =>
    expect(studio.errorOf('a')).toBeLessThan(1.5),
  );
});

test('a hand neither drags a mark along nor loses it for good', () => {
  const studio = marked();
  const states = new Set();
  for (let left = 0; left < 280; left += 4) {
    studio.effect = frame =>
      retouch(frame, (value, x, y) =>
        x > left - 70 && x < left + 50 ? cloth(x - left, y) : value,
      );
    studio.step();
    states.add(studio.placements.a.state);
    expect(pixelsBetween(studio.shownAt('a'), SPOT)).toBeLessThan(3);
  }
  expect(states).toEqual(new Set(['tracked', 'lost']));
  expect(studio.errorOf('a')).toBeLessThan(1);
});

test('a mark goes with a small part that is carried off, and its neighbour stays', () => {
  const studio = new Studio();

  studio.effect = partAt(80);
  studio.draw('part', pointAt(80));
  studio.draw('a', SPOT);
  for (let i = 1; i <= 20; i++) {
    const middle = 80 + 0.35 * i * i;
    studio.effect = partAt(middle);
    studio.step();
    expect(pixelsBetween(studio.shownAt('part'), pointAt(middle))).toBeLessThan(
      2,
    );
    expect(studio.errorOf('a')).toBeLessThan(1);
  }
});

test('a covered mark does not jump to the identical part beside it', () => {
  const studio = new Studio();
  const row = (x, y) => cloth(x % 24, y);
  studio.effect = () => paint(row);
  studio.draw('a', { x: 0.5, y: 0.5 });
  studio.effect = () => paint((x, y) => (x > 147 && x < 173 ? 60 : row(x, y)));
  studio.wait(30);
  expect(studio.placements.a.state).toBe('lost');
});

test('a covered mark does not jump to an identical part further off', () => {
  const studio = new Studio();
  studio.effect = partAt(100, 170);
  studio.draw('a', pointAt(100));
  studio.effect = partAt(170);
  studio.wait(40);
  expect(studio.placements.a.state).toBe('lost');
});

test.each([
  ['the resolution drops', { width: 224, height: 126 }, 0],
  ['the resolution rises', { width: 640, height: 360 }, 0],
  ['the picture turns upright', { width: 180, height: 320 }, 0],
  ['the picture and the scene turn', { width: 180, height: 320 }, Math.PI / 2],
])('a mark is not displaced when %s', (_, size, roll) => {
  const studio = marked();
  studio.size = size;
  studio.aim = { ...HOME, roll };
  studio.moveTo({ x: 810 }, 4, () =>
    expect(studio.errorOf('a')).toBeLessThan(1),
  );
});

test("another camera's picture loses a mark, and the first one's brings it back", () => {
  const studio = marked();
  studio.step(paint(cloth));
  expect(studio.placements.a.state).toBe('lost');
  studio.wait(3);
  expect(studio.errorOf('a')).toBeLessThan(1);
});

test('200 marks in view all follow the scene', () => {
  const studio = new Studio();
  studio.tracker.addKeyframe('shared', shoot([HOME]));
  for (let i = 0; i < 200; i++) {
    const point = spreadPoint(i);
    studio.marks[i] = { point, part: toScenePoint(point, HOME) };
    studio.tracker.setAnchor({
      id: String(i),
      keyframeId: 'shared',
      point,
      radius: 0,
    });
  }
  studio.wait(60);
  studio.moveTo({ x: 860, y: 810 }, 30);

  const errors = Object.keys(studio.marks).map(id => studio.errorOf(id));
  expect(Math.max(...errors)).toBeLessThan(2);
  expect(errors.filter(error => error < 1).length).toBeGreaterThanOrEqual(180);
});

test('a stroke beside a round knob neither tilts nor stretches while the camera pans', () => {
  const studio = new Studio();
  const start = { ...HOME, x: 790, y: 850, span: 1000 };
  Object.assign(studio, { aim: start, size: { width: 180, height: 320 } });
  studio.draw('stroke', { x: 0.7, y: 0.537 }, 0.056);
  const warping = [];
  for (const aim of [{ x: 800, y: 790 }, start]) {
    studio.moveTo(aim, 45, () => {
      const [a, b] = studio.placements.stroke.pose;
      warping.push(Math.hypot(a - 1, (b * 320) / 180));
    });
  }
  expect(Math.max(...warping)).toBeLessThan(0.04);
});
