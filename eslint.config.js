const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const LAYERS = ['app', 'components', 'hooks', 'lib'];
const PRODUCTION_FILES = [
  'index.ts',
  `{${LAYERS},functions/src}/**/*.{ts,tsx}`,
];

/** Each layer imports only from the layers after it, and production code never from dev/. */
const IMPORT_ZONES = [
  ...LAYERS.slice(1).map((layer, index) => ({
    target: layer,
    from: LAYERS.slice(0, index + 1),
  })),
  { target: 'lib/domain', from: 'lib', except: ['domain'] },
  { target: [...LAYERS, 'index.ts'], from: ['functions', 'tools'] },
  {
    target: [...LAYERS, 'index.ts', 'functions', 'tools'],
    from: ['dev', 'tests', 'benchmarks'],
  },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', 'android', 'ios']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // TypeScript checks these, and each rule parses every imported package.
      'import/default': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // React Native text has no HTML entities.
      'react/no-unescaped-entities': 'off',
    },
  },
  {
    files: ['*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**'],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
    },
  },
  {
    files: PRODUCTION_FILES,
    rules: { 'no-restricted-globals': ['error', '__DEV__'] },
  },
  {
    files: [`{${LAYERS}}/**`],
    rules: {
      'no-restricted-properties': [
        'error',
        ...[
          'RelativeTimeFormat',
          'PluralRules',
          'ListFormat',
          'Segmenter',
          'toSorted',
          'groupBy',
          'withResolvers',
        ].map((property) => ({
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
  {
    files: ['lib/domain/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^@?(react|expo|firebase)' }] },
      ],
    },
  },
]);
