const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Each layer may import only from the layers after it.
const LAYERS = [
  ['launch'],
  ['navigation'],
  ['screens'],
  ['hooks', 'components'],
  ['sync'],
  ['store', 'api', 'theme'],
  ['domain'],
];

const toSourcePath = (directory) => `./src/${directory}`;

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: layer.map(toSourcePath),
    from: [...LAYERS.slice(0, index).flat(), 'services'].map(toSourcePath),
  })),
  { target: ['./src', './index.js'], from: ['./dev', './e2e', './bench'] },
];

const HERMES_MESSAGE = 'Hermes on iOS does not implement this.';

const hermesProperties = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Segmenter', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

const hermesSyntax = {
  selector: 'Property[key.name=/^(notation|signDisplay)$/]',
  message: HERMES_MESSAGE,
};
const colorLiteralSyntax = {
  selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
  message: 'Define colors in src/theme.',
};

module.exports = defineConfig([
  { ignores: ['build/', 'ios/', 'server/', '**/.expo/', 'src/api/schema.d.ts'] },
  expoConfig,
  prettierConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['index.js', 'src/**'],
    ignores: ['**/*.test.js'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window', 'localStorage'],
      'no-restricted-properties': ['error', ...hermesProperties],
      'no-restricted-syntax': ['error', hermesSyntax, colorLiteralSyntax],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', hermesSyntax] } },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^@?(react|redux|expo)' }] }],
    },
  },
  {
    files: ['*.js', 'dev/**', 'e2e/**', 'bench/**', '**/*.test.js'],
    languageOptions: { globals: globals.node },
  },
  { files: ['**/*.test.js', 'dev/testing/**'], ...jestPlugin.configs['flat/recommended'] },
]);
