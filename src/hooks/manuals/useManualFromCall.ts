import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { draftFromCall } from '../../services/manuals/editing';
import type { MemberNavigation } from '../../types/navigation';
import { useTask } from '../useTask';

/** Makes a draft of a call's snapshots, and opens it in the editor. */
export function useManualFromCall(sessionId: string) {
  const navigation = useNavigation<MemberNavigation>();
  // One id for every try, so that a lost reply makes no second draft.
  const [id] = useState(() => uuid());
  return useTask(async () => {
    await draftFromCall(id, sessionId);
    navigation.navigate('EditManual', { id });
  });
}
