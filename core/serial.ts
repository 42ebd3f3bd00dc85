/** Runs jobs one after another. A failure goes to that job's caller and does not stop the next. */
export function createSerialQueue() {
  let last: Promise<unknown> = Promise.resolve();
  return <T>(job: () => T | Promise<T>): Promise<T> => {
    const result = last.then(job);
    last = Promise.allSettled([result]);
    return result;
  };
}

/** A serial queue for each key, kept only while it has jobs. */
export function createKeyedQueue() {
  const lasts = new Map<string, Promise<unknown>>();
  return <T>(key: string, job: () => Promise<T>): Promise<T> => {
    const result = Promise.allSettled([lasts.get(key)])
      .then(job)
      .finally((): unknown => lasts.get(key) === result && lasts.delete(key));
    lasts.set(key, result);
    return result;
  };
}

export const pause = (ms: number) =>
  new Promise<void>(resolve => setTimeout(resolve, ms));

/** A promise that is settled from outside. */
export function deferred<T = void>() {
  let resolve!: (value: T) => void;
  const promise = new Promise<T>(settle => (resolve = settle));
  return { promise, resolve };
}
