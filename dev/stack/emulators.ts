import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import manifest from '../../package.json';
import { LOOPBACK, PROJECT_ID } from '../addresses';
import { findProgram, SetupProblem } from './prerequisites';
import type { Stack } from './stack';

const STOP_GRACE_MS = 15_000;
/** Java's optimising compiler would otherwise take a whole core for the emulator's first minutes. */
const FRUGAL_JAVA = '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC -Xmn128m';

/** Settings that stop the Firebase CLI from asking the network for news and updates. */
function quietEnvironment(folder: string) {
  const store = path.join(folder, 'config/configstore');
  mkdirSync(store, { recursive: true });
  writeFileSync(
    path.join(store, 'firebase-tools.json'),
    JSON.stringify({ motd: { fetched: Date.now() } }),
  );
  return {
    ...process.env,
    XDG_CONFIG_HOME: path.dirname(store),
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}

/** Prefers an installed CLI of the pinned major version, which has its Firestore emulator already. */
function firebaseCommand(env: NodeJS.ProcessEnv) {
  const installed = findProgram('firebase');
  const pinned = parseInt(manifest.devDependencies['firebase-tools'], 10);
  return installed &&
    parseInt(
      String(spawnSync(installed, ['--version'], { env }).stdout),
      10,
    ) === pinned
    ? [installed]
    : [process.execPath, require.resolve('firebase-tools/lib/bin/firebase.js')];
}

function writeConfig({ folder, bind, ports }: Stack) {
  const shared = (port: number) => ({ host: bind, port });
  const internal = (port: number) => ({ host: LOOPBACK, port });
  const config = {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: shared(ports.auth),
      firestore: {
        ...shared(ports.firestore),
        websocketPort: ports.firestoreSocket,
      },
      functions: shared(ports.functions),
      tasks: internal(ports.tasks),
      eventarc: internal(ports.eventarc),
      hub: internal(ports.hub),
      logging: internal(ports.logging),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  };
  writeFileSync(path.join(folder, 'firebase.json'), JSON.stringify(config));
}

export function launchEmulators(stack: Stack) {
  writeConfig(stack);
  // The CLI finds running emulators through the temporary folder, so each stack has its own.
  const env = {
    ...quietEnvironment(stack.folder),
    TMPDIR: path.join(stack.folder, 'tmp'),
    JAVA_TOOL_OPTIONS: process.env.JAVA_TOOL_OPTIONS ?? FRUGAL_JAVA,
  };
  mkdirSync(env.TMPDIR, { recursive: true });
  const [program, ...leading] = firebaseCommand(env);
  const ownGroup = process.platform !== 'win32';
  const child = spawn(
    program,
    [
      ...leading,
      'emulators:start',
      '--only',
      'auth,firestore,functions',
      '--project',
      PROJECT_ID,
    ],
    {
      cwd: stack.folder,
      env,
      detached: ownGroup,
      stdio: ['ignore', 'pipe', 'pipe'],
    },
  );
  const logFile = path.join(stack.folder, 'emulators.log');
  const log = createWriteStream(logFile);
  child.stdout.pipe(log, { end: false });
  child.stderr.pipe(log, { end: false });

  const exited = once(child, 'exit').then(
    () =>
      new SetupProblem(
        `The Firebase emulators stopped: see ${path.relative('.', logFile)}.`,
      ),
  );
  const ready = new Promise<void>((resolve, reject) => {
    child.stdout.on(
      'data',
      text => String(text).includes('All emulators ready') && resolve(),
    );
    exited.then(reject, reject);
  });

  async function stop() {
    child.kill('SIGINT');
    await Promise.race([exited, delay(STOP_GRACE_MS, null, { ref: false })]);
    if (ownGroup && child.pid) {
      try {
        process.kill(-child.pid, 'SIGKILL');
      } catch {
        // No worker outlived the CLI.
      }
    }
  }

  return { ready, exited, stop };
}
