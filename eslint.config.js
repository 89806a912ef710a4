const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A layer may import from itself and from the layers after it. */
const LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['store'],
  ['sync'],
  ['storage'],
  ['ports'],
  ['domain'],
];

const toSourcePaths = (directories) => directories.map((directory) => `./src/${directory}`);

const importZones = [
  ...LAYERS.slice(1).map((directories, index) => ({
    target: toSourcePaths(directories),
    from: toSourcePaths(LAYERS.slice(0, index + 1).flat()),
    message: 'Imports point one way: screens, hooks, store, sync, storage, ports, domain.',
  })),
  {
    // The route tables import screens, and screens and components import the navigation hooks.
    target: toSourcePaths(LAYERS.slice(2).flat()),
    from: './src/navigation',
    message: 'Only the user interface navigates.',
  },
  {
    target: toSourcePaths([...LAYERS.flat(), 'config', 'i18n', 'navigation']),
    from: './src/services',
    message: 'Only entry points and tests import services. Use a port.',
  },
  {
    target: ['./src', './App.tsx', './index.ts', './functions'],
    from: ['./dev', './test', './e2e', './bench'],
    message: 'Release code must not import development or test code.',
  },
];

const COLOR_PATTERN = '/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/';

module.exports = defineConfig([
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    'android/',
    'ios/',
    'functions/lib/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  prettierConfig,
  {
    // TypeScript reports the same errors without parsing every dependency a second time.
    rules: {
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['src/**', 'functions/**', 'App.tsx', 'index.ts'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/config/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${COLOR_PATTERN}]`,
          message: 'Use a design token from src/config instead of a colour literal.',
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?firebase', message: 'Only services import Firebase.' }] },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^@?(react|expo|firebase)',
              message: 'The domain layer depends on neither React, Expo nor Firebase.',
            },
          ],
        },
      ],
    },
  },
  {
    // Playwright fixtures destructure their first parameter and call a function named `use`.
    files: ['e2e/**', 'bench/**'],
    rules: { 'no-empty-pattern': 'off', 'react-hooks/rules-of-hooks': 'off' },
  },
]);
