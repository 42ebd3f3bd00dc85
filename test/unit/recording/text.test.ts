import { createCanvas, Path2D } from '@napi-rs/canvas';
import { fontsFor } from '../../../backend/recording/finish/fonts';
import { paintShape } from '../../../core/marks/paint';
import { shapeOf } from '../../../core/marks/shapes';
import { fitPicture } from '../../../core/marks/space';

const SIZE = { width: 120, height: 60 };
/** No font has a letter at this private code point. */
const MISSING_GLYPH = '\u{10FFF0}';

const label = shapeOf(
  { type: 'text', points: [0.5, 0.5], text: 'wide box', color: '#FACC15' },
  fitPicture(SIZE, SIZE),
);

function lookOf(text: string, fonts = fontsFor) {
  const canvas = createCanvas(SIZE.width, SIZE.height);
  const brush = { context: canvas.getContext('2d'), Path2D, fontsFor: fonts };
  paintShape(brush, { ...label, lines: [{ ...label.lines[0], text }] });
  return canvas.data().toString('base64');
}

const distinct = (texts: string[]) =>
  new Set(texts.map(text => lookOf(text))).size === texts.length;

test.each([
  '{}\\%$<>&"',
  'ØßłệğЖїλ',
  '→✓⚠°±⌀👍🔧',
  '关闭阀门關閉閥門',
  'バルブを込밸브',
  'أغلقסגור',
  'वलভলவலవలปด',
])('each character of %s has a glyph in a bundled font', text => {
  expect(distinct(['', MISSING_GLYPH, ...text])).toBe(true);
  // This computer's own fonts fill gaps, and a deployed function has none of them.
  const borrowed = [...text].filter(
    character => lookOf(character) === lookOf(character, () => 'Unknown'),
  );
  expect(borrowed).toEqual([]);
});

test('markup is drawn as typed', () => {
  expect(
    distinct(['ab', 'a{\\b1}b', 'a{}b', 'a\\Nb', 'a\\nb', 'a<i>b', 'a%{n}b']),
  ).toBe(true);
});
