// Writes the functions, their settings, the rules and the indexes into dist/.
import { readFileSync, writeFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { SECRETS } from '../backend/production';
import { bundleBackend } from './functionsBundle';
import { operatorSettings } from './operatorSettings';

const DEPLOYED_NODE = '24';

async function main() {
  await bundleBackend('backend/index.ts', 'dist', DEPLOYED_NODE);
  const settings = operatorSettings();
  const names = Object.keys(parseEnv(readFileSync('.env.example', 'utf8')))
    // Firebase keeps that prefix for itself.
    .filter(
      name =>
        settings[name] &&
        !SECRETS.includes(name) &&
        !name.startsWith('FIREBASE_'),
    );
  writeFileSync(
    'dist/functions/.env',
    names.map(name => `${name}=${JSON.stringify(settings[name])}\n`).join(''),
  );
}

void main();
