import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './scripts/chromium';

const port = 4817;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: { ...PHONE, launchOptions, baseURL: `http://127.0.0.1:${port}`, actionTimeout: 15_000 },
  webServer: { command: `npm run serve -- --port ${port} --quiet`, port },
});
