import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const forbidImports = (...group) => ({'no-restricted-imports': ['error', {patterns: [{group}]}]});

export default tseslint.config(
  {ignores: ['**/dist', '.data', 'test-results', 'playwright-report', 'app/android', 'app/ios']},
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      eqeqeq: ['error', 'always', {null: 'ignore'}],
      '@typescript-eslint/consistent-type-imports': ['error', {fixStyle: 'inline-type-imports'}],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {files: ['core/src/**'], rules: forbidImports('node:*', '@carpool/*')},
  {files: ['server/**'], rules: forbidImports('@carpool/app', '**/app/src/**')},
  {
    files: ['app/**'],
    plugins: {'react-hooks': reactHooks},
    languageOptions: {globals: {...globals.browser, ...globals.jest}},
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      ...forbidImports('@carpool/server', '**/server/src/**'),
    },
  },
  // Metro, Babel and Jest read their settings as CommonJS.
  {files: ['app/**/*.js'], rules: {'@typescript-eslint/no-require-imports': 'off'}},
  // Journeys load the app afresh for each launch, and run the real server.
  {
    files: ['app/test/phone/**'],
    rules: {'@typescript-eslint/no-require-imports': 'off', 'no-restricted-imports': 'off'},
  },
);
