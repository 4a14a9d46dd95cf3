import { defineConfig } from '@playwright/test';
import { chromiumPath } from './scripts/chromium';

const port = process.env.E2E_PORT ?? '3900';
const origin = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: origin,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath(),
    },
  },
  webServer: {
    command: 'node dist/cli.js serve',
    url: `${origin}/api/v1/health`,
    timeout: 180_000,
    // Playwright empties test-results before it starts the server.
    env: {
      PORT: port,
      DATA_DIR: 'test-results/data',
      DATABASE_URL: '',
      SMTP_URL: '',
    },
  },
});
