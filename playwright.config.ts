import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { contextOptions, launchOptions } from './test/support/chromium';

const { reducedMotion, ...pageOptions } = contextOptions;

export default defineConfig({
  testDir: 'test/e2e',
  globalSetup: './test/e2e/support/globalSetup.ts',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), 6),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    ...pageOptions,
    contextOptions: { reducedMotion },
    launchOptions,
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
});
