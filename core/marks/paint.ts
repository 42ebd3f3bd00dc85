/** Draws shapes on a canvas, in a browser or on the server. */
import { pathData } from './curves';
import {
  HALO_COLOR,
  HALO_OPACITY,
  LABEL_OPACITY,
  LABEL_TEXT_COLOR,
  type MarkShape,
} from './shapes';

interface Path {
  roundRect(
    x: number,
    y: number,
    width: number,
    height: number,
    radius: number,
  ): void;
}

export interface Brush<P extends Path> {
  context: {
    stroke(path: P): void;
    fill(path: P): void;
    fillText(text: string, x: number, y: number): void;
  };
  Path2D: new (data?: string) => P;
  /** The font families that draw a text. */
  fontsFor(text: string): string;
}

export function paintShape<P extends Path>(
  { context, Path2D, fontsFor }: Brush<P>,
  shape: MarkShape,
  opacity = 1,
) {
  const choose = (alpha: number, style: object) =>
    Object.assign(context, { globalAlpha: alpha * opacity }, style);

  if (shape.kind === 'ink') {
    const path = new Path2D(pathData(shape.curves));
    const round = { lineCap: 'round', lineJoin: 'round' };
    choose(HALO_OPACITY, {
      ...round,
      strokeStyle: HALO_COLOR,
      lineWidth: shape.haloWidth,
    });
    context.stroke(path);
    choose(1, { strokeStyle: shape.color, lineWidth: shape.width });
    context.stroke(path);
    return;
  }

  const { box, fontSize } = shape;
  const outline = new Path2D();
  outline.roundRect(box.x, box.y, box.width, box.height, shape.radius);
  choose(LABEL_OPACITY, { fillStyle: HALO_COLOR });
  context.fill(outline);
  choose(1, { strokeStyle: shape.color, lineWidth: shape.borderWidth });
  context.stroke(outline);
  for (const { text, x, y } of shape.lines) {
    const font = `600 ${fontSize}px ${fontsFor(text)}`;
    choose(1, { font, textAlign: 'center', fillStyle: LABEL_TEXT_COLOR });
    context.fillText(text, x, y);
  }
}
