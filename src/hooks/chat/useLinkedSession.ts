import { useEffect, useState } from 'react';
import type { Session } from '../../../core/calls/model';
import { watchDocument } from '../../services/documents';

/** The session that a message points to: undefined while it loads, and null if it cannot be read. */
export function useLinkedSession(sessionId: string) {
  const [session, setSession] = useState<Session | null>();
  useEffect(
    () =>
      watchDocument<Session>(`sessions/${sessionId}`, setSession, () =>
        setSession(null),
      ),
    [sessionId],
  );
  return session;
}
