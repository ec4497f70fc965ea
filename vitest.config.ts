import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // `*.test.tsx` files and the phone's adapters run in Jest, under the iOS and Android presets.
    include: ['**/*.test.ts'],
    exclude: ['**/node_modules/**', 'apps/mobile/**'],
    // No test mocks a module, so files can share a process and its loaded modules.
    isolate: false,
    maxWorkers: '100%',
    retry: process.env.CI ? 2 : 0,
    testTimeout: 30_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 10_000 } },
  },
});
