import { once } from 'node:events';
import {
  createServer,
  type IncomingMessage,
  type ServerResponse,
} from 'node:http';
import { json } from 'node:stream/consumers';
import type { StandIn } from '../stack/standIns';
import { messageField, outboxPage, type Sent } from './page';

const KEPT = 1000;

/** Keeps the mails and texts that would have gone out, and shows them on a page. */
export const startOutbox: StandIn = async ({ ports, bind }) => {
  let sent: Sent[] = [];

  async function answer(request: IncomingMessage, response: ServerResponse) {
    if (request.method === 'POST') {
      const message = messageField.parse(await json(request));
      const id = (sent[0]?.id ?? 0) + 1;
      sent = [{ ...message, id, at: Date.now() }, ...sent.slice(0, KEPT - 1)];
      response.writeHead(202).end();
      return;
    }
    const { pathname, searchParams } = new URL(request.url!, 'http://outbox');
    if (pathname === '/messages') {
      const to = searchParams.get('to');
      response
        .writeHead(200, { 'content-type': 'application/json' })
        .end(JSON.stringify(sent.filter(message => message.to === to)));
    } else if (pathname === '/newest') {
      response.end(String(sent[0]?.id ?? 0));
    } else {
      response
        .writeHead(200, { 'content-type': 'text/html; charset=utf-8' })
        .end(outboxPage(sent, Number(searchParams.get('id'))));
    }
  }

  const server = createServer((request, response) =>
    answer(request, response).catch(error =>
      response.writeHead(400).end(String(error)),
    ),
  );
  await once(server.listen(ports.outbox, bind), 'listening');
  return () => server.close().closeAllConnections();
};
