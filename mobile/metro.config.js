const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // core is linked from outside this folder. The server's node_modules beside it
  // is not watched, so core's imports resolve to the app's own copies.
  watchFolders: [path.resolve(__dirname, '../core')],
  resolver: {
    nodeModulesPaths: [path.resolve(__dirname, 'node_modules')],
  },
});
