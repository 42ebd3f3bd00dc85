import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { View } from 'react-native';
import type { Item } from '../../../../../core/media/model';
import { ControlButton } from '../../../../components/Button/ControlButton';
import { useShortcuts } from '../../../../hooks/useShortcuts';
import { neighboursOf } from '../../../../services/media/items';
import { styles } from '../Item.styles';

const STEPS = [
  {
    id: 'previous',
    label: 'Previous photo',
    icon: ChevronLeft,
    shortcut: 'arrowleft',
  },
  {
    id: 'next',
    label: 'Next photo',
    icon: ChevronRight,
    shortcut: 'arrowright',
  },
] as const;

/** Leads to the photos before and after this one, in the list that it was opened from. */
export function Steps({
  item,
  onStep,
}: {
  item: Item;
  onStep(id: string): void;
}) {
  const neighbours = neighboursOf(item.id);
  const controls = STEPS.flatMap(step => {
    const to = neighbours[step.id];
    return to ? [{ ...step, onPress: () => onStep(to) }] : [];
  });
  useShortcuts(controls);
  return controls.map(control => (
    <View key={control.id} style={styles[control.id]}>
      <ControlButton kind="onPicture" control={control} />
    </View>
  ));
}
