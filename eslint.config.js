const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const importZones = require('./lint/importZones');
const workletCalls = require('./lint/workletCalls');

const TESTS = ['**/*.test.*', '**/testing/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/out/', '**/.expo/', 'apps/mobile/{android,ios}/'] },
  expo,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    // tsc checks the same, and many times faster.
    rules: { 'import/namespace': 'off', 'import/no-named-as-default-member': 'off' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'max-params': ['error', 5],
      'no-nested-ternary': 'error',
    },
  },
  {
    files: ['apps/mobile/src/{components,features}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    plugins: { mistleaf: { rules: { 'worklet-calls': workletCalls } } },
    rules: { 'mistleaf/worklet-calls': 'error' },
  },
]);
