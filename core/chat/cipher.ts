import { xchacha20poly1305 } from '@noble/ciphers/chacha.js';
import { concatBytes, managedNonce } from '@noble/ciphers/utils.js';
import { fromByteArray, toByteArray } from 'base64-js';
import { strFromU8, strToU8 } from 'fflate';
import type * as z from 'zod';
import type { WithId } from '../fields';
import { parseJson } from '../json';
import { contentSchema, type Content, type Message } from './model';

export const KEY_BYTES = 32;
const FORMAT = 1;

/** Names where a ciphertext belongs. It opens nowhere else. */
type Place = (string | null)[];

const cipherAt = (key: Uint8Array, place: Place) =>
  managedNonce(xchacha20poly1305)(key, strToU8(JSON.stringify(place)));

/** Base64 of the format's number, a random nonce, the ciphertext and its tag. */
export const seal = (key: Uint8Array, place: Place, bytes: Uint8Array) =>
  fromByteArray(
    concatBytes(Uint8Array.of(FORMAT), cipherAt(key, place).encrypt(bytes)),
  );

/** Gives null for anything that was altered, moved or sealed with another key. */
export function unseal(key: Uint8Array, place: Place, sealed: string) {
  try {
    const bytes = toByteArray(sealed);
    return bytes[0] === FORMAT
      ? cipherAt(key, place).decrypt(bytes.slice(1))
      : null;
  } catch {
    return null;
  }
}

export const sealJson = (key: Uint8Array, place: Place, value: unknown) =>
  seal(key, place, strToU8(JSON.stringify(value)));

export function unsealJson<T>(
  key: Uint8Array,
  place: Place,
  sealed: string,
  schema: z.ZodType<T>,
) {
  const bytes = unseal(key, place, sealed);
  return bytes && parseJson(schema, strFromU8(bytes));
}

type Address = WithId<Pick<Message, 'conversationId' | 'senderId'>>;

const placeOf = ({ conversationId, id, senderId }: Address) => [
  'message',
  conversationId,
  id,
  senderId,
];

export const sealMessage = (
  key: Uint8Array,
  address: Address,
  content: Content,
) => sealJson(key, placeOf(address), content);

export const openMessage = (
  key: Uint8Array,
  message: Address & Pick<Message, 'body'>,
) => unsealJson(key, placeOf(message), message.body, contentSchema);
