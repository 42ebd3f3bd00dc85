import { useNavigation } from '@react-navigation/native';
import PhoneMissed from 'lucide-react-native/icons/phone-missed';
import X from 'lucide-react-native/icons/x';
import { useMemo } from 'react';
import type { Ring } from '../../../../core/ringing/model';
import { queries } from '../../../../core/ringing/queries';
import { Button } from '../../../components/Button/Button';
import { IconButton } from '../../../components/Button/IconButton';
import { Card } from '../../../components/Card/Card';
import { ErrorText } from '../../../components/ErrorText/ErrorText';
import { IconTile } from '../../../components/IconTile/IconTile';
import { ListRow } from '../../../components/ListRow/ListRow';
import { useRungCall } from '../../../hooks/ringing/useRungCall';
import { useMember } from '../../../hooks/useAccount';
import { useLayout } from '../../../hooks/useLayout';
import { usePagedList } from '../../../hooks/usePagedList';
import { useTask } from '../../../hooks/useTask';
import { createSession } from '../../../services/call/entry';
import { serverNow } from '../../../services/ringing/presence';
import { answerRing, ringMember } from '../../../services/ringing/rings';
import type { MemberNavigation } from '../../../types/navigation';
import { dayAndTime } from '../../../utils/format';

/** Dismissing one shows the next. */
const SHOWN = 3;
/** After this, a caller who rang from the Lobby and never joined has given up. */
const LOBBY_PATIENCE_MS = 5 * 60_000;

function MissedCall({ ring }: { ring: Ring }) {
  const navigation = useNavigation<MemberNavigation>();
  const { wide, short } = useLayout();
  const call = useRungCall(ring);
  const dismiss = useTask(() => answerRing(ring.sessionId, 'dismissed'));
  const callBack = useTask(async () => {
    const { sessionId } = await createSession('call');
    await ringMember(sessionId, ring.fromId);
    navigation.navigate('Room', { sessionId });
    await dismiss.run();
  });
  if (!call || call.joined) {
    return null;
  }

  const { caller, session } = call;
  const awaited =
    session.state === 'live' ||
    (session.state === 'waiting' &&
      serverNow() - ring.rungAt < LOBBY_PATIENCE_MS);
  const action = awaited ? (
    <Button label="Join now" onPress={call.accept} />
  ) : (
    caller.active && (
      <Button
        kind="soft"
        label="Call back"
        busy={callBack.busy}
        onPress={callBack.run}
      />
    )
  );
  const inOneLine = wide || short;
  return (
    <Card>
      <ListRow
        bare
        leading={<IconTile icon={PhoneMissed} tone="red" />}
        title={`Missed call from ${caller.displayName}`}
        detail={[dayAndTime(ring.rungAt), session.title]
          .filter(Boolean)
          .join(' · ')}
        trailing={
          <>
            {inOneLine && action}
            <IconButton
              icon={X}
              label="Dismiss"
              disabled={dismiss.busy}
              onPress={dismiss.run}
            />
          </>
        }
      />
      <ErrorText message={callBack.error ?? dismiss.error} />
      {!inOneLine && action}
    </Card>
  );
}

/** The newest rings that the member missed and has not yet dismissed. */
export function MissedCalls() {
  const { id, orgId } = useMember();
  const { items } = usePagedList<Ring>(
    useMemo(() => queries.missed(orgId, id), [orgId, id]),
    { pageSize: SHOWN },
  );
  return items.map(ring => <MissedCall key={ring.id} ring={ring} />);
}
