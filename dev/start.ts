// `npm run dev`: the emulators, the stand-ins, a sample organisation and the PC client.
import { watch } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { LOOPBACK, originOf } from './addresses';
import { LOGINS, PASSWORD } from './logins';
import { seedSample } from './sample';
import { buildBackend, startBackend } from './stack/backend';
import { serveLiveClient } from './stack/client';
import { announceToPhones } from './stack/phones';
import { SetupProblem } from './stack/prerequisites';
import { fail } from './stack/shutdown';
import { chosenPort, stackAt, type Stack } from './stack/stack';
import { runSweep } from './stack/sweep';

const SWEEP_EVERY_MS = 15_000;
const REBUILD_AFTER_MS = 300;

function lanAddress() {
  const found = Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal);
  if (!found) {
    throw new SetupProblem('--lan needs this computer to be on a network.');
  }
  return found.address;
}

function rebuildOnEdits(stack: Stack) {
  let timer: NodeJS.Timeout | undefined;
  for (const folder of ['backend', 'core']) {
    watch(folder, { recursive: true }, () => {
      clearTimeout(timer);
      timer = setTimeout(
        () =>
          buildBackend(stack).catch(() =>
            console.error('The functions were not rebuilt.'),
          ),
        REBUILD_AFTER_MS,
      );
    });
  }
}

async function main() {
  const stack = stackAt(
    chosenPort(),
    process.argv.includes('--lan') ? lanAddress() : LOOPBACK,
  );
  console.log('Starting the emulators, which takes about half a minute…');
  announceToPhones(stack);
  await startBackend(stack);
  await Promise.all([seedSample(), serveLiveClient(stack)]);
  rebuildOnEdits(stack);
  setInterval(
    () => runSweep().catch(error => console.error(String(error))),
    SWEEP_EVERY_MS,
  );

  const app = originOf(stack, 'app');
  console.log(
    [
      '',
      `Ready: ${app}`,
      `A worker and an expert side by side, no webcam needed: ${app}/duo.html`,
      `Mails and texts that the app sends: ${originOf(stack, 'outbox')}`,
      '',
      `Test logins, each with the password "${PASSWORD}":`,
      ...Object.values(LOGINS).map(
        ({ role, email }) => `  ${role.padEnd(7)}${email}`,
      ),
      '',
      'Ctrl-C stops everything.',
    ].join('\n'),
  );
}

main().catch(fail);
