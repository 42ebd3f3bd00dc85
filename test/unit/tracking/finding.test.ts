import { shoot } from '../../../bench/tracking/film';
import { PHONE_TRACKING } from '../../../core/tracking';
import { allow } from '../../../core/tracking/budget';
import { HOME, marked, paint, partAt, pointAt, SPOT, Studio } from './studio';

test('a mark out of view points the way, and returns with its part', () => {
  const studio = marked();
  studio.moveTo({ y: 1330 }, 15);
  expect(studio.placements.a.state).toBe('outside');
  expect(studio.shownAt('a').y).toBeCloseTo(-0.62, 1);
  expect(studio.shownAt('a').x).toBeCloseTo(SPOT.x, 1);
  studio.moveTo({ ...HOME, span: 750, roll: 0.2 }, 15);
  expect(studio.errorOf('a')).toBeLessThan(1);
});

test('a small part that is snatched away is found where it is put down', () => {
  const studio = new Studio();
  studio.effect = partAt(60);
  studio.draw('a', pointAt(60));
  for (const middle of [62, 65, 69, 74, 250]) {
    studio.effect = partAt(middle);
    studio.step();
  }
  expect(studio.placements.a.state).toBe('lost');
  studio.wait(30);
  expect(studio.placements.a.state).toBe('tracked');
  expect(studio.shownAt('a').x).toBeCloseTo(pointAt(250).x, 2);
});

test('a keyframe that comes two seconds late is traced to a part that has left the view', () => {
  const studio = new Studio();
  studio.wait(3);
  const deliver = studio.sketch('a', SPOT);
  studio.moveTo({ y: 1330 }, 60);
  deliver();
  studio.wait(20);
  expect(studio.placements.a.state).toBe('outside');
  expect(studio.shownAt('a').y).toBeCloseTo(-0.62, 1);
});

test('a keyframe of another size that comes before its frame is placed at once', () => {
  const studio = new Studio();
  const { size } = studio;
  studio.size = { width: 256, height: 144 };
  studio.aim = { ...HOME, x: 870 };
  studio.sketch('a', SPOT)();
  Object.assign(studio, { size, aim: HOME });
  studio.step();
  expect(studio.errorOf('a')).toBeLessThan(1);
});

test('a mark is found when the video resumes elsewhere after a minute', () => {
  const studio = marked();
  studio.timeMs += 60_000;
  studio.aim = { x: 700, y: 720, span: 620, roll: 2.2 };
  const errors = [];
  studio.moveTo({}, 20, () => errors.push(studio.errorOf('a')));
  expect(errors.filter(error => error > 1 && error < Infinity)).toEqual([]);
  expect(errors.at(-1)).toBeLessThan(1);
});

test('a late joiner finds the one mark in view among 200, with bounded work in each step', () => {
  const studio = new Studio();
  studio.sketch('a', SPOT)();
  // Mirrored, so that they are like the view but nowhere in it.
  const others = [200, 500, 1100, 1400].map(y => {
    const { pixels } = shoot([{ ...HOME, y }]);
    return paint((x, _, at) => 255 - pixels[at + 319 - 2 * x]);
  });
  for (let i = 1; i < 200; i++) {
    studio.tracker.addKeyframe(`k${i}`, others[i % others.length]);
    studio.tracker.setAnchor({
      id: `m${i}`,
      keyframeId: `k${i}`,
      point: SPOT,
      radius: 0,
    });
  }
  studio.aim = { x: 830, y: 800, span: 800, roll: 0.15 };
  const frame = studio.frame();
  for (let i = 0; i < 90; i++) {
    const left = allow(
      3 * (PHONE_TRACKING.followWork + PHONE_TRACKING.searchWork),
    );
    studio.step(frame);
    expect(left()).toBeGreaterThan(0);
  }
  expect(studio.errorOf('a')).toBeLessThan(1);
  expect(
    Object.keys(studio.placements).filter(
      id => studio.placements[id].state !== 'lost',
    ),
  ).toEqual(['a']);
});
