import { View } from 'react-native';
import type { Item } from '../../../../../core/media/model';
import { ControlButton } from '../../../../components/Button/ControlButton';
import { useNeighbours } from '../../../../hooks/media/useNeighbours';
import { useStyles } from '../../../../hooks/usePalette';
import { itemStyles } from '../Item.styles';

/** The arrows on a photo that lead to the one before and the one after. */
export function Neighbours({
  item,
  onStep,
}: {
  item: Item;
  onStep(id: string): void;
}) {
  const styles = useStyles(itemStyles);
  return useNeighbours(item, onStep).map(control => (
    <View key={control.id} style={styles[control.id]}>
      <ControlButton kind="onPicture" control={control} />
    </View>
  ));
}
