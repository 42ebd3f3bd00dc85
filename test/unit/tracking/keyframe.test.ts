import fc from 'fast-check';
import { shoot } from '../../../bench/tracking/film';
import {
  decodeKeyframe,
  encodeKeyframe,
  KEYFRAME_MAX_BYTES,
} from '../../../core/tracking/keyframe';
import { HOME, paint } from './studio';

const rmsBetween = (a, b) =>
  Math.sqrt(
    a.pixels.reduce((sum, value, at) => sum + (value - b.pixels[at]) ** 2, 0) /
      a.pixels.length,
  );
const ramp = paint((x, y) => 20 * x + 9 * y, { width: 10, height: 3 });

test('a view of a machine comes back within a few grey levels', () => {
  const frame = shoot([HOME]);
  expect(rmsBetween(frame, decodeKeyframe(encodeKeyframe(frame)))).toBeLessThan(
    3.5,
  );
});

test('any small frame comes back at its size, nearly unchanged', () => {
  const side = fc.integer({ min: 1, max: 30 });
  fc.assert(
    fc.property(
      side,
      side,
      fc.uint8Array({ minLength: 1, maxLength: 99 }),
      (width, height, values) => {
        const frame = paint((x, y, at) => values[at % values.length], {
          width,
          height,
        });
        const decoded = decodeKeyframe(encodeKeyframe(frame));
        expect(decoded).toMatchObject({ width, height });
        expect(rmsBetween(frame, decoded)).toBeLessThan(6);
      },
    ),
    { seed: 3 },
  );
});

test.each([
  [320, 180, 320],
  [960, 960, 480],
])(
  'black and white noise of %i×%i fits the limit',
  (width, height, decodedWidth) => {
    let random = 1;
    const noise = paint(
      () => ((random = (random * 48271) % 2147483647) & 64) * 4,
      { width, height },
    );
    const bytes = encodeKeyframe(noise);
    expect(bytes.length).toBeLessThanOrEqual(KEYFRAME_MAX_BYTES);
    expect(decodeKeyframe(bytes).width).toBe(decodedWidth);
  },
);

test('a stored keyframe of format 1 still opens', () => {
  const stored = Buffer.from(
    'AQAKAAMACEAqUBaQghkKIQySoBqoyEIzMjEIiFSIdCFA',
    'base64',
  );
  expect(rmsBetween(ramp, decodeKeyframe(stored))).toBeLessThan(2);
});

test.each([
  ['nothing', () => [], 'cut short'],
  ['a missing end', bytes => bytes.slice(0, -2), 'cut short'],
  ['extra bytes', bytes => [...bytes, 1, 2], 'after its end'],
  ['a later format', bytes => [7, ...bytes.slice(1)], 'unknown format 7'],
  ['a huge picture', bytes => bytes.fill(255, 1, 5), '65535×65535'],
  ['too many bytes', () => Array(KEYFRAME_MAX_BYTES + 1).fill(1), 'is over'],
])('%s is refused', (_, spoil, message) => {
  expect(() =>
    decodeKeyframe(Uint8Array.from(spoil(encodeKeyframe(ramp)))),
  ).toThrow(message);
});

test('any damage gives a whole frame or a clear error', () => {
  const outcome = bytes => {
    try {
      const { width, height, pixels } = decodeKeyframe(bytes);
      return pixels.length === width * height ? 'whole' : 'broken';
    } catch (error) {
      return error.message;
    }
  };
  fc.assert(
    fc.property(fc.nat(), fc.nat(255), (place, value) => {
      const bytes = encodeKeyframe(ramp);
      bytes[place % bytes.length] = value;
      expect(outcome(bytes)).toMatch(/^(whole|The keyframe)/);
    }),
    { seed: 4, numRuns: 300 },
  );
});
