// Adds the app link files to the built PC client.
import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { appLinkFiles } from './appLinks';
import { operatorSettings } from './operatorSettings';

for (const [name, content] of Object.entries(
  appLinkFiles(operatorSettings()),
)) {
  const file = path.join('dist/web', name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(content, null, 2));
}
