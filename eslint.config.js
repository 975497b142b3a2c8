const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'tests/**'];
const UI_DIRECTORIES = ['components', 'hooks', 'contexts'];
const CORE_DIRECTORIES = ['oath', 'theme', 'types', 'utils'];
const DEVICE_DIRECTORIES = ['transports', 'services', 'modules'];
const TOOLING_DIRECTORIES = ['dev', 'tests', 'e2e', 'scripts'];
const PRODUCT_DIRECTORIES = ['app', ...UI_DIRECTORIES, ...CORE_DIRECTORIES, ...DEVICE_DIRECTORIES];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_MESSAGE = 'Product code makes no network call.';

function toPaths(directories) {
  return directories.map((directory) => `./${directory}`);
}

function createImportZone(importers, forbiddenDirectories) {
  return { target: toPaths(importers), from: toPaths(forbiddenDirectories) };
}

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'dist', '**/.expo', '**/expo-env.d.ts'] },
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
  },
  {
    files: ['index.tsx', ...PRODUCT_DIRECTORIES.map((directory) => `${directory}/**/*.{ts,tsx}`)],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_GLOBALS.map((property) => ({ property, message: NETWORK_MESSAGE })),
      ],
      'no-restricted-imports': ['error', { name: 'expo/fetch', message: NETWORK_MESSAGE }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            createImportZone(['index.tsx', ...PRODUCT_DIRECTORIES], TOOLING_DIRECTORIES),
            createImportZone(['app', ...UI_DIRECTORIES, ...CORE_DIRECTORIES], DEVICE_DIRECTORIES),
            createImportZone(UI_DIRECTORIES, ['app']),
            createImportZone(
              [...CORE_DIRECTORIES, ...DEVICE_DIRECTORIES],
              ['app', ...UI_DIRECTORIES],
            ),
          ],
        },
      ],
    },
  },
  {
    files: ['oath/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(react|expo|@expo|@react-native)', message: 'oath/ is plain TypeScript.' },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
