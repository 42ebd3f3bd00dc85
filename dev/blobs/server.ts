import { once } from 'node:events';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import {
  createServer,
  STATUS_CODES,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { pipeline } from 'node:stream/promises';
import { SECRET_HEADER } from '../../backend/media/blobs';
import { originOf } from '../addresses';
import { isStopped } from '../stack/outage';
import type { Stack } from '../stack/stack';
import type { StandIn } from '../stack/standIns';
import { pathOf, storeFile, typeOf } from './diskStore';
import { createSigningKey, signatureOf } from './signature';

const COMMON_HEADERS = new Map([
  ['access-control-allow-origin', '*'],
  ['access-control-allow-methods', 'GET, PUT'],
  ['access-control-allow-headers', '*'],
  ['access-control-expose-headers', '*'],
  ['access-control-max-age', '900'],
  ['cache-control', 'no-store'],
]);

function answer(response: ServerResponse, status: number) {
  response
    .writeHead(status, { 'content-type': 'text/plain' })
    .end(STATUS_CODES[status]);
}

/** The key that a request has a current grant for, or null. */
function grantedKey(
  stack: Stack,
  { method = '', url = '', headers }: IncomingMessage,
) {
  const { pathname, searchParams } = new URL(originOf(stack, 'blobs') + url);
  const key = pathname.slice(1);
  const expiresAt = Number(searchParams.get('expires'));
  const signature = signatureOf(stack, {
    method,
    key,
    expiresAt,
    secret: String(headers[SECRET_HEADER]),
    ...(method === 'PUT' && {
      mime: headers['content-type'],
      sizeBytes: Number(headers['content-length']),
    }),
  });
  return signature === searchParams.get('signature') && Date.now() < expiresAt
    ? key
    : null;
}

/** The first and last byte that a Range header asks for. */
function rangeOf(header: string | undefined, size: number) {
  const [, from, to] = /^bytes=(\d*)-(\d*)$/.exec(header ?? '') ?? [];
  if (from) {
    return { start: Number(from), end: Math.min(Number(to || size), size - 1) };
  }
  return to ? { start: Math.max(0, size - Number(to)), end: size - 1 } : null;
}

function failIfStopped(stack: Stack) {
  if (isStopped(stack, 'store')) {
    throw new Error('The store is stopped.');
  }
}

async function* bodyOf(stack: Stack, request: IncomingMessage) {
  for await (const chunk of request) {
    failIfStopped(stack);
    yield chunk;
  }
}

async function handle(
  stack: Stack,
  request: IncomingMessage,
  response: ServerResponse,
) {
  failIfStopped(stack);
  response.setHeaders(COMMON_HEADERS);
  if (request.method === 'OPTIONS') {
    return answer(response, 200);
  }
  const key = grantedKey(stack, request);
  if (!key) {
    return answer(response, 403);
  }
  const file = pathOf(stack, key);
  if (request.method === 'PUT') {
    if (existsSync(file)) {
      return answer(response, 412);
    }
    await storeFile(
      stack,
      key,
      String(request.headers['content-type']),
      draft => pipeline(bodyOf(stack, request), createWriteStream(draft)),
    );
    return answer(response, 200);
  }
  if (!existsSync(file)) {
    return answer(response, 404);
  }
  const [{ size }, mime] = await Promise.all([stat(file), typeOf(stack, key)]);
  const range = rangeOf(request.headers.range, size);
  if (range && range.start > range.end) {
    return answer(response, 416);
  }
  response.writeHead(range ? 206 : 200, {
    'accept-ranges': 'bytes',
    'content-type': mime,
    'content-length': range ? range.end - range.start + 1 : size,
    ...(range && {
      'content-range': `bytes ${range.start}-${range.end}/${size}`,
    }),
  });
  await pipeline(createReadStream(file, range ?? {}), response);
}

/** Serves the disk store to clients, and refuses what an S3 server would. */
export const startBlobServer: StandIn = async stack => {
  createSigningKey(stack);
  const server = createServer({ requestTimeout: 0 }, (request, response) =>
    // Clients hang up whenever they seek or cancel.
    handle(stack, request, response).catch(error => response.destroy(error)),
  );
  await once(server.listen(stack.ports.blobs, stack.bind), 'listening');
  return () => server.close().closeAllConnections();
};
