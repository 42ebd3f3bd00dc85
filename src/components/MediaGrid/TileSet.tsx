import { useState } from 'react';
import { View } from 'react-native';
import type { Item } from '../../../core/media/model';
import { Button } from '../Button/Button';
import { MediaTile } from '../MediaTile/MediaTile';
import { gridFor, styles } from './MediaGrid.styles';

const PHONE_COLUMN = 320;
const ROWS_AT_FIRST = 4;

/** Tiles sized to fill their rows. Beyond the first few rows, they load when asked for. */
export function TileSet({
  items,
  onPress,
}: {
  items: Item[];
  onPress(item: Item): void;
}) {
  const [width, setWidth] = useState(PHONE_COLUMN);
  const [whole, setWhole] = useState(false);
  const { columns, size } = gridFor(width);
  const shown = whole ? items : items.slice(0, columns * ROWS_AT_FIRST);
  return (
    <View
      style={styles.tiles}
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(last => layout.width || last)
      }
    >
      {shown.map(item => (
        <MediaTile key={item.id} item={item} size={size} onPress={onPress} />
      ))}
      {shown.length < items.length && (
        <Button
          kind="link"
          label={`Show all ${items.length}`}
          onPress={() => setWhole(true)}
          style={styles.showAll}
        />
      )}
    </View>
  );
}
