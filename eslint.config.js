const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A file imports only from its own layer and those after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['store'],
  ['lib', 'data', 'i18n', 'theme'],
  ['domain'],
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index)
    .flat()
    .map((above) => ({
      target: layer.map((name) => `./src/${name}`),
      from: `./src/${above}`,
      except: above === 'navigation' && ['screens', 'hooks'].includes(layer[0]) ? ['./routes.ts'] : [],
    })),
);

const restrictImports = (pattern) => ({ 'no-restricted-imports': ['error', { patterns: [pattern] }] });

module.exports = defineConfig([
  { ignores: ['dist*/', '.expo/', 'test-results/', 'src/data/pictures/'] },
  expo,
  { files: ['*.js', 'scripts/**/*.mjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-definitions': ['error', 'type'],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['tests/**', 'e2e/**'],
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['src/**'],
    ignores: ['src/lib/disk.ts'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: layerZones }],
      ...restrictImports({ regex: 'async-storage', message: 'Only lib/disk.ts touches storage.' }),
    },
  },
  {
    files: ['src/domain/**'],
    rules: {
      ...restrictImports({
        regex: '^(?!\\.|dayjs$|yup$)',
        message: 'The rules stay free of React, React Native and storage.',
      }),
      'no-restricted-properties': [
        'error',
        { object: 'Date', property: 'now', message: 'Take the time as an argument.' },
        { object: 'Math', property: 'random', message: 'Take randomness as an argument.' },
      ],
    },
  },
  // Expo inlines environment variables in the app, but the server reads them as it runs.
  { files: ['server/**'], rules: { 'expo/no-dynamic-env-var': 'off' } },
  // Tests load the app afresh for each launch, which takes `require`.
  { files: ['tests/**'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
]);
