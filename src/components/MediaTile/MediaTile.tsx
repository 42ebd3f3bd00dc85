import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { View } from 'react-native';
import { isPrivate, type Item } from '../../../core/media/model';
import { usePalette, useStyles } from '../../hooks/usePalette';
import { stopwatch } from '../../utils/format';
import { kindName } from '../../utils/media';
import { Pill } from '../Pill/Pill';
import { Tappable } from '../Tappable/Tappable';
import { mediaTileStyles } from './MediaTile.styles';
import { Thumbnail } from './Thumbnail';

const ROOM_FOR_NAME = 90;

interface Props {
  item: Item;
  size: number;
  onPress(item: Item): void;
}

export function MediaTile({ item, size, onPress }: Props) {
  const palette = usePalette();
  const styles = useStyles(mediaTileStyles);
  const label = [
    `${kindName(item)}: ${item.name}`,
    ...(isPrivate(item) ? ['private'] : []),
    ...item.tags,
  ].join(', ');
  return (
    <Tappable
      testID="media-tile"
      aria-label={label}
      onPress={() => onPress(item)}
      style={[styles.tile, { width: size, height: size }]}
    >
      <Thumbnail item={item} bare={size < ROOM_FOR_NAME} style={styles.whole} />
      {item.durationMs !== null && (
        <View aria-hidden style={styles.length}>
          <Pill
            tone="onPicture"
            icon={Play}
            label={stopwatch(item.durationMs).replace(/^0/, '')}
          />
        </View>
      )}
      {isPrivate(item) && (
        <View style={styles.lock}>
          <Lock size={12} color={palette.onOverlay} />
        </View>
      )}
    </Tappable>
  );
}
