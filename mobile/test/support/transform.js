const { createTransformer } = require('babel-jest');

// Like Metro's inline requires, this leaves a library's module unloaded until it is used.
const babel = createTransformer({
  caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
  overrides: [
    { test: /node_modules/, presets: [['babel-preset-expo', { lazyImports: () => true }]] },
  ],
});

/** Jest's own key holds a project's settings, so iOS and Android would each compile every file. */
module.exports = {
  ...babel,
  getCacheKey: (source, file, options) =>
    babel.getCacheKey(source, file, { ...options, configString: '' }),
};
