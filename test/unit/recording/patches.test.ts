import { createCanvas, Path2D } from '@napi-rs/canvas';
import fc from 'fast-check';
import { Painter } from '../../../backend/recording/finish/painter';
import { blackPicture, blend } from '../../../backend/recording/finish/yuv';
import { paintShape } from '../../../core/marks/paint';
import { shapeOf } from '../../../core/marks/shapes';
import { fitPicture } from '../../../core/marks/space';

const SIZE = { width: 160, height: 90 };

const place = fc.integer({ min: -20, max: 120 }).map(value => value / 100);
const tick = fc.tuple(place, place).map(([x, y]) =>
  shapeOf(
    {
      type: 'stroke',
      points: [x, y, x + 0.1, y + 0.15],
      color: '#22D3EE',
      width: 7,
    },
    fitPicture(SIZE, SIZE),
  ),
);

function burned(patches) {
  const picture = blackPicture(SIZE);
  picture.planes.fill(200);
  patches.forEach(patch => blend(picture, patch));
  return picture.planes;
}

test('patches give the frame that one whole overlay would, whatever was drawn before', () => {
  const painter = new Painter(SIZE);
  const matches = fc.property(fc.array(tick, { maxLength: 12 }), shapes => {
    const context = createCanvas(SIZE.width, SIZE.height).getContext('2d');
    shapes.forEach(shape => paintShape({ context, Path2D }, shape));
    const { data } = context.getImageData(0, 0, SIZE.width, SIZE.height);
    const whole = burned([{ x: 0, y: 0, ...SIZE, rgba: data }]);
    const patches = painter.marks(shapes.map(shape => ({ shape, opacity: 1 })));
    expect(burned(patches).equals(whole)).toBe(true);
  });
  fc.assert(matches, { seed: 6 });
});
