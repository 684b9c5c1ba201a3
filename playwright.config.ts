import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { getOrigin } from './dev/stack/stack';
import { getChromiumLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/support/browser';
import { isStackRunning, stack } from './test/support/stack';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: 0,
  // The emulators need about half of the CPU. Two workers overlap the tests that wait on timers.
  workers: Math.min(4, Math.max(2, Math.floor(availableParallelism() / 2))),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: getOrigin(stack, 'app'),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: isStackRunning
    ? undefined
    : {
        command: 'node --import tsx test/runner/serve.ts',
        url: getOrigin(stack, 'app'),
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 30_000 },
      },
});
