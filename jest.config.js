const PACKAGES_SHIPPED_UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@exodus',
  '@reduxjs',
  '@shopify',
  'collapse-white-space',
  'franc-min',
  'immer',
  'jschardet',
  'mediabunny',
  'n-gram',
  'pitchy',
  'react-redux',
  'trigram-utils',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['**/*.test.{ts,tsx}'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    './test/setUpTextDecoder.ts',
  ],
  setupFilesAfterEnv: ['./test/setup.ts'],
  transformIgnorePatterns: [
    `node_modules/(?!${PACKAGES_SHIPPED_UNCOMPILED.join('|')})`,
  ],
  // A first run compiles React Native inside whichever test comes first.
  testTimeout: 300_000,
};
