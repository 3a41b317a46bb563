// Fixed, so that dates and times read the same on every machine.
process.env.TZ = 'America/New_York';

module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.{ts,tsx}'],
  resolver: '<rootDir>/jest.resolver.js',
  setupFiles: ['<rootDir>/jest.setup.js'],
  transform: {
    '^.+\\.(js|ts|tsx)$': '<rootDir>/test/transform.js',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  // These are published as ES modules, Flow or JSX.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@notifee|@gorhom|@shopify|@expo|@reduxjs|react-redux|immer|nanoid))',
  ],
  clearMocks: true,
  // The first render compiles React Native, which is slow with a cold cache.
  testTimeout: 300_000,
};
