import type { Unsubscribe } from './fields';

export interface Emitter<Args extends unknown[]> {
  subscribe(listener: (...args: Args) => void): Unsubscribe;
  emit(...args: Args): void;
}

export function createEmitter<Args extends unknown[] = []>(): Emitter<Args> {
  const listeners = new Set<(...args: Args) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: (...args) => listeners.forEach(listener => listener(...args)),
  };
}

/** A value that can be watched, for what does not belong in a store: tracks, frames, poses. */
export interface Watchable<T> {
  get(): T;
  subscribe(listener: (value: T) => void): Unsubscribe;
}

export function createWatchable<T>(
  initial: T,
): Watchable<T> & { set(value: T): void } {
  const changes = createEmitter<[T]>();
  let current = initial;
  return {
    get: () => current,
    subscribe: changes.subscribe,
    set(value) {
      if (value !== current) {
        current = value;
        changes.emit(value);
      }
    },
  };
}
