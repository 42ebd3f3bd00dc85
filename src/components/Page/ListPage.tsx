import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { WithId } from '../../../core/fields';
import type { PagedList } from '../../hooks/usePagedList';
import { useStyles } from '../../hooks/usePalette';
import type { EmptyStateProps } from '../EmptyState/EmptyState';
import { ListStatus } from '../ListStatus/ListStatus';
import { Page } from './Page';
import { pageStyles } from './Page.styles';

interface Props<T> {
  header: ReactElement;
  /** Between the header and the rows: a banner, a heading, filters. */
  children?: ReactNode;
  list: PagedList<T>;
  renderRow(item: WithId<T>): ReactElement;
  empty: EmptyStateProps;
}

/** A header above a paged list, with the list's loading, failed and empty states. */
export function ListPage<T>({
  header,
  children,
  list,
  renderRow,
  empty,
}: Props<T>) {
  const styles = useStyles(pageStyles);
  const { bottom } = useSafeAreaInsets();
  return (
    <Page>
      <FlatList
        data={list.items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => (
          <View style={styles.row}>{renderRow(item)}</View>
        )}
        onEndReached={list.loadMore}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: bottom }}
        ListHeaderComponent={
          <>
            {header}
            <View style={styles.lead}>{children}</View>
          </>
        }
        ListFooterComponent={
          <View style={styles.foot}>
            <ListStatus list={list} empty={empty} />
          </View>
        }
      />
    </Page>
  );
}
