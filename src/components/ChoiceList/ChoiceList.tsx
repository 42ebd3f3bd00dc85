import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { View } from 'react-native';
import { usePalette } from '../../hooks/usePalette';
import { AppText } from '../AppText/AppText';
import { Tappable } from '../Tappable/Tappable';
import { styles } from './ChoiceList.styles';

interface Props<Id> {
  label: string;
  choices: { id: Id; label: string }[];
  chosenId?: Id;
  onChoose(id: Id): void;
}

/** Picks one of a few. Shows nothing if there are none. */
export function ChoiceList<Id extends string>({
  label,
  choices,
  chosenId,
  onChoose,
}: Props<Id>) {
  const palette = usePalette();
  if (choices.length === 0) {
    return null;
  }
  return (
    <View role="radiogroup" aria-label={label}>
      <AppText variant="label" color="secondary">
        {label}
      </AppText>
      {choices.map(choice => (
        <Tappable
          key={choice.id}
          role="radio"
          aria-checked={choice.id === chosenId}
          onPress={() => onChoose(choice.id)}
          style={styles.choice}
        >
          {choice.id === chosenId ? (
            <CircleCheck size={22} color={palette.link} />
          ) : (
            <Circle size={22} color={palette.secondary} />
          )}
          <AppText style={styles.label}>{choice.label}</AppText>
        </Tappable>
      ))}
    </View>
  );
}
