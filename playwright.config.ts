import {defineConfig} from '@playwright/test';
import {availableParallelism} from 'node:os';
import {chromiumPath} from './scripts/programs.mjs';

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.min(4, availableParallelism()),
  timeout: 90_000,
  expect: {timeout: 10_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-US',
    timezoneId: 'America/New_York',
    reducedMotion: 'reduce',
    actionTimeout: 15_000,
    // Precaching the app slows every test, so only the offline ones allow it.
    serviceWorkers: 'block',
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      // A page lives for seconds, too short for V8's optimisers and small heap to pay their way.
      args: [
        '--js-flags=--no-maglev --no-turbofan --no-flush-bytecode --single-threaded-gc --min-semi-space-size=64',
      ],
    },
  },
});
