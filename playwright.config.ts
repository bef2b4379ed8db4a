import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import which from 'which';

const PREVIEW_PORT = 8090;

const STANDARD_DISPLAY = {
  name: '390',
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
  fontScale: 1,
  isScanned: false,
};
const SCREENSHOT_DISPLAYS = [
  { ...STANDARD_DISPLAY, isScanned: true },
  {
    ...STANDARD_DISPLAY,
    name: '320',
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
  },
  { ...STANDARD_DISPLAY, name: '430', viewport: { width: 430, height: 932 } },
  { ...STANDARD_DISPLAY, name: 'large-text', fontScale: 2 },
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
    viewport: STANDARD_DISPLAY.viewport,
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
    {
      name: 'e2e',
      testDir: 'e2e',
      testIgnore: ['**/screenshots/**', '**/benchmarks/**'],
      metadata: STANDARD_DISPLAY,
    },
    { name: 'benchmark', testDir: 'e2e/benchmarks', timeout: 600_000, metadata: STANDARD_DISPLAY },
    ...SCREENSHOT_DISPLAYS.map((display) => ({
      name: `screenshots-${display.name}`,
      testDir: 'e2e/screenshots',
      metadata: display,
      use: { viewport: display.viewport, deviceScaleFactor: 2 },
    })),
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npx expo export --platform web --max-workers ${availableParallelism()} && npx sirv dist --single --quiet --port ${PREVIEW_PORT}`,
        cwd: 'apps/mobile/dev',
        env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
        port: PREVIEW_PORT,
        timeout: 600_000,
      },
});
