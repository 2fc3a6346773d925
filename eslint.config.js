const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', '.cache/', 'test-results/'] },
  expoConfig,
  prettierConfig,
  {
    // tsc and dependency-cruiser resolve imports; these rules repeat that work slowly.
    rules: Object.fromEntries(
      [
        'default',
        'export',
        'named',
        'namespace',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((ruleName) => [`import/${ruleName}`, 'off']),
    ),
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
    },
  },
  {
    files: ['src/{components,screens}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\(|hsla?\\()/]',
          message: 'Read colours from src/theme.',
        },
      ],
    },
  },
  {
    files: ['src/{domain,services,db}/**'],
    rules: {
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time from a Clock or a parameter.' },
      ],
    },
  },
  // Playwright fixtures call a parameter named `use`, which is not the React hook.
  { files: ['test/**', 'bench/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
