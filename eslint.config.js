const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const UI_LAYERS = ['navigation', 'screens', 'components', 'hooks', 'context'];

function forbidImports(layer, forbiddenLayers) {
  return { target: `./src/${layer}`, from: forbiddenLayers.map((name) => `./src/${name}`) };
}

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'ios/', 'android/', 'coverage/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-empty': 'error',
      'prefer-const': 'error',
      // fast-check and wavefile document their default exports as namespaces.
      'import/no-named-as-default-member': 'off',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./src', './App.js', './index.js'], from: ['./dev', './test', './e2e'] },
            forbidImports('domain', [...UI_LAYERS, 'services', 'storage', 'adapters', 'i18n']),
            forbidImports('storage', [...UI_LAYERS, 'services', 'adapters']),
            forbidImports('services', [...UI_LAYERS, 'adapters']),
            forbidImports('hooks', ['navigation', 'screens', 'storage', 'adapters']),
            forbidImports('components', ['navigation', 'screens', 'storage', 'adapters']),
            forbidImports('screens', ['storage', 'adapters']),
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        ...['date-fns', 'date-fns/locale', '@expo/vector-icons'].map((name) => ({
          name,
          message: 'Import by subpath: the root import adds the whole package to the bundle.',
        })),
        {
          name: 'react-native',
          importNames: ['I18nManager', 'Alert'],
          message: 'Use useLocale().isRtl and ConfirmDialog, which follow settings.language.',
        },
      ],
    },
  },
  {
    files: ['**/__tests__/**', 'test/**', '**/*.bench.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: { 'import/no-restricted-paths': 'off' },
  },
  {
    files: ['**/*.config.js', 'plugins/**', 'scripts/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
]);
