// The preset adds the worklets plugin that Reanimated needs.
module.exports = {
  presets: ['babel-preset-expo'],
  // Leaves out the parts of Paper that the app does not use.
  plugins: ['react-native-paper/babel'],
};
