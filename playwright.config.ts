import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 8081;

export default defineConfig({
  testDir: 'test/browser',
  outputDir: '.cache/playwright',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  workers: 1,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    // Ireland has English dates and metric units.
    locale: 'en-IE',
    timezoneId: 'Europe/Dublin',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
    },
  },
  projects: [
    { name: 'journeys', testMatch: '*.spec.ts' },
    {
      name: 'screenshots',
      testMatch: 'scenarios/*.ts',
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: {
    command: `npx expo start dev/browser --offline --port ${PREVIEW_PORT}`,
    // The tests run on the stand-ins whatever .env holds.
    env: { EXPO_NO_DOTENV: '1' },
    port: PREVIEW_PORT,
    reuseExistingServer: true,
  },
});
