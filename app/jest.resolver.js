// Jest takes one resolver, and both React Native and Reanimated need their own.
const resolveReactNative = require('@react-native/jest-preset/jest/resolver');
const resolveReanimated = require('react-native-reanimated/jest/resolver');

/** Metro enters a package by its `react-native` field, which often names other code than `main`. */
const packageFilter = manifest =>
  typeof manifest['react-native'] === 'string'
    ? {...manifest, main: manifest['react-native']}
    : manifest;

module.exports = (request, options) =>
  resolveReanimated(request, {
    ...options,
    defaultResolver: (path, narrowed) =>
      resolveReactNative(path, {
        ...narrowed,
        packageFilter,
        defaultResolver: options.defaultResolver,
      }),
  });
