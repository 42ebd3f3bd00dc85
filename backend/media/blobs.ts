import { randomBytes } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import type { Grant } from '../../core/media/model';

export interface StoredBlob {
  key: string;
  sizeBytes: number;
}

export interface SizedStream {
  stream: Readable;
  sizeBytes: number;
}

/** Where files are kept. Keys are paths, and a folder is a key's start that ends in a slash. */
export interface BlobStore {
  /** Lets a client store one file of exactly this size and type, once. */
  grantWrite(
    key: string,
    file: { mime: string; sizeBytes: number },
    lifetimeMs: number,
  ): Promise<Grant>;
  /** Lets a client read a file, whole or in ranges. */
  grantRead(key: string, lifetimeMs: number): Promise<Grant>;
  write(
    key: string,
    content: Uint8Array | SizedStream,
    mime: string,
  ): Promise<void>;
  /** Fails if there is no such file. */
  read(key: string): Promise<Readable>;
  copy(from: string, to: string): Promise<void>;
  /** Everything under a folder, in the order of the keys. */
  list(folder: string): Promise<StoredBlob[]>;
  /** An empty folder is no failure. */
  removeFolder(folder: string): Promise<void>;
}

/** Signed into every grant but absent from its URL, so that a copied URL is refused. */
export const SECRET_HEADER = 'x-grant-secret';
export const newGrantSecret = () => randomBytes(16).toString('base64url');

export const streamOfFile = async (path: string): Promise<SizedStream> => ({
  sizeBytes: (await stat(path)).size,
  stream: createReadStream(path),
});

export const download = async (blobs: BlobStore, key: string, path: string) =>
  pipeline(await blobs.read(key), createWriteStream(path));
