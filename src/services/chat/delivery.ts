import {
  serverTimestamp,
  type FieldValue,
  type Transaction,
} from 'firebase/firestore';
import { sealMessage } from '../../../core/chat/cipher';
import {
  sessionOfChat,
  type Content,
  type Message,
} from '../../../core/chat/model';
import type { WithId } from '../../../core/fields';
import { messagesPath } from '../../../core/chat/queries';
import { deferred } from '../../../core/serial';
import { docAt, writeNow } from '../documents';
import { perUser } from '../perUser';
import { afterBurst } from './afterBurst';
import { askChat } from './api';
import { keyFor } from './keys';

type Parcel = WithId<Omit<Message, 'body' | 'sentAt'>> & { content: Content };

type Work = (transaction: Transaction) => Promise<void>;

const announce = afterBurst(
  conversationId => askChat('announce', { conversationId }),
  error => console.warn('The preview waits for the next sweep.', error),
);

function openTransaction() {
  const given = deferred<Work>();
  const done = writeNow(async transaction =>
    (await given.promise)(transaction),
  );
  return (work: Work) => {
    given.resolve(work);
    return done;
  };
}

// The library starts a transaction on a timer, which waits for the screen to be redrawn.
// So the next one is kept open, which costs the server nothing until it reads or writes.
const mySpare = perUser(() => ({ run: openTransaction() }));

/** Opens the transaction that the first message will use. */
export function prepareDelivery() {
  mySpare();
}

function transact(work: Work) {
  const spare = mySpare();
  const done = spare.run(work);
  spare.run = openTransaction();
  return done;
}

/** Stores a message, unless an earlier attempt did. */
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
  await transact(async transaction => {
    if (!isRetry || !(await transaction.get(ref)).exists()) {
      transaction.set(ref, message);
    }
  });
  if (isListed) {
    announce(conversationId);
  }
}
