const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/.build', '<rootDir>/dist'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/(.*)$': '<rootDir>/test/$1',
      '^axios$': require.resolve('axios'),
    },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', '(?!(@shopify/flash-list|react-error-boundary|'),
    ),
    // StatusBar keeps an immediate between tests, and Node's clearImmediate hangs the event loop on a fake one.
    fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate'] },
    setupFiles: ['<rootDir>/test/mock-native-modules.ts'],
    setupFilesAfterEnv: ['<rootDir>/test/reset-app-state.ts'],
  };
}

// The first test of a file also transforms the modules that load on demand, which is slow with an empty cache.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 300_000 };
