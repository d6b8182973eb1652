import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['packages/**/*.test.ts', '**/*.node.test.ts'],
    setupFiles: ['packages/almanac/src/testing/seedProperties.ts'],
    testTimeout: 60_000,
  },
});
