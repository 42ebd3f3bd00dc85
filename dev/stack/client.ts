import path from 'node:path';
import type { InlineConfig } from 'vite';
import { onShutdown } from './shutdown';
import type { Stack } from './stack';

const ROOT = path.join(__dirname, '../browser');

/** The PC client's own Vite configuration, started from the dev entry point. */
function configFor({ bind, ports, folder }: Stack): InlineConfig {
  const listen = { host: bind, port: ports.app, strictPort: true };
  return {
    configFile: path.join(__dirname, '../../web/vite.config.mts'),
    root: ROOT,
    logLevel: 'error',
    server: listen,
    preview: listen,
    build: {
      outDir: path.join(folder, 'client'),
      reportCompressedSize: false,
      rolldownOptions: {
        input: ['index.html', 'duo.html'].map(page => path.join(ROOT, page)),
      },
    },
  };
}

/** Serves the source, reloading on edits. */
export async function serveLiveClient(stack: Stack) {
  const { createServer } = await import('vite');
  const server = await createServer(configFor(stack));
  onShutdown(() => server.close());
  await server.listen();
  await server.warmupRequest('/main.ts');
}

/** Builds the index.html in `root` beside the built client, which serves it at the path given. */
export async function buildPage(stack: Stack, root: string) {
  const { build } = await import('vite');
  const base = `/${path.basename(root)}/`;
  const outDir = path.join(stack.folder, 'client', base);
  await build({
    ...configFor(stack),
    root,
    base,
    build: { outDir, minify: false, reportCompressedSize: false },
  });
  return `${base}index.html`;
}

/** Serves an optimised build, as tests and benchmarks need. */
export async function serveBuiltClient(stack: Stack) {
  const { build, preview } = await import('vite');
  await build(configFor(stack));
  const server = await preview(configFor(stack));
  onShutdown(() => server.close());
}
