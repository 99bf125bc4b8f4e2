const ES_MODULE_PACKAGES = [
  '@?react-native[\\w-]*',
  '@react-navigation',
  '@expo',
  'lucide-react-native',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-worklets/jest/resolver.js',
  roots: ['src', 'dev'],
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['./dev/testing/setup.js'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!(${ES_MODULE_PACKAGES.join('|')})/)`,
  ],
  // The first render of a test file includes the transformation of React Native's modules.
  testTimeout: 120000,
};
