import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { View } from 'react-native';
import type { Watchable } from '../../../../../core/emitter';
import type { Mark } from '../../../../../core/marks/model';
import {
  isMissed,
  sideOf,
  sightingOf,
  type Side,
  type Sightings,
} from '../../../../../core/marks/placing';
import { AppText } from '../../../../components/AppText/AppText';
import { ConfirmSheet } from '../../../../components/ConfirmSheet/ConfirmSheet';
import { Tappable } from '../../../../components/Tappable/Tappable';
import { useStyles } from '../../../../hooks/usePalette';
import { useWatched } from '../../../../hooks/useWatched';
import { counted } from '../../../../utils/format';
import { stageStyles } from './Stage.styles';

const ARROWS = {
  left: ArrowLeft,
  right: ArrowRight,
  up: ArrowUp,
  down: ArrowDown,
};

interface Props {
  marks: Mark[];
  sightings: Watchable<Sightings>;
  mirrored: boolean;
  onClear(ids: string[]): void;
}

/** Points the way to marks beyond the edge, and counts those that are lost. */
export function OutOfSight({ marks, sightings, mirrored, onClear }: Props) {
  const styles = useStyles(stageStyles);
  const now = useWatched(sightings);
  const [clearing, setClearing] = useState<string[]>();

  const beyond = new Map<Side, { color: string; count: number }>();
  const lost: string[] = [];
  for (const mark of marks) {
    const sighting = sightingOf(mark, now);
    if (sighting.state === 'outside') {
      const side = sideOf(mark, sighting.pose, mirrored);
      beyond.set(side, {
        color: mark.color,
        count: (beyond.get(side)?.count ?? 0) + 1,
      });
    } else if (isMissed(sighting)) {
      lost.push(mark.id);
    }
  }

  return (
    <>
      {[...beyond].map(([side, { color, count }]) => {
        const Arrow = ARROWS[side];
        return (
          <View key={side} style={[styles.edge, styles[side]]}>
            <View
              role="img"
              aria-label={`Turn ${side} for ${counted(count, 'mark')}`}
              style={styles.hint}
            >
              <Arrow size={18} color={color} />
              <AppText variant="label" style={{ color }}>
                {counted(count, 'mark')}
              </AppText>
            </View>
          </View>
        );
      })}
      {lost.length > 0 && (
        <Tappable
          onPress={() => setClearing(lost)}
          style={[styles.hint, styles.lostNotice]}
        >
          <AppText variant="label">
            {counted(lost.length, 'mark')} not in sight
          </AppText>
          <AppText variant="label" color="link">
            Clear
          </AppText>
        </Tappable>
      )}
      {clearing && (
        <ConfirmSheet
          title={`Clear ${counted(clearing.length, 'mark')}?`}
          message="A mark comes back by itself when its object does. Clearing erases it for everyone."
          confirmLabel="Clear"
          onConfirm={() => onClear(clearing)}
          onClose={() => setClearing(undefined)}
        />
      )}
    </>
  );
}
