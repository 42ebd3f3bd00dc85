import type { ReactElement, ReactNode } from 'react';
import { FlatList, View } from 'react-native';
import type { WithId } from '../../../core/fields';
import type { PagedList } from '../../hooks/usePagedList';
import type { EmptyStateProps } from '../EmptyState/EmptyState';
import { ListStatus } from '../ListStatus/ListStatus';
import { styles } from './SheetList.styles';

interface Props<T> {
  list: PagedList<T>;
  renderRow(item: WithId<T>): ReactElement;
  empty: EmptyStateProps;
  /** Scrolls with the rows, so that the keyboard leaves room for them. */
  header?: ReactNode;
  /** Stays in sight. */
  footer?: ReactNode;
}

/** A paged list that fills a tall sheet. */
export function SheetList<T>({
  list,
  renderRow,
  empty,
  header,
  footer,
}: Props<T>) {
  return (
    <>
      <FlatList
        data={list.items}
        keyExtractor={item => item.id}
        renderItem={({ item }) => renderRow(item)}
        onEndReached={list.loadMore}
        keyboardShouldPersistTaps="handled"
        style={styles.list}
        contentContainerStyle={styles.rows}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        ListFooterComponent={
          <ListStatus list={list} empty={{ ...empty, bare: true }} />
        }
      />
      {!!footer && <View style={styles.footer}>{footer}</View>}
    </>
  );
}
