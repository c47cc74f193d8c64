import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{packages,dev,test}/**/*.test.ts'],
    exclude: ['**/node_modules/**', 'test/app/**'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 20_000 } },
  },
});
