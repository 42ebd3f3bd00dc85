import { useEffect, useState } from 'react';
import { LoadingPage } from '../../../components/Page/LoadingPage';
import { notify } from '../../../services/notices';
import type { CallEnding } from '../../../types/call';
import type { MemberScreenProps } from '../../../types/navigation';
import { SelfCheck } from '../../Self/Check/SelfCheck';
import { InviteSheet } from '../Invite/InviteSheet';
import { Room } from '../Room/Room';

const loadCall = () =>
  import('./components/MemberCall').then(({ MemberCall }) => MemberCall);

export default function MemberRoomScreen({
  navigation,
  route,
}: MemberScreenProps<'Room'>) {
  const [ending, setEnding] = useState<CallEnding & { kind: string }>();
  const { sessionId } = route.params;

  // The call screen must be gone first, since it holds back any navigation away from it.
  useEffect(() => {
    if (ending) {
      if (ending.kind === 'self' && ending.chosen) {
        navigation.replace('Finish', { sessionId });
      } else {
        navigation.popTo('Home', { screen: 'Calls' });
      }
      if (!ending.chosen) {
        notify(ending.message);
      }
    }
  }, [navigation, ending, sessionId]);

  return ending ? (
    <LoadingPage />
  ) : (
    <Room
      key={sessionId}
      {...route.params}
      loadCall={loadCall}
      onBack={navigation.goBack}
      SelfCheck={SelfCheck}
      InviteSheet={InviteSheet}
      onOver={setEnding}
    />
  );
}
