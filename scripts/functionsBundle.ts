import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';

const BACKEND = path.join(__dirname, '../backend');

/** The contents of each domain's files with this ending. */
const domainFiles = (ending: string) =>
  readdirSync(BACKEND, { recursive: true, encoding: 'utf8' })
    .filter(file => file.endsWith(ending))
    .sort()
    .map(file => readFileSync(path.join(BACKEND, file), 'utf8'));

/** Firestore takes one rules file, which is put together from the domains' own. */
export const assembleRules = () =>
  [
    "rules_version = '2';",
    'service cloud.firestore {',
    'match /databases/{database}/documents {',
    ...domainFiles('.rules'),
    '}',
    '}',
  ].join('\n');

export function assembleIndexes() {
  const parts = domainFiles('indexes.json').map(text => JSON.parse(text));
  return {
    indexes: parts.flatMap(part => part.indexes ?? []),
    fieldOverrides: parts.flatMap(part => part.fieldOverrides ?? []),
  };
}

/** Leaves an unchanged file alone, since a running emulator reloads on every write. */
function update(file: string, content: string | object) {
  const text =
    typeof content === 'string' ? content : JSON.stringify(content, null, 2);
  if (!existsSync(file) || readFileSync(file, 'utf8') !== text) {
    mkdirSync(path.dirname(file), { recursive: true });
    writeFileSync(file, text);
  }
}

const packageOf = (specifier: string) =>
  specifier.split('/', specifier.startsWith('@') ? 2 : 1).join('/');

/** Writes a stand-alone functions/ folder, the rules and the indexes into `folder`. */
export async function bundleBackend(
  entry: string,
  folder: string,
  nodeVersion: string,
) {
  const { outputFiles, metafile } = await build({
    entryPoints: [entry],
    outfile: path.join(folder, 'functions/index.js'),
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    // Firebase looks for functions among the module's own exports.
    footer: { js: 'module.exports = module.exports.default;' },
    metafile: true,
    write: false,
  });
  const versions: Record<string, string> = manifest.dependencies;
  const used = Object.values(metafile.outputs)
    .flatMap(output => output.imports)
    .filter(({ path: specifier }) => !isBuiltin(specifier))
    .map(({ path: specifier }) => packageOf(specifier));

  update(path.join(folder, 'functions/package.json'), {
    name: `${manifest.name}-functions`,
    version: manifest.version,
    private: true,
    main: 'index.js',
    engines: { node: nodeVersion },
    dependencies: Object.fromEntries(
      used.sort().map(name => [name, versions[name]]),
    ),
  });
  update(outputFiles[0].path, outputFiles[0].text);
  update(path.join(folder, 'firestore.rules'), assembleRules());
  update(path.join(folder, 'firestore.indexes.json'), assembleIndexes());
}
