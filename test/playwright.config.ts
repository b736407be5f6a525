import {existsSync} from 'node:fs';
import path from 'node:path';
import {defineConfig} from '@playwright/test';

const chromium =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .flatMap(name => process.env.PATH.split(path.delimiter).map(bin => path.join(bin, name)))
    .find(existsSync);
if (!chromium) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');

export default defineConfig({
  testMatch: '*.spec.ts',
  outputDir: '../test-results',
  globalSetup: './support/build-app.ts',
  fullyParallel: true,
  // Each journey has a server of its own, and PostgreSQL allows 100 connections by default.
  workers: 2,
  forbidOnly: !!process.env.CI,
  reporter: 'list',
  timeout: 120_000,
  expect: {timeout: 15_000},
  use: {
    viewport: {width: 360, height: 640},
    locale: 'en-IN',
    timezoneId: 'Asia/Kolkata',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: chromium},
  },
});
