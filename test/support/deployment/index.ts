import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import {
  cpSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { SECRETS } from '../../../backend/production';
import { LOOPBACK, PROJECT_ID } from '../../../dev/addresses';
import { launchEmulators } from '../../../dev/stack/emulators';
import {
  chosenPort,
  enterStack,
  SERVICE_ACCOUNT,
  stackAt,
} from '../../../dev/stack/stack';
import { loopbackCertificate } from '../certificate';
import { chromiumOptions } from '../chromium';
import { startCoturn } from '../coturn';
import { startSeaweed } from '../seaweed';
import { startSmtp } from '../smtp';
import { APP_HOST, frontArgs, startFront } from './front';

/** Between the ports of `npm run dev` and those of the other tests. */
const PORT_OFFSET = 25;
const addresses = stackAt(chosenPort() + PORT_OFFSET);

export const APP_URL = `https://${APP_HOST}`;
export const deployedChromium = () =>
  chromiumOptions(...frontArgs(addresses.ports));

export const npmRun = (script: string, settings: object) =>
  promisify(execFile)('npm', ['run', '-s', script], {
    env: { ...process.env, NODE_ENV: 'production', ...settings },
  });

/** Stands in for `npm install`, which needs the network: the folder gets only what it declares. */
function linkDependencies(folder: string) {
  for (const name of Object.keys(
    JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8'))
      .dependencies,
  ).concat('.bin/firebase-functions')) {
    const link = path.join(folder, 'node_modules', name);
    mkdirSync(path.dirname(link), { recursive: true });
    symlinkSync(path.resolve('node_modules', name), link);
  }
}

/** Runs `npm run build`'s output outside the checkout, given only settings, against real servers on loopback. */
export async function deploy(onStop: (stop: () => unknown) => void) {
  const stack = {
    ...addresses,
    folder: mkdtempSync(path.join(tmpdir(), 'release-')),
  };
  const at = (file: string) => path.join(stack.folder, file);
  const certificate = loopbackCertificate();
  writeFileSync(at('front.pem'), certificate.cert);
  enterStack(stack);
  process.env.NODE_EXTRA_CA_CERTS = at('front.pem');

  const [store, relay, smtp] = await Promise.all([
    startSeaweed(),
    startCoturn('udp'),
    startSmtp(),
  ]);
  const running = [
    store,
    relay,
    smtp,
    await startFront(
      certificate,
      stack.ports,
      at('web'),
      Number(new URL(store.settings.S3_URL).port),
    ),
  ];
  onStop(async () => {
    await Promise.all(running.map(server => server.stop()));
    rmSync(stack.folder, { recursive: true, maxRetries: 3 });
  });

  const settings = {
    ...store.settings,
    ...smtp.settings,
    APP_URL,
    FIREBASE_PROJECT_ID: PROJECT_ID,
    FIREBASE_API_KEY: 'local',
    SERVICE_ACCOUNT_ID: SERVICE_ACCOUNT,
    S3_URL: `https://${LOOPBACK}:${stack.ports.app}`,
    ICE_URLS: relay.urls.join(),
    TURN_SECRET: relay.secret,
    CHAT_SECRET: randomUUID(),
    SMS_URL: '',
    SMS_TOKEN: 'none',
  };
  await npmRun('build', settings);
  cpSync('dist', stack.folder, { recursive: true });
  rmSync('dist', { recursive: true });
  linkDependencies(at('functions'));
  // With every secret in this file, the emulator asks no secret manager.
  writeFileSync(
    at('functions/.secret.local'),
    SECRETS.map(name => `${name}=${JSON.stringify(settings[name])}\n`).join(''),
  );

  const emulators = launchEmulators(stack);
  running.push(emulators);
  await emulators.ready;
  return {
    stack,
    settings,
    mails: smtp.seen.mails,
    log: () => readFileSync(at('emulators.log'), 'utf8'),
  };
}
