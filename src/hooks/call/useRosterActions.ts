import { askCalls } from '../../services/call/entry';
import { useCall } from './useCall';

/** What can be done about the people in a call. */
export function useRosterActions() {
  const { sessionId } = useCall().seat;
  return {
    present: (uid: string) => askCalls('present', { sessionId, uid }),
    remove: (uid: string) => askCalls('remove', { sessionId, uid }),
    setLocked: (locked: boolean) => askCalls('lock', { sessionId, locked }),
  };
}
