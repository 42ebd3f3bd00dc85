import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { request as forward, type RequestListener } from 'node:http';
import { createServer } from 'node:https';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { createGzip } from 'node:zlib';
import { LOOPBACK, PROJECT_ID, type StackPorts } from '../../../dev/addresses';

export const APP_HOST = 'app.plant.test';

const EMULATED: Record<string, [port: keyof StackPorts, prefix: string]> = {
  'identitytoolkit.googleapis.com': ['auth', '/identitytoolkit.googleapis.com'],
  'securetoken.googleapis.com': ['auth', '/securetoken.googleapis.com'],
  'firestore.googleapis.com': ['firestore', ''],
  [`us-central1-${PROJECT_ID}.cloudfunctions.net`]: [
    'functions',
    `/${PROJECT_ID}/us-central1`,
  ],
};
const TYPES = {
  '.html': 'text/html',
  '.js': 'text/javascript',
  '.mjs': 'text/javascript',
  '.css': 'text/css',
  '.svg': 'image/svg+xml',
};

/** Sends Chromium to the front for the names that a release uses, and nowhere for any other. */
export const frontArgs = ({ app }: StackPorts) => [
  `--host-resolver-rules=${[APP_HOST, ...Object.keys(EMULATED)].map(name => `MAP ${name} ${LOOPBACK}:${app}`).join()},MAP * ~NOTFOUND,EXCLUDE ${LOOPBACK}`,
  '--ignore-certificate-errors',
];

/** A static web host that answers every unknown path with the app. */
const serveFiles =
  (folder: string): RequestListener =>
  (request, response) => {
    const wanted = path.join(
      folder,
      new URL(request.url, 'https://any').pathname,
    );
    const file = statSync(wanted, { throwIfNoEntry: false })?.isFile()
      ? wanted
      : path.join(folder, 'index.html');
    response.writeHead(200, {
      'content-type': TYPES[path.extname(file)] ?? 'application/octet-stream',
      'content-encoding': 'gzip',
    });
    createReadStream(file).pipe(createGzip()).pipe(response);
  };

const proxyTo =
  (port: number, prefix = ''): RequestListener =>
  (request, response) => {
    const { method, headers } = request;
    const hangUp = (error: Error) => error && response.destroy();
    const onward = forward(
      {
        host: LOOPBACK,
        port,
        path: prefix + request.url,
        method,
        headers,
        agent: false,
      },
      answer => {
        response.writeHead(answer.statusCode, answer.headers).flushHeaders();
        pipeline(answer, response, hangUp);
      },
    );
    pipeline(request, onward, hangUp);
  };

/** One TLS server on loopback in front of the web files, the emulators and, by its bare address, the store. */
export async function startFront(
  certificate: object,
  ports: StackPorts,
  webFolder: string,
  storePort: number,
) {
  const server = createServer(certificate, (request, response) => {
    const { host } = request.headers;
    const [part, prefix] = EMULATED[host] ?? [];
    (host === APP_HOST
      ? serveFiles(webFolder)
      : proxyTo(ports[part] ?? storePort, prefix))(request, response);
  });
  await once(server.listen(ports.app, LOOPBACK), 'listening');
  return { stop: () => server.close().closeAllConnections() };
}
