import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import type { User } from '../../../core/accounts/model';
import type { Session } from '../../../core/calls/model';
import type { Ring } from '../../../core/ringing/model';
import { warnOfRinging } from '../../services/ringing/presence';
import { answerRing } from '../../services/ringing/rings';
import type { MemberNavigation } from '../../types/navigation';
import { useDocument } from '../useDocument';

/** Who rang this member, into which call, and the way in. */
export function useRungCall({ sessionId, fromId, toId }: Ring) {
  const navigation = useNavigation<MemberNavigation>();
  const session = useDocument<Session>(`sessions/${sessionId}`).value;
  const caller = useDocument<User>(`users/${fromId}`).value;
  const joined = !!session?.presentIds.includes(toId);

  // Coming in by the code, the mail or the history answers the ring too.
  useEffect(() => {
    if (joined) {
      answerRing(sessionId, 'accepted').catch(warnOfRinging);
    }
  }, [joined, sessionId]);

  function accept() {
    answerRing(sessionId, 'accepted').catch(warnOfRinging);
    // There is only ever one room in the stack.
    navigation.navigate('Room', { sessionId }, { pop: true });
  }

  return session && caller && { session, caller, joined, accept };
}
