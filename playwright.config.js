const { env } = require('node:process');
const { defineConfig } = require('@playwright/test');
const { ensureChromium } = require('./tools/chromium');

const port = env.PORT ?? '4174';

module.exports = defineConfig({
  testDir: 'test/browser',
  outputDir: '.cache/playwright',
  fullyParallel: true,
  workers: 2,
  timeout: 60_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  webServer: { command: 'node tools/serve.js', env: { PORT: port }, url: `http://127.0.0.1:${port}` },
  use: {
    baseURL: `http://127.0.0.1:${port}`,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 10_000,
    launchOptions: { executablePath: ensureChromium(), args: ['--disable-quic'] },
  },
});
