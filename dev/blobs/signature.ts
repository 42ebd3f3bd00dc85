import { createHmac, randomBytes } from 'node:crypto';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import type { Stack } from '../stack/stack';

/** What a grant allows. */
export interface Terms {
  method: string;
  key: string;
  expiresAt: number;
  secret: string;
  mime?: string;
  sizeBytes?: number;
}

// The functions sign and the blob server checks, in different processes.
const keyFile = (stack: Stack) => path.join(stack.folder, 'blobs.key');

export function createSigningKey(stack: Stack) {
  mkdirSync(stack.folder, { recursive: true });
  writeFileSync(keyFile(stack), randomBytes(32));
}

export const signatureOf = (
  stack: Stack,
  { method, key, expiresAt, secret, mime, sizeBytes }: Terms,
) =>
  createHmac('sha256', readFileSync(keyFile(stack)))
    .update(JSON.stringify([method, key, expiresAt, secret, mime, sizeBytes]))
    .digest('hex');
