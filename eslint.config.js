const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const path = require('node:path');

/** A directory may import from its own layer and from later layers only. */
const LAYERS = [
  ['app'],
  ['components'],
  ['hooks'],
  ['queries'],
  ['context', 'stores'],
  ['api', 'db', 'voice', 'services'],
  ['content'],
  ['domain'],
  ['generated', 'constants'],
];

const toSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
}));

/** TypeScript, Jest and Chromium accept these, but the phone's runtime lacks them. */
const unsupportedProperties = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
].map((restriction) => ({ ...restriction, message: 'It is undefined on a phone.' }));

module.exports = defineConfig([
  { ignores: ['server/', 'src/generated/', '**/dist/', '**/.expo/', 'test-results/'] },
  expoConfig,
  {
    settings: {
      'import/resolver': { typescript: true },
      // dev/ is a workspace whose packages are installed here.
      'import/external-module-folders': [path.join(__dirname, 'node_modules')],
    },
    rules: {
      // TypeScript reports these faults, and the rules parse every imported package.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [...layerZones, { target: ['./src', './index.tsx'], from: ['./dev', './server'] }],
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}', 'scripts/**/*.ts', 'bench/**/*.ts'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['src/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-properties': ['error', ...unsupportedProperties],
      'no-restricted-imports': [
        'error',
        { name: 'date-fns', message: 'Import a subpath: the index bundles every function.' },
        { name: 'zod', message: 'Import zod/v3: the index bundles every locale.' },
      ],
    },
  },
]);
