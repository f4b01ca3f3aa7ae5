const config = require('../../metro.config.js');

module.exports = {
  ...config,
  cacheStores: [],
  transformerPath: require.resolve('./transformer.cjs'),
};
