import { defineConfig } from 'vitest/config';

// Each file has its own application and database; sharing loaded modules saves seconds a file.
const SHARED_OPTIONS = { isolate: false, testTimeout: 120_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    globalSetup: ['test/support/global-setup.ts'],
    projects: [
      {
        test: { ...SHARED_OPTIONS, name: 'api', include: ['{src,test}/**/*.spec.ts'], exclude: ['test/faults/**'] },
      },
      {
        test: {
          ...SHARED_OPTIONS,
          name: 'faults',
          include: ['test/faults/*.spec.ts'],
          globalSetup: ['test/faults/build-server.ts'],
        },
      },
    ],
  },
});
