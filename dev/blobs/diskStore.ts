import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import * as fs from 'node:fs/promises';
import path from 'node:path';
import {
  newGrantSecret,
  SECRET_HEADER,
  type BlobStore,
} from '../../backend/media/blobs';
import { originOf } from '../addresses';
import type { Stack } from '../stack/stack';
import { signatureOf, type Terms } from './signature';

const TYPE_ENDING = '.type';

export const pathOf = (stack: Stack, key: string) =>
  path.join(stack.folder, 'blobs', key);

export const typeOf = (stack: Stack, key: string) =>
  fs.readFile(pathOf(stack, key) + TYPE_ENDING, 'utf8');

/** Has `fill` write a draft, so that a file is there whole or not at all. */
export async function storeFile(
  stack: Stack,
  key: string,
  mime: string,
  fill: (draft: string) => Promise<void>,
) {
  const draft = path.join(stack.folder, `draft-${randomUUID()}`);
  const file = pathOf(stack, key);
  try {
    await fill(draft);
    await fs.mkdir(path.dirname(file), { recursive: true });
    await fs.writeFile(file + TYPE_ENDING, mime);
    await fs.rename(draft, file);
  } finally {
    await fs.rm(draft, { force: true });
  }
}

/** Files on this computer's disk, with grants that the stack's blob server honours. */
export function createDiskStore(stack: Stack): BlobStore {
  function grant(
    terms: Omit<Terms, 'expiresAt' | 'secret'>,
    lifetimeMs: number,
    headers: Record<string, string> = {},
  ) {
    const secret = newGrantSecret();
    const expiresAt = Date.now() + lifetimeMs;
    const signature = signatureOf(stack, { ...terms, expiresAt, secret });
    return {
      url: `${originOf(stack, 'blobs')}/${terms.key}?expires=${expiresAt}&signature=${signature}`,
      headers: { ...headers, [SECRET_HEADER]: secret },
      expiresAt,
    };
  }

  const write: BlobStore['write'] = (key, content, mime) =>
    storeFile(stack, key, mime, draft =>
      fs.writeFile(draft, 'stream' in content ? content.stream : content),
    );

  return {
    grantWrite: async (key, file, lifetimeMs) =>
      grant({ method: 'PUT', key, ...file }, lifetimeMs, {
        'content-type': file.mime,
      }),
    grantRead: async (key, lifetimeMs) =>
      grant({ method: 'GET', key }, lifetimeMs),
    write,
    read: async key => (await fs.open(pathOf(stack, key))).createReadStream(),
    copy: async (from, to) =>
      storeFile(stack, to, await typeOf(stack, from), draft =>
        fs.copyFile(pathOf(stack, from), draft),
      ),
    async list(folder) {
      const root = pathOf(stack, folder);
      const names = existsSync(root)
        ? await fs.readdir(root, { recursive: true })
        : [];
      const entries = await Promise.all(
        names
          .filter(name => !name.endsWith(TYPE_ENDING))
          .map(name => folder + name.replaceAll(path.sep, '/'))
          .sort()
          .map(async key => ({ key, info: await fs.stat(pathOf(stack, key)) })),
      );
      return entries
        .filter(({ info }) => info.isFile())
        .map(({ key, info }) => ({ key, sizeBytes: info.size }));
    },
    removeFolder: folder =>
      fs.rm(pathOf(stack, folder), { recursive: true, force: true }),
  };
}
