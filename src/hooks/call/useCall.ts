import { createContext, useContext } from 'react';
import { seatOf } from '../../../core/calls/roster';
import type { LiveCall } from '../../redux/call/joinCall';
import { useSelect } from '../useStore';

export const CallContext = createContext<LiveCall | null>(null);

export function useCall() {
  const call = useContext(CallContext);
  if (!call) {
    throw new Error('This works only inside a call.');
  }
  return call;
}

export function useSession() {
  const call = useCall();
  // The store is emptied a moment before the screen goes.
  return useSelect(state => state.call.session) ?? call.session.get();
}

/** What this person may do in the call. The server checks it again. */
export function usePowers() {
  const { uid } = useCall().seat;
  const { roster, hostId } = useSession();
  return {
    isMember: seatOf(roster, uid)?.standing === 'member',
    isHost: hostId === uid,
  };
}
