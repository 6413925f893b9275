// For the scripts that drive the app without being tests: the screen benchmark and the README's pictures.
const tests = require('../playwright.config');

module.exports = {
  ...tests,
  testDir: '.',
  testMatch: '*.drive.ts',
  outputDir: '../.cache/playwright',
  workers: 1,
  timeout: 60 * 60_000,
  webServer: { ...tests.webServer, cwd: '..' },
  use: { ...tests.use, actionTimeout: 120_000 },
};
