const { defineConfig, globalIgnores } = require('eslint/config');
const native = require('eslint-config-universe/flat/native');
const node = require('eslint-config-universe/flat/node');
const globals = require('globals');

// Which folders of src/ each folder may import, besides itself.
const layers = {
  navigation: ['components', 'state', 'styles'],
  components: ['state', 'transit', 'data', 'styles', 'i18n'],
  state: ['portal', 'transit', 'data'],
  portal: ['transit', 'data'],
  transit: ['data'],
  device: ['data'],
  i18n: ['transit'],
  styles: ['data'],
  data: [],
};

const zones = [
  ...Object.entries(layers).map(([layer, allowed]) => ({
    target: `./src/${layer}`,
    from: './src',
    except: [layer, ...allowed].map((name) => `./${name}`),
  })),
  {
    target: ['./src/components/shared/**', './src/components/*/components/**'],
    from: './src/state',
  },
  {
    target: ['./index.js', './App.js', './src'],
    from: ['./dev', './test', './bench', './scripts'],
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios']),
  native,
  {
    rules: {
      'react-hooks/exhaustive-deps': 'error',
      'import/default': 'error',
      'import/named': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-nested-ternary': 'error',
      'no-restricted-properties': ['error', { property: 'toSorted', message: 'Not in Hermes.' }],
    },
    languageOptions: {
      globals: {
        AbortController: 'readonly',
        performance: 'readonly',
        TextDecoder: 'readonly',
        TextEncoder: 'readonly',
      },
    },
    settings: { 'import/ignore': ['node_modules'] },
  },
  { files: ['**/*.config.js', 'scripts/**', 'bench/**', 'dev/**', 'test/**'], extends: [node] },
  { files: ['test/**'], languageOptions: { globals: globals.jest } },
]);
