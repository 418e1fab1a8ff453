import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TESTS = ['**/test/**'];
const PRODUCT = ['packages/*/src/**/*.{ts,tsx}', 'packages/mobile/app/**/*.tsx'];

const noStandIns = {
  regex: '(^|/)(dev|test|bench)(/|$)',
  message: 'The product must work with dev/, test/ and bench/ deleted.',
};

/** Imports run one way, and never from the product to its tooling. */
function forbidImports(files, ...patterns) {
  return {
    files,
    rules: { 'no-restricted-imports': ['error', { patterns: [noStandIns, ...patterns] }] },
  };
}

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.expo/',
    '**/expo-env.d.ts',
    'test-results/',
    'playwright-report/',
  ]),
  {
    files: ['packages/mobile/**/*.{js,ts,tsx}'],
    extends: [expo],
    // tsc checks imports, and far faster.
    rules: {
      'import/default': 'off',
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: [...PRODUCT, 'dev/**/*.ts', 'bench/**/*.ts'],
    ignores: TESTS,
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      '@typescript-eslint/await-thenable': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  forbidImports(PRODUCT),
  forbidImports(['packages/shared/src/**'], {
    group: ['node:*', 'react', 'react-native', '@saybill/*'],
    message: 'Shared rules run on the phone and on the server, and do no I/O.',
  }),
  forbidImports(['packages/api/src/**/*.controller.ts'], {
    group: ['typeorm', '@nestjs/typeorm'],
    message: 'A controller calls a service.',
  }),
  forbidImports(['packages/mobile/app/**', 'packages/mobile/src/components/**'], {
    group: ['axios', '@react-native-async-storage/*'],
    message: 'A screen calls a hook.',
  }),
  {
    files: ['packages/{shared,mobile}/{src,app}/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Intl', property: 'PluralRules', message: 'Hermes lacks it.' },
        { property: 'formatToParts', message: 'Hermes lacks it on iOS.' },
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { object: 'Alert', property: 'alert', message: 'It does nothing in a browser.' },
      ],
      'no-restricted-globals': [
        'error',
        { name: 'parseFloat', message: 'It reads "85,5" as 85. Use parseAmount.' },
      ],
    },
  },
);
