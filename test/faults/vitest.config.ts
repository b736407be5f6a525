import {defineConfig} from 'vitest/config';

export default defineConfig({
  resolve: {alias: {'@brakeline/contract': `${import.meta.dirname}/../../contract/src/index.ts`}},
  test: {
    globalSetup: 'build.ts',
    fileParallelism: false,
    testTimeout: 180_000,
    hookTimeout: 180_000,
  },
});
