import { useRef, useState } from 'react';
import { describeError } from '../utils/errors';

/** Runs something that the user asked for, one at a time, and keeps its progress and failure. */
export function useTask<Args extends unknown[]>(
  work: (...args: Args) => Promise<unknown>,
) {
  const [busy, setBusy] = useState(false);
  const [error, setError] = useState<string>();
  const running = useRef(false);

  async function run(...args: Args) {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setError(undefined);
    try {
      await work(...args);
    } catch (failure) {
      setError(describeError(failure));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy, error, clearError: () => setError(undefined) };
}
