import { paintShape } from '../../../../core/marks/paint';
import { AT_REST } from '../../../../core/marks/space';
import { FONT } from '../../../constants/theme';
import type { Painting } from '../../../types/frames';
import { newCanvas, stillOf } from './canvas';
import { bitmapOf } from './pixels';

export async function paint({
  width,
  height,
  layers,
  shapes = [],
  quality,
}: Painting) {
  const context = newCanvas({ width, height });
  context.imageSmoothingQuality = 'high';
  for (const { still, pose = AT_REST } of layers) {
    const bitmap = await bitmapOf(still);
    context.setTransform(
      new DOMMatrix().scale(width, height).multiply(new DOMMatrix([...pose])),
    );
    context.drawImage(bitmap, 0, 0, 1, 1);
    bitmap.close();
  }
  context.resetTransform();
  const brush = { context, Path2D, fontsFor: () => FONT };
  shapes.forEach(shape => paintShape(brush, shape));
  return stillOf(context.canvas, quality);
}
