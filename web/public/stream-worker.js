/* eslint-env serviceworker */
// Fetches a video from the store for the page that plays it, with that page's current
// grant. It keeps nothing, so a stream's address is of no use anywhere else.

const ANSWER_LIMIT_MS = 30000;
const PASSED_ON = [
  'accept-ranges',
  'content-length',
  'content-range',
  'content-type',
];

const askForGrant = (page, path) =>
  new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = ({ data }) => resolve(data);
    setTimeout(resolve, ANSWER_LIMIT_MS);
    page.postMessage(path, [port2]);
  });

async function stream({ request, clientId }, path) {
  const page =
    request.mode !== 'navigate' && (await self.clients.get(clientId));
  const grant = page && (await askForGrant(page, path));
  if (!grant) {
    return new Response('Forbidden', { status: 403 });
  }
  const range = request.headers.get('range');
  const { body, status, headers } = await fetch(grant.url, {
    headers: { ...grant.headers, ...(range && { range }) },
    signal: request.signal,
  });
  // A new response, since a player refuses ranges that come from different addresses.
  return new Response(body, {
    status,
    headers: [...headers].filter(([name]) => PASSED_ON.includes(name)),
  });
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('message', event =>
  event.waitUntil(self.clients.claim()),
);
self.addEventListener('fetch', event => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin === self.location.origin && pathname.startsWith('/stream/')) {
    event.respondWith(stream(event, pathname));
  }
});
