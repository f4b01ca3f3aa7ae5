const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const defaults = getDefaultConfig(__dirname);

module.exports = mergeConfig(defaults, {
  // core is linked from outside this folder. The server's node_modules beside it
  // is not watched, so core's imports resolve to the app's own copies.
  watchFolders: [path.resolve(__dirname, '../core')],
  resolver: {
    nodeModulesPaths: [path.resolve(__dirname, 'node_modules')],
  },
  serializer: {
    // expo-image brings in Expo's fetch, which expects the streams that Expo's own CLI adds.
    getPolyfills: (options) => [
      ...defaults.serializer.getPolyfills(options),
      require.resolve('expo/virtual/streams.js'),
    ],
  },
});
