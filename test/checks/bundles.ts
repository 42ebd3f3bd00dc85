// `npm run check:bundles`: the PC client and the functions hold nothing from dev/, test/ or bench/.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { bundleBackend } from '../../scripts/functionsBundle';
import { check } from './check';
import { assertOnlyProduct, toolingIn, type Bundle } from './tooling';

const FOLDER = 'build/check-bundles';

async function webBundle(): Promise<Bundle> {
  const { build } = await import('vite');
  const sources: string[] = [];
  const plugins = () => [
    {
      name: 'list-sources',
      moduleParsed({ id }) {
        sources.push(id);
      },
    },
  ];
  const { output } = await build({
    configFile: 'web/vite.config.mts',
    logLevel: 'error',
    plugins: plugins(),
    worker: { plugins },
    build: { write: false, reportCompressedSize: false },
  });
  return { sources, text: output.map(file => file.code ?? file.source).join() };
}

async function functionsBundle(entry: string): Promise<Bundle> {
  await bundleBackend(entry, FOLDER, process.versions.node);
  const text = readFileSync(`${FOLDER}/functions/index.js`, 'utf8');
  // esbuild heads each file's code with its path.
  return { text, sources: text.match(/(?<=^\/\/ )\S+$/gm) };
}

async function main() {
  await check('The PC client holds only the product', async () =>
    assertOnlyProduct(
      await webBundle(),
      'web/main.ts',
      'src/platform/browser/frames/tracker.worker.ts',
    ),
  );
  await check('The functions hold only the product', async () =>
    assertOnlyProduct(
      await functionsBundle('backend/index.ts'),
      'backend/mount.ts',
    ),
  );
  await check('The same search finds the tooling in a dev bundle', async () => {
    const found = toolingIn(await functionsBundle('dev/functions/index.ts'));
    assert.ok(found.includes('dev/functions/ports.ts'));
  });
}

void main();
