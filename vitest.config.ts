import {defineConfig} from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {test: {name: 'core', include: ['core/__tests__/**/*.test.ts']}},
      {
        test: {
          name: 'server',
          include: ['server/__tests__/**/*.test.ts'],
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'browser',
          include: ['e2e/**/*.test.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
          expect: {poll: {timeout: 15_000}},
        },
      },
    ],
  },
});
