const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const settings = require('./scripts/phoneSettings');

const root = __dirname.replace(/\W/g, '\\$&');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // Otherwise a release could keep the settings of the build before.
  cacheVersion: JSON.stringify(settings),
  resolver: { blockList: new RegExp(`^${root}[\\\\/](build|dist)[\\\\/]`) },
});
