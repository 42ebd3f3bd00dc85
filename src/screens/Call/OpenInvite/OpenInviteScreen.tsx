import { useCallback, useEffect } from 'react';
import { CallUnavailable } from '../../../components/CallUnavailable/CallUnavailable';
import { useLoaded } from '../../../hooks/useLoaded';
import { findCallByLink } from '../../../services/call/entry';
import type { MemberScreenProps } from '../../../types/navigation';

/** Takes a member from an invite link to its Lobby. */
export default function OpenInviteScreen({
  navigation,
  route,
}: MemberScreenProps<'Invite'>) {
  const { token } = route.params;
  const call = useLoaded(useCallback(() => findCallByLink(token), [token]));
  const sessionId = call.value?.sessionId;

  useEffect(() => {
    if (sessionId) {
      // There is only ever one room in the stack.
      navigation.popTo('Room', { sessionId, token });
    }
  }, [navigation, sessionId, token]);

  return <CallUnavailable lookUp={call} onBack={navigation.goBack} />;
}
