// A video element cannot send a grant's headers, so web/public/stream-worker.js adds them.
import type { Grant } from '../../../../core/media/model';
import { Problem } from '../../../utils/errors';
import { listen } from '../listen';

async function takeControl(workers: ServiceWorkerContainer) {
  await workers.register('/stream-worker.js');
  const { active } = await workers.ready;
  if (!workers.controller) {
    await new Promise(resolve => {
      workers.addEventListener('controllerchange', resolve, { once: true });
      active?.postMessage('claim');
    });
  }
}

/** An address that plays only in this page, and only until `signal` aborts. */
export async function openStream(
  grant: () => Promise<Grant>,
  onError: (error: unknown) => void,
  signal: AbortSignal,
) {
  const { url, headers } = await grant();
  if (Object.keys(headers).length === 0) {
    return url;
  }
  const workers = navigator.serviceWorker;
  if (!workers) {
    throw new Problem(
      'Videos do not play in this private window. Use an ordinary one.',
    );
  }
  await takeControl(workers);
  signal.throwIfAborted();
  const path = `/stream/${crypto.randomUUID()}`;
  const stop = listen<MessageEvent>(
    workers,
    ['message'],
    ({ data, ports: [reply] }) => {
      if (data === path) {
        grant().then(current => reply.postMessage(current), onError);
      }
    },
  );
  signal.addEventListener('abort', stop);
  workers.startMessages();
  return path;
}
