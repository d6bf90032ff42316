import { defineConfig } from '@playwright/test';
import which from 'which';

const STATIC_PREVIEW_PORT = 8082;

/** The address of a running `npm run dev`. Without it, the output of `npm run preview:build` is served. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  timeout: 300_000,
  expect: { timeout: 30_000 },
  workers: previewUrl ? 1 : 2,
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${STATIC_PREVIEW_PORT}`,
    actionTimeout: 45_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Denver',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: ['--disable-gpu', '--disable-quic'],
    },
  },
  webServer: previewUrl
    ? undefined
    : {
        command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${STATIC_PREVIEW_PORT}`,
        port: STATIC_PREVIEW_PORT,
      },
  projects: [
    { name: 'browser', testDir: 'tests/browser' },
    { name: 'screenshots', testDir: 'tests/screenshots' },
    {
      name: 'benchmarks',
      testDir: 'benchmarks/browser',
      testMatch: '*.bench.ts',
    },
  ],
});
