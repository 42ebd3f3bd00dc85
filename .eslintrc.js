// Imports run one way, from the first layer to the last, and then to core/.
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'redux',
  'services',
];

const folders = names =>
  names.flatMap(name => [`./${name}/**`, `**/../${name}/**`]);
const TOOLING = {
  group: folders(['dev', 'test', 'bench']),
  message: 'The product must work with dev/, test/ and bench/ deleted.',
};
const PLATFORM = {
  group: ['**/platform/**'],
  message:
    'Only entry points import platform/. Use the device that they hand in.',
};
const VIEWS = ['screens', 'components'];
// The three exceptions touch no data: they give the device, a notice and iOS's turn to present.
const SERVICES = {
  group: [
    '**/services/*',
    '!**/services/environment',
    '!**/services/notices',
    '!**/services/modals',
  ],
  message: 'Screens and components reach services through a domain hook.',
  allowTypeImports: true,
};
const ICONS = {
  name: 'lucide-react-native',
  message: "Import icons singly: 'lucide-react-native/icons/pen'.",
  allowTypeImports: true,
};
const upward = names => ({
  group: folders(names),
  message: `Imports run one way: ${LAYERS.join(' → ')} → core, and backend → core.`,
});
const restrict = (files, ...patterns) => ({
  files,
  rules: {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { paths: [ICONS], patterns: [TOOLING, ...patterns] },
    ],
  },
});

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['@typescript-eslint'],
  ignorePatterns: ['dist', 'build', 'android', 'ios', 'vendor'],
  rules: { 'no-void': ['error', { allowAsStatement: true }] },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    restrict(['index.js', 'web/**', 'scripts/**']),
    restrict(['App.tsx'], PLATFORM),
    restrict(['src/**'], PLATFORM, upward([...LAYERS, 'backend'])),
    ...LAYERS.map((layer, index) =>
      restrict(
        [`src/${layer}/**`],
        PLATFORM,
        upward([...LAYERS.slice(0, index), 'backend']),
        ...(VIEWS.includes(layer) ? [SERVICES] : []),
      ),
    ),
    restrict(['src/platform/**'], upward(['navigation', 'screens', 'backend'])),
    restrict(['backend/**'], upward(['src', 'web'])),
    restrict(['core/**'], upward(['src', 'backend', 'web']), {
      group: ['react*', '@react*', 'firebase*', '@firebase/*', 'node:*'],
      message: 'core/ is pure TypeScript, shared by the app and the server.',
    }),
    // Pixel, packet and hash code works on bits.
    {
      files: [
        'core/**',
        'backend/**',
        'dev/**',
        'test/**',
        'bench/**',
        'src/platform/**',
      ],
      rules: { 'no-bitwise': 'off' },
    },
  ],
};
