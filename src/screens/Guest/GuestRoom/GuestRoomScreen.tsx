import PhoneOff from 'lucide-react-native/icons/phone-off';
import { MessagePage } from '../../../components/Page/MessagePage';
import { useGuestVisit } from '../../../hooks/call/useGuest';
import type { Guest } from '../../../types/account';
import { Room } from '../../Call/Room/Room';

const loadCall = () =>
  import('../../Call/Call/CallScreen').then(({ CallScreen }) => CallScreen);

/** All that a guest can reach: one call, and a last screen when it is over. */
export default function GuestRoomScreen({ guest }: { guest: Guest }) {
  const { ending, end, rejoin, signOut } = useGuestVisit();
  if (!ending) {
    return (
      <Room
        sessionId={guest.sessionId}
        loadCall={loadCall}
        onBack={signOut}
        onOver={end}
      />
    );
  }
  return (
    <MessagePage
      icon={PhoneOff}
      title={ending.message}
      line={
        ending.canRejoin
          ? 'You can go back in while it lasts.'
          : 'To join another call, you need a new code or link.'
      }
      action={
        ending.canRejoin ? { label: 'Rejoin', onPress: rejoin } : undefined
      }
      exit={{ label: 'Done', onPress: signOut }}
    />
  );
}
