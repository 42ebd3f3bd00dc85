// The dev entry point of the Cloud Functions: the real domains, with local stand-ins.
import { statSync } from 'node:fs';
import type { ServerResponse } from 'node:http';
import { initializeApp } from 'firebase-admin/app';
import { onRequest } from 'firebase-functions/https';
import { mountDomains } from '../../backend/mount';
import { PROJECT_ID } from '../addresses';
import { deviceItems } from '../deviceStore/function';
import { stoppable } from '../stack/outage';
import { currentStack, SERVICE_ACCOUNT } from '../stack/stack';
import { noteWorker } from '../stack/workers';
import { localPorts } from './ports';

initializeApp({ projectId: PROJECT_ID, serviceAccountId: SERVICE_ACCOUNT });

// Discovery loads this file too, with no function to run.
if (process.env.FUNCTION_TARGET) {
  noteWorker(currentStack(), process.env.FUNCTION_TARGET);
}

const { functions, sweep } = mountDomains(localPorts);
const builtAt = statSync(__filename).mtimeMs;

const all = {
  ...functions,
  deviceItems: deviceItems(localPorts),
  /** Tells which build is loaded, and at /sweep runs the sweep. */
  dev: onRequest({ timeoutSeconds: 300 }, async (request, response) => {
    if (request.path === '/sweep') {
      await sweep();
    }
    response.json({ builtAt });
  }),
};

export default stoppable('functions', all, (_, response: ServerResponse) =>
  response.writeHead(503).end(),
);
