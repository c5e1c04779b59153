import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const NON_PRODUCTION_IMPORTS = ['**/dev/**', '**/test/**', '**/e2e/**', '**/bench/**'];
const SERVER_IMPORTS = ['**/server/**', '@niblick/server'];

/** Returns a config that stops production code in `files` from importing `patterns`. */
function restrictImports(files, patterns) {
  const message = 'Imports run app → components → lib → packages/domain ← server, never into dev.';
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: [...patterns, ...NON_PRODUCTION_IMPORTS], message }] },
      ],
    },
  };
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', 'ios', 'android', 'screenshots', 'test-results']),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: { '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }] },
  },
  {
    rules: {
      'no-nested-ternary': 'error',
      // tsc checks the same imports, without parsing every dependency a second time.
      'import/default': 'off',
      'import/export': 'off',
      'import/named': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['index.ts', '{app,components,constants,lib}/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
    },
  },
  restrictImports(['index.ts', 'app/**'], SERVER_IMPORTS),
  restrictImports(['components/**'], ['@/app/**', ...SERVER_IMPORTS]),
  restrictImports(['lib/**', 'constants/**'], ['@/app/**', '@/components/**', ...SERVER_IMPORTS]),
  restrictImports(['packages/domain/**'], ['@/**', 'react', 'node:*', ...SERVER_IMPORTS]),
  restrictImports(['server/**'], ['@/**']),
);
