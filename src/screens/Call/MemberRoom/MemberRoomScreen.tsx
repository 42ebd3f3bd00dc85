import { StackActions } from '@react-navigation/native';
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

/** A ring can interrupt these, and they do not close with unsaved work. */
const EDITORS = ['Annotate', 'EditManual'];

export default function MemberRoomScreen({
  navigation,
  route,
}: MemberScreenProps<'Room'>) {
  const [ending, setEnding] = useState<CallEnding & { kind: string }>();
  const { sessionId } = route.params;

  // The call screen must be gone first, since it holds back any navigation away from it.
  useEffect(() => {
    if (ending) {
      const editor = navigation
        .getState()
        .routes.filter(({ name }) => EDITORS.includes(name))
        .pop();
      if (ending.kind === 'self' && ending.chosen) {
        navigation.replace('Finish', { sessionId });
      } else if (editor) {
        navigation.dispatch(StackActions.popTo(editor.name, editor.params));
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
