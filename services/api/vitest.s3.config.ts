import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/s3/*.s3.ts'],
    globalSetup: ['test/support/global-setup.ts'],
    testTimeout: 120_000,
    hookTimeout: 120_000,
  },
});
