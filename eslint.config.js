import { readdirSync } from 'node:fs';

import javascript from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import importSort from 'eslint-plugin-simple-import-sort';
import typescript from 'typescript-eslint';

const SOURCE_EXTENSIONS = ['.ts', '.tsx'];
const SCREEN_NAMES = readdirSync(`${import.meta.dirname}/mobile/app/Screens`);
const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**'];

/** Forbids `workspace` to import `forbiddenWorkspaces`, by package name or by relative path. */
function restrictImports(workspace, forbiddenWorkspaces, extraPatterns = []) {
  const regex = `^(@daylark/|(\\.\\./)+)(${forbiddenWorkspaces.join('|')})(/|$)`;
  const message = 'Imports point one way: dev to mobile and server, and those two to core.';
  return {
    files: [`${workspace}/**`],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex, message }, ...extraPatterns] }],
    },
  };
}

/** Forbids the app's `directories` to import the `upperLayers`, by alias or by relative path. */
function restrictLayers(directories, upperLayers) {
  const regex = `^(@|(\\.\\./)+)(${upperLayers.join('|')})/`;
  const message = 'Imports point down: Routes, Screens, Features, Components.';
  return {
    ...restrictImports('mobile', ['server', 'dev'], [{ regex, message }]),
    files: directories.map((directory) => `mobile/app/${directory}/**`),
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/.cache/',
    'mobile/{ios,android}/',
    'test-results/',
    'playwright-report/',
  ]),
  javascript.configs.recommended,
  typescript.configs.recommended,
  {
    plugins: { 'simple-import-sort': importSort },
    rules: {
      eqeqeq: ['error', 'smart'],
      'simple-import-sort/imports': 'error',
      'simple-import-sort/exports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeCheckedOnly],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['mobile/**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { jest: 'readonly', process: 'readonly' } },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{core,server,mobile}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': SOURCE_EXTENSIONS,
      'import-x/ignore': ['node_modules'],
      'import-x/resolver-next': [
        createNodeResolver({
          extensions: SOURCE_EXTENSIONS,
          // Resolves the app's path aliases.
          tsconfig: { configFile: `${import.meta.dirname}/mobile/tsconfig.json` },
        }),
      ],
    },
    rules: { 'import-x/no-cycle': ['error', { includeTypes: true }] },
  },
  restrictImports(
    'core',
    ['server', 'mobile', 'dev'],
    [{ regex: '^(node:|react)', message: 'core has no I/O and no React.' }],
  ),
  restrictImports('server', ['mobile', 'dev']),
  {
    ...restrictImports(
      'server',
      ['mobile', 'dev'],
      [{ regex: '/(features/|dependencies\\.ts$)', message: 'An adapter imports no feature.' }],
    ),
    files: ['server/src/adapters/**'],
  },
  restrictImports('mobile', ['server', 'dev']),
  restrictLayers(
    ['Components', 'Constants', 'Contexts', 'Hooks', 'Services', 'Store', 'Types', 'Utils'],
    ['Routes', 'Screens', 'Features'],
  ),
  restrictLayers(['Features'], ['Routes', 'Screens']),
  restrictLayers(['Screens'], ['Routes', 'Screens', ...SCREEN_NAMES]),
);
