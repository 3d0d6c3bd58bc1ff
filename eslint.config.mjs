import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { configs as typescript } from 'typescript-eslint';

const TESTS = ['test/**', '**/*.test.ts'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/test-results']),
  expo,
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.strict],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      // The compiler checks imports, and these rules would parse every dependency again.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  { files: ['bench/app/stopwatch.js'], languageOptions: { globals: { scheduler: 'readonly' } } },
  { files: TESTS, rules: { '@typescript-eslint/explicit-module-boundary-types': 'off' } },
);
