const path = require('node:path');

const asPlatform = platform => ({
  displayName: platform,
  // One id gives both platforms one transform cache. It needs them to run in one process.
  id: 'phone',
  preset: '@react-native/jest-preset',
  rootDir: path.join(__dirname, '../..'),
  roots: ['<rootDir>/test/phone'],
  testRegex: 'test/phone/suite\\.js$',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  globals: { PLATFORM: platform },
  resolver: '<rootDir>/test/phone/harness/resolver.js',
  transform: {
    // Painting the scene takes seconds after Babel.
    'dev.scene.\\w+\\.ts$': '<rootDir>/test/support/esbuildTransform.js',
    '\\.(m?js|tsx?)$': '<rootDir>/test/phone/harness/transform.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@[^/]+/)?[^/]*react-native|@react-navigation|@firebase/firestore/|@noble|uuid|nanoid|standard-navigation)',
  ],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '<rootDir>/test/phone/harness/installNative.js',
  ],
  // Looking up a global is slow in Jest's sandbox, and pixel loops do it all the time.
  sandboxInjectedGlobals: ['Math'],
});

module.exports = {
  projects: ['ios', 'android'].map(asPlatform),
  maxWorkers: 1,
  testTimeout: 120_000,
  verbose: true,
  // The Firebase libraries keep timers that cannot be stopped.
  forceExit: true,
};
