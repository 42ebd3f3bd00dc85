// Photographs and films the drawn machine in Node, for sample data and tests.
import { createCanvas, ImageData, Path2D, type Canvas } from '@napi-rs/canvas';
import { fontsFor } from '../../backend/recording/finish/fonts';
import { MARK_COLORS, MARK_WIDTHS, type Drawing } from '../../core/marks/model';
import { paintShape } from '../../core/marks/paint';
import { shapeOf } from '../../core/marks/shapes';
import { fitPicture, type Size } from '../../core/marks/space';
import { sceneToPicture, type Aim } from './camera';
import { drawMachine } from './machine';

/** Close-ups of the machine's parts. */
export const PARTS = {
  gearbox: { x: 430, y: 780, span: 720, roll: 0.04 },
  valve: { x: 960, y: 420, span: 480, roll: -0.1 },
  gauge: { x: 720, y: 250, span: 430, roll: 0.05 },
  controls: { x: 870, y: 770, span: 660, roll: -0.03 },
  motor: { x: 1240, y: 780, span: 640, roll: 0.06 },
  terminals: { x: 820, y: 1130, span: 540, roll: -0.08 },
  returnLine: { x: 1220, y: 1260, span: 620, roll: 0.03 },
  whole: { x: 800, y: 760, span: 1500, roll: 0 },
} satisfies Record<string, Aim>;

let machine: Canvas | undefined;

function machineCanvas() {
  const { rgba, width, height } = drawMachine();
  const canvas = createCanvas(width, height);
  canvas
    .getContext('2d')
    .putImageData(new ImageData(rgba, width, height), 0, 0);
  return canvas;
}

export function photograph(aim: Aim, size: Size, marks: Drawing[] = []) {
  const canvas = createCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  context.setTransform(...sceneToPicture(aim, size));
  context.drawImage((machine ??= machineCanvas()), 0, 0);
  context.resetTransform();
  for (const mark of marks) {
    paintShape(
      { context, Path2D, fontsFor },
      shapeOf(mark, fitPicture(size, size)),
    );
  }
  return canvas.toBuffer('image/jpeg', 90);
}

const mark = (
  type: Drawing['type'],
  color: string,
  points: number[],
  text: string | null = null,
): Drawing => ({
  id: type,
  type,
  points,
  text,
  color,
  width: MARK_WIDTHS.Thick,
});

/** A ring around the middle of a 4:3 picture, as a hand would draw it. */
export const ringMark = (radius: number) =>
  mark(
    'stroke',
    MARK_COLORS.Yellow,
    Array.from({ length: 27 }, (_, step) => {
      const reach = radius * (1 + step / 220);
      return [
        0.5 + 0.75 * reach * Math.cos(step / 4 - 2),
        0.5 + reach * Math.sin(step / 4 - 2),
      ];
    }).flat(),
  );

export const arrowMark = () =>
  mark('arrow', MARK_COLORS.Cyan, [0.24, 0.86, 0.45, 0.56]);

export const textMark = (text: string) =>
  mark('text', MARK_COLORS.Yellow, [0.5, 0.1], text);
