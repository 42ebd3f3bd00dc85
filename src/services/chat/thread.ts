import {
  limit,
  onSnapshot,
  startAfter,
  type QueryDocumentSnapshot,
} from 'firebase/firestore';
import { THREAD_PAGE } from '../../../core/chat/limits';
import type { Message } from '../../../core/chat/model';
import { queries } from '../../../core/chat/queries';
import type { Unsubscribe, WithId } from '../../../core/fields';
import { buildQuery, dataOf, readWhenOnline } from '../documents';
import { listenTo } from '../listening';
import type { ListSource } from '../pages';

/** How many of the newest messages are watched. While one of them is known, none was skipped. */
const WATCHED = 2;
/** Messages that are stamped closer than this may be stored in another order. */
const DISORDER_MS = 1000;
const QUIET_MS = 2 * DISORDER_MS;

const newestFirst = (a: WithId<Message>, b: WithId<Message>) =>
  b.sentAt - a.sentAt || (a.id < b.id ? 1 : -1);

/** Reads each page of a thread once and watches only its end, so a message costs the same however many are shown. */
export const threadSource =
  (conversationId: string): ListSource<Message> =>
  (onChange, onError) => {
    const whole = queries.thread(conversationId);
    const known = new Set<string>();
    const stops: Partial<Record<'page' | 'end', Unsubscribe>> = {};
    let items: WithId<Message>[] = [];
    let hasMore = false;
    let nextAfter: QueryDocumentSnapshot | undefined;

    const isNew = ({ id }: QueryDocumentSnapshot) => !known.has(id);

    function add(docs: QueryDocumentSnapshot[]) {
      const added = docs.filter(isNew).map(dataOf<Message>);
      added.forEach(({ id }) => known.add(id));
      items = [...items, ...added].sort(newestFirst);
      onChange({ items, hasMore });
    }

    function readPage(after?: QueryDocumentSnapshot) {
      const start = after ? [startAfter(after)] : [];
      stops.page = readWhenOnline(
        buildQuery(whole, ...start, limit(THREAD_PAGE)),
        docs => {
          nextAfter = docs[THREAD_PAGE - 1];
          hasMore = !!nextAfter;
          add(docs);
          stops.end ??= watchEnd();
        },
        onError,
      );
    }

    const watchEnd = (): Unsubscribe =>
      onSnapshot(
        buildQuery(whole, limit(WATCHED)),
        ({ docs }) => {
          if (docs.some(isNew)) {
            const heardUpTo = items[0]?.sentAt ?? 0;
            const skipped = docs.filter(isNew).length === WATCHED;
            add(docs);
            if (skipped || items[0].sentAt - heardUpTo < DISORDER_MS) {
              stops.end?.();
              stops.end = watchBurst(heardUpTo - DISORDER_MS);
            }
          }
        },
        onError,
      );

    /** Watches everything since a time, until the thread is quiet again. */
    function watchBurst(since: number): Unsubscribe {
      let quiet: ReturnType<typeof setTimeout> | undefined;
      const stop = listenTo(
        buildQuery(queries.thread(conversationId, new Date(since))),
        ({ docs, metadata }) => {
          add(docs);
          clearTimeout(quiet);
          if (!metadata.fromCache) {
            quiet = setTimeout(() => {
              stop();
              stops.end = watchEnd();
            }, QUIET_MS);
          }
        },
        onError,
      );
      return () => {
        clearTimeout(quiet);
        stop();
      };
    }

    readPage();
    return {
      loadMore() {
        if (nextAfter) {
          readPage(nextAfter);
          nextAfter = undefined;
        }
      },
      stop: () => Object.values(stops).forEach(stop => stop?.()),
    };
  };
