// Browser tests and screenshots of the preview. PREVIEW_URL selects a running `npm run dev` server
// instead of the static export.
const { defineConfig } = require('@playwright/test');
const { findChromium } = require('./e2e/support/findChromium');

const STATIC_PORT = Number(process.env.PREVIEW_PORT ?? 4173);

module.exports = defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  retries: process.env.CI ? 1 : 0,
  workers: '75%',
  reporter: 'list',
  timeout: 90000,
  expect: { timeout: 20000 },
  use: {
    baseURL: process.env.PREVIEW_URL ?? `http://127.0.0.1:${STATIC_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Asia/Riyadh',
    locale: 'en-US',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testDir: 'e2e', testMatch: '*.spec.js' },
    { name: 'screenshots', testDir: 'e2e/screens', testMatch: '*.screens.js' },
  ],
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: `npx sirv dev/dist --quiet --host 127.0.0.1 --port ${STATIC_PORT}`,
        port: STATIC_PORT,
      },
});
