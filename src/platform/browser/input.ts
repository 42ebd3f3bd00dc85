import { viewPoint } from '../../../core/marks/space';
import type { Device } from '../../types/device';
import { listen } from './listen';

// A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps.
const ZOOM_PER_PIXEL = { wheel: 0.002, pinch: 0.01 };

/** A mouse can report a thousand moves a second. */
const EARLY_MOVE_GAP_MS = 16;
/** Inside a frame, Chromium places these in the outer page. */
const EARLY_MOVES = window === window.top ? ['pointerrawupdate'] : [];

function placeOf({ clientX, clientY, currentTarget }: MouseEvent) {
  const { left, top } = (currentTarget as Element).getBoundingClientRect();
  return viewPoint(clientX - left, clientY - top);
}

const isInField = ({ target }: Event) =>
  target instanceof HTMLInputElement || target instanceof HTMLTextAreaElement;

export const watchKeys: Device['watchKeys'] = listener =>
  listen<KeyboardEvent>(window, ['keydown'], event => {
    if (
      isInField(event) ||
      event.defaultPrevented ||
      event.repeat ||
      event.altKey ||
      document.querySelector('[aria-modal]')
    ) {
      return;
    }
    if (
      listener(
        `${event.ctrlKey || event.metaKey ? 'mod+' : ''}${event.key.toLowerCase()}`,
      )
    ) {
      event.preventDefault();
    }
  });

export const claimDrags: Device['claimDrags'] = (view, onMove) => {
  const element = view as unknown as HTMLElement;
  let dueAt = 0;
  const stops = [
    listen<PointerEvent>(element, EARLY_MOVES, event => {
      if (event.isPrimary && event.buttons && event.timeStamp >= dueAt) {
        dueAt = event.timeStamp + EARLY_MOVE_GAP_MS;
        onMove?.(placeOf(event));
      }
    }),
    // Chromium would take a quick stroke for a fling, and spend the next tap on stopping it.
    listen(
      element,
      ['touchmove'],
      event => isInField(event) || event.preventDefault(),
    ),
  ];
  return () => stops.forEach(stop => stop());
};

export const watchWheel: Device['watchWheel'] = (view, listener) =>
  listen<WheelEvent>(view as unknown as HTMLElement, ['wheel'], event => {
    event.preventDefault();
    listener(
      Math.exp(
        -event.deltaY * ZOOM_PER_PIXEL[event.ctrlKey ? 'pinch' : 'wheel'],
      ),
      placeOf(event),
    );
  });
