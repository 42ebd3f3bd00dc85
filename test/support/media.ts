import { randomUUID } from 'node:crypto';
import type { Grant } from '../../core/media/model';
import { createDiskStore } from '../../dev/blobs/diskStore';
import { currentStack } from '../../dev/stack/stack';
import { stored } from './calls';
import type { Client } from './people';
import { until } from './until';

export const blobs = () => createDiskStore(currentStack());

export const fetchWith = ({ url, headers }: Grant, more = {}) =>
  fetch(url, { headers: { ...headers, ...more } });

export const putWith = ({ url, headers }: Grant, body: Uint8Array, more = {}) =>
  fetch(url, { method: 'PUT', body, headers: { ...headers, ...more } });

export const beginUpload = (
  client: Client,
  name: string,
  sizeBytes: number,
  details = {},
) =>
  client.ask('media', 'begin', {
    key: randomUUID(),
    name,
    mime: '',
    sizeBytes,
    source: { origin: 'upload' },
    ...details,
  });

/** Uploads as the app does, and gives the item or the problem. */
export async function upload(
  client: Client,
  name: string,
  bytes: Uint8Array,
  details = {},
) {
  const { id, grant } = await beginUpload(client, name, bytes.length, details);
  if (grant) {
    await putWith(grant, bytes);
    await client.ask('media', 'finish', { id });
  }
  const { problem } = await until(async () => {
    const status = await stored(`uploads/${id}`);
    return ['ready', 'failed'].includes(status.state) && status;
  }, 60_000);
  return { id, problem, item: await stored(`media/${id}`) };
}

export const grantFor = async (
  client: Pick<Client, 'ask'>,
  id: string,
  part = 'original',
): Promise<Grant> =>
  (await client.ask('media', 'grant', { wanted: [{ id, part }] }))[0];

export async function download(client: Client, id: string, part?: string) {
  const response = await fetchWith(await grantFor(client, id, part));
  return Buffer.from(await response.arrayBuffer());
}

/** Every stored file of an item or of its upload. */
export const storedBytesOf = async (id: string) => [
  ...(await blobs().list(`media/${id}/`)),
  ...(await blobs().list(`quarantine/${id}/`)),
];
