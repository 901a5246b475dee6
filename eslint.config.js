const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

// A layer may import only the layers after it, plus types/ and config/.
const LAYERS = ['app', 'screens', 'components', 'hooks', 'store', 'services', 'domain'];
const TEST_FILES = ['**/*.test.ts', '**/*.test.tsx'];

// TypeScript's libraries and the browser preview have these, and a phone does not.
const BROWSER_AND_NODE_GLOBALS = [
  ...['window', 'self', 'document', 'navigator', 'location', 'localStorage', 'sessionStorage', 'indexedDB'],
  ...['Buffer', 'Blob', 'crypto', 'Image', 'Worker', 'WebAssembly', 'Iterator', 'createImageBitmap'],
];
const BUILT_INS_MISSING_IN_HERMES = [
  ...['toSorted', 'isSubsetOf', 'isSupersetOf', 'isDisjointFrom', 'symmetricDifference'].map((property) => ({
    property,
  })),
  ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat', 'DisplayNames', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'try' },
  { object: 'Promise', property: 'withResolvers' },
].map((builtIn) => ({ ...builtIn, message: 'Hermes may lack it.' }));

const layerZones = LAYERS.flatMap((layer, index) =>
  [...LAYERS.slice(0, index), 'dev', 'bench'].map((forbiddenLayer) => ({
    target: `./frontend/${layer}`,
    from: `./frontend/${forbiddenLayer}`,
  })),
);

module.exports = defineConfig([
  globalIgnores(['backend/', '**/dist/', '**/.expo/', '**/*.generated.ts', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: 'frontend/tsconfig.json' } } },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // TypeScript checks these, several times faster.
      'import/named': 'off',
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['frontend/**/*.ts', 'frontend/**/*.tsx'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['frontend/index.ts', `frontend/{${LAYERS.join(',')}}/**`],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, { target: './frontend/index.ts', from: './frontend/dev' }] },
      ],
      'no-restricted-globals': ['error', '__DEV__', ...BROWSER_AND_NODE_GLOBALS],
      'no-restricted-properties': ['error', ...BUILT_INS_MISSING_IN_HERMES],
    },
  },
  {
    files: ['frontend/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', 'expo', 'expo-*', '@reduxjs/*', '@react-navigation/*'] },
      ],
    },
  },
  {
    // Playwright names its fixture callback `use`, which is not a React hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);
