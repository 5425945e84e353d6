const { spawn } = require('node:child_process');
const { once } = require('node:events');
const { API_PORT, PREVIEW_PORT } = require('./support/addresses');
const { expect, test } = require('./support/fixtures');

const PORT_OFFSET = 1000;
const PREVIEW_URL = `http://localhost:${Number(PREVIEW_PORT) + PORT_OFFSET}`;
const STARTUP_TIMEOUT_MS = 120_000;

let devProcess;

test.beforeEach(() => {
  const databaseUrl = new URL(
    process.env.DATABASE_URL || 'postgresql:///teamwright_dev',
  );
  databaseUrl.pathname += '_e2e';
  devProcess = spawn('npm', ['run', 'dev'], {
    detached: true,
    stdio: 'ignore',
    env: {
      ...process.env,
      DATABASE_URL: databaseUrl.href,
      PORT: Number(API_PORT) + PORT_OFFSET,
      PREVIEW_PORT: Number(PREVIEW_PORT) + PORT_OFFSET,
      RCT_METRO_PORT: Number(API_PORT) + 2 * PORT_OFFSET,
    },
  });
});

test.afterEach(async () => {
  // A negative id signals the process group, as Ctrl-C does.
  process.kill(-devProcess.pid, 'SIGINT');
  await once(devProcess, 'exit');
});

test('npm run dev serves a preview that signs in a demo member with one tap', async ({
  page,
}) => {
  test.slow();
  await page.setViewportSize({ width: 1280, height: 900 });
  await expect(() => page.goto(PREVIEW_URL)).toPass({
    timeout: STARTUP_TIMEOUT_MS,
  });

  await page
    .getByRole('button', { name: /^Maya Lindqvist/ })
    .click({ timeout: STARTUP_TIMEOUT_MS });

  await expect(page.getByRole('heading', { name: 'Best matches' })).toBeVisible(
    { timeout: STARTUP_TIMEOUT_MS },
  );
});
