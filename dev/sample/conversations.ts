import { randomUUID } from 'node:crypto';
import { Timestamp } from 'firebase-admin/firestore';
import {
  conversationRef,
  directId,
  keyRef,
  newConversation,
} from '../../backend/chat/conversations';
import { newStoredKey, unwrapKey } from '../../backend/chat/wrapping';
import { sealMessage } from '../../core/chat/cipher';
import { callChatId, type Content } from '../../core/chat/model';
import { messagesPath } from '../../core/chat/queries';
import { LOCAL_CHAT_SECRET } from '../functions/chatSecret';
import { admin } from '../stack/admin';

const BATCH = 500;

type Person = { id: string };

interface Line extends Content {
  from: Person;
  minutesAgo?: number;
  mediaId?: string;
}

interface Details {
  /** Makes it a group. */
  title?: string;
  /** Makes it that call's chat. */
  sessionId?: string;
  /** Oldest first. */
  lines?: Line[];
}

/** Stores a conversation with its key and its encrypted messages, and gives its id. */
export async function addConversation(
  orgId: string,
  members: Person[],
  { title = '', sessionId, lines = [] }: Details = {},
) {
  const { db } = admin();
  const memberIds = members.map(({ id }) => id);
  const ownId = title ? randomUUID() : directId(memberIds);
  const conversationId = sessionId ? callChatId(sessionId) : ownId;
  const stored = newStoredKey(LOCAL_CHAT_SECRET, conversationId);
  const key = unwrapKey(LOCAL_CHAT_SECRET, conversationId, stored);
  const start = Date.now() - lines.length;

  const messages = lines.map(
    ({ from, minutesAgo = 5, mediaId = null, ...content }, index) => {
      const address = { id: randomUUID(), conversationId, senderId: from.id };
      return {
        ...address,
        body: sealMessage(key, address, content),
        mediaId,
        sentAt: Timestamp.fromMillis(start - minutesAgo * 60_000 + index),
      };
    },
  );
  const last = messages.at(-1);
  const conversation = newConversation(
    sessionId
      ? { orgId, kind: 'call', sessionId }
      : {
          orgId,
          kind: title ? 'group' : 'direct',
          title,
          memberIds,
          ...(last && { last, updatedAt: last.sentAt }),
        },
  );

  await keyRef(conversationId).set(stored);
  while (messages.length > 0) {
    const batch = db.batch();
    for (const { id, ...message } of messages.splice(0, BATCH)) {
      batch.set(db.doc(`${messagesPath(conversationId)}/${id}`), message);
    }
    await batch.commit();
  }
  await conversationRef(conversationId).set(conversation);
  return conversationId;
}
