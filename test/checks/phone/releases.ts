import assert from 'node:assert/strict';
import { existsSync, readdirSync, statSync } from 'node:fs';
import { check } from '../check';
import { assertOnlyProduct, projectPath, toolingIn } from '../tooling';
import { OUTPUT, reactNative, read, run } from './tools';

const SETTINGS = {
  APP_URL: 'https://help.example.com',
  FIREBASE_PROJECT_ID: 'release-check',
  FIREBASE_API_KEY: 'release-check-key',
};

const HERMES_BUILD = { linux: 'linux64', darwin: 'osx', win32: 'win64' };
const HERMESC = `node_modules/hermes-compiler/hermesc/${HERMES_BUILD[process.platform]}-bin/hermesc`;

/** What Node and browsers have, and so what the other tests let pass, but a phone cannot be relied on for. */
const NOT_ON_HERMES =
  /\b(TextDecoder|structuredClone|WebAssembly|SharedArrayBuffer|FinalizationRegistry|ReadableStream|Buffer\.from|crypto\.(subtle|randomUUID)|Intl\.(Segmenter|RelativeTimeFormat|ListFormat|PluralRules|DisplayNames|DurationFormat)|(Object|Map)\.groupBy|Array\.fromAsync|toSorted)\b/g;

async function bundle(platform: string, entry: string, name = platform) {
  const file = `${OUTPUT}/${name}.js`;
  await reactNative(
    [
      'bundle',
      `--platform=${platform}`,
      `--entry-file=${entry}`,
      `--bundle-output=${file}`,
      `--sourcemap-output=${file}.map`,
      '--dev=false',
      // As Gradle and Xcode ask for it: Hermes needs no minifier.
      '--minify=false',
      '--max-workers=1',
    ],
    SETTINGS,
  );
  const { sources } = JSON.parse(read(`${file}.map`));
  return { file, text: read(file), sources: sources.map(projectPath) };
}

function hasNativeCode(name: string, platform: string) {
  const folder = `node_modules/${name}`;
  return platform === 'ios'
    ? readdirSync(folder).some(file => file.endsWith('.podspec'))
    : existsSync(`${folder}/android/src`);
}

async function checkRelease(platform: string, linked: object) {
  let release: Awaited<ReturnType<typeof bundle>>;
  await check(
    `${platform}: the release holds its settings and only the product`,
    async () => {
      release = await bundle(platform, 'index.js');
      assertOnlyProduct(release, 'index.js', 'src/platform/phone/index.ts');
      assert.deepEqual(
        release.sources.filter(file =>
          /^src\/platform\/browser|react-native-web\//.test(file),
        ),
        [],
      );
      // With two builds of it, Auth registers with one and the app asks the other.
      assert.equal(
        release.sources.filter(file => file.includes('@firebase/app/dist'))
          .length,
        1,
      );
      for (const value of Object.values(SETTINGS)) {
        assert.ok(release.text.includes(value), `${value} is not written in`);
      }
    },
  );
  if (!release) {
    return;
  }
  await check(`${platform}: our code uses nothing that Hermes lacks`, () => {
    const uses = release.sources
      .filter(file => /^(src|core)\//.test(file))
      .flatMap(file =>
        (
          read(file)
            .replace(/\/\*.*?\*\/|\/\/ [^\n]*/gs, '')
            .match(NOT_ON_HERMES) ?? []
        ).map(use => `${file}: ${use}`),
      );
    assert.deepEqual(uses, []);
  });
  await check(`${platform}: every native library in it is autolinked`, () => {
    const names = release.sources
      .join('\n')
      .match(/(?<=^node_modules\/)(@[^/]+\/)?[^/]+/gm);
    const native = [...new Set(names)].filter(
      name => name !== 'react-native' && hasNativeCode(name, platform),
    );
    assert.ok(native.includes('react-native-webrtc'));
    assert.deepEqual(
      native.filter(name => !linked[name]?.platforms[platform]),
      [],
    );
  });
  await check(`${platform}: it compiles to Hermes bytecode`, async () => {
    const bytecode = `${OUTPUT}/${platform}.hbc`;
    await run(HERMESC, [
      '-O',
      '-w',
      '-emit-binary',
      '-out',
      bytecode,
      release.file,
    ]);
    assert.ok(statSync(bytecode).size > 0);
  });
}

export async function checkReleases() {
  const { dependencies } = JSON.parse(await reactNative(['config']));
  await Promise.all(
    ['android', 'ios'].map(platform => checkRelease(platform, dependencies)),
  );
  await check(
    'The dev entry point bundles, and its tooling is found',
    async () => {
      const found = toolingIn(await bundle('ios', 'dev/phone/index.ts', 'dev'));
      assert.ok(found.includes('dev/emulatedFirebase.ts'));
    },
  );
}
