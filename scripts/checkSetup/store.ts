import { randomUUID } from 'node:crypto';
import type { BlobStore } from '../../backend/media/blobs';
import type { Grant } from '../../core/media/model';

const GRANT_MS = 60_000;
const TIMEOUT_MS = 10_000;
const CONTENT = 'Overshoulder';

async function ask(url: string, request: RequestInit = {}) {
  const response = await fetch(url, {
    ...request,
    redirect: 'error',
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  return {
    ok: response.ok,
    status: response.status,
    headers: response.headers,
    text: await response.text(),
  };
}

/** Whether a page at `origin` may send this request. */
async function browsersMay(
  origin: string,
  method: string,
  { url, headers }: Pick<Grant, 'url' | 'headers'>,
) {
  const names = Object.keys(headers).sort();
  const answer = await ask(url, {
    method: 'OPTIONS',
    headers: {
      origin,
      'access-control-request-method': method,
      'access-control-request-headers': names.join(),
    },
  });
  const allows = (what: string, value: string) =>
    (answer.headers.get(`access-control-allow-${what}`) ?? '')
      .toLowerCase()
      .split(/\s*,\s*/)
      .some(entry => entry === '*' || entry === value.toLowerCase());
  return (
    answer.ok &&
    allows('origin', origin) &&
    allows('methods', method) &&
    names.every(name => allows('headers', name))
  );
}

export async function checkStore(store: BlobStore, appUrl: string) {
  const folder = `checks/${randomUUID()}/`;
  const key = `${folder}file`;
  const write = await store.grantWrite(
    key,
    { mime: 'text/plain', sizeBytes: CONTENT.length },
    GRANT_MS,
  );
  const put = (body: string) =>
    ask(write.url, { method: 'PUT', headers: write.headers, body });

  const oversized = await put(CONTENT.repeat(2));
  const first = oversized.ok ? oversized : await put(CONTENT);
  if (!first.ok) {
    throw new Error(
      `An upload was refused with status ${first.status}. Check the bucket, the region and the keys.`,
    );
  }

  try {
    const { url, headers } = await store.grantRead(key, GRANT_MS);
    const part = { url, headers: { ...headers, range: 'bytes=0-3' } };
    const { origin } = new URL(appUrl);
    const piece = await ask(url, { headers: { ...part.headers, origin } });
    const problems = [
      oversized.ok && 'It takes a larger file than was granted.',
      (await put(CONTENT)).ok &&
        'It lets a grant overwrite a file: it must honour If-None-Match.',
      piece.text !== CONTENT.slice(0, 4) &&
        'It does not serve part of a file, so videos cannot seek.',
      (await ask(url)).ok &&
        'It serves a copied URL without its secret header.',
      (await ask(url.split('?')[0])).ok && 'The bucket is public.',
      !(
        (await browsersMay(origin, 'PUT', write)) &&
        (await browsersMay(origin, 'GET', part))
      ) &&
        `Its CORS rules must allow GET and PUT from ${origin}, with any header.`,
      !/\*|content-range/i.test(
        piece.headers.get('access-control-expose-headers') ?? '',
      ) && 'Its CORS rules must expose Accept-Ranges and Content-Range.',
    ].filter(Boolean);
    if (problems.length > 0) {
      throw new Error(problems.join(' '));
    }
  } finally {
    await store.removeFolder(folder);
  }
  return 'it takes uploads, serves them to browsers and refuses a copied URL';
}
