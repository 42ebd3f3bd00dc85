import type { Unsubscribe } from '../../../core/fields';

export function listen<E extends Event>(
  target: EventTarget,
  types: string[],
  listener: (event: E) => void,
): Unsubscribe {
  const stop = new AbortController();
  types.forEach(type =>
    target.addEventListener(type, listener as EventListener, {
      signal: stop.signal,
      passive: false,
    }),
  );
  return () => stop.abort();
}
