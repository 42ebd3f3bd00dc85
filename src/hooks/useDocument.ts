import { useEffect, useState } from 'react';
import type { WithId } from '../../core/fields';
import { watchDocument } from '../services/documents';
import { describeError } from '../utils/errors';

/** One document, live. It is undefined while it loads, and null if there is none. */
export function useDocument<T>(path: string | null) {
  const [outcome, setOutcome] = useState<{
    value?: WithId<T> | null;
    error?: string;
  }>({});
  useEffect(() => {
    setOutcome({});
    return path
      ? watchDocument<T>(
          path,
          value => setOutcome({ value }),
          error => setOutcome({ error: describeError(error) }),
        )
      : undefined;
  }, [path]);
  return outcome;
}
