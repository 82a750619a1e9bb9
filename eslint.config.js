const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const LAYERS = [
  ['domain'],
  ['services'],
  ['store'],
  ['hooks', 'components'],
  ['screens'],
];

const toPaths = (directories) => directories.map((name) => `./src/${name}`);

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(index + 1).flat()),
  message:
    'Imports point one way: screens, hooks and components, store, services, domain.',
}));

const NATIVE_SERVICE_MODULES = [
  '@react-native-async-storage/async-storage',
  'expo-clipboard',
  'expo-crypto',
  'expo-document-picker',
  'expo-file-system',
  'expo-haptics',
  'expo-image-picker',
  'expo-keep-awake',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-notifications',
  'expo-secure-store',
  'expo-sharing',
  'expo-sqlite',
  'expo-task-manager',
  'expo-video',
  'expo-web-browser',
  'expo-widgets',
  'react-native-maps',
];

const HERMES_MESSAGE =
  'Hermes lacks this API, so it passes in Node and throws on the phone.';

const MISSING_HERMES_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'throwIfAborted' },
  { property: 'formatToParts' },
  { property: 'toBase64' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Uint8Array', property: 'fromBase64' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Intl', property: 'Segmenter' },
];

const MISSING_HERMES_GLOBALS = [
  'Buffer',
  'DOMParser',
  'Iterator',
  'crypto',
  'document',
  'localStorage',
  'window',
];

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  {
    ignores: [
      '**/.expo/',
      '.cache/',
      '**/dist/',
      '**/android/',
      '**/ios/',
      'coverage/',
    ],
  },
  expoConfig,
  { settings: { 'import/resolver': { typescript: true, node: true } } },
  {
    files: ['**/*.config.js', 'plugins/**'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-explicit-any': 'error',
      'no-empty': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-default-export': 'error',
      'import/no-nodejs-modules': ['error', { allow: ['domain', 'constants'] }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./src', './index.ts'],
              from: ['./dev', './test', './scripts', './benchmarks'],
              message:
                'The release must work with the development tooling deleted.',
            },
            ...layerZones,
          ],
        },
      ],
      'no-restricted-globals': [
        'error',
        {
          name: '__DEV__',
          message:
            'A development entry point hands stand-ins in; src/ has no development branch.',
        },
        ...MISSING_HERMES_GLOBALS.map((name) => ({
          name,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_HERMES_PROPERTIES.map((entry) => ({
          ...entry,
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.property.name=/^(min|max|push)$/] > SpreadElement',
          message:
            'Spread arguments occupy the Hermes register stack, which overflows on long tracks. Use a loop.',
        },
        {
          selector:
            'CallExpression[callee.property.name=/^(map|filter|reduce|some|every|find|flatMap|toArray)$/][callee.object.callee.property.name=/^(keys|values|entries)$/][callee.object.arguments.length=0]',
          message: HERMES_MESSAGE,
        },
        {
          selector: 'CallExpression[callee.name=/^use(Memo|Callback)$/]',
          message: 'React Compiler memoizes components and hooks.',
        },
      ],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: ['src/services/adapters/**', ...TEST_FILES],
    rules: {
      'no-restricted-imports': [
        'error',
        ...NATIVE_SERVICE_MODULES.map((name) => ({
          name,
          message:
            'Only src/services/adapters imports native service modules, so that an entry point can replace them.',
        })),
      ],
    },
  },
]);
