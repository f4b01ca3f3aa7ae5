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
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-worklets/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: [`<rootDir>/${folder}/**/*.test.js`],
  modulePaths: ['<rootDir>/node_modules'],
  transform: {
    '\\.[jt]sx?$': ['babel-jest', { caller: { name: 'metro', bundler: 'metro', platform } }],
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
  testTimeout: 120_000,
  // The query cache keeps a one-minute timer for each reply that a test loaded.
  forceExit: true,
};
