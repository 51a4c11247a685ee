import js from '@eslint/js';
import { importX } from 'eslint-plugin-import-x';
import jest from 'eslint-plugin-jest';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import { IMPORT_ZONES } from './scripts/importZones.mjs';

const TEST_FILES = ['**/*.test.js', 'tests/**'];
const HERMES_MESSAGE = 'Hermes does not provide it on every phone.';

export default [
  { ignores: ['**/dist/', '**/dist-ios/', '**/.expo/', '.runtime/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    languageOptions: { parserOptions: { ecmaFeatures: { jsx: true } } },
    plugins: { 'import-x': importX, react },
    settings: {
      'import-x/extensions': ['.js', '.jsx', '.mjs'],
      'import-x/ignore': ['node_modules'],
      react: { version: '19' },
    },
    rules: {
      ...react.configs.flat.recommended.rules,
      ...react.configs.flat['jsx-runtime'].rules,
      // React 19 ignores propTypes.
      'react/prop-types': 'off',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'prefer-const': 'error',
      'max-lines': ['error', 250],
      'import-x/named': 'error',
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-duplicates': 'error',
      'import-x/no-unresolved': ['error', { commonjs: true, ignore: ['^[^.]'] }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', ['external', 'internal', 'unknown'], 'parent', ['sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['{domain,functions,mobile,backoffice}/**/*.{js,jsx}'],
    ignores: TEST_FILES,
    rules: { 'import-x/no-restricted-paths': ['error', { zones: IMPORT_ZONES }] },
  },
  {
    files: ['{mobile,backoffice,dev/mobile}/**/*.{js,jsx}'],
    ...reactHooks.configs.flat.recommended,
  },
  {
    files: ['{mobile,backoffice}/src/**/*.{js,jsx}'],
    ignores: ['*/src/api/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['firebase/*'], message: 'Only api/ imports Firebase.' }] },
      ],
    },
  },
  {
    files: ['{mobile,domain}/**/*.js'],
    ignores: TEST_FILES,
    languageOptions: { globals: { ...globals['shared-node-browser'], require: 'readonly' } },
    rules: {
      'no-restricted-globals': [
        'error',
        ...['Buffer', 'crypto', 'Intl'].map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...['toSorted', 'toReversed', 'toSpliced', 'groupBy'].map((property) => ({
          property,
          message: HERMES_MESSAGE,
        })),
      ],
    },
  },
  { files: ['{backoffice,dev,tests/browser}/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['{functions,dev,scripts,benchmarks}/**', '**/*.config.js', ...TEST_FILES],
    languageOptions: { globals: globals.node },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
  { files: ['**/*.test.js'], ...jest.configs['flat/recommended'] },
  // A data table has one job, however long it is.
  { files: ['**/*Data.js'], rules: { 'max-lines': 'off' } },
];
