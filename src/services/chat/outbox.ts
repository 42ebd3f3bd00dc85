import { v4 as uuid } from 'uuid';
import * as z from 'zod';
import { sealJson, unsealJson } from '../../../core/chat/cipher';
import { contentSchema, type Content } from '../../../core/chat/model';
import { createWatchable } from '../../../core/emitter';
import { createSerialQueue } from '../../../core/serial';
import type { Entry } from '../../types/chat';
import { isUnreachable } from '../../utils/errors';
import { currentUid } from '../account/session';
import { readCopy, saveCopy } from '../copies';
import { notifyError } from '../notices';
import { perUser } from '../perUser';
import { deliver, prepareDelivery } from './delivery';
import { keyFor } from './keys';

const TYPING_PAUSE_MS = 300;

type Outgoing = Entry & { content: Content };

const unsentSchema = z.object({
  draft: z.string(),
  outgoing: z.array(
    z.object({
      id: z.string(),
      content: contentSchema,
      mediaId: z.string().nullable(),
      sentAt: z.number(),
    }),
  ),
});

const copyName = (conversationId: string) => `chat/${conversationId}/unsent`;

const warn = (error: unknown) =>
  console.warn('What is unsent is kept in memory only.', error);

/** One conversation's draft and unsent messages. They outlast a restart, encrypted. */
function createOutbox(conversationId: string) {
  const senderId = currentUid();
  const place = ['unsent', conversationId, senderId];
  const draft = createWatchable('');
  const outgoing = createWatchable<Outgoing[]>([]);
  const sendInTurn = createSerialQueue();
  const storeInTurn = createSerialQueue();
  let restored = false;
  let typingTimer: ReturnType<typeof setTimeout> | undefined;

  async function restore() {
    const sealed =
      !restored && (await readCopy<string>(copyName(conversationId)));
    const kept =
      sealed &&
      unsealJson(await keyFor(conversationId), place, sealed, unsentSchema);
    restored = true;
    if (kept) {
      draft.set(kept.draft + draft.get());
      outgoing.set([
        ...kept.outgoing.map((entry): Outgoing => ({
          ...entry,
          senderId,
          status: 'failed',
        })),
        ...outgoing.get(),
      ]);
    }
  }

  function store() {
    clearTimeout(typingTimer);
    storeInTurn(async () => {
      if (currentUid() === senderId) {
        await restore();
        const key = await keyFor(conversationId);
        const unsent = {
          draft: draft.get(),
          outgoing: outgoing.get().filter(({ status }) => status !== 'sent'),
        };
        saveCopy(copyName(conversationId), sealJson(key, place, unsent));
      }
    }).catch(warn);
  }

  function drop(isDone: (entry: Entry) => boolean) {
    if (outgoing.get().some(isDone)) {
      outgoing.set(outgoing.get().filter(entry => !isDone(entry)));
      store();
    }
  }

  function mark(id: string, status: Entry['status']) {
    // The thread often hears of a message before its sender is answered.
    if (!outgoing.get().some(entry => entry.id === id)) {
      return;
    }
    outgoing.set(
      outgoing
        .get()
        .map(entry => (entry.id === id ? { ...entry, status } : entry)),
    );
    store();
  }

  /** Says whether the message is now stored. */
  async function attempt({ id, content, mediaId }: Outgoing, isRetry = false) {
    try {
      const parcel = { id, conversationId, senderId, content, mediaId };
      await sendInTurn(() => deliver(parcel, isRetry));
      mark(id, 'sent');
      return true;
    } catch (error) {
      mark(id, 'failed');
      if (!isUnreachable(error)) {
        notifyError(error);
      }
      return false;
    }
  }

  const failed = (id: string) =>
    outgoing.get().find(entry => entry.id === id && entry.status === 'failed');

  storeInTurn(restore).catch(warn);

  return {
    draft,
    outgoing,
    drop,
    type(text: string) {
      draft.set(text);
      prepareDelivery();
      clearTimeout(typingTimer);
      typingTimer = setTimeout(store, TYPING_PAUSE_MS);
    },
    send(content: Content, mediaId: string | null = null) {
      const entry: Outgoing = {
        id: uuid(),
        senderId,
        content,
        mediaId,
        sentAt: Date.now(),
        status: 'sending',
      };
      outgoing.set([...outgoing.get(), entry]);
      store();
      return attempt(entry);
    },
    async retry(id: string) {
      const entry = failed(id);
      if (!entry) {
        return false;
      }
      mark(id, 'sending');
      return attempt(entry, true);
    },
    /** Gives up on a failed message. Its text returns to the draft. */
    takeBack(id: string) {
      const entry = failed(id);
      draft.set([draft.get(), entry?.content.text].filter(Boolean).join('\n'));
      drop(each => each === entry);
    },
  };
}
export type Outbox = ReturnType<typeof createOutbox>;

const myOutboxes = perUser(() => new Map<string, Outbox>());

export function outboxOf(conversationId: string) {
  const outboxes = myOutboxes();
  const outbox = outboxes.get(conversationId) ?? createOutbox(conversationId);
  outboxes.set(conversationId, outbox);
  return outbox;
}

/** In the conversations that were opened since the app started. */
export const countUnsentMessages = () =>
  [...myOutboxes().values()]
    .flatMap(({ outgoing }) => outgoing.get())
    .filter(({ status }) => status !== 'sent').length;

export function forgetOutbox(conversationId: string) {
  myOutboxes().delete(conversationId);
  saveCopy(copyName(conversationId), null);
}
