// Each recent conversation's newest messages, copied ahead so that it opens offline.
import {
  getCountFromServer,
  getDocsFromServer,
  limit,
} from 'firebase/firestore';
import { THREAD_PAGE } from '../../../core/chat/limits';
import type { Message } from '../../../core/chat/model';
import { queries } from '../../../core/chat/queries';
import type { WithId } from '../../../core/fields';
import type { Chat } from '../../types/chat';
import { currentUid } from '../account/session';
import { readCopy, saveCopy } from '../copies';
import { buildQuery, dataOf } from '../documents';
import { perUser } from '../perUser';

/** A badge shows any more as "99+". */
const COUNT_MAX = 100;

export const threadCopyName = (conversationId: string) =>
  `chat/${conversationId}/thread`;

/** Does the work once for each version of a conversation, and again after a failure. */
function oncePerVersion<Rest extends unknown[], T>(
  work: (chat: Chat, ...rest: Rest) => Promise<T>,
) {
  const myResults = perUser(
    () => new Map<string, { version: string; result: Promise<T> }>(),
  );
  return (chat: Chat, ...rest: Rest) => {
    const results = myResults();
    const version = [chat.last?.id, chat.erasedAt, ...rest].join();
    const known = results.get(chat.id);
    if (known?.version === version) {
      return known.result;
    }
    const result = work(chat, ...rest);
    results.set(chat.id, { version, result });
    result.catch(() => results.delete(chat.id));
    return result;
  };
}

/** Drops a copy that was made before some of its messages became tombstones. */
export const dropStaleCopy = oncePerVersion(async ({ id, erasedAt }) => {
  const name = `chat/${id}/erasedAt`;
  const isStale = !!erasedAt && erasedAt !== (await readCopy(name));
  if (isStale) {
    saveCopy(threadCopyName(id), null);
    saveCopy(name, erasedAt);
  }
  return isStale;
});

/** Reads only what the copy lacks, and gives the newest page. */
export const catchUp = oncePerVersion(async chat => {
  const name = threadCopyName(chat.id);
  const kept = (await dropStaleCopy(chat))
    ? []
    : ((await readCopy<WithId<Message>[]>(name)) ?? []);
  if (!chat.last || kept.some(({ id }) => id === chat.last?.id)) {
    return kept;
  }
  const { docs } = await getDocsFromServer(
    buildQuery(
      queries.thread(chat.id, kept[0] && new Date(kept[0].sentAt)),
      limit(THREAD_PAGE),
    ),
  );
  const page = [
    ...docs.map(dataOf<Message>),
    ...kept.filter(({ id }) => !docs.some(fresh => fresh.id === id)),
  ].slice(0, THREAD_PAGE);
  saveCopy(name, page);
  return page;
});

/** Of a list with the newest first. Whoever writes has read what came before. */
export function countUnreadIn(
  messages: Pick<Message, 'senderId' | 'sentAt'>[],
  readUpTo: number,
) {
  const firstRead = messages.findIndex(
    ({ senderId, sentAt }) => senderId === currentUid() || sentAt <= readUpTo,
  );
  return firstRead < 0 ? messages.length : firstRead;
}

export const countUnread = oncePerVersion(async (chat, readUpTo: number) => {
  const count = countUnreadIn(await catchUp(chat), readUpTo);
  if (count < THREAD_PAGE) {
    return count;
  }
  const all = await getCountFromServer(
    buildQuery(
      queries.thread(chat.id, new Date(readUpTo + 1)),
      limit(COUNT_MAX),
    ),
  );
  return all.data().count;
});
