const settings = require('./scripts/phoneSettings');

/** A phone has no environment to read, so its entry point gets the settings written in. */
const writeInSettings = ({ types }) => ({
  visitor: {
    ReferencedIdentifier(reference) {
      if (reference.node.name === 'BUILD_SETTINGS') {
        reference.replaceWith(types.valueToNode(settings));
      }
    },
  },
});

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset leaves alone.
  plugins: ['@babel/plugin-transform-export-namespace-from', writeInSettings],
};
