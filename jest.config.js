// Name prefixes of the packages that publish JSX, Flow or ES modules.
const UNCOMPILED_PACKAGES = [
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  'expo-checkbox',
  'immer',
  'react-native',
  'react-redux',
];

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['__tests__', 'dev', 'src'],
  testMatch: ['**/*.test.{js,jsx}'],
  transform: { '\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./__tests__/support/setup.js'],
  // The first render of a cold run includes compiling React Native.
  testTimeout: 120_000,
};
