import { fromByteArray, toByteArray } from 'base64-js';
import {
  HALO_COLOR,
  HALO_OPACITY,
  LABEL_OPACITY,
  LABEL_TEXT_COLOR,
  type MarkShape,
} from '../../../../core/marks/shapes';
import { AT_REST } from '../../../../core/marks/space';
import type { Painting, Still } from '../../../types/frames';
import NativeFrames, { type Figure } from '../specs/NativeFrames';

const figure = (
  hex: string,
  opacity: number,
  parts: Partial<Figure>,
): Figure => ({
  color: [
    ...[1, 3, 5].map(at => parseInt(hex.slice(at, at + 2), 16)),
    Math.round(255 * opacity),
  ],
  lineWidth: 0,
  curves: [],
  boxes: [],
  lines: [],
  ...parts,
});

function figuresOf(shape: MarkShape): Figure[] {
  if (shape.kind === 'ink') {
    const curves = shape.curves.map(curve =>
      curve.flatMap(({ x, y }) => [x, y]),
    );
    return [
      figure(HALO_COLOR, HALO_OPACITY, { curves, lineWidth: shape.haloWidth }),
      figure(shape.color, 1, { curves, lineWidth: shape.width }),
    ];
  }
  const { box, radius, borderWidth, fontSize, lines } = shape;
  const boxes = [[box.x, box.y, box.width, box.height, radius]];
  return [
    figure(HALO_COLOR, LABEL_OPACITY, { boxes }),
    figure(shape.color, 1, { boxes, lineWidth: borderWidth }),
    figure(LABEL_TEXT_COLOR, 1, {
      lines: lines.map(line => ({ ...line, size: fontSize })),
    }),
  ];
}

export async function paint({
  width,
  height,
  layers,
  shapes = [],
  quality,
}: Painting): Promise<Still> {
  const jpeg = await NativeFrames.compose(
    width,
    height,
    layers.map(({ still, pose = AT_REST }) => ({
      jpeg: fromByteArray(still.jpeg),
      matrix: pose.map(
        (factor, index) => factor * (index % 2 ? height : width),
      ),
    })),
    shapes.flatMap(figuresOf),
    quality,
  );
  return { width, height, jpeg: toByteArray(jpeg) };
}
