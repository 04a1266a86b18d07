const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const NATIVE_ADAPTERS = './src/services/native';

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/*.generated.ts',
    'dist/',
    'playwright-report/',
    'server/',
    'test-results/',
  ]),
  expoConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@{,test}/**', group: 'internal' }],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
      // tsc reports the same errors, without parsing every imported package again.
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
    rules: { '@typescript-eslint/no-explicit-any': 'error' },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./index.ts', './src'],
              from: './dev',
              message: 'Production code must not import from dev/.',
            },
            {
              target: ['./src/!(services)/**', './src/services/!(native)/**'],
              from: NATIVE_ADAPTERS,
              message: 'Only entry points import native adapters; use src/services/device.',
            },
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>: the barrel adds 2 MB to the bundle.',
        },
        {
          name: 'date-fns',
          message: 'Import date-fns/<function>: the barrel adds 300 modules to the bundle.',
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'test/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright's fixture callback is named `use`, which the React rule takes for a hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
