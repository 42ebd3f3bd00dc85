import { useEffect, useState } from 'react';
import { describeError } from '../utils/errors';

interface Outcome<T> {
  value?: T;
  error?: string;
}

/** Loads something when a screen opens, and again when the memoised `load` changes. */
export function useLoaded<T>(load: () => Promise<T>) {
  const [outcome, setOutcome] = useState<Outcome<T>>({});
  const [attempt, setAttempt] = useState(0);

  useEffect(() => {
    let current = true;
    setOutcome({});
    load().then(
      value => current && setOutcome({ value }),
      error => current && setOutcome({ error: describeError(error) }),
    );
    return () => {
      current = false;
    };
  }, [load, attempt]);

  return { ...outcome, retry: () => setAttempt(count => count + 1) };
}
