import { appLinkFiles } from '../../scripts/appLinks';

const fingerprint = (pair: string) => Array(32).fill(pair).join(':');

test('each store’s file is written only once its setting is there', () => {
  expect(appLinkFiles({})).toEqual({});
  expect(appLinkFiles({ APPLE_TEAM_ID: 'AB12CD34EF' })).toEqual({
    '.well-known/apple-app-site-association': {
      applinks: {
        details: [
          expect.objectContaining({ appIDs: ['AB12CD34EF.app.overshoulder'] }),
        ],
      },
    },
  });
});

test('fingerprints work as keytool prints them, in either case, and several at once', () => {
  const files = appLinkFiles({
    ANDROID_CERT_SHA256: `SHA256: ${fingerprint('ab')}, ${fingerprint('0F')} `,
  });
  const [{ target }] = files['.well-known/assetlinks.json'];
  expect(target.sha256_cert_fingerprints).toEqual(
    ['AB', '0F'].map(fingerprint),
  );
});

test('a wrong setting is named', () => {
  expect(() =>
    appLinkFiles({ APPLE_TEAM_ID: 'Our team', ANDROID_CERT_SHA256: 'AB:CD' }),
  ).toThrow(/APPLE_TEAM_ID must be .*; ANDROID_CERT_SHA256 must be /);
});
