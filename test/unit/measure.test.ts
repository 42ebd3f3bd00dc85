import fc from 'fast-check';
import { unpackPoints } from '../../core/marks/model';
import { distance, picturePoint } from '../../core/marks/space';
import { formatLength, lengthMm } from '../../core/measure/length';
import { toSensor } from '../../core/measure/sensor';
import { drawTape } from '../../core/measure/tape';
import { readMessage } from '../../core/peer/messages';
import {
  METRES_PER_PIXEL,
  pinhole,
  PLATE_ENDS,
  sceneSurfaces,
} from '../../dev/scene/surfaces';

const ENDS = PLATE_ENDS.map(({ x, y }) =>
  [x, y, 0].map(value => value * METRES_PER_PIXEL),
);
const SEEDED = { seed: 11, numRuns: 120 };

const between = (min: number, max: number) =>
  fc.integer({ min: 0, max: 1000 }).map(at => min + ((max - min) * at) / 1000);

const standpoints = (ranges: object) =>
  fc
    .record({
      x: between(1230, 1310),
      y: between(150, 230),
      span: between(1000, 1600),
      roll: between(-0.3, 0.3),
      slant: between(-0.7, 0.7),
      rotation: fc.constantFrom(0, 90, 180, 270),
      ...ranges,
    })
    .map(pose => ({
      ...pose,
      picture:
        pose.rotation % 180
          ? { width: 360, height: 640 }
          : { width: 640, height: 360 },
    }));

/** Where a person sees a point, worked out without the app's turning of the sensor. */
const seenAt = (standpoint, position) =>
  pinhole({ ...standpoint, rotation: 0 }).see(position);

const viewOf = (standpoint, positions, tracking = 'steady') => ({
  tracking,
  rotation: standpoint.rotation,
  pins: positions.map(pinhole(standpoint).see),
});

test('acceptance 11 (simulated surfaces): 30 cm within 1 cm, from any pose and orientation', () =>
  fc.assert(
    // The phone moves and turns between the two taps, each of which lands on a whole pixel.
    fc.asyncProperty(standpoints({}), standpoints({}), async (...poses) => {
      let now = poses[0];
      const surfaces = sceneSurfaces(() => now);
      for (const [index, end] of ENDS.entries()) {
        now = poses[index];
        const { x, y } = seenAt(now, end);
        const { width, height } = now.picture;
        const tap = picturePoint(
          Math.round(x * width) / width,
          Math.round(y * height) / height,
        );
        const sensed = toSensor(tap, now.rotation);
        expect(await surfaces.pin(sensed.x, sensed.y)).toBe(true);
      }
      const view = await surfaces.observe();
      expect(Math.abs(lengthMm(view) - 300)).toBeLessThanOrEqual(10);

      const [line] = drawTape(view, now.picture, null);
      unpackPoints(line.points)
        .slice(2, 4)
        .forEach((drawn, index) =>
          expect(distance(drawn, seenAt(now, ENDS[index]))).toBeLessThan(0.01),
        );
    }),
    SEEDED,
  ));

test('a line that leaves the picture or passes behind the camera is cut where it leaves, and peers accept it', () => {
  const close = standpoints({
    span: between(60, 900),
    slant: between(-1.4, 1.4),
  });
  let behind = 0;
  fc.assert(
    fc.property(close, standpoint => {
      const view = viewOf(standpoint, ENDS);
      const parts = drawTape(view, standpoint.picture, '30.0 cm');
      const inSight = Array.from({ length: 1001 }, (_, step) =>
        seenAt(standpoint, [ENDS[0][0] + (0.3 * step) / 1000, ENDS[0][1], 0]),
      ).filter(({ x, y, depth }) => Math.min(depth, x, y, 1 - x, 1 - y) > 0);

      expect(parts).toHaveLength(inSight.length ? 2 : 0);
      for (const [index, part] of parts.entries()) {
        const mark = {
          ...part,
          id: 'a',
          view: 'v',
          freezeId: null,
          keyframeId: null,
        };
        const message = JSON.stringify({ kind: 'ink', mark, offset: 0 });
        expect(readMessage(message)).not.toBeNull();
        const gaps = unpackPoints(parts[0].points).map(point =>
          distance(point, inSight.at(-index)),
        );
        expect(Math.min(...gaps)).toBeLessThan(0.02);
        behind += Number(view.pins[index].depth < 0);
      }
    }),
    SEEDED,
  );
  expect(behind).toBeGreaterThan(0);
});

const apart = (metres: number, tracking = 'steady') => ({
  tracking,
  pins: [
    { position: [1, 1, 1] },
    { position: [1, 1 + 0.6 * metres, 1 - 0.8 * metres] },
  ],
});

test.each([
  [0.3024, '30.0 cm', '11.8 in'],
  [0.3026, '30.5 cm', '12.0 in'],
  [0.001, '0.0 cm', '0.0 in'],
  [2.54, '254.0 cm', '100.0 in'],
])('%f m reads %s or %s', (metres, cm, inches) => {
  expect(formatLength(lengthMm(apart(metres)))).toBe(cm);
  expect(formatLength(lengthMm(apart(metres)), 'in')).toBe(inches);
});

test.each(['starting', 'tooFast', 'featureless', 'interrupted'])(
  'there is no value while tracking is %s',
  tracking => expect(lengthMm(apart(0.3, tracking))).toBeNull(),
);
