import Images from 'lucide-react-native/icons/images';
import SearchX from 'lucide-react-native/icons/search-x';
import { useMemo, useState, type ReactElement } from 'react';
import { FlatList, View } from 'react-native';
import type { Item } from '../../../core/media/model';
import { COLUMN, SPACE } from '../../constants/theme';
import type { Gallery } from '../../hooks/media/useGallery';
import { dayName } from '../../utils/format';
import { rowsByDay } from '../../utils/media';
import { AppText } from '../AppText/AppText';
import type { EmptyStateProps } from '../EmptyState/EmptyState';
import { ListStatus } from '../ListStatus/ListStatus';
import { MediaTile } from '../MediaTile/MediaTile';
import { gridFor, styles } from './MediaGrid.styles';

interface Props {
  gallery: Gallery;
  header: ReactElement;
  /** Offered while the gallery has no files at all. */
  firstAction?: EmptyStateProps['action'];
  onPress(item: Item): void;
}

/** The gallery's tiles by day, loading more as it is scrolled. */
export function MediaGrid({ gallery, header, firstAction, onPress }: Props) {
  const { list, narrowed } = gallery;
  const [width, setWidth] = useState(0);
  const { columns, size } = gridFor(
    Math.min(width, COLUMN.maxWidth) - 2 * SPACE.gutter,
  );
  const rows = useMemo(
    () => rowsByDay(list.items, columns),
    [list.items, columns],
  );

  const empty: EmptyStateProps = narrowed
    ? {
        icon: SearchX,
        title: 'No files match',
        line: 'Search finds tags by their first letters.',
        action: {
          label: 'Show all files',
          onPress() {
            gallery.setSearch('');
            gallery.setKind(undefined);
          },
        },
      }
    : {
        icon: Images,
        title: 'No files yet',
        line: 'Snapshots and recordings from calls are kept here.',
        action: firstAction,
      };

  return (
    <FlatList
      testID="media-grid"
      data={width > 0 ? rows : []}
      extraData={size}
      keyExtractor={row => row.items[0].id}
      renderItem={({ item: { startsDay, items } }) => (
        <View style={styles.row}>
          {startsDay && (
            <AppText role="heading" variant="section" style={styles.day}>
              {dayName(items[0].createdAt)}
            </AppText>
          )}
          <View style={styles.tiles}>
            {items.map(item => (
              <MediaTile
                key={item.id}
                item={item}
                size={size}
                onPress={onPress}
              />
            ))}
          </View>
        </View>
      )}
      // A hidden screen has no width, and must keep its rows to keep its place.
      onLayout={({ nativeEvent: { layout } }) =>
        setWidth(last => layout.width || last)
      }
      onEndReached={list.loadMore}
      onEndReachedThreshold={0.5}
      initialNumToRender={6}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      ListHeaderComponent={header}
      ListFooterComponent={
        <View style={styles.foot}>
          <ListStatus list={list} empty={empty} />
        </View>
      }
    />
  );
}
