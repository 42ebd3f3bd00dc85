import { toByteArray } from 'base64-js';
import type { ReplyOf } from '../../../core/api';
import type { ChatApi } from '../../../core/chat/api';
import { KEYS_AT_ONCE } from '../../../core/chat/limits';
import { NOT_IN_CONVERSATION } from '../../../core/chat/model';
import { createSerialQueue, pause } from '../../../core/serial';
import { Problem } from '../../utils/errors';
import { currentUid } from '../account/session';
import { device } from '../environment';
import { perUser } from '../perUser';
import { askChat } from './api';

interface Ring {
  held: Map<string, Uint8Array>;
  wanted: Map<string, Promise<Uint8Array>>;
  inTurn: ReturnType<typeof createSerialQueue>;
  /** The request that has not left yet. */
  batch?: { ids: string[]; reply: Promise<ReplyOf<ChatApi['keys']>> };
}

const myRing = perUser<Ring>(() => ({
  held: new Map(),
  wanted: new Map(),
  inTurn: createSerialQueue(),
}));

const storedName = (conversationId: string) =>
  `${currentUid()}.${conversationId}`;

// The store only saves asking the server, so chat carries on without it.
const warn = (error: unknown) =>
  console.warn('The key store is not available.', error);

/** Keys wanted at about the same time, as by a list's rows, travel in one request. */
async function askForKey(ring: Ring, conversationId: string) {
  if (!ring.batch || ring.batch.ids.length === KEYS_AT_ONCE) {
    const ids: string[] = [];
    const reply = ring.inTurn(async () => {
      await pause(0);
      if (ring.batch?.ids === ids) {
        ring.batch = undefined;
      }
      return askChat('keys', { conversationIds: ids });
    });
    ring.batch = { ids, reply };
  }
  ring.batch.ids.push(conversationId);
  return (await ring.batch.reply)[conversationId];
}

async function loadKey(ring: Ring, conversationId: string) {
  const { keyStore } = device();
  const name = storedName(conversationId);
  const stored = await keyStore.read(name).catch(warn);
  const encoded = stored || (await askForKey(ring, conversationId));
  // A key that arrives after a sign-out must not be stored.
  if (!encoded || ring !== myRing()) {
    throw new Problem(NOT_IN_CONVERSATION);
  }
  if (!stored) {
    keyStore.write(name, encoded).catch(warn);
  }
  const key = toByteArray(encoded);
  ring.held.set(conversationId, key);
  return key;
}

export const heldKey = (conversationId: string) =>
  myRing().held.get(conversationId);

/** From memory, else from the device's key store, else from the server. */
export async function keyFor(conversationId: string) {
  const ring = myRing();
  const known =
    ring.held.get(conversationId) ?? ring.wanted.get(conversationId);
  if (known) {
    return known;
  }
  const loading = loadKey(ring, conversationId).finally(() =>
    ring.wanted.delete(conversationId),
  );
  ring.wanted.set(conversationId, loading);
  return loading;
}

export function forgetKey(conversationId: string) {
  myRing().held.delete(conversationId);
  device().keyStore.remove(storedName(conversationId)).catch(warn);
}
