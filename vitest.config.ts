import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{backend,contract,dev}/test/**/*.test.ts'],
    globalSetup: 'backend/test/support/global-setup.ts',
    // Tests run the built server as Node loads it.
    server: { deps: { external: [/\/(backend|contract)\/dist\//] } },
    isolate: false,
    maxWorkers: 2,
    // Seeding the demo can exceed 60 s while the browser suite shares two cores.
    testTimeout: 180_000,
    hookTimeout: 180_000,
    expect: { requireAssertions: true, poll: { timeout: 15_000 } },
  },
});
