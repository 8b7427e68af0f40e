import { defineConfig } from 'vitest/config';

// These checks need the real weights, so `npm test` leaves them to `npm run test:model`.
export default defineConfig({
  test: {
    root: import.meta.dirname,
    include: ['*.check.ts'],
    globalSetup: 'announceSamples.ts',
    fileParallelism: false,
    testTimeout: 5 * 60 * 1000,
  },
});
