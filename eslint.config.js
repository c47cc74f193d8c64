import js from '@eslint/js';
import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const appFiles = ['packages/mobile/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}', 'test/app/**/*.{ts,tsx}'];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'test-results/', 'playwright-report/']),
  { files: appFiles, extends: [expo] },
  js.configs.recommended,
  tseslint.configs.strict,
  { ignores: appFiles, languageOptions: { globals: globals.node } },
  { files: ['test/app/**'], languageOptions: { globals: globals.jest } },
  {
    rules: {
      eqeqeq: ['error', 'smart'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
    },
  },
  { files: ['**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['packages/**'], ignores: ['packages/server/src/admin/**'], rules: { 'no-console': 'error' } },
);
