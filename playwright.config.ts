import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './dev/chromium.js';

const launchOptions = getChromiumOptions();
// A test's document is discarded before V8's optimising compilers would repay their CPU time.
launchOptions.args.push('--js-flags=--no-maglev --no-turbofan');

export default defineConfig({
  testDir: 'e2e',
  globalSetup: './e2e/support/web-build.ts',
  build: { external: ['**/dist/**'] },
  reporter: 'list',
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: !!process.env.CI,
  // In CI, a test that passes on its second attempt is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  use: { launchOptions, actionTimeout: 20_000 },
});
