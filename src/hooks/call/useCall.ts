import { createContext, useContext } from 'react';
import { shallowEqual } from 'react-redux';
import type { Session } from '../../../core/calls/model';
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

/** Redraws only when this part of the session changes. */
export function useSessionPart<Part>(pick: (session: Session) => Part) {
  const call = useCall();
  // The store is emptied a moment before the screen goes.
  return useSelect(
    state => pick(state.call.session ?? call.session.get()),
    shallowEqual,
  );
}

export const useSession = () => useSessionPart(session => session);

export const useSessionKind = () => useSessionPart(({ kind }) => kind);

/** What this person may do in the call. The server checks it again. */
export function usePowers() {
  const { uid } = useCall().seat;
  return useSessionPart(({ roster, hostId }) => ({
    isMember: seatOf(roster, uid)?.standing === 'member',
    isHost: hostId === uid,
  }));
}
