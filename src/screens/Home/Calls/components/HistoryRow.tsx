import { useNavigation } from '@react-navigation/native';
import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import { View } from 'react-native';
import { sessionTitle, type Session } from '../../../../../core/calls/model';
import type { WithId } from '../../../../../core/fields';
import { AppText } from '../../../../components/AppText/AppText';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { RecordingPill } from '../../../../components/PendingRecordings/PendingRecordings';
import { Pill } from '../../../../components/Pill/Pill';
import { useMember } from '../../../../hooks/useAccount';
import { usePalette } from '../../../../hooks/usePalette';
import type { MemberNavigation } from '../../../../types/navigation';
import {
  clockTime,
  counted,
  dayAndTime,
  lengthOfTime,
  peopleCount,
} from '../../../../utils/format';
import { styles } from './HistoryRow.styles';

function Count({
  icon: Icon,
  count,
  noun,
}: {
  icon: LucideIcon;
  count: number;
  noun: string;
}) {
  const { secondary } = usePalette();
  return count > 0 ? (
    <View role="img" aria-label={counted(count, noun)} style={styles.count}>
      <Icon size={16} color={secondary} />
      <AppText variant="label" color="secondary">
        {count}
      </AppText>
    </View>
  ) : null;
}

export function HistoryRow({ session }: { session: WithId<Session> }) {
  const navigation = useNavigation<MemberNavigation>();
  const { startedAt, endedAt, attendeeIds } = session;
  // A ring lists a call even for someone who did not answer.
  const attended = attendeeIds.includes(useMember().id);

  if (endedAt === null) {
    return (
      <ListRow
        stripe="success"
        title={sessionTitle(session)}
        detail={`Started ${clockTime(startedAt)} · ${peopleCount(session.presentIds.length)}`}
        trailing={<Pill tone="green" label={attended ? 'Rejoin' : 'Join'} />}
        onPress={() => navigation.navigate('Room', { sessionId: session.id })}
      />
    );
  }
  return (
    <ListRow
      stripe={session.recordings.length > 0 ? 'warning' : 'primary'}
      title={sessionTitle(session)}
      detail={
        attendeeIds.length === 0
          ? dayAndTime(startedAt)
          : `${dayAndTime(startedAt)} · ${lengthOfTime(endedAt - startedAt)} · ${peopleCount(attendeeIds.length)}`
      }
      trailing={
        <View style={styles.counts}>
          <Count icon={Camera} count={session.snapshotCount} noun="snapshot" />
          <Count icon={Film} count={session.recordingCount} noun="recording" />
          {attended ? (
            <RecordingPill session={session} />
          ) : (
            <Pill tone="red" label="Missed" />
          )}
        </View>
      }
      onPress={() => navigation.navigate('Session', { sessionId: session.id })}
    />
  );
}
