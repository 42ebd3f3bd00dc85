import { useNavigation } from '@react-navigation/native';
import { sessionTitle, type Session } from '../../../../../core/calls/model';
import type { WithId } from '../../../../../core/fields';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { Pill } from '../../../../components/Pill/Pill';
import type { MemberNavigation } from '../../../../types/navigation';
import {
  clockTime,
  dayAndTime,
  lengthOfTime,
  peopleCount,
} from '../../../../utils/format';

export function HistoryRow({ session }: { session: WithId<Session> }) {
  const navigation = useNavigation<MemberNavigation>();
  const { startedAt, endedAt } = session;

  if (endedAt === null) {
    return (
      <ListRow
        stripe="success"
        title={sessionTitle(session)}
        detail={`Started ${clockTime(startedAt)} · ${peopleCount(session.presentIds.length)}`}
        trailing={<Pill tone="green" label="Rejoin" />}
        onPress={() => navigation.navigate('Room', { sessionId: session.id })}
      />
    );
  }
  return (
    <ListRow
      stripe="primary"
      title={sessionTitle(session)}
      detail={`${dayAndTime(startedAt)} · ${lengthOfTime(endedAt - startedAt)} · ${peopleCount(session.attendeeIds.length)}`}
    />
  );
}
