const {testTimeout, ...units} = require('./jest.config');

const on = platform => ({
  ...units,
  // Workers keep one resolver for each id.
  id: `carpool-${platform}`,
  displayName: platform,
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  globals: {PLATFORM: platform},
  roots: ['<rootDir>/test/phone'],
  testMatch: ['**/*.journey.ts', `**/*.${platform}-journey.ts`],
  testEnvironment: '<rootDir>/test/phone/harness/environment.mjs',
  setupFiles: [...units.setupFiles, '@shopify/flash-list/jestSetup'],
});

module.exports = {
  projects: [on('ios'), on('android')],
  testSequencer: './test/phone/harness/sequencer.js',
  testTimeout,
  maxWorkers: '100%',
};
