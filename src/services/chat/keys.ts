import { toByteArray } from 'base64-js';
import { batched } from '../../../core/batched';
import { KEYS_AT_ONCE } from '../../../core/chat/limits';
import { NOT_IN_CONVERSATION } from '../../../core/chat/model';
import { Problem } from '../../utils/errors';
import { currentUid } from '../account/session';
import { device } from '../environment';
import { perUser } from '../perUser';
import { askChat } from './api';

const myRing = perUser(() => ({
  held: new Map<string, Uint8Array>(),
  wanted: new Map<string, Promise<Uint8Array>>(),
}));

const storedName = (conversationId: string) =>
  `${currentUid()}.${conversationId}`;

// The store only saves asking the server, so chat carries on without it.
const warn = (error: unknown) =>
  console.warn('The key store is not available.', error);

const askForKey = batched(KEYS_AT_ONCE, async (conversationIds: string[]) => {
  const keys = await askChat('keys', { conversationIds });
  return conversationIds.map(id => keys[id]);
});

async function loadKey(conversationId: string) {
  const ring = myRing();
  const { keyStore } = device();
  const name = storedName(conversationId);
  const stored = await keyStore.read(name).catch(warn);
  const encoded = stored || (await askForKey(conversationId));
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
  const { held, wanted } = myRing();
  const known = held.get(conversationId) ?? wanted.get(conversationId);
  if (known) {
    return known;
  }
  const loading = loadKey(conversationId).finally(() =>
    wanted.delete(conversationId),
  );
  wanted.set(conversationId, loading);
  return loading;
}

export function forgetKey(conversationId: string) {
  myRing().held.delete(conversationId);
  device().keyStore.remove(storedName(conversationId)).catch(warn);
}
