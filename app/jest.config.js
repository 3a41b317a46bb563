// Fixed, so that dates and times read the same on every machine.
process.env.TZ = 'America/New_York';

const reactNative = {
  // Projects with one id share what Babel has compiled.
  id: 'carpool-app',
  preset: '@react-native/jest-preset',
  resolver: '<rootDir>/jest.resolver.js',
  setupFiles: ['<rootDir>/jest.setup.js'],
  transform: {
    '^.+\\.(js|ts|tsx)$': '<rootDir>/test/babel.js',
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  // These are published as ES modules, Flow or JSX.
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@notifee|@gorhom|@shopify|@reduxjs|react-redux|immer|nanoid))',
  ],
};

const journeysOn = platform => ({
  ...reactNative,
  displayName: platform,
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  globals: {PLATFORM: platform},
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.journey.ts', `**/*.${platform}-journey.ts`],
  testEnvironment: '<rootDir>/test/phone/harness/environment.mjs',
  setupFiles: [...reactNative.setupFiles, '@shopify/flash-list/jestSetup'],
});

module.exports = {
  projects: [
    {
      ...reactNative,
      displayName: 'units',
      roots: ['<rootDir>/src'],
      testMatch: ['**/*.test.{ts,tsx}'],
      clearMocks: true,
    },
    journeysOn('ios'),
    journeysOn('android'),
  ],
  // The first render compiles React Native, which is slow with a cold cache.
  testTimeout: 300_000,
};
