const UNCOMPILED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  '@shopify/flash-list',
  '@notifee',
  '@noble',
  '@dr.pogodin',
  '@reduxjs',
  'expo',
  '@formatjs',
  'immer',
  'intl-messageformat',
  'react-redux',
  'standard-navigation',
];

const projectFor = (platform, folder) => ({
  displayName: platform,
  // Names the folder of compiled files, which the two share.
  id: 'event-sales',
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: [`<rootDir>/${folder}/**/*.test.js`],
  modulePaths: ['<rootDir>/node_modules'],
  transform: {
    '\\.[jt]sx?$': '<rootDir>/test/support/transform.js',
  },
  transformIgnorePatterns: [`node_modules/(?!${UNCOMPILED.join('|')})`],
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
});

/** Every test runs as iOS. Those in test/device, where the platforms differ, run as Android too. */
module.exports = {
  projects: [projectFor('ios', 'test'), projectFor('android', 'test/device')],
  collectCoverageFrom: ['src/**/*.js', '!**/*.web.js'],
  coverageDirectory: '../coverage/app',
  coverageReporters: ['text-summary', 'html'],
  // With more, each would compile the same libraries at the same time.
  maxWorkers: 2,
  testTimeout: 120_000,
  // A test's store is never closed, and may still be waiting to save.
  forceExit: true,
};
