const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];
const TOOLING = ['./dev', './bench', './test'];
const SCREEN_LAYER = ['./src/screens'];
const VIEW_LAYER = ['./src/components', './src/hooks', './src/stores'];
const DATA_LAYER = ['./src/db', './src/sync', './src/services', './src/device'];
const REACT_PACKAGES = ['react', 'react-*', 'expo', 'expo-*', '@react-*/*', '@expo/*', 'zustand'];

function restrictPackages(files, group, message) {
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      // tsc checks these, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: { eqeqeq: 'error', 'no-nested-ternary': 'error' },
  },
  {
    files: ['index.ts', 'App.tsx', '{src,core,backend}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', { name: '__DEV__', message: 'Inject stand-ins from an entry point in dev/.' }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: '.', from: TOOLING, message: 'Production code cannot import from dev/, bench/ or test/.' },
            { target: './core', from: ['./src', './backend'] },
            { target: './backend', from: './src' },
            { target: './src', from: './backend' },
            { target: VIEW_LAYER, from: SCREEN_LAYER },
            { target: DATA_LAYER, from: [...SCREEN_LAYER, ...VIEW_LAYER, './src/navigation'] },
          ],
        },
      ],
    },
  },
  restrictPackages(['core/**/*.ts'], [...REACT_PACKAGES, 'node:*'], 'core/ has no React, Node or I/O.'),
  restrictPackages(['src/{db,sync}/**/*.ts'], REACT_PACKAGES, 'src/db and src/sync must also run in Node.'),
  {
    files: ['src/{screens,components}/**/*.{ts,tsx}'],
    rules: { 'no-restricted-globals': ['error', '__DEV__', { name: 'fetch', message: 'Call a service.' }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'off',
      // A Playwright fixture must destructure its first parameter, even when it uses nothing.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
    },
  },
]);
