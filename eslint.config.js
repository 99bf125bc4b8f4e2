const reactNativeConfig = require('@react-native/eslint-config/flat');
const importSortPlugin = require('eslint-plugin-simple-import-sort');
const globals = require('globals');

const NATIVE_ONLY_LIBRARIES = [
  '@notifee/*',
  '@react-native-async-storage/*',
  '@react-native-clipboard/*',
  '@react-native-community/netinfo',
  '@react-native-voice/*',
  'expo-speech',
  'onnxruntime-react-native',
  'react-native-device-info',
  'react-native-file-access',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-nitro-*',
  'react-native-permissions',
  'react-native-share',
  'react-native-sqlite-storage',
  'react-native-vision-camera',
];
const MISSING_IN_HERMES = 'Hermes does not provide it.';

function restrictImports(...patterns) {
  const paths = [
    { name: 'expo', message: 'Importing it replaces the global fetch.' },
    {
      name: 'lucide-react-native',
      message: 'It adds 1.9 MB. Import lucide-react-native/icons/<name>.',
    },
  ];
  const devPattern = {
    group: ['**/dev/**'],
    message: 'The release must work without dev/.',
  };
  return {
    'no-restricted-imports': [
      'error',
      { paths, patterns: [devPattern, ...patterns] },
    ],
  };
}

module.exports = [
  {
    ignores: [
      'android/',
      'ios/',
      'server/.venv/',
      'build/',
      'src/api/schema.d.ts',
    ],
  },
  ...reactNativeConfig,
  {
    plugins: { 'import-sort': importSortPlugin },
    rules: {
      'import-sort/imports': 'error',
      'jest/expect-expect': 'error',
      'no-empty': 'error',
      'no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['src/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: {
      ...restrictImports(
        {
          group: NATIVE_ONLY_LIBRARIES,
          message: 'Only src/native/ imports a native-only library.',
        },
        {
          regex: '^[./]+/native/',
          message: 'Only entry points import src/native/.',
        },
      ),
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        { name: 'require', message: 'Use an import declaration.' },
        ...['TextDecoder', 'WebAssembly'].map(name => ({
          name,
          message: MISSING_IN_HERMES,
        })),
      ],
      'no-restricted-properties': [
        'error',
        ...[
          'DisplayNames',
          'ListFormat',
          'Locale',
          'PluralRules',
          'RelativeTimeFormat',
          'Segmenter',
        ].map(property => ({
          object: 'Intl',
          property,
          message: MISSING_IN_HERMES,
        })),
        ...['throwIfAborted', 'toSorted'].map(property => ({
          property,
          message: MISSING_IN_HERMES,
        })),
      ],
    },
  },
  {
    files: ['src/native/**/*.js'],
    ignores: ['**/*.test.js'],
    rules: { ...restrictImports(), 'no-restricted-globals': 'off' },
  },
  {
    files: [
      'dev/**',
      'e2e/**',
      'server/**',
      '*.config.{js,mjs}',
      '**/*.test.js',
    ],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  { files: ['dev/testing/**'], languageOptions: { globals: globals.jest } },
  { files: ['e2e/screenshots/**'], rules: { 'jest/expect-expect': 'off' } },
];
