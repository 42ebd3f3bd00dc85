import { View } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { Tappable } from '../Tappable/Tappable';
import { segmentStyles } from './Segments.styles';

interface Props<Segment extends { id: string; label: string }> {
  label: string;
  segments: Segment[];
  chosenId: string;
  onChoose(segment: NoInfer<Segment>): void;
  onHero?: boolean;
}

/** Switches between the parts of a screen or a sheet. */
export function Segments<Segment extends { id: string; label: string }>({
  label,
  segments,
  chosenId,
  onChoose,
  onHero,
}: Props<Segment>) {
  const styles = useStyles(segmentStyles);
  const look = onHero
    ? ({
        fill: styles.heroChosen,
        on: 'primaryDeep',
        off: 'onPrimary',
      } as const)
    : ({ fill: styles.chosen, on: 'text', off: 'secondary' } as const);
  return (
    <View
      role="tablist"
      aria-label={label}
      style={[styles.track, onHero && styles.heroTrack]}
    >
      {segments.map(segment => (
        <Tappable
          key={segment.id}
          role="tab"
          aria-selected={segment.id === chosenId}
          onPress={() => onChoose(segment)}
          style={[styles.segment, segment.id === chosenId && look.fill]}
        >
          <AppText
            variant="label"
            color={segment.id === chosenId ? look.on : look.off}
            maxFontSizeMultiplier={1.4}
            centered
          >
            {segment.label}
          </AppText>
        </Tappable>
      ))}
    </View>
  );
}
