import { useNavigation } from '@react-navigation/native';
import type { Session } from '../../../core/calls/model';
import { createSession } from '../../services/call/entry';
import type { MemberNavigation } from '../../types/navigation';
import { useTask } from '../useTask';

/** Creates a call or a self-assistance, and opens its Lobby. */
export function useNewSession(kind: Session['kind']) {
  const navigation = useNavigation<MemberNavigation>();
  return useTask(async () =>
    navigation.navigate('Room', await createSession(kind)),
  );
}
