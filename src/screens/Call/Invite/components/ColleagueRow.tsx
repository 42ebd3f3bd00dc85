import Phone from 'lucide-react-native/icons/phone';
import PhoneOff from 'lucide-react-native/icons/phone-off';
import { View } from 'react-native';
import { ROLE_NAMES, type User } from '../../../../../core/accounts/model';
import type { Session } from '../../../../../core/calls/model';
import type { WithId } from '../../../../../core/fields';
import type { RingState } from '../../../../../core/ringing/model';
import { Avatar } from '../../../../components/Avatar/Avatar';
import { Button } from '../../../../components/Button/Button';
import { ErrorText } from '../../../../components/ErrorText/ErrorText';
import { ListRow } from '../../../../components/ListRow/ListRow';
import { Pill } from '../../../../components/Pill/Pill';
import { useColleague } from '../../../../hooks/ringing/useColleague';
import { useStyles } from '../../../../hooks/usePalette';
import { inviteStyles } from '../Invite.styles';

const RING_WORDS: Record<RingState, string> = {
  ringing: 'Ringing…',
  accepted: 'Accepted',
  declined: 'Declined',
  missed: 'No answer',
  dismissed: 'No answer',
};

export function ColleagueRow({
  member,
  session,
}: {
  member: WithId<User>;
  session: WithId<Session>;
}) {
  const styles = useStyles(inviteStyles);
  const { id, displayName, role } = member;
  const { online, ring, ringing, toggle } = useColleague(member, session.id);

  const present = session.presentIds.includes(id);
  const cameIn = ring?.state === 'accepted' && session.attendeeIds.includes(id);
  const facts =
    ring && !present && !cameIn
      ? [RING_WORDS[ring.state], ring.mailed && 'Link mailed']
      : [
          ROLE_NAMES[role],
          online !== undefined && (online ? 'Online' : 'Offline'),
        ];

  function control() {
    if (present) {
      return <Pill tone="green" label="In the call" />;
    }
    if (session.barredIds.includes(id)) {
      return <Pill label="Removed" />;
    }
    return (
      <Button
        kind={ringing ? 'softDanger' : 'soft'}
        icon={ringing ? PhoneOff : Phone}
        label={ringing ? 'Stop' : 'Ring'}
        aria-label={`${ringing ? 'Stop ringing' : 'Ring'} ${displayName}`}
        busy={toggle.busy}
        onPress={toggle.run}
        style={styles.ring}
      />
    );
  }

  return (
    <View>
      <ListRow
        bare
        leading={
          <View>
            <Avatar name={displayName} />
            {online && <View style={styles.dot} />}
          </View>
        }
        title={displayName}
        detail={facts.filter(Boolean).join(' · ')}
        trailing={control()}
      />
      <ErrorText message={toggle.error} />
    </View>
  );
}
