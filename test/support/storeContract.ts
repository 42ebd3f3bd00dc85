// What the functions need of a blob store. It runs under Jest and under Playwright.
import { randomBytes, randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { SECRET_HEADER, type BlobStore } from '../../backend/media/blobs';
import { fetchWith, putWith } from './media';
import { until } from './until';

const MINUTE = 60_000;
const BYTES = randomBytes(300_000);
const FILE = { mime: 'application/octet-stream', sizeBytes: BYTES.length };

const newFolder = () => `contract/${randomUUID()}/`;
const bodyOf = async (response: Response) =>
  Buffer.from(await response.arrayBuffer());

async function statusOf(request: Promise<Response>) {
  const response = await request;
  await response.arrayBuffer();
  return response.status;
}

export function storeContract(test, expect, store: () => BlobStore) {
  const holds = async (key: string) =>
    BYTES.equals(await buffer(await store().read(key)));

  async function storedFile(folder = newFolder(), name = 'file') {
    await store().write(folder + name, BYTES, 'video/mp4');
    return folder + name;
  }

  test('keeps bytes and streams, and copies outlive their original', async () => {
    const [first, second] = [newFolder(), newFolder()];
    await store().write(
      `${second}streamed`,
      { ...FILE, stream: Readable.from(BYTES) },
      'image/jpeg',
    );
    await store().copy(await storedFile(first), `${second}copy`);
    await store().removeFolder(first);

    expect(await holds(`${second}streamed`)).toBe(true);
    expect(await holds(`${second}copy`)).toBe(true);
    await expect(store().read(`${first}file`)).rejects.toThrow();
  });

  test('keeps nothing of a stream that fails', async () => {
    const folder = newFolder();
    async function* failing() {
      yield BYTES.subarray(0, 100_000);
      throw new Error('The source broke.');
    }
    await expect(
      store().write(
        `${folder}file`,
        { ...FILE, stream: Readable.from(failing()) },
        FILE.mime,
      ),
    ).rejects.toThrow();
    expect(await store().list(folder)).toEqual([]);
  });

  test('lists and removes a folder, and not one whose name starts alike', async () => {
    const folder = newFolder();
    const keys = [
      await storedFile(folder, 'a/deep'),
      await storedFile(folder, 'b'),
    ];
    const neighbour = await storedFile(folder.replace(/\/$/, '2/'));
    expect(await store().list(folder)).toEqual(
      keys.map(key => ({ key, sizeBytes: BYTES.length })),
    );

    await store().removeFolder(folder);
    await store().removeFolder(folder);
    expect(await store().list(folder)).toEqual([]);
    expect(await holds(neighbour)).toBe(true);
  });

  test('a grant reads a file, whole or in part, and no cache may keep it', async () => {
    const grant = await store().grantRead(await storedFile(), MINUTE);
    const whole = await fetchWith(grant);
    expect(whole.headers.get('content-type')).toBe('video/mp4');
    expect(whole.headers.get('cache-control')).toBe('no-store');
    expect(BYTES.equals(await bodyOf(whole))).toBe(true);

    const part = await fetchWith(grant, { range: 'bytes=100-119' });
    expect(part.status).toBe(206);
    expect(part.headers.get('content-range')).toBe('bytes 100-119/300000');
    expect(await bodyOf(part)).toEqual(BYTES.subarray(100, 120));
  });

  test('refuses a URL that is copied or altered', async () => {
    const folder = newFolder();
    const grant = await store().grantRead(await storedFile(folder), MINUTE);
    const other = await store().grantRead(
      await storedFile(folder, 'other'),
      MINUTE,
    );
    const altered = (from: RegExp, to: string) =>
      fetchWith({ ...grant, url: grant.url.replace(from, to) });

    expect(grant.url).not.toContain(grant.headers[SECRET_HEADER]);
    expect(await statusOf(fetchWith(grant))).toBe(200);
    expect(await statusOf(fetch(grant.url))).toBe(403);
    expect(await statusOf(fetchWith(grant, other.headers))).toBe(403);
    expect(await statusOf(altered(/\/file\?/, '/other?'))).toBe(403);
    expect(await statusOf(altered(/expires=/i, '$&9'))).toBe(403);
    expect(await statusOf(altered(/\?.*/, ''))).toBe(403);
    expect(await statusOf(putWith(grant, BYTES.subarray(0, 9)))).toBe(403);
  });

  test('refuses a grant once it has expired', async () => {
    const grant = await store().grantRead(await storedFile(), 1000);
    await until(async () => (await statusOf(fetchWith(grant))) === 403);
    expect(Date.now()).toBeGreaterThanOrEqual(grant.expiresAt);
  });

  test('a grant stores one file, of the agreed size and type', async () => {
    const folder = newFolder();
    const bytes = BYTES.subarray(0, 1000);
    const grant = await store().grantWrite(
      `${folder}file`,
      { ...FILE, sizeBytes: 1000 },
      MINUTE,
    );

    expect(await statusOf(putWith(grant, BYTES.subarray(0, 1001)))).toBe(403);
    expect(
      await statusOf(putWith(grant, bytes, { 'content-type': 'text/html' })),
    ).toBe(403);
    expect(
      await statusOf(putWith(grant, bytes, { [SECRET_HEADER]: 'guess' })),
    ).toBe(403);
    expect(await store().list(folder)).toEqual([]);

    expect(await statusOf(putWith(grant, bytes))).toBe(200);
    expect(await statusOf(putWith(grant, BYTES.subarray(1000, 2000)))).toBe(
      412,
    );
    expect(await statusOf(fetchWith(grant))).toBe(403);
    expect(await buffer(await store().read(`${folder}file`))).toEqual(bytes);
  });
}
