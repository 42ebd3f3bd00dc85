import { useEffect, useRef, type RefObject } from 'react';
import type { View } from 'react-native';
import {
  useHoverGesture,
  usePanGesture,
  useSimultaneousGestures,
  type GestureTouchEvent,
} from 'react-native-gesture-handler';
import { distance, viewPoint, type ViewPoint } from '../../../core/marks/space';
import { device } from '../../services/environment';

/** One finger or the mouse, from press to release. */
export interface Drag {
  move(to: ViewPoint): void;
  end?(): void;
  /** A second finger landed, or the system took the touch. */
  cancel?(): void;
}

interface Handlers {
  onPress(at: ViewPoint): Drag;
  onPinch(factor: number, from: ViewPoint, to: ViewPoint): void;
  onHover(at: ViewPoint | null): void;
}

const middle = ([a, b]: ViewPoint[]) =>
  viewPoint((a.x + b.x) / 2, (a.y + b.y) / 2);

/** Tells a drag from a pinch. Raw touches are used so that a tap draws too, with no dead zone. */
export function useTouches(
  view: RefObject<View | null>,
  { onPress, onPinch, onHover }: Handlers,
) {
  const fingers = useRef(new Map<number, ViewPoint>()).current;
  const drag = useRef<Drag>(null);

  useEffect(
    () =>
      view.current
        ? device().claimDrags?.(view.current, to => drag.current?.move(to))
        : undefined,
    [view],
  );

  const track = ({ changedTouches }: GestureTouchEvent) =>
    changedTouches.forEach(({ id, x, y }) => fingers.set(id, viewPoint(x, y)));

  function stopDrag(how: 'end' | 'cancel') {
    drag.current?.[how]?.();
    drag.current = null;
  }

  const pan = usePanGesture({
    testID: 'mark-touches',
    minDistance: 0,
    onTouchesDown(event) {
      track(event);
      stopDrag('cancel');
      if (fingers.size === 1) {
        drag.current = onPress([...fingers.values()][0]);
      }
    },
    onTouchesMove(event) {
      const before = [...fingers.values()];
      if (before.length === 0) {
        return;
      }
      track(event);
      const after = [...fingers.values()];
      if (before.length > 1) {
        onPinch(
          distance(after[0], after[1]) / (distance(before[0], before[1]) || 1),
          middle(before),
          middle(after),
        );
      } else {
        drag.current?.move(after[0]);
      }
    },
    onTouchesUp({ changedTouches }) {
      for (const { id, x, y } of changedTouches) {
        fingers.delete(id);
        // A quick flick lifts beyond its last reported move.
        drag.current?.move(viewPoint(x, y));
      }
      stopDrag('end');
    },
    onTouchesCancel() {
      fingers.clear();
      stopDrag('cancel');
    },
  });
  const hover = useHoverGesture({
    onUpdate: ({ x, y }) => onHover(viewPoint(x, y)),
    onFinalize: () => onHover(null),
  });
  return useSimultaneousGestures(pan, hover);
}
