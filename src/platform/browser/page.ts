import { listen } from './listen';

export function watchOnline(listener: (online: boolean) => void) {
  listener(navigator.onLine);
  return listen(window, ['online', 'offline'], () =>
    listener(navigator.onLine),
  );
}

export const shareText = (text: string) =>
  navigator.share({ text }).catch((error: DOMException) => {
    if (error.name !== 'AbortError') {
      throw error;
    }
  });

/** The browser releases the lock whenever the page is hidden, so it is taken again on return. */
export function keepAwake() {
  let lock: Promise<WakeLockSentinel | null> | undefined;
  function take() {
    // Refused on a low battery, when the screen may dim as usual.
    lock = document.hidden
      ? undefined
      : navigator.wakeLock?.request().catch(() => null);
  }
  take();
  const stopListening = listen(document, ['visibilitychange'], take);
  return () => {
    stopListening();
    void lock?.then(held => held?.release());
  };
}
