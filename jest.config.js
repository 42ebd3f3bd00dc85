const node = folder => ({
  displayName: folder,
  roots: [`<rootDir>/test/${folder}`],
  testEnvironment: 'node',
  // Reading a global through Jest's sandbox makes pixel code twenty times slower.
  sandboxInjectedGlobals: ['Math'],
  testRegex: '\\.test\\.ts$',
  transform: {
    '\\.(tsx?|m?js)$': '<rootDir>/test/support/esbuildTransform.js',
  },
  // These ship only as ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(uuid|@noble)/)'],
});

module.exports = {
  testTimeout: 60000,
  projects: [node('unit'), node('backend')],
};
