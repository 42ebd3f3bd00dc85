import {
  runTransaction,
  serverTimestamp,
  type FieldValue,
} from 'firebase/firestore';
import { sealMessage } from '../../../core/chat/cipher';
import {
  sessionOfChat,
  type Content,
  type Message,
} from '../../../core/chat/model';
import type { WithId } from '../../../core/fields';
import { messagesPath } from '../../../core/chat/queries';
import { createSerialQueue, pause } from '../../../core/serial';
import { db, docAt } from '../documents';
import { perUser } from '../perUser';
import { askChat } from './api';
import { keyFor } from './keys';

const ANNOUNCE_AFTER_MS = 200;

type Parcel = WithId<Omit<Message, 'body' | 'sentAt'>> & { content: Content };

const myAnnouncements = perUser(() => ({
  waiting: new Set<string>(),
  inTurn: createSerialQueue(),
}));

/** One request covers all the messages that were sent while it waited. */
function announce(conversationId: string) {
  const { waiting, inTurn } = myAnnouncements();
  if (!waiting.has(conversationId)) {
    waiting.add(conversationId);
    inTurn(async () => {
      await pause(ANNOUNCE_AFTER_MS);
      waiting.delete(conversationId);
      return askChat('announce', { conversationId });
    }).catch(error =>
      console.warn('The preview waits for the next sweep.', error),
    );
  }
}

/**
 * Stores a message, unless an earlier attempt did.
 * A transaction fails when offline, where a plain write would wait and go out later.
 */
export async function deliver(
  { id, content, ...fields }: Parcel,
  isRetry: boolean,
) {
  const { conversationId, mediaId } = fields;
  const isListed = !sessionOfChat(conversationId);
  const key = await keyFor(conversationId);
  // A session's files are the organisation's already.
  if (mediaId && isListed && !content.file?.sessionId) {
    await askChat('attach', { conversationId, mediaId });
  }
  const ref = docAt(`${messagesPath(conversationId)}/${id}`);
  const message: Message<FieldValue> = {
    ...fields,
    body: sealMessage(key, { ...fields, id }, content),
    sentAt: serverTimestamp(),
  };
  await runTransaction(
    db(),
    async transaction => {
      if (!isRetry || !(await transaction.get(ref)).exists()) {
        transaction.set(ref, message);
      }
    },
    { maxAttempts: 1 },
  );
  if (isListed) {
    announce(conversationId);
  }
}
