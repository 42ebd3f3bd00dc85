import { createCanvas, Path2D, type SKRSContext2D } from '@napi-rs/canvas';
import { paintShape } from '../../../core/marks/paint';
import {
  HALO_COLOR,
  LABEL_TEXT_COLOR,
  type MarkShape,
} from '../../../core/marks/shapes';
import { longSideOf, type Rect, type Size } from '../../../core/marks/space';
import { areasOf } from './areas';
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

/** Draws what lies over the video. Each drawing comes back as patches to blend in. */
export class Painter {
  private readonly context: SKRSContext2D;
  private readonly whole: Rect;
  private readonly em: number;

  constructor(size: Size) {
    this.context = createCanvas(size.width, size.height).getContext('2d');
    this.whole = { x: 0, y: 0, width: size.width, height: size.height };
    this.em = longSideOf(size) * FONT_SHARE;
  }

  /** One patch for each cluster of marks, since reading pixels back costs more than drawing them. */
  marks(shapes: FadedShape[]) {
    const brush = { context: this.context, Path2D, fontsFor };
    const areas = areasOf(
      shapes.map(({ shape }) => shape),
      this.whole,
    );
    return this.draw(areas, () =>
      shapes.forEach(({ shape, opacity }) => paintShape(brush, shape, opacity)),
    );
  }

  /** Fills the frame while there is no picture. */
  notice(words: string) {
    return this.draw([this.whole], () =>
      this.sign(words, this.whole, HALO_COLOR, NOTICE_COLOR),
    );
  }

  frozenBorder(around: Rect) {
    const { context, em } = this;
    return this.draw([around], () => {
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

  private draw(areas: Rect[], paint: () => void): Patch[] {
    const { context } = this;
    const sides = ({ x, y, width, height }: Rect) =>
      [x, y, width, height] as const;
    areas.forEach(area => context.clearRect(...sides(area)));
    context.globalAlpha = 1;
    paint();
    return areas.map(area => ({
      ...area,
      rgba: context.getImageData(...sides(area)).data,
    }));
  }
}
