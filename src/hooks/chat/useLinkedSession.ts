import type { Session } from '../../../core/calls/model';
import { useDocument } from '../useDocument';

/** The session that a message points to: undefined while it loads, and null if it cannot be read. */
export function useLinkedSession(sessionId: string) {
  const { value, error } = useDocument<Session>(`sessions/${sessionId}`);
  return error ? null : value;
}
