import assert from 'node:assert/strict';
import path from 'node:path';
import { DOMParser } from '@xmldom/xmldom';
import sharp from 'sharp';
import { check } from '../check';
import { FONT_FILES } from './fonts';
import { ANDROID, filesIn, read } from './tools';

const DENSITIES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const ICON_SIDES = { ic_launcher: 48, ic_launcher_foreground: 108 };

const parseXml = (file: string) =>
  new DOMParser({
    errorHandler: (_, problem) => assert.fail(`${file}: ${problem}`),
  }).parseFromString(read(file));

const attributes = (document, tag: string, name = 'android:name') =>
  Array.from(document.getElementsByTagName(tag), each =>
    each.getAttribute(name),
  );

function definedResources() {
  const own = filesIn(`${ANDROID}/res`, /\.\w+$/).flatMap(file => {
    const [kind] = path.basename(path.dirname(file)).split('-');
    return kind === 'values'
      ? ['string', 'color', 'style'].flatMap(tag =>
          attributes(parseXml(file), tag, 'name').map(name => `${tag}/${name}`),
        )
      : `${kind}/${path.parse(file).name}`;
  });
  const gradle = read('android/app/build.gradle');
  const copied = FONT_FILES.filter(file =>
    gradle.includes(`"${path.basename(path.dirname(file))}"`),
  ).map(file => `font/${path.parse(file).name.toLowerCase()}`);
  return [...own, ...copied];
}

export async function checkAndroidProject() {
  await check(
    'Android: resources parse, and every one that is named exists',
    () => {
      filesIn(ANDROID, /\.xml$/).forEach(parseXml);
      const defined = definedResources();
      const named = filesIn(ANDROID, /\.(xml|java|kt)$/)
        // AppCompat's own start with abc_.
        .flatMap(
          file =>
            read(file).match(/(?<=[">]@|\bR\.)[a-z]+[/.](?!abc_)\w+/g) ?? [],
        )
        .map(name => name.replace('.', '/'));
      assert.ok(named.includes('font/inter'));
      assert.deepEqual(
        named.filter(name => !defined.includes(name)),
        [],
      );
    },
  );

  await check(
    'Android: every weight of the theme, and the icon at every density',
    async () => {
      assert.deepEqual(
        attributes(
          parseXml(`${ANDROID}/res/font/inter.xml`),
          'font',
          'app:fontWeight',
        ),
        FONT_FILES.map(file => /_(\d+)/.exec(file)[1]),
      );
      for (const [density, scale] of Object.entries(DENSITIES)) {
        for (const [name, side] of Object.entries(ICON_SIDES)) {
          const icon = sharp(`${ANDROID}/res/mipmap-${density}/${name}.png`);
          assert.equal((await icon.metadata()).width, side * scale);
        }
      }
    },
  );

  await check(
    'Android: the manifest matches the code, and allows no backup',
    () => {
      const manifest = parseXml(`${ANDROID}/AndroidManifest.xml`);
      for (const tag of ['application', 'activity', 'service']) {
        const [name] = attributes(manifest, tag);
        const source = new RegExp(
          `overshoulder${name.replaceAll('.', '/')}\\.`,
        );
        assert.equal(filesIn(`${ANDROID}/java`, source).length, 1, name);
      }
      const asked = filesIn('src/platform/phone', /\.tsx?$/).flatMap(
        file => read(file).match(/(?<=\bANDROID\.)[A-Z_]+/g) ?? [],
      );
      const forService = attributes(
        manifest,
        'service',
        'android:foregroundServiceType',
      )[0]
        .split('|')
        .map(
          type =>
            `FOREGROUND_SERVICE_${type.replace(/[A-Z]/g, '_$&').toUpperCase()}`,
        );
      const declared = attributes(manifest, 'uses-permission');
      assert.deepEqual(
        [...asked, ...forService].filter(
          name => !declared.includes(`android.permission.${name}`),
        ),
        [],
      );
      const setting = (name: string) =>
        attributes(manifest, 'application', `android:${name}`)[0];
      assert.equal(setting('allowBackup'), 'false');
      assert.match(
        setting('usesCleartextTraffic'),
        /^\$\{usesCleartextTraffic}$/,
      );
    },
  );
}
