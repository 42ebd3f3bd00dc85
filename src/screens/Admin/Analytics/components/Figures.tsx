import type { LucideIcon } from 'lucide-react-native';
import BookCheck from 'lucide-react-native/icons/book-check';
import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import Film from 'lucide-react-native/icons/film';
import Timer from 'lucide-react-native/icons/timer';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import Video from 'lucide-react-native/icons/video';
import { View } from 'react-native';
import type { Counts } from '../../../../../core/analytics/model';
import { AppText } from '../../../../components/AppText/AppText';
import { Card } from '../../../../components/Card/Card';
import { IconTile } from '../../../../components/IconTile/IconTile';
import type { Tone } from '../../../../constants/theme';
import { useLayout } from '../../../../hooks/useLayout';
import { lengthOfTime } from '../../../../utils/format';
import { styles } from '../Analytics.styles';

const UNKNOWN = '–';

interface Props {
  total: Counts;
  activeMembers?: number;
}

export function Figures({ total, activeMembers }: Props) {
  const { across } = useLayout();
  const average = total.calls
    ? lengthOfTime(total.callMs / total.calls)
    : UNKNOWN;
  const figures: [string, number | string, LucideIcon, Tone][] = [
    ['Calls', total.calls, Video, 'blue'],
    ['Minutes', Math.round(total.callMs / 60_000), Clock, 'blue'],
    ['Average length', average, Timer, 'blue'],
    ['Manual completions', total.completions, BookCheck, 'green'],
    ['Active members', activeMembers ?? UNKNOWN, Users, 'purple'],
    ['Guests', total.guests, UserPlus, 'purple'],
    ['Snapshots', total.snapshots, Camera, 'amber'],
    ['Recordings', total.recordings, Film, 'amber'],
  ];

  return (
    <View style={styles.grid}>
      {figures.map(([label, value, icon, tone]) => (
        <Card
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value.toLocaleString()}`}
          style={[styles.figure, across && styles.figureOfFour]}
        >
          <View style={styles.figureLine}>
            <IconTile icon={icon} tone={tone} size={36} />
            <AppText variant="title" style={styles.value}>
              {value.toLocaleString()}
            </AppText>
          </View>
          <AppText variant="label" color="secondary">
            {label}
          </AppText>
        </Card>
      ))}
    </View>
  );
}
