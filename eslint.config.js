import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/*.spec.*', '**/test/**', 'e2e/**'];

/** Keeps calls travelling one way: screen, hook, API client, http, route, model. */
const mayNotImport = (files, group) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      {
        patterns: [{ group, message: 'See "Layers" in docs/architecture.md.' }],
      },
    ],
  },
});
const SERVER = ['**/server/**', '@barbershop/core/zone'];

export default defineConfig(
  globalIgnores([
    '**/dist',
    '**/.expo',
    '**/.wireit',
    'data',
    'data-demo',
    'test-results',
  ]),
  {
    files: ['client/**'],
    extends: [expo],
    settings: {
      'import/resolver': { typescript: { project: 'client/tsconfig.json' } },
    },
  },
  { ignores: ['client/**'], extends: [typescript.configs.strict] },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: TESTS,
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },
  mayNotImport(['core/**'], ['**/server/**', '**/client/**', '@/*', 'node:*']),
  mayNotImport(['server/**'], ['**/client/**']),
  mayNotImport(
    ['server/routes/**'],
    ['**/client/**', '**/http/**', '**/cli/**', 'express'],
  ),
  mayNotImport(
    ['server/models/**'],
    ['**/client/**', '**/http/**', '**/routes/**', '**/jobs/**', '**/cli/**'],
  ),
  mayNotImport(
    ['client/app/**', 'client/components/**'],
    [...SERVER, '@/services/api', 'axios'],
  ),
  mayNotImport(['client/hooks/**'], [...SERVER, '@/app/*']),
  mayNotImport(
    ['client/services/**', 'client/theme/**'],
    [...SERVER, '@/app/*', '@/components/*', '@/hooks/*'],
  ),
  {
    files: ['core/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-globals': ['error', 'process'],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Rules take the time as an argument.',
        },
      ],
    },
  },
);
