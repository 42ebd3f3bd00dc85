import { useNavigation } from '@react-navigation/native';
import Video from 'lucide-react-native/icons/video';
import { useContext } from 'react';
import type { Session } from '../../../core/calls/model';
import { CallContext } from '../../hooks/call/useCall';
import { useLinkedSession } from '../../hooks/chat/useLinkedSession';
import type { MemberNavigation, MemberParams } from '../../types/navigation';
import { lengthOfTime, peopleCount } from '../../utils/format';
import { IconTile } from '../IconTile/IconTile';
import { ListRow } from '../ListRow/ListRow';
import { Pill } from '../Pill/Pill';

function describe({
  state,
  startedAt,
  endedAt,
  presentIds,
  attendeeIds,
}: Session) {
  if (endedAt === null) {
    return state === 'live'
      ? `Live · ${peopleCount(presentIds.length)}`
      : 'Nobody has joined yet';
  }
  return attendeeIds.length > 0
    ? `Ended · ${lengthOfTime(endedAt - startedAt)}`
    : 'Nobody joined';
}

/** A call that was started from the conversation. It can be joined while it lasts. */
export function CallInvitation({ room }: { room: MemberParams['Room'] }) {
  const navigation = useNavigation<MemberNavigation>();
  const session = useLinkedSession(room.sessionId);
  const isBusy = !!useContext(CallContext);
  const canJoin = !isBusy && !!session && session.state !== 'ended';
  return (
    <ListRow
      bare
      leading={<IconTile icon={Video} tone={canJoin ? 'green' : 'grey'} />}
      title={session?.title || 'Video call'}
      detail={session ? describe(session) : undefined}
      trailing={canJoin && <Pill tone="green" label="Join" />}
      onPress={canJoin ? () => navigation.navigate('Room', room) : undefined}
    />
  );
}
