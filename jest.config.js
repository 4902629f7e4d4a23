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
const UNIT_TEST_DIRECTORIES =
  '__tests__/(cache|components|services|store|styles|utils)/';

const sharedConfig = {
  preset: '@react-native/jest-preset',
  roots: ['__tests__', 'dev', 'src'],
  transform: { '\\.(jsx|mjs)$': 'babel-jest' },
  transformIgnorePatterns: [
    `node_modules/(?!${UNCOMPILED_PACKAGES.join('|')})`,
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['./__tests__/support/setup.js'],
};

module.exports = {
  // The first render of a cold run includes compiling React Native.
  testTimeout: 180_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testRegex: `${UNIT_TEST_DIRECTORIES}.+\\.test\\.jsx?$`,
    },
    {
      ...sharedConfig,
      displayName: 'integration',
      testRegex: '\\.test\\.jsx?$',
      testPathIgnorePatterns: [UNIT_TEST_DIRECTORIES],
      globalSetup: './__tests__/support/globalSetup.js',
      globalTeardown: './__tests__/support/globalTeardown.js',
    },
  ],
};
