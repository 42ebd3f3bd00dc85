import fc from 'fast-check';
import { anchorOf } from '../../../core/marks/anchors';
import { bundleMarks, shapeOfBundle } from '../../../core/marks/bundles';
import {
  curveThrough,
  distanceToSegment,
  simplify,
} from '../../../core/marks/curves';
import { marksUnderEraser } from '../../../core/marks/hitTest';
import {
  isMissed,
  nextSightings,
  opacityOf,
  sideOf,
  sightingOf,
} from '../../../core/marks/placing';
import { shapeOf } from '../../../core/marks/shapes';
import {
  AT_REST,
  distance,
  fitPicture,
  toPicture,
  toView,
} from '../../../core/marks/space';
import { layOutText } from '../../../core/marks/textLayout';
import {
  WHOLE_PICTURE,
  zoomAround,
  zoomedViewport,
} from '../../../core/marks/zoom';

const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 3 });
const share = fc.integer({ min: 0, max: 10_000 }).map(value => value / 10_000);
const point = fc.record({ x: share, y: share });
const side = fc.integer({ min: 240, max: 4000 });
const size = fc.record({ width: side, height: side });
const stroke = fc.array(point, { minLength: 1, maxLength: 40 });

const VIEW = { x: 0, y: 0, width: 1000, height: 500, mirrored: false };
const drawing = (type, points, text = null) => ({
  id: type,
  type,
  points,
  text,
  color: '#FACC15',
  width: 7,
});

test('bundles draw just what their marks would, with few views however many there are', () => {
  const ink = fc.record({
    type: fc.constantFrom('stroke', 'arrow'),
    color: fc.constantFrom('#FACC15', '#22D3EE'),
    points: fc.array(share, { minLength: 4, maxLength: 4 }),
    lostForMs: fc.constantFrom(0, 100, 5000),
  });
  const lines = ({ curves, ...look }, opacity) =>
    curves.map(curve => JSON.stringify([look, opacity, curve]));
  holds(fc.array(ink, { maxLength: 200, size: 'max' }), inks => {
    const marks = inks.map((each, id) => ({
      ...each,
      id,
      width: 7,
      keyframeId: 'k',
    }));
    const sightings = marks.map(({ id, lostForMs }) => ({
      lostForMs,
      pose: [1, 0, 0, 1, id / 1000, 0],
    }));
    const bundles = bundleMarks(marks, sightings);
    const singly = marks
      .filter(({ id }) => opacityOf(sightings[id]) > 0)
      .flatMap(mark =>
        lines(
          shapeOf(mark, VIEW, sightings[mark.id].pose),
          opacityOf(sightings[mark.id]),
        ),
      );
    const bundled = bundles.flatMap(bundle =>
      lines(shapeOfBundle(bundle, VIEW, 1), bundle.opacity),
    );
    expect(bundled.sort()).toEqual(singly.sort());
    expect(bundles.length).toBeLessThanOrEqual(20);
  });
});

test('the whole picture fits any view, and a point comes back from it unchanged', () => {
  holds(point, size, size, fc.boolean(), (at, picture, container, mirrored) => {
    const viewport = fitPicture(picture, container, mirrored);
    expect(Math.min(viewport.x, viewport.y)).toBeCloseTo(0);
    expect(viewport.width / viewport.height).toBeCloseTo(
      picture.width / picture.height,
    );
    expect(
      distance(toPicture(toView(at, viewport), viewport), at),
    ).toBeLessThan(1e-9);
  });
});

test('zooming keeps the place under the fingers, and zooming out returns to the whole', () => {
  holds(point, size, fc.integer({ min: 1, max: 20 }), (at, picture, factor) => {
    const finger = toView(at, fitPicture(picture, picture));
    const zoom = zoomAround(WHOLE_PICTURE, picture, picture, factor, finger);
    expect(
      distance(
        toView(at, zoomedViewport(picture, picture, false, zoom)),
        finger,
      ),
    ).toBeLessThan(1e-6);
    expect(
      zoomedViewport(
        picture,
        picture,
        false,
        zoomAround(zoom, picture, picture, 0.01, finger),
      ),
    ).toEqual(fitPicture(picture, picture));
  });
});

test('a simplified stroke keeps its ends and stays within the tolerance', () => {
  holds(stroke, points => {
    const kept = simplify(points, 0.05);
    expect([kept[0], kept.at(-1)]).toEqual([points[0], points.at(-1)]);
    for (const each of points) {
      expect(
        Math.min(
          ...kept.map((from, index) =>
            distanceToSegment(each, from, kept[index + 1] ?? from),
          ),
        ),
      ).toBeLessThanOrEqual(0.05);
    }
  });
});

test('a curve passes through every point and does not overshoot', () => {
  holds(stroke, points => {
    const curve = curveThrough(points);
    points.forEach((each, index) => expect(curve[3 * index]).toBe(each));
    for (let end = 3; end < curve.length; end += 3) {
      expect(distance(curve[end - 3], curve[end - 2])).toBeLessThanOrEqual(
        distance(curve[end - 3], curve[end]) / 3 + 1e-9,
      );
    }
  });
});

test('text of any script is wrapped without losing or splitting a character', () => {
  holds(
    fc.string({
      unit: fc.constantFrom('a', 'W', ' ', '弁', 'ص', 'कि', '👩‍🔧', '🇸🇪'),
      maxLength: 100,
      size: 'max',
    }),
    text => {
      const { lines, ems } = layOutText(text);
      expect(lines.join('').replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
      expect(
        lines.map(line => line.replace(/[aW 弁ص]|कि|👩‍🔧|🇸🇪/gu, '')).join(''),
      ).toBe('');
      expect(ems).toBeLessThanOrEqual(15.001);
    },
  );
});

test('under a quarter turn an arrow’s tip follows its point, and text stays upright inside the picture', () => {
  const turned = [0, 1, -1, 0, 1, 0];
  const arrow = drawing('arrow', [0.1, 0.1, 0.25, 0.75]);
  expect(anchorOf(arrow, 'key', VIEW)).toMatchObject({
    point: { x: 0.25, y: 0.75 },
    radius: 0,
  });
  expect(shapeOf(arrow, VIEW, turned).curves[0].at(-1)).toEqual({
    x: 250,
    y: 125,
  });

  const text = drawing('text', [0, 0], 'Close this valve');
  const { box } = shapeOf(text, VIEW, turned);
  expect(box).toEqual({
    ...shapeOf(text, VIEW).box,
    x: VIEW.width - box.width,
  });
});

test('a tap erases the nearest mark, and a fast swipe all that it crosses', () => {
  const shapes = new Map(
    [0.5, 0.52, 0.7].map(x => [
      String(x),
      shapeOf(drawing('stroke', [x, 0.2, x, 0.8]), VIEW),
    ]),
  );
  const erased = (from, to = from) =>
    marksUnderEraser(shapes, { x: from, y: 250 }, { x: to, y: 250 }, 18);
  expect([erased(513), erased(600), erased(100, 900)]).toEqual([
    ['0.52'],
    [],
    ['0.5', '0.52', '0.7'],
  ]);
});

test('an anchored mark shows only once found, fades when lost and is missed later', () => {
  const mark = { ...drawing('stroke', [0.5, 0.5]), keyframeId: 'key' };
  let sightings = {};
  const after = (state, ms) => {
    sightings = nextSightings(
      sightings,
      { stroke: { state, pose: AT_REST } },
      ms,
    );
    return [
      opacityOf(sightingOf(mark, sightings)),
      isMissed(sightingOf(mark, sightings)),
    ];
  };
  expect([
    after('lost', 30),
    after('tracked', 30),
    after('lost', 100),
    after('lost', 2000),
    after('tracked', 30),
  ]).toEqual([
    [0, false],
    [1, false],
    [0.5, false],
    [0, true],
    [1, false],
  ]);
  expect([
    sideOf(mark, [1, 0, 0, 1, -2, 1], false),
    sideOf(mark, [1, 0, 0, 1, -2, 1], true),
    sideOf(mark, [1, 0, 0, 1, 0, 1], true),
  ]).toEqual(['left', 'right', 'down']);
});
