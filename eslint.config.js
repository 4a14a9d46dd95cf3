import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import lingui from 'eslint-plugin-lingui';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.*', '**/*.spec.*', '**/test/**', 'e2e/**'];

/** Keeps calls travelling one way: screen, hook, API client, http, route, operation, model. */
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
const OUTSIDE_ROUTES = ['**/client/**', '**/http/**', '**/cli/**', 'express'];
const SERVER = ['**/server/**', '@barbershop/core/zone'];

export default defineConfig(
  globalIgnores([
    '**/dist',
    'core/language/compiled',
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
  {
    files: ['client/{app,components}/**/*.tsx'],
    plugins: { lingui },
    rules: {
      'lingui/no-unlocalized-strings': [
        'error',
        {
          // Words for people hold a capital or a space. Keys, paths and units do not.
          ignore: [
            '^[^A-Z\\s][^\\s]*$',
            '^[^A-Za-z]*$',
            '^use no memo$',
            '^Barbershop Booking$',
          ],
          ignoreNames: ['name', 'key', 'screen', 'initialRouteName'],
          ignoreFunctions: [
            'phrase',
            'fault',
            'themedStyles',
            'navigate',
            'openTab',
            'lazyScreen',
            '*.navigate',
            '*.replace',
            '*.push',
            '*.popTo',
            '*.includes',
          ],
        },
      ],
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
  mayNotImport(['server/routes/**'], [...OUTSIDE_ROUTES, './*', '!./route']),
  mayNotImport(['server/routes/{index,dispatch}.ts'], OUTSIDE_ROUTES),
  mayNotImport(
    ['server/{operations,jobs}/**'],
    [...OUTSIDE_ROUTES, '**/routes/**'],
  ),
  mayNotImport(
    ['server/models/**'],
    [
      '**/client/**',
      '**/http/**',
      '**/routes/**',
      '**/jobs/**',
      '**/operations/**',
      '**/cli/**',
    ],
  ),
  mayNotImport(
    ['client/app/**', 'client/components/**'],
    [...SERVER, '@/services/api/client', 'axios'],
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
