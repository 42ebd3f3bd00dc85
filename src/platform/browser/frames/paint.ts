import { pathData } from '../../../../core/marks/curves';
import {
  HALO_COLOR,
  HALO_OPACITY,
  LABEL_OPACITY,
  LABEL_TEXT_COLOR,
  type InkShape,
  type LabelShape,
} from '../../../../core/marks/shapes';
import { AT_REST } from '../../../../core/marks/space';
import { FONT } from '../../../constants/theme';
import type { Painting } from '../../../types/frames';
import { newCanvas, stillOf } from './canvas';
import { bitmapOf } from './pixels';

function drawInk(
  context: CanvasRenderingContext2D,
  { curves, color, width, haloWidth }: InkShape,
) {
  const path = new Path2D(pathData(curves));
  Object.assign(context, {
    lineCap: 'round',
    lineJoin: 'round',
    globalAlpha: HALO_OPACITY,
    strokeStyle: HALO_COLOR,
    lineWidth: haloWidth,
  });
  context.stroke(path);
  Object.assign(context, {
    globalAlpha: 1,
    strokeStyle: color,
    lineWidth: width,
  });
  context.stroke(path);
}

function drawLabel(
  context: CanvasRenderingContext2D,
  { box, radius, color, borderWidth, fontSize, lines }: LabelShape,
) {
  const outline = new Path2D();
  outline.roundRect(box.x, box.y, box.width, box.height, radius);
  Object.assign(context, { globalAlpha: LABEL_OPACITY, fillStyle: HALO_COLOR });
  context.fill(outline);
  Object.assign(context, {
    globalAlpha: 1,
    strokeStyle: color,
    lineWidth: borderWidth,
  });
  context.stroke(outline);
  Object.assign(context, {
    font: `600 ${fontSize}px ${FONT}`,
    textAlign: 'center',
    fillStyle: LABEL_TEXT_COLOR,
  });
  lines.forEach(({ text, x, y }) => context.fillText(text, x, y));
}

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
  shapes.forEach(shape =>
    shape.kind === 'ink' ? drawInk(context, shape) : drawLabel(context, shape),
  );
  return stillOf(context.canvas, quality);
}
