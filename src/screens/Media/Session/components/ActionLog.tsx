import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import Eye from 'lucide-react-native/icons/eye';
import LogIn from 'lucide-react-native/icons/log-in';
import LogOut from 'lucide-react-native/icons/log-out';
import Ruler from 'lucide-react-native/icons/ruler';
import ScreenShare from 'lucide-react-native/icons/screen-share';
import Snowflake from 'lucide-react-native/icons/snowflake';
import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import { View } from 'react-native';
import type {
  EventType,
  Participant,
  SessionEvent,
} from '../../../../../core/calls/model';
import type { WithId } from '../../../../../core/fields';
import { AppText } from '../../../../components/AppText/AppText';
import { Card } from '../../../../components/Card/Card';
import { IconTile } from '../../../../components/IconTile/IconTile';
import type { Tone } from '../../../../constants/theme';
import type { PagedList } from '../../../../hooks/usePagedList';
import { useStyles } from '../../../../hooks/usePalette';
import { deedOf } from '../../../../utils/actionLog';
import { clockTime } from '../../../../utils/format';
import { LOG_ICON, sessionStyles } from '../Session.styles';
import { Section } from './Section';

const LOOKS: Record<EventType, { icon: LucideIcon; tone: Tone }> = {
  join: { icon: LogIn, tone: 'green' },
  leave: { icon: LogOut, tone: 'grey' },
  freeze: { icon: Snowflake, tone: 'purple' },
  unfreeze: { icon: Snowflake, tone: 'grey' },
  snapshot: { icon: Camera, tone: 'blue' },
  record_start: { icon: CircleDot, tone: 'red' },
  record_stop: { icon: CircleStop, tone: 'red' },
  measure: { icon: Ruler, tone: 'amber' },
  screen_share: { icon: ScreenShare, tone: 'purple' },
  camera_switch: { icon: SwitchCamera, tone: 'grey' },
  presenter: { icon: Eye, tone: 'grey' },
};

interface Props {
  log: PagedList<SessionEvent>;
  people: WithId<Participant>[];
}

export function ActionLog({ log, people }: Props) {
  const styles = useStyles(sessionStyles);
  const names = new Map(people.map(({ id, name }) => [id, name]));
  return (
    <Section title="Action log" list={log}>
      <Card>
        <View style={styles.thread} />
        {log.items.map(event => (
          <View key={event.id} accessible style={styles.action}>
            <IconTile {...LOOKS[event.type]} size={LOG_ICON} />
            <AppText style={styles.words}>
              <AppText variant="row">
                {names.get(event.actorId) ?? 'Someone'}
              </AppText>{' '}
              {deedOf(event)}
            </AppText>
            <AppText variant="meta" color="secondary">
              {clockTime(event.at)}
            </AppText>
          </View>
        ))}
      </Card>
    </Section>
  );
}
