import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { paintShape } from '../../../core/marks/paint';
import {
  HALO_COLOR,
  LABEL_TEXT_COLOR,
  type MarkShape,
} from '../../../core/marks/shapes';
import {
  clamp,
  longSideOf,
  type Rect,
  type Size,
} from '../../../core/marks/space';
import { fontsFor } from './fonts';
import type { Patch } from './yuv';

const FROZEN_COLOR = '#DC2626';
const NOTICE_COLOR = '#9CA3AF';
/** The size of the recorder's own words, as a share of the long side. */
const FONT_SHARE = 0.025;

export interface FadedShape {
  shape: MarkShape;
  opacity: number;
}

function cornersOf(shape: MarkShape) {
  if (shape.kind === 'ink') {
    return { points: shape.curves.flat(), margin: shape.haloWidth };
  }
  const { x, y, width, height } = shape.box;
  const points = [
    { x, y },
    { x: x + width, y: y + height },
  ];
  // Letters may be wider than the layout reckoned.
  return { points, margin: 2 * shape.fontSize };
}

/** Draws what lies over the video. Each drawing comes back as a patch to blend in. */
export class Painter {
  private readonly context: SKRSContext2D;
  private readonly whole: Rect;
  private readonly em: number;

  constructor(size: Size) {
    this.context = createCanvas(size.width, size.height).getContext('2d');
    this.whole = { x: 0, y: 0, width: size.width, height: size.height };
    this.em = longSideOf(size) * FONT_SHARE;
  }

  marks(shapes: FadedShape[]) {
    const area = this.areaOf(shapes);
    const brush = { context: this.context, Path2D, fontsFor };
    return area.width > 0 && area.height > 0
      ? this.draw(area, () =>
          shapes.forEach(({ shape, opacity }) =>
            paintShape(brush, shape, opacity),
          ),
        )
      : undefined;
  }

  /** Fills the frame while there is no picture. */
  notice(words: string) {
    return this.draw(this.whole, () =>
      this.sign(words, this.whole, HALO_COLOR, NOTICE_COLOR),
    );
  }

  frozenBorder(around: Rect) {
    const { context, em } = this;
    return this.draw(around, () => {
      const { x, y, width, height } = around;
      Object.assign(context, { strokeStyle: FROZEN_COLOR, lineWidth: em / 2 });
      context.strokeRect(x, y, width, height);
      const tab = { x, y, width: 5 * em, height: 2 * em };
      this.sign('Frozen', tab, FROZEN_COLOR, LABEL_TEXT_COLOR);
    });
  }

  private sign(words: string, area: Rect, ground: string, ink: string) {
    const { context, em } = this;
    const { x, y, width, height } = area;
    context.fillStyle = ground;
    context.fillRect(x, y, width, height);
    Object.assign(context, {
      fillStyle: ink,
      font: `600 ${em}px ${fontsFor(words)}`,
      textAlign: 'center',
    });
    context.fillText(words, x + width / 2, y + height / 2 + 0.36 * em);
  }

  private draw(area: Rect, paint: () => void): Patch {
    const { context } = this;
    context.clearRect(0, 0, this.whole.width, this.whole.height);
    context.globalAlpha = 1;
    paint();
    const { data } = context.getImageData(
      area.x,
      area.y,
      area.width,
      area.height,
    );
    return { ...area, rgba: data };
  }

  private areaOf(shapes: FadedShape[]): Rect {
    const { width, height } = this.whole;
    let [left, top, right, bottom] = [width, height, 0, 0];
    for (const { points, margin } of shapes.map(({ shape }) =>
      cornersOf(shape),
    )) {
      for (const { x, y } of points) {
        left = Math.min(left, clamp(Math.floor(x - margin), 0, width));
        top = Math.min(top, clamp(Math.floor(y - margin), 0, height));
        right = Math.max(right, clamp(Math.ceil(x + margin), 0, width));
        bottom = Math.max(bottom, clamp(Math.ceil(y + margin), 0, height));
      }
    }
    return { x: left, y: top, width: right - left, height: bottom - top };
  }
}
