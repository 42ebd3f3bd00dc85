import Camera from 'lucide-react-native/icons/camera';
import PenLine from 'lucide-react-native/icons/pen-line';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Type from 'lucide-react-native/icons/type';
import { FlatList, View, type StyleProp, type ViewStyle } from 'react-native';
import type { TimelinePoint } from '../../../core/recording/timeline';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { stopwatch } from '../../utils/format';
import { AppText } from '../AppText/AppText';
import { Tappable } from '../Tappable/Tappable';
import { reviewStyles } from './VideoReview.styles';

export const POINT_LOOKS = {
  snapshot: { name: 'Snapshot', icon: Camera, tone: 'green' },
  freeze: { name: 'Freeze', icon: Snowflake, tone: 'blue' },
  note: { name: 'Note', icon: Type, tone: 'purple' },
  marks: { name: 'Marks', icon: PenLine, tone: 'amber' },
} as const;

interface Props {
  points: TimelinePoint[];
  onJump(atMs: number): void;
  style?: StyleProp<ViewStyle>;
}

/** The timeline's points as buttons, since its ticks are too small for a glove. */
export function PointList({ points, onJump, style }: Props) {
  const styles = useStyles(reviewStyles);
  const { tones } = usePalette();
  return (
    <FlatList
      horizontal
      data={points}
      style={style ?? styles.points}
      contentContainerStyle={styles.pointsContent}
      renderItem={({ item: { kind, atMs, text } }) => {
        const { name, icon: Icon, tone } = POINT_LOOKS[kind];
        const { fill, ink } = tones[tone];
        return (
          <Tappable onPress={() => onJump(atMs)} style={styles.pointTarget}>
            <View style={[styles.point, { backgroundColor: fill }]}>
              <Icon size={16} color={ink} />
              <AppText
                variant="label"
                numberOfLines={1}
                style={[styles.pointLabel, { color: ink }]}
              >
                {`${stopwatch(atMs)} ${text ?? name}`}
              </AppText>
            </View>
          </Tappable>
        );
      }}
    />
  );
}
