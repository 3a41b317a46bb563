const {testTimeout, ...units} = require('./jest.config');

const on = platform => ({
  ...units,
  // Workers keep one resolver for each id, so only iOS can share the unit tests' id and cache.
  id: platform === 'ios' ? units.id : `${units.id}-${platform}`,
  displayName: platform,
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  globals: {PLATFORM: platform},
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.journey.ts', `**/*.${platform}-journey.ts`],
  testEnvironment: '<rootDir>/test/phone/harness/environment.mjs',
  setupFiles: [...units.setupFiles, '@shopify/flash-list/jestSetup'],
});

module.exports = {projects: [on('ios'), on('android')], testTimeout, maxWorkers: '100%'};
