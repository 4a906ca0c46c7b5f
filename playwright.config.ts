import { defineConfig } from '@playwright/test';

import { API_PORT, getChromiumPath, PREVIEW_PORT, TEST_DATABASE_URL } from './e2e/support/environment';

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Berlin',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    // Without a graphics card, software compositing is much cheaper than an emulated GPU.
    launchOptions: { executablePath: getChromiumPath(), args: ['--disable-gpu'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: [
    {
      command: 'npm run --silent dev:api',
      url: `http://127.0.0.1:${API_PORT}/health/ready`,
      env: { PORT: API_PORT, DATABASE_URL: TEST_DATABASE_URL },
      reuseExistingServer: !process.env.CI,
      timeout: 120_000,
    },
    {
      command: `npm run build:preview && sirv dev/preview/dist --single --dev --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
      url: `http://127.0.0.1:${PREVIEW_PORT}`,
      reuseExistingServer: !process.env.CI,
      timeout: 900_000,
    },
  ],
});
