import { useState } from 'react';
import { View } from 'react-native';
import type { Item } from '../../../core/media/model';
import { MediaTile } from '../MediaTile/MediaTile';
import { gridFor, styles } from './MediaGrid.styles';

const PHONE_COLUMN = 320;

/** A few tiles, sized to fill their rows. */
export function TileSet({
  items,
  onPress,
}: {
  items: Item[];
  onPress(item: Item): void;
}) {
  const [width, setWidth] = useState(PHONE_COLUMN);
  const { size } = gridFor(width);
  return (
    <View
      style={styles.tiles}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(last => layout.width || last)
      }
    >
      {items.map(item => (
        <MediaTile key={item.id} item={item} size={size} onPress={onPress} />
      ))}
    </View>
  );
}
