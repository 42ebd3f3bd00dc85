import { useState, type RefObject } from 'react';
import type { View } from 'react-native';
import { marksUnderEraser } from '../../../core/marks/hitTest';
import type { MarkShape } from '../../../core/marks/shapes';
import {
  toPicture,
  type PicturePoint,
  type ViewPoint,
} from '../../../core/marks/space';
import { penLowered } from '../../redux/slices/pen';
import type { MarkEditor } from '../../types/markEditor';
import { useSelect, useSend } from '../useStore';
import { inkDrag } from './inkDrags';
import { useTouches, type Drag } from './useTouches';
import type { useZoom } from './useZoom';

/** In view pixels: about half a gloved fingertip. */
const ERASER_REACH = 18;

/** A drag that tells each step from the last point to the next. */
function stepwise(
  start: ViewPoint,
  onStep: (from: ViewPoint, to: ViewPoint) => void,
): Drag {
  let last = start;
  onStep(start, start);
  return {
    move(to) {
      onStep(last, to);
      last = to;
    },
  };
}

/** Applies the tool in hand to touches on a picture. */
export function useTools(
  view: RefObject<View | null>,
  editor: MarkEditor | undefined,
  zoom: ReturnType<typeof useZoom>,
  shapes: () => Map<string, MarkShape>,
) {
  const send = useSend();
  const { tool, color, width } = useSelect(state => state.pen);
  const [textAt, setTextAt] = useState<PicturePoint | null>(null);
  const { viewport } = zoom;
  const point = (at: ViewPoint | null) =>
    editor?.point?.(at && toPicture(at, viewport));

  function onPress(at: ViewPoint): Drag {
    send(penLowered());
    if (editor && (tool === 'text' || textAt)) {
      return stepwise(at, (_, to) => setTextAt(toPicture(to, viewport)));
    }
    if (editor && (tool === 'stroke' || tool === 'arrow')) {
      return inkDrag(tool, { editor, viewport, color, width }, at);
    }
    if (editor && tool === 'eraser') {
      return stepwise(at, (from, to) =>
        editor.erase(marksUnderEraser(shapes(), from, to, ERASER_REACH)),
      );
    }
    return stepwise(at, (from, to) =>
      editor?.point ? point(to) : zoom.move(1, from, to),
    );
  }

  const gesture = useTouches(view, {
    onPress,
    onPinch: zoom.move,
    onHover: at => tool === 'point' && point(at),
  });
  return { gesture, textAt, closeText: () => setTextAt(null) };
}
