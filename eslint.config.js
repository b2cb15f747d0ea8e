const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescript = require('typescript-eslint');

const PLAIN = ['geometry', 'schema', 'work', 'book', 'ink', 'notebook', 'viewport'];
const SERVICES = ['canvas', 'storage', 'pdf', 'sync', 'tips'];
/** Each layer may import only from itself and those after it. */
const LAYERS = [
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  SERVICES,
  ['gestures', 'platform'],
  PLAIN,
];
const BOOK_SIDE = ['book', 'components/learn'];
const NOTEBOOK_SIDE = [
  'ink',
  'notebook',
  ...SERVICES,
  'components/library',
  'components/recovery',
  'components/editor',
];

const inSource = (folders) => folders.map((folder) => `./src/${folder}`);
const forbid = (target, from) => ({ target: inSource(target), from: inSource(from) });
const zones = [
  ...LAYERS.slice(1).map((layer, index) => forbid(layer, LAYERS.slice(0, index + 1).flat())),
  forbid(BOOK_SIDE, NOTEBOOK_SIDE),
  forbid(NOTEBOOK_SIDE, BOOK_SIDE),
  {
    target: ['./src/!(storage)/**/*', './*.{ts,tsx}'],
    from: './src/storage',
    except: ['./index.ts'],
    message: 'Storage has one door: import from @/storage.',
  },
];

const NETWORK_GLOBALS = [
  'fetch',
  'XMLHttpRequest',
  'WebSocket',
  'WebTransport',
  'EventSource',
  'RTCPeerConnection',
];
/** Those of `navigator`, of expo-file-system, and of React Native's `Linking`. */
const NETWORK_METHODS = [
  'sendBeacon',
  'downloadFileAsync',
  'createDownloadTask',
  'upload',
  'createUploadTask',
  'openURL',
];
const message = 'Writing stays on the device: see docs/privacy.md.';
const onDeviceRules = {
  'no-console': 'error',
  'no-restricted-globals': ['error', ...NETWORK_GLOBALS.map((name) => ({ name, message }))],
  'no-restricted-properties': [
    'error',
    ...[...NETWORK_GLOBALS, ...NETWORK_METHODS, 'console'].map((property) => ({
      property,
      message,
    })),
    { object: 'window', property: 'open', message },
  ],
  'no-restricted-syntax': [
    'error',
    ...[
      'ImportSpecifier[imported.name=/^(Upload|Download)Task$/]',
      'Literal[value=/^expo.fetch$|^expo-file-system.legacy$/]',
      // An address is enough to make an image or a font call out. XML namespaces are only names.
      ':matches(Literal[value=/^(http|ws)s?:..(?!www.w3.org)./], TemplateElement[value.raw=/^(http|ws)s?:..(?!www.w3.org)/])',
    ].map((selector) => ({ selector, message })),
  ],
  // Only what is in `dependencies` has been reviewed.
  'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
};

module.exports = defineConfig([
  {
    ignores: [
      '**/dist',
      'public/book',
      'build',
      'ios',
      'android',
      '**/node_modules',
      '**/*.generated.*',
      '.expo',
    ],
  },
  expo,
  { linterOptions: { reportUnusedDisableDirectives: 'error' } },
  {
    files: ['src/**/*.{ts,tsx}', 'App.tsx', 'index*.ts'],
    languageOptions: { parserOptions: { projectService: true } },
    plugins: { typed: typescript.plugin },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'typed/no-explicit-any': 'error',
      'typed/no-floating-promises': 'error',
    },
  },
  { files: ['src/**', 'App.tsx', 'index*.ts'], rules: onDeviceRules },
  {
    files: PLAIN.map((folder) => `src/${folder}/**`),
    rules: {
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo*', '@react*'] }],
    },
  },
  {
    files: ['__tests__/**'],
    languageOptions: { globals: { jest: 'readonly' } },
    rules: {
      '@typescript-eslint/no-require-imports': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  // The peers are installed only when the benchmark runs.
  { files: ['bench/peers/**'], rules: { 'import/no-unresolved': 'off' } },
  // Playwright fixtures take a callback named `use`, which is no React hook, and must
  // destructure their first argument even when they need nothing from it.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' } },
]);
