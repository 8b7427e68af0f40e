import { defineConfig } from 'vitest/config';

// The phone app's tests run under Jest, from client/.
export default defineConfig({
  test: {
    include: ['{common,server,dev}/test/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
