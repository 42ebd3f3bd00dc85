import {
  endAt,
  limit,
  onSnapshot,
  startAfter,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { Unsubscribe, WithId } from '../../core/fields';
import type { QuerySpec } from '../../core/query';
import { buildQuery, dataOf, type OnError } from './documents';

export interface Listing<T> {
  items: WithId<T>[];
  hasMore: boolean;
}

export interface PagedWatch {
  loadMore(): void;
  stop: Unsubscribe;
}

interface Page<T> {
  items: WithId<T>[];
  after?: QueryDocumentSnapshot;
  last?: QueryDocumentSnapshot;
  stop?: Unsubscribe;
}

/**
 * Watches a list page by page. Loading more fixes the end of the last page, so that
 * every page stays live and new items can neither repeat nor hide older ones.
 */
export function watchPages<T>(
  spec: QuerySpec,
  pageSize: number,
  onChange: (listing: Listing<T>) => void,
  onError: OnError,
): PagedWatch {
  const pages: Page<T>[] = [{ items: [] }];
  const lastPage = () => pages[pages.length - 1];

  function listen(page: Page<T>, end?: QueryDocumentSnapshot) {
    const bounds = [
      ...(page.after ? [startAfter(page.after)] : []),
      end ? endAt(end) : limit(pageSize),
    ];
    let confirmed = false;
    page.stop?.();
    page.stop = onSnapshot(
      buildQuery(spec, ...bounds),
      { includeMetadataChanges: true },
      snapshot => {
        // Until the server answers, the library offers whatever it happens to remember.
        confirmed ||= !snapshot.metadata.fromCache;
        if (confirmed) {
          page.items = snapshot.docs.map(dataOf<T>);
          page.last = snapshot.docs[snapshot.size - 1];
          // An item that moves is in two pages for a moment.
          const items = new Map(
            pages.flatMap(each => each.items).map(item => [item.id, item]),
          );
          onChange({
            items: [...items.values()],
            hasMore: lastPage().items.length === pageSize,
          });
        }
      },
      onError,
    );
  }

  listen(lastPage());
  return {
    loadMore() {
      const full = lastPage();
      if (full.items.length === pageSize) {
        listen(full, full.last);
        pages.push({ items: [], after: full.last });
        listen(lastPage());
      }
    },
    stop: () => pages.forEach(page => page.stop?.()),
  };
}
