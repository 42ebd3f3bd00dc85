import {
  LANDSCAPE,
  shoot,
  toPicturePoint,
  toScenePoint,
} from '../../../bench/tracking/film';
import { applyPose } from '../../../core/marks/space';
import {
  alignFrames,
  assessView,
  decodeKeyframe,
  encodeKeyframe,
  sameView,
} from '../../../core/tracking';
import { resize } from '../../../core/tracking/image/resize';
import { HOME, paint, pixelsBetween, retouch } from './studio';

const view = shoot([HOME]);
const wall = shoot([{ ...HOME, x: 9000 }]);

describe('assessView', () => {
  test.each([
    ['a machine', view, 'good'],
    ['a dim machine', retouch(view, value => value / 4), 'good'],
    [
      'one small part on a wall',
      retouch(wall, (value, x, y) =>
        Math.hypot(x - 99, y - 70) < 9 ? 30 : value,
      ),
      'good',
    ],
    ['a bare wall', wall, 'blank'],
    [
      'an unevenly lit wall',
      retouch(wall, (value, x) => value + x / 3),
      'blank',
    ],
    ['a covered lens', retouch(view, value => value / 40), 'dark'],
  ])('%s', (_, frame, quality) => expect(assessView(frame)).toBe(quality));
});

describe('sameView', () => {
  const keyframe = decodeKeyframe(encodeKeyframe(view));
  test.each([
    ['new noise', shoot([{ ...HOME, x: 800.1 }]), true],
    ['a shift of one pixel', shoot([{ ...HOME, x: 802.8 }]), false],
    ['a slight turn', shoot([{ ...HOME, roll: 0.008 }]), false],
    [
      'a finger in a corner',
      retouch(view, (value, x, y) => (x < 25 && y < 25 ? 200 : value)),
      false,
    ],
    ['another size', shoot([HOME], { width: 160, height: 90 }), false],
  ])('%s', (_, frame, same) => expect(sameView(keyframe, frame)).toBe(same));
});

describe('alignFrames', () => {
  const later = { x: 880, y: 760, span: 860, roll: 0.05 };
  const sharp = shoot([later], { width: 640, height: 360 });
  const tiny = retouch(
    resize(view, { width: 80, height: 45 }),
    value => value & 0xf8,
  );

  test.each([
    ['sharp', view],
    ['tiny', tiny],
    ['blocky', resize(tiny, LANDSCAPE)],
  ])('lines up a %s still with a later one', (_, still) => {
    const pose = alignFrames(still, sharp);
    for (const point of [
      { x: 0.2, y: 0.1 },
      { x: 0.9, y: 0.8 },
    ]) {
      const truth = toPicturePoint(toScenePoint(point, HOME), later);
      expect(pixelsBetween(applyPose(point, pose), truth)).toBeLessThan(1);
    }
  });

  test.each([
    ['another view', shoot([{ ...HOME, y: 1330 }])],
    ['a bare wall', wall],
    [
      'a view of which a quarter moved',
      paint((x, y, at) => view.pixels[x < 80 ? at + 4 : at]),
    ],
  ])('refuses %s', (_, other) => expect(alignFrames(view, other)).toBeNull());
});
