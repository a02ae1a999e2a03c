import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{backend,contract,dev}/test/**/*.test.ts'],
    globalSetup: 'backend/test/support/global-setup.ts',
    // Tests run the built server as Node loads it.
    server: { deps: { external: [/\/(backend|contract)\/dist\//] } },
    isolate: false,
    maxWorkers: 2,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
  },
});
