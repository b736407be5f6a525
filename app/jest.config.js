const untranspiled = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@reduxjs',
  '@sentry',
  '@shopify',
  'expo',
  'immer',
  'nativewind',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/setup.ts'],
  transformIgnorePatterns: [`node_modules/(?!${untranspiled.join('|')})`],
  testTimeout: 60_000,
};
