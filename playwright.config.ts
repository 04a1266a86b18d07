import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';
import type { DeviceOptions, ServerOptions } from './e2e/support/fixtures';

const PREVIEW_PORT = 8091;
/** Set E2E_PREVIEW_URL to test a preview that is already running. */
const runningPreviewUrl = process.env.E2E_PREVIEW_URL;
const previewUrl = runningPreviewUrl ?? `http://localhost:${PREVIEW_PORT}`;

const LIGHT_ENGLISH_PHONE = {
  viewport: { width: 390, height: 844 },
  colorScheme: 'light',
  locale: 'en-US',
} as const;

const DARK_TURKISH_SMALL_PHONE = {
  viewport: { width: 320, height: 640 },
  colorScheme: 'dark',
  locale: 'tr-TR',
} as const;

const LARGE_TEXT_TURKISH_PHONE = {
  viewport: { width: 360, height: 740 },
  colorScheme: 'light',
  locale: 'tr-TR',
  fontScale: 1.3,
} as const;

export default defineConfig<DeviceOptions, ServerOptions>({
  testDir: 'e2e',
  outputDir: process.env.E2E_OUTPUT_DIR ?? 'test-results',
  globalSetup: './e2e/support/compilePreview.ts',
  // Each worker runs a browser and a server.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: previewUrl,
    launchOptions: { executablePath: findChromium() },
    contextOptions: { reducedMotion: 'reduce' },
    timezoneId: 'Europe/Istanbul',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testIgnore: 'screenshots/**', use: LIGHT_ENGLISH_PHONE },
    {
      name: 'light-en',
      testDir: 'e2e/screenshots',
      use: { ...LIGHT_ENGLISH_PHONE, deviceScaleFactor: 2, isSeeded: true },
    },
    {
      name: 'dark-tr',
      testDir: 'e2e/screenshots',
      use: { ...DARK_TURKISH_SMALL_PHONE, deviceScaleFactor: 2, isSeeded: true },
    },
    {
      name: 'large-text',
      testDir: 'e2e/screenshots',
      use: { ...LARGE_TEXT_TURKISH_PHONE, deviceScaleFactor: 2, isSeeded: true },
    },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `npx expo start --localhost --port ${PREVIEW_PORT}`,
        // NativeWind compiles styles only when Expo runs in its project root.
        cwd: 'dev',
        env: { CI: '1', EXPO_OFFLINE: '1' },
        port: PREVIEW_PORT,
        timeout: 120_000,
      },
});
