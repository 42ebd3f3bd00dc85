import { rmSync } from 'node:fs';
import path from 'node:path';
import { bundleBackend } from '../../scripts/functionsBundle';
import { functionUrl } from '../addresses';
import { launchEmulators } from './emulators';
import { checkPorts, checkPrograms } from './prerequisites';
import { fail, onShutdown } from './shutdown';
import { enterStack, type Stack } from './stack';
import { STAND_INS } from './standIns';
import { runSweep } from './sweep';

/** An emulated worker takes one request at a time and seconds to start. */
const WARM_CALL_WORKERS = 2;

export const buildBackend = (stack: Stack) =>
  bundleBackend(
    path.join(__dirname, '../functions/index.ts'),
    stack.folder,
    process.versions.node.split('.')[0],
  );

/** Starts a worker for a function, unless one is idle. */
export const wake = (stack: Stack, name: string) =>
  fetch(functionUrl(stack, name), { method: 'OPTIONS' });

export const warmUp = (stack: Stack) =>
  Promise.all([
    runSweep(),
    ...Array.from({ length: WARM_CALL_WORKERS }, () => wake(stack, 'calls')),
  ]);

/** Starts the emulators and the stand-ins, with no data. They stop when this process does. */
export async function startBackend(stack: Stack) {
  checkPrograms();
  await checkPorts(stack);
  enterStack(stack);
  rmSync(stack.folder, { recursive: true, force: true });
  await buildBackend(stack);
  const emulators = launchEmulators(stack);
  onShutdown(emulators.stop);
  for (const start of STAND_INS) {
    onShutdown(await start(stack));
  }
  await emulators.ready;
  void emulators.exited.then(fail);
  await warmUp(stack);
}
