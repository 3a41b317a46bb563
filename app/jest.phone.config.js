const {testTimeout, ...units} = require('./jest.config');

const on = platform => ({
  ...units,
  displayName: platform,
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  globals: {PLATFORM: platform},
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.journey.ts', `**/*.${platform}-journey.ts`],
  testEnvironment: '<rootDir>/test/phone/harness/environment.mjs',
  setupFiles: [...units.setupFiles, '@shopify/flash-list/jestSetup'],
});

module.exports = {projects: [on('ios'), on('android')], testTimeout, maxWorkers: '100%'};
