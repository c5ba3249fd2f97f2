const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

module.exports = defineConfig([
  globalIgnores([
    'apps/api/',
    'apps/mobile/src/services/api/schema.d.ts',
    '**/dist/',
    '**/.expo/',
    '.ci/',
    'coverage/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  prettierConfig,
  {
    // Parsing dependencies for the import rules is slow, and tsc already checks their exports.
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['apps/mobile/**'],
    ignores: ['apps/mobile/dev/**'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: 'apps/mobile',
              from: 'apps/mobile/dev',
              message: 'Production code must not import from dev/.',
            },
          ],
        },
      ],
    },
  },
]);
