/** Turns a mark into plain geometry, which the screen, snapshots and recordings all draw. */
import { curveThrough, type Curve } from './curves';
import { unpackPoints, type Drawing } from './model';
import {
  applyPose,
  AT_REST,
  clamp,
  distance,
  longSideOf,
  toView,
  viewPoint,
  type Pose,
  type Rect,
  type ViewPoint,
  type Viewport,
} from './space';
import { layOutText, type TextLayout } from './textLayout';

/** The dark edge around ink, and the ground of a text. */
export const HALO_COLOR = '#0F172A';
export const HALO_OPACITY = 0.6;
export const LABEL_OPACITY = 0.9;
export const LABEL_TEXT_COLOR = '#FFFFFF';

const FONT_SHARE = 0.02;
const MIN_FONT = 14;
const MIN_INK = 2;
const BARB_ANGLE = Math.PI / 5.5;

/** Lines with round caps and joins, over a wider halo. */
export interface InkShape {
  kind: 'ink';
  color: string;
  width: number;
  haloWidth: number;
  curves: Curve[];
}

/** Upright Inter SemiBold in a rounded box, whose border has the mark's colour. */
export interface LabelShape {
  kind: 'label';
  color: string;
  box: Rect;
  radius: number;
  borderWidth: number;
  fontSize: number;
  /** Each line is centred on `x`, with its baseline at `y`. */
  lines: { text: string; x: number; y: number }[];
}

export type MarkShape = InkShape | LabelShape;

function arrowCurves(tail: ViewPoint, tip: ViewPoint, width: number): Curve[] {
  const heading = Math.atan2(tip.y - tail.y, tip.x - tail.x);
  const length = Math.min(width * 6 + 4, distance(tail, tip) * 0.6);
  const barb = (turn: number) =>
    viewPoint(
      tip.x - length * Math.cos(heading + turn),
      tip.y - length * Math.sin(heading + turn),
    );
  return [
    curveThrough([tail, tip]),
    curveThrough([barb(BARB_ANGLE), tip, barb(-BARB_ANGLE)]),
  ];
}

// A tracked text is placed anew on every frame, and laid out once.
const layouts = new WeakMap<Drawing, TextLayout>();

function labelShape(
  mark: Drawing,
  centre: ViewPoint,
  viewport: Viewport,
  fontSize: number,
): LabelShape {
  const layout = layouts.get(mark) ?? layOutText(mark.text ?? '');
  layouts.set(mark, layout);
  const lineHeight = fontSize * 1.3;
  const width = (layout.ems + 1.4) * fontSize;
  const height = layout.lines.length * lineHeight + fontSize;
  // Near an edge, the box moves inwards to stay readable.
  const x = clamp(
    centre.x - width / 2,
    viewport.x,
    viewport.x + viewport.width - width,
  );
  const y = clamp(
    centre.y - height / 2,
    viewport.y,
    viewport.y + viewport.height - height,
  );
  return {
    kind: 'label',
    color: mark.color,
    box: { x, y, width, height },
    radius: fontSize * 0.7,
    borderWidth: fontSize / 8,
    fontSize,
    lines: layout.lines.map((text, index) => ({
      text,
      x: x + width / 2,
      y: y + fontSize * 1.5 + index * lineHeight,
    })),
  };
}

/** In a zoomed viewport, pass `zoom` so that ink and text keep their size on screen. */
export function shapeOf(
  mark: Drawing,
  viewport: Viewport,
  pose: Pose = AT_REST,
  zoom = 1,
): MarkShape {
  const points = unpackPoints(mark.points).map(point =>
    toView(applyPose(point, pose), viewport),
  );
  const longSide = longSideOf(viewport) / zoom;
  if (mark.type === 'text') {
    return labelShape(
      mark,
      points[0],
      viewport,
      Math.max(MIN_FONT, longSide * FONT_SHARE),
    );
  }
  const width = Math.max(MIN_INK, (mark.width * longSide) / 1000);
  return {
    kind: 'ink',
    color: mark.color,
    width,
    haloWidth: width + Math.max(3, width * 0.6),
    curves:
      mark.type === 'arrow'
        ? arrowCurves(points[0], points[points.length - 1], width)
        : [curveThrough(points)],
  };
}
