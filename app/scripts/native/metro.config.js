const {mergeConfig} = require('@react-native/metro-config');

// The app's own settings and output, in less time when both platforms are built.
module.exports = mergeConfig(require('../../metro.config'), {
  transformerPath: require.resolve('./metroTransformer'),
  // Each further worker has to load and warm up Babel again.
  maxWorkers: 1,
});
