import { defineConfig } from 'vitest/config';

const TIMEOUTS = { testTimeout: 120_000, hookTimeout: 120_000 };
// Each file has its own application and database; sharing loaded modules saves seconds a file, but defeats vi.mock.
const SERVER_OPTIONS = { ...TIMEOUTS, isolate: false };

export default defineConfig({
  test: {
    globalSetup: ['test/support/global-setup.ts'],
    projects: [
      { test: { ...TIMEOUTS, name: 'unit', include: ['src/**/*.spec.ts'] } },
      { test: { ...SERVER_OPTIONS, name: 'api', include: ['test/**/*.spec.ts'], exclude: ['test/faults/**'] } },
      {
        test: {
          ...SERVER_OPTIONS,
          name: 'faults',
          include: ['test/faults/*.spec.ts'],
          globalSetup: ['test/faults/build-server.ts'],
        },
      },
    ],
  },
});
