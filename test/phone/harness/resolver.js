const reactNativeResolver = require('@react-native/jest-preset/jest/resolver');

// Their other builds are ES modules for bundlers. Only Auth and Firestore have one for phones.
const BUILT_FOR_NODE =
  /^(firebase|@firebase\/(?!(auth|firestore)$)|@reduxjs|react-redux|immer)/;
// The tests' own server libraries.
const IN_NODE_LIBRARY = /node_modules.(@?google|firebase-admin|gaxios)/;

module.exports = (name, options) =>
  reactNativeResolver(
    name,
    BUILT_FOR_NODE.test(name) || IN_NODE_LIBRARY.test(options.basedir)
      ? { ...options, conditions: ['node', 'require', 'default'] }
      : options,
  );
