import {defineConfig} from 'vitest/config';

export default defineConfig({
  resolve: {alias: {'@brakeline/contract': `${import.meta.dirname}/../contract/src/index.ts`}},
  test: {
    globalSetup: 'test/support/template-database.ts',
    // Each file has a server of its own, and PostgreSQL allows 100 connections by default.
    maxWorkers: 3,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
