// The preset adds the worklets plugin that Reanimated needs.
module.exports = {
  presets: ['babel-preset-expo'],
};
