import Video from 'lucide-react-native/icons/video';
import { useEffect, useState } from 'react';
import { CallUnavailable } from '../../../components/CallUnavailable/CallUnavailable';
import { MessagePage } from '../../../components/Page/MessagePage';
import { useLinkedCall } from '../../../hooks/call/useEntry';
import { useSelect } from '../../../hooks/useStore';
import type { MemberScreenProps } from '../../../types/navigation';

/** Takes a member from an invite link to its Lobby, asking first if they are in another call. */
export default function OpenInviteScreen({
  navigation,
  route,
}: MemberScreenProps<'Invite'>) {
  const { token } = route.params;
  const call = useLinkedCall(token);
  const currentId = useSelect(state => state.call.sessionId);
  const [agreed, setAgreed] = useState(false);
  const sessionId = call.value?.sessionId;
  const mustAsk =
    !!sessionId && !!currentId && currentId !== sessionId && !agreed;

  useEffect(() => {
    if (sessionId && !mustAsk) {
      // There is only ever one room in the stack.
      navigation.popTo('Room', { sessionId, token });
    }
  }, [navigation, sessionId, token, mustAsk]);

  if (!mustAsk) {
    return <CallUnavailable lookUp={call} onBack={navigation.goBack} />;
  }
  return (
    <MessagePage
      icon={Video}
      title="You are in another call"
      line="Opening this invitation leaves it."
      action={{ label: 'Leave and open', onPress: () => setAgreed(true) }}
      exit={{ label: 'Back to my call', onPress: navigation.goBack }}
    />
  );
}
