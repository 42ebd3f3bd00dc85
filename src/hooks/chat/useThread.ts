import { useCallback, useEffect, useMemo, useSyncExternalStore } from 'react';
import { openMessage } from '../../../core/chat/cipher';
import { THREAD_PAGE } from '../../../core/chat/limits';
import { sessionOfChat, type Message } from '../../../core/chat/model';
import type { WithId } from '../../../core/fields';
import { currentUid } from '../../services/account/session';
import { outboxOf, type Outbox } from '../../services/chat/outbox';
import { threadCopyName } from '../../services/chat/recent';
import { threadSource } from '../../services/chat/thread';
import type { Entry } from '../../types/chat';
import { useListOf, type PagedList } from '../usePagedList';
import { useKey } from './useKey';

/** Newest first. */
export interface LiveThread extends PagedList<Entry> {
  conversationId: string;
  myId: string;
  /** The items that the server has, whose times are by its clock. */
  delivered: Entry[];
  outbox: Outbox;
}

/** Decrypts each message once, and keeps its entry, so that a new message redraws no other. */
function createReader(key: Uint8Array) {
  const read = new Map<string, Entry>();
  return (message: WithId<Message>) => {
    const { id, senderId, mediaId, sentAt } = message;
    const known = read.get(id);
    // The one change that a message can undergo is to become a tombstone.
    const entry: Entry =
      known?.senderId === senderId
        ? known
        : {
            id,
            senderId,
            mediaId,
            sentAt,
            content: openMessage(key, message),
            status: 'sent',
          };
    read.set(id, entry);
    return entry;
  };
}

/** Changes show with the next frame, so that a message has left before the list is redrawn for it. */
const useOutgoing = ({ outgoing }: Outbox) =>
  useSyncExternalStore(
    useCallback(
      redraw => outgoing.subscribe(() => requestAnimationFrame(redraw)),
      [outgoing],
    ),
    outgoing.get,
  );

/** A conversation's messages, after those of one's own that are still on their way. */
export function useThread(conversationId: string): LiveThread {
  const inCall = !!sessionOfChat(conversationId);
  const stored = useListOf(
    useMemo(() => threadSource(conversationId), [conversationId]),
    {
      pageSize: THREAD_PAGE,
      copyName: inCall ? undefined : threadCopyName(conversationId),
    },
  );
  const hasMessages = stored.items.length > 0;
  // Most calls have no chat, and need no key.
  const lock = useKey(conversationId, hasMessages || !inCall);
  const read = useMemo(() => lock.key && createReader(lock.key), [lock.key]);
  const outbox = useMemo(() => outboxOf(conversationId), [conversationId]);
  const outgoing = useOutgoing(outbox);
  const arrived = useMemo(
    () => new Set(stored.items.map(({ id }) => id)),
    [stored.items],
  );

  // Those sent while the thread was closed may by now lie beyond its first page.
  useEffect(() => outbox.drop(({ status }) => status === 'sent'), [outbox]);
  useEffect(
    () => outbox.drop(({ id }) => arrived.has(id)),
    [outbox, outgoing, arrived],
  );

  const delivered = useMemo(
    () => (read ? stored.items.map(read) : []),
    [read, stored.items],
  );
  const items = useMemo(
    () => [
      ...outgoing.filter(({ id }) => !arrived.has(id)).reverse(),
      ...delivered,
    ],
    [outgoing, arrived, delivered],
  );

  return {
    ...stored,
    conversationId,
    myId: currentUid(),
    outbox,
    delivered,
    items,
    loading: stored.loading || (hasMessages && !read),
    error: stored.error ?? (hasMessages ? lock.error : undefined),
    retry: stored.error ? stored.retry : lock.retry,
    loadMore: () => read && stored.loadMore(),
  };
}
