import { useEffect, useState } from 'react';
import { heldKey, keyFor } from '../../services/chat/keys';
import { describeError } from '../../utils/errors';
import { useOnline } from '../useStore';

/** A conversation's key, fetched once it is `needed`, and tried again when the network returns. */
export function useKey(conversationId: string, needed: boolean) {
  const online = useOnline();
  const [outcome, setOutcome] = useState<{ error?: string }>({});
  const [attempt, setAttempt] = useState(0);
  const key = heldKey(conversationId);
  const missing = needed && !key;

  useEffect(() => {
    let current = true;
    if (missing) {
      setOutcome({});
      keyFor(conversationId).then(
        () => current && setOutcome({}),
        error => current && setOutcome({ error: describeError(error) }),
      );
    }
    return () => {
      current = false;
    };
  }, [conversationId, missing, online, attempt]);

  return {
    key,
    error: missing ? outcome.error : undefined,
    retry: () => setAttempt(count => count + 1),
  };
}
