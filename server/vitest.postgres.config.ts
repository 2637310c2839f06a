import { defineConfig } from 'vitest/config';

/** The API's tests again, each file on a new database of a real PostgreSQL. */
export default defineConfig({
  test: {
    include: ['server/src/**/*.test.ts', 'server/test/*.test.ts'],
    exclude: ['server/src/{command,database,jobs,settings,storage}/**'],
    globalSetup: 'server/test/provide-postgres.ts',
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
