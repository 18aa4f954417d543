import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/*.spec.ts', 'test/**/*.spec.ts'],
    globalSetup: ['test/support/global-setup.ts'],
    // Each file has its own application and database; sharing loaded modules saves seconds a file.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
