module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: '<rootDir>/jest.resolver.js',
  setupFiles: ['<rootDir>/jest.setup.js'],
  transform: {'\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js'},
  // These are published as ES modules, Flow or JSX.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@notifee|@gorhom|@shopify|@reduxjs|react-redux|immer|nanoid))',
  ],
  clearMocks: true,
  // The first render compiles React Native, which is slow with a cold cache.
  testTimeout: 60_000,
};
