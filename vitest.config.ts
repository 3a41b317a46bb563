import {defineConfig} from 'vitest/config';
import {NODE_FLAGS} from './scripts/node-flags.mjs';

export default defineConfig({
  test: {
    include: ['{core,server,bench}/**/*.test.ts'],
    // Loading the server and the map for each file would take longer than most files' tests.
    // So a test must restore whatever it changes in a module or a global.
    isolate: false,
    execArgv: NODE_FLAGS,
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 20_000}},
  },
});
