// The app goes through Babel, as in Metro, and so does Flow. Other libraries take esbuild, which is far faster.
const { createHash } = require('node:crypto');
const { readFileSync } = require('node:fs');
const path = require('node:path');
const { transformSync } = require('esbuild');

/** Metro handles `import()` by itself, so the preset leaves it in. */
const importsAsRequires = ({ template }) => ({
  visitor: {
    Import({ parentPath: call }) {
      const [name] = call.node.arguments;
      call.replaceWith(
        template.expression.ast`Promise.resolve().then(() => require(${name}))`,
      );
    },
  },
});
const babel = require('babel-jest').createTransformer({
  plugins: [importsAsRequires],
});

const hash = (...parts) =>
  createHash('sha1').update(parts.join('\0')).digest('hex');

const TOOLS = hash(
  ...['./transform.js', '../../../babel.config.js'].map(file =>
    readFileSync(require.resolve(file)),
  ),
  require('@react-native/babel-preset/package.json').version,
);

const needsBabel = (source, file) =>
  !/node_modules.(?!@?react-native(-get-random-values)?[\\/])/.test(file) ||
  /[@]flow/.test(source);

module.exports = {
  getCacheKey: (source, file) =>
    hash(TOOLS, path.relative(__dirname, file), source),
  process: (source, file, options) =>
    needsBabel(source, file)
      ? babel.process(source, file, options)
      : transformSync(source, {
          // For an .mjs file, esbuild would import defaults in Node's way.
          sourcefile: file.replace(/\.mjs$/, '.js'),
          loader: /\.tsx?$/.test(file) ? file.split('.').pop() : 'jsx',
          jsx: 'automatic',
          format: 'cjs',
          target: 'node20',
          supported: { 'dynamic-import': false },
          tsconfigRaw: { compilerOptions: { useDefineForClassFields: false } },
        }),
};
