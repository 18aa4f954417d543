import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/labs/**/*.labs.ts'],
    globalSetup: 'test/labs/global-setup.ts',
    fileParallelism: false,
    maxConcurrency: Math.min(availableParallelism(), 4),
    testTimeout: 180_000,
  },
});
