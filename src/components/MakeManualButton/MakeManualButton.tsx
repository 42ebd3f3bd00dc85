import { useNavigation } from '@react-navigation/native';
import BookPlus from 'lucide-react-native/icons/book-plus';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import type { Session } from '../../../core/calls/model';
import type { WithId } from '../../../core/fields';
import { useMember } from '../../hooks/useAccount';
import { useTask } from '../../hooks/useTask';
import { draftFromCall } from '../../services/manuals/editing';
import type { MemberNavigation } from '../../types/navigation';
import { Button } from '../Button/Button';
import { ErrorText } from '../ErrorText/ErrorText';

/** Lets an admin turn a finished call's snapshots into a draft manual. */
export function MakeManualButton({ session }: { session: WithId<Session> }) {
  const navigation = useNavigation<MemberNavigation>();
  const { role } = useMember();
  // One id for every try, so that a lost reply makes no second draft.
  const [id] = useState(() => uuid());
  const make = useTask(async () => {
    await draftFromCall(id, session.id);
    navigation.navigate('EditManual', { id });
  });

  if (role !== 'admin' || !session.endedAt || session.snapshotCount === 0) {
    return null;
  }
  return (
    <>
      <Button
        kind="soft"
        icon={BookPlus}
        label="Make a manual"
        busy={make.busy}
        onPress={make.run}
      />
      <ErrorText message={make.error} />
    </>
  );
}
