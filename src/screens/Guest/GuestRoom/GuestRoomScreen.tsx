import PhoneOff from 'lucide-react-native/icons/phone-off';
import { useState } from 'react';
import { Button } from '../../../components/Button/Button';
import { EmptyState } from '../../../components/EmptyState/EmptyState';
import { CentredPage } from '../../../components/Page/CentredPage';
import { endSignIn } from '../../../services/account/session';
import type { Guest } from '../../../types/account';
import type { CallEnding } from '../../../types/call';
import { Room } from '../../Call/Room/Room';

const loadCall = () =>
  import('../../Call/Call/CallScreen').then(({ CallScreen }) => CallScreen);

/** All that a guest can reach: one call, and a last screen when it is over. */
export default function GuestRoomScreen({ guest }: { guest: Guest }) {
  const [ending, setEnding] = useState<CallEnding>();
  if (!ending) {
    return (
      <Room
        sessionId={guest.sessionId}
        loadCall={loadCall}
        onBack={endSignIn}
        onOver={setEnding}
      />
    );
  }
  return (
    <CentredPage>
      <EmptyState
        icon={PhoneOff}
        title={ending.message}
        line={
          ending.canRejoin
            ? 'You can go back in while it lasts.'
            : 'To join another call, you need a new code or link.'
        }
        action={
          ending.canRejoin
            ? { label: 'Rejoin', onPress: () => setEnding(undefined) }
            : undefined
        }
      />
      <Button
        kind={ending.canRejoin ? 'link' : 'primary'}
        label="Done"
        onPress={endSignIn}
      />
    </CentredPage>
  );
}
