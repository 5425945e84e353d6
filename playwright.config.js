const { execFileSync } = require('node:child_process');
const { defineConfig } = require('@playwright/test');
const { API_PORT, API_URL, PREVIEW_PORT } = require('./e2e/support/addresses');

const VITE_OPTIONS = '--config dev/preview/vite.config.mjs --logLevel error';

function findChromium() {
  return (
    process.env.CHROMIUM_PATH ??
    execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim()
  );
}

module.exports = defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.js',
  // Each test empties the one database.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  webServer: [
    {
      command: 'node scripts/python.js -m dev --disposable',
      cwd: __dirname,
      url: `${API_URL}/health`,
      env: { PORT: API_PORT },
      timeout: 180_000,
    },
    {
      // Development mode keeps React's warnings, which fail a test.
      command: `npx vite build --mode development ${VITE_OPTIONS} && npx vite preview ${VITE_OPTIONS}`,
      cwd: __dirname,
      url: `http://localhost:${PREVIEW_PORT}`,
      env: { PORT: API_PORT, PREVIEW_PORT, NODE_ENV: 'development' },
      timeout: 180_000,
    },
  ],
});
