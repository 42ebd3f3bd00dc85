import {
  FieldValue,
  type QueryDocumentSnapshot,
} from 'firebase-admin/firestore';
import type { Message } from '../../core/chat/model';
import { queries } from '../../core/chat/queries';
import { db, pagesOf } from '../shared/firestore';
import {
  conversationIn,
  conversationRef,
  readMarksRef,
  removeMember,
} from './conversations';

const TOMBSTONE: Partial<Message> = { senderId: null, body: '', mediaId: null };

/** Messages and previews change together, so a crash cannot leave a preview behind. */
const bury = (uid: string, messages: QueryDocumentSnapshot[]) =>
  db().runTransaction(async transaction => {
    const ids = new Set<string>(
      messages.map(message => message.get('conversationId')),
    );
    const parents = await transaction.getAll(...[...ids].map(conversationRef));
    messages.forEach(({ ref }) => transaction.update(ref, TOMBSTONE));
    for (const parent of parents.filter(({ exists }) => exists)) {
      const last = conversationIn(parent)?.last;
      transaction.update(parent.ref, {
        erasedAt: FieldValue.serverTimestamp(),
        ...(last?.senderId === uid && { last: { ...last, ...TOMBSTONE } }),
      });
    }
  });

/**
 * Turns all of a user's messages into tombstones, and takes the user out of every
 * conversation. Running it again finishes whatever an earlier run left.
 */
export async function eraseFromChat(uid: string) {
  for await (const messages of pagesOf(queries.messagesBy(uid))) {
    await bury(uid, messages);
  }
  await readMarksRef(uid).delete();
  for await (const conversations of pagesOf(queries.conversationsOf(uid))) {
    await Promise.all(conversations.map(({ id }) => removeMember(id, uid)));
  }
}
