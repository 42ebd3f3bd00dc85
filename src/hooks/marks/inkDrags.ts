import { v4 as uuid } from 'uuid';
import { simplify } from '../../../core/marks/curves';
import { MAX_STROKE_POINTS } from '../../../core/marks/limits';
import { packPoints, type Drawing } from '../../../core/marks/model';
import {
  distance,
  toPicture,
  viewPoint,
  type ViewPoint,
  type Viewport,
} from '../../../core/marks/space';
import type { MarkEditor } from '../../types/markEditor';
import type { Drag } from './useTouches';

// In view pixels.
const MIN_STEP = 2.5;
const STROKE_TOLERANCE = 0.7;
const MIN_ARROW = 14;
const TAPPED_ARROW = 46;

export interface InkContext {
  editor: MarkEditor;
  viewport: Viewport;
  color: string;
  width: number;
}

function drawingOf(
  { viewport, color, width }: InkContext,
  id: string,
  type: Drawing['type'],
  points: ViewPoint[],
): Drawing {
  return {
    id,
    type,
    color,
    width,
    text: null,
    points: packPoints(points.map(point => toPicture(point, viewport))),
  };
}

function strokeDrag(context: InkContext, start: ViewPoint): Drag {
  const { editor } = context;
  let id = uuid();
  let points = [start];
  const sketch = () => editor.sketch(drawingOf(context, id, 'stroke', points));
  const end = () =>
    editor.finish(
      drawingOf(context, id, 'stroke', simplify(points, STROKE_TOLERANCE)),
    );
  sketch();
  return {
    move(to) {
      const last = points[points.length - 1];
      if (distance(last, to) < MIN_STEP) {
        return;
      }
      if (points.length === MAX_STROKE_POINTS) {
        end();
        id = uuid();
        points = [last];
      }
      points.push(to);
      sketch();
    },
    end,
    cancel: () => editor.discard(id),
  };
}

/** A tap puts the tip on the tapped point, with the tail towards the middle of the picture. */
function tappedArrow(tip: ViewPoint, { x, y, width, height }: Viewport) {
  const inwards = (at: number, centre: number) =>
    at + (at > centre ? -TAPPED_ARROW : TAPPED_ARROW);
  return [
    viewPoint(inwards(tip.x, x + width / 2), inwards(tip.y, y + height / 2)),
    tip,
  ];
}

function arrowDrag(context: InkContext, start: ViewPoint): Drag {
  const { editor } = context;
  const id = uuid();
  let points = tappedArrow(start, context.viewport);
  return {
    move(to) {
      if (distance(start, to) >= MIN_ARROW) {
        points = [start, to];
        editor.sketch(drawingOf(context, id, 'arrow', points));
      }
    },
    end: () => editor.finish(drawingOf(context, id, 'arrow', points)),
    cancel: () => editor.discard(id),
  };
}

/** Draws a stroke or an arrow. */
export function inkDrag(
  type: 'stroke' | 'arrow',
  context: InkContext,
  start: ViewPoint,
): Drag {
  context.editor.begin?.();
  const drag = (type === 'stroke' ? strokeDrag : arrowDrag)(context, start);
  const close = (how: 'end' | 'cancel') => () => {
    drag[how]?.();
    context.editor.end?.();
  };
  return { move: drag.move, end: close('end'), cancel: close('cancel') };
}
