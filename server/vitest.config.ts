import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/globalSetup.ts',
    // Worker threads inherit this loader, so the CV parser's worker runs from its TypeScript source.
    execArgv: ['--import', 'tsx', '--expose-gc'],
    // Loading the server's modules once per file would take longer than the tests.
    isolate: false,
    restoreMocks: true,
    maxWorkers: '100%',
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
