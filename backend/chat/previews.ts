import type { ChatApi } from '../../core/chat/api';
import { sessionOfChat } from '../../core/chat/model';
import { queries } from '../../core/chat/queries';
import type { Handlers } from '../shared/domain';
import { buildQuery, db, pagesOf } from '../shared/firestore';
import { conversationRef, requireAmong } from './conversations';

/** Covers two sweeps that did not run. */
const LOOK_BACK_MS = 3 * 60_000;

/** Goes by what is stored, so it may run twice and in any order. */
const refreshPreview = (conversationId: string) =>
  db().runTransaction(async transaction => {
    const [conversation, { docs }] = await Promise.all([
      transaction.get(conversationRef(conversationId)),
      transaction.get(buildQuery(queries.thread(conversationId)).limit(1)),
    ]);
    const [newest] = docs;
    if (
      conversation.exists &&
      newest &&
      conversation.get('last.id') !== newest.id
    ) {
      transaction.update(conversation.ref, {
        last: { ...newest.data(), id: newest.id },
        updatedAt: newest.get('sentAt'),
      });
    }
  });

export const previewHandlers = {
  async announce({ conversationId }, caller) {
    const member = await caller.member();
    requireAmong(await conversationRef(conversationId).get(), member);
    await refreshPreview(conversationId);
  },
} satisfies Partial<Handlers<ChatApi>>;

/** Announces the messages whose senders were cut off before they could. */
export async function sweepPreviews() {
  const since = new Date(Date.now() - LOOK_BACK_MS);
  for await (const page of pagesOf(queries.sentSince(since))) {
    const ids = new Set<string>(page.map(each => each.get('conversationId')));
    await Promise.all(
      [...ids].filter(id => !sessionOfChat(id)).map(refreshPreview),
    );
  }
}
