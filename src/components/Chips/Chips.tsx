import { View } from 'react-native';
import { useStyles } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { Tappable } from '../Tappable/Tappable';
import { chipStyles } from './Chips.styles';

interface Props<Id> {
  label: string;
  choices: readonly { id: Id; label: string }[];
  chosenId: Id;
  onChoose(id: NoInfer<Id>): void;
}

/** Picks one of a few short choices. */
export function Chips<Id>({ label, choices, chosenId, onChoose }: Props<Id>) {
  const styles = useStyles(chipStyles);
  return (
    <View role="radiogroup" aria-label={label} style={styles.chips}>
      {choices.map(choice => {
        const chosen = choice.id === chosenId;
        return (
          <Tappable
            key={choice.label}
            role="radio"
            aria-label={choice.label}
            aria-checked={chosen}
            onPress={() => onChoose(choice.id)}
            style={styles.target}
          >
            <View style={[styles.chip, chosen && styles.selected]}>
              <AppText variant="label" color={chosen ? 'onPrimary' : 'text'}>
                {choice.label}
              </AppText>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}
