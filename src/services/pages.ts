import {
  endAt,
  limit,
  snapshotEqual,
  startAfter,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import type { Unsubscribe, WithId } from '../../core/fields';
import type { QuerySpec } from '../../core/query';
import { buildQuery, dataOf, type OnError } from './documents';
import { listenTo } from './listening';

export interface Listing<T> {
  items: WithId<T>[];
  hasMore: boolean;
}

export interface PagedWatch {
  loadMore(): void;
  stop: Unsubscribe;
  /** Goes on after `stop`, with the pages that it had. */
  resume?(): void;
}

/** Starts a live, paged list. */
export type ListSource<T> = (
  onChange: (listing: Listing<T>) => void,
  onError: OnError,
) => PagedWatch;

interface Page<T> {
  items: WithId<T>[];
  after?: QueryDocumentSnapshot;
  last?: QueryDocumentSnapshot;
  end?: QueryDocumentSnapshot;
  stop?: Unsubscribe;
}

const missesItsEnd = ({ last, end }: Page<unknown>) =>
  !!end && !(last && snapshotEqual(last, end));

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

  function listen(page: Page<T>) {
    const { after, end } = page;
    const bounds = [
      ...(after ? [startAfter(after)] : []),
      end ? endAt(end) : limit(pageSize),
    ];
    let confirmed = false;
    page.stop?.();
    page.stop = listenTo(
      buildQuery(spec, ...bounds),
      snapshot => {
        // Until the server answers, the library offers whatever it happens to remember.
        confirmed ||= !snapshot.metadata.fromCache;
        if (!confirmed) {
          return;
        }
        page.last = snapshot.docs[snapshot.size - 1];
        if (!end && missesItsEnd(page)) {
          // Not before now, since listening anew reads the whole page again.
          listen(page);
        } else {
          page.items = snapshot.docs.map(dataOf<T>);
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
        full.end = full.last;
        pages.push({ items: [], after: full.last });
        listen(lastPage());
      }
    },
    stop: () => pages.forEach(page => page.stop?.()),
    resume: () => pages.forEach(listen),
  };
}
