const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/testing/**', 'e2e/**'];

/** Forbids `files` to import from dev/, from the test utilities and from `upperLayers`. */
function restrictImports(files, upperLayers) {
  const group = ['**/dev/*', '@/testing/*', ...upperLayers.map((layer) => `@/${layer}`)];
  const message = 'Imports run one way: routes, features, ui, core, design-system.';
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
  };
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'src/core/api/generated.ts']),
  expoConfig,
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  restrictImports(['index.ts', 'app/**', 'src/**'], []),
  restrictImports(['src/ui/**'], ['features']),
  restrictImports(['src/core/**'], ['features', 'ui']),
  restrictImports(['src/design-system/**'], ['features', 'ui', 'core']),
]);
