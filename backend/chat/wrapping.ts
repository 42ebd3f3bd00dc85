import { hkdfSync, randomBytes } from 'node:crypto';
import * as z from 'zod';
import { KEY_BYTES, seal, unseal } from '../../core/chat/cipher';
import { readSettings } from '../../core/settings';

/** conversationKeys/{conversationId}, which no client can read. */
export interface StoredKey {
  wrapped: string;
}

export const readChatSecret = (source: Record<string, unknown>) =>
  readSettings(
    {
      CHAT_SECRET: z
        .string()
        .trim()
        .min(32, 'must have at least 32 characters'),
    },
    source,
  ).CHAT_SECRET;

const masterKey = (secret: string) =>
  new Uint8Array(hkdfSync('sha256', secret, '', 'chat keys', KEY_BYTES));

export const newStoredKey = (
  secret: string,
  conversationId: string,
): StoredKey => ({
  wrapped: seal(
    masterKey(secret),
    ['key', conversationId],
    randomBytes(KEY_BYTES),
  ),
});

export function unwrapKey(
  secret: string,
  conversationId: string,
  { wrapped }: StoredKey,
) {
  const key = unseal(masterKey(secret), ['key', conversationId], wrapped);
  if (!key) {
    throw new Error(
      `CHAT_SECRET does not open the key of conversation ${conversationId}.`,
    );
  }
  return key;
}
