import assert from 'node:assert/strict';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { parse as parseProject } from '@bacons/xcode/json';
import plist from '@expo/plist';
import sharp from 'sharp';
import manifest from '../../../package.json';
import { check } from '../check';
import { FONT_FILES } from './fonts';
import { filesIn, IOS, read } from './tools';

function openProject() {
  const { objects } = parseProject(
    read('ios/Overshoulder.xcodeproj/project.pbxproj'),
  );
  const target = Object.values(objects).find(
    ({ isa }) => isa === 'PBXNativeTarget',
  );
  const all = (ids: string[]) => ids.map(id => objects[id]);
  return {
    filesOf: (phase: string) =>
      all(
        all(target.buildPhases).find(
          ({ isa }) => isa === `PBX${phase}BuildPhase`,
        ).files,
      )
        .map(({ fileRef }) => path.posix.join('ios', objects[fileRef].path))
        .sort(),
    settingsOf: (configuration: string) =>
      all(objects[target.buildConfigurationList].buildConfigurations).find(
        ({ name }) => name === configuration,
      ).buildSettings,
  };
}

export async function checkIosProject() {
  await check('iOS: the target builds every source, font and asset', () => {
    const { filesOf } = openProject();
    assert.deepEqual(filesOf('Sources'), filesIn(IOS, /\.(m|swift)$/).sort());
    assert.deepEqual(filesOf('Resources'), [
      ...filesIn(IOS, /\.(xcassets|xcprivacy)$/).sort(),
      ...FONT_FILES,
    ]);
  });

  await check('iOS: only debug builds start from the dev entry point', () => {
    const { settingsOf } = openProject();
    const release = settingsOf('Release');
    assert.ok(existsSync(settingsOf('Debug').ENTRY_FILE));
    assert.equal(release.ENTRY_FILE, undefined);
    assert.equal(release.MARKETING_VERSION, manifest.version);
    assert.ok(
      plist.parse(read(`ios/${release.CODE_SIGN_ENTITLEMENTS}`))[
        'com.apple.developer.associated-domains'
      ],
    );
  });

  await check(
    'iOS: fonts, permission texts, background audio, privacy and TLS only',
    () => {
      const info = plist.parse(read(`${IOS}/Info.plist`));
      assert.deepEqual(
        info.UIAppFonts,
        FONT_FILES.map(file => path.basename(file)),
      );
      assert.deepEqual(info.UIBackgroundModes, ['audio']);
      assert.deepEqual(
        { ...info.NSAppTransportSecurity },
        { NSAllowsArbitraryLoads: false },
      );
      const handlers = /setup_permissions\((.*)\)/
        .exec(read('ios/Podfile'))[1]
        .match(/\w+/g);
      assert.deepEqual(
        handlers.map(name => name.toUpperCase()),
        read('src/platform/phone/permissions.ts').match(/(?<=\bIOS\.)[A-Z_]+/g),
      );
      assert.deepEqual(
        handlers.filter(name => !info[`NS${name}UsageDescription`]),
        [],
      );
      assert.equal(
        plist.parse(read(`${IOS}/PrivacyInfo.xcprivacy`)).NSPrivacyTracking,
        false,
      );
    },
  );

  await check(
    'iOS: the icons exist, and the App Store’s is opaque',
    async () => {
      for (const list of filesIn(IOS, /Contents\.json$/)) {
        for (const { filename } of JSON.parse(read(list)).images ?? []) {
          assert.ok(existsSync(path.join(list, '..', filename)), filename);
        }
      }
      const { width, height, hasAlpha } = await sharp(
        `${IOS}/Images.xcassets/AppIcon.appiconset/AppIcon.png`,
      ).metadata();
      assert.deepEqual([width, height, hasAlpha], [1024, 1024, false]);
    },
  );
}
