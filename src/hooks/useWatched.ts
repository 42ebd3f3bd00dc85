import { useSyncExternalStore } from 'react';
import type { Watchable } from '../../core/emitter';

export const useWatched = <T>(source: Watchable<T>) =>
  useSyncExternalStore(source.subscribe, source.get);
