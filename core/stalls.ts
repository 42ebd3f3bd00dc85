import type { Unsubscribe } from './fields';

const CHECK_EVERY_MS = 1000;
/** Shorter than peers go on showing a mark that is not stored. */
export const FIRST_STALL_MS = 7000;
const LONGEST_STALL_MS = 10 * 60_000;

/** Tells when work takes too long to drain. The patience doubles each time, so that slow work can finish. */
export function watchStalls(
  drained: () => Promise<unknown>,
  onStall: () => void,
): Unsubscribe {
  let timer = setTimeout(check, CHECK_EVERY_MS);
  let stopped = false;

  function allow(patienceMs: number) {
    timer = setTimeout(() => {
      allow(Math.min(2 * patienceMs, LONGEST_STALL_MS));
      onStall();
    }, patienceMs);
  }

  async function check() {
    allow(FIRST_STALL_MS);
    await Promise.allSettled([drained()]);
    clearTimeout(timer);
    if (!stopped) {
      timer = setTimeout(check, CHECK_EVERY_MS);
    }
  }

  return () => {
    stopped = true;
    clearTimeout(timer);
  };
}
