// Jest takes one resolver, and both React Native and Reanimated need their own.
const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    defaultResolver: (path, narrowed) =>
      resolveReactNative(path, {...narrowed, defaultResolver: options.defaultResolver}),
  });
