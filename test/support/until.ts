import { setTimeout as delay } from 'node:timers/promises';

/** Waits until `check` gives something truthy without throwing, and returns it. */
export async function until<T>(
  check: () => T | Promise<T>,
  limitMs = 30_000,
  everyMs = 50,
): Promise<NonNullable<T>> {
  const deadline = Date.now() + limitMs;
  let cause;
  do {
    try {
      const result = await check();
      if (result) {
        return result;
      }
    } catch (error) {
      cause = error;
    }
    await delay(everyMs);
  } while (Date.now() < deadline);
  throw new Error(`Still not true after ${limitMs} ms: ${check}`, { cause });
}
