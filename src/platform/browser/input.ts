import { viewPoint } from '../../../core/marks/space';
import type { Device } from '../../types/device';
import { listen } from './listen';

// A trackpad's pinch arrives as a wheel with Ctrl held, in much smaller steps.
const ZOOM_PER_PIXEL = { wheel: 0.002, pinch: 0.01 };

export const watchKeys: Device['watchKeys'] = listener =>
  listen<KeyboardEvent>(window, ['keydown'], event => {
    const typing =
      event.target instanceof HTMLInputElement ||
      event.target instanceof HTMLTextAreaElement;
    if (
      typing ||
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

export const watchWheel: Device['watchWheel'] = (view, listener) => {
  const element = view as unknown as HTMLElement;
  return listen<WheelEvent>(element, ['wheel'], event => {
    event.preventDefault();
    const { left, top } = element.getBoundingClientRect();
    listener(
      Math.exp(
        -event.deltaY * ZOOM_PER_PIXEL[event.ctrlKey ? 'pinch' : 'wheel'],
      ),
      viewPoint(event.clientX - left, event.clientY - top),
    );
  });
};
