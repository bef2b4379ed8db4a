import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 8090;
const SCREENSHOT_VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
  { width: 430, height: 932 },
];

// Set PREVIEW_URL to test a preview that is already running, in place of a fresh export.
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [
        '--disable-gpu',
        '--disable-quic',
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-sync',
      ],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testIgnore: ['**/screenshots/**', '**/benchmarks/**'] },
    ...SCREENSHOT_VIEWPORTS.map((viewport) => ({
      name: `screenshots-${viewport.width}`,
      testDir: 'e2e/screenshots',
      use: { viewport, deviceScaleFactor: 2 },
    })),
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npx expo export --platform web && npx sirv dist --single --quiet --port ${PREVIEW_PORT}`,
        cwd: 'apps/mobile/dev',
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
});
