import { useEffect, useState } from 'react';
import type { Item } from '../../../core/media/model';
import { seenItem, watchItem } from '../../services/media/items';
import { describeError } from '../../utils/errors';

interface Outcome {
  id: string;
  item?: Item | null;
  error?: string;
}

/** One item, live. It is null once it is known to be gone or closed to this member. */
export function useItem(id: string) {
  const [outcome, setOutcome] = useState<Outcome>();
  const [attempt, setAttempt] = useState(0);

  useEffect(
    () =>
      watchItem(
        id,
        item => setOutcome({ id, item }),
        error =>
          setOutcome({ id, item: seenItem(id), error: describeError(error) }),
      ),
    [id, attempt],
  );

  const { item, error }: Outcome =
    outcome?.id === id ? outcome : { id, item: seenItem(id) };
  return {
    item,
    error,
    loading: item === undefined && !error,
    reload() {
      setOutcome(undefined);
      setAttempt(count => count + 1);
    },
  };
}
