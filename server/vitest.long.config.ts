import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['server/**/*.long.ts'],
    globalSetup: 'server/test/provide-postgres.ts',
    fileParallelism: false,
    reporters: 'verbose',
    testTimeout: 3_600_000,
    hookTimeout: 600_000,
  },
});
