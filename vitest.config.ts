import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{core,server,bench}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
