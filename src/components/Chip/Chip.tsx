import { useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { Tappable } from '../Tappable/Tappable';
import { View } from 'react-native';
import { chipStyles } from './Chip.styles';

interface Props {
  label: string;
  selected: boolean;
  onPress(): void;
}

/** One of a few choices. Put a set in a view with the role `radiogroup`. */
export function Chip({ label, selected, onPress }: Props) {
  const styles = useStyles(chipStyles);
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        <AppText variant="label" color={selected ? 'onPrimary' : 'text'}>
          {label}
        </AppText>
      </View>
    </Tappable>
  );
}
