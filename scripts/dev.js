// Starts the API, then Metro and the browser preview. When one exits, all stop.
const { spawn } = require('node:child_process');
const { setTimeout: sleep } = require('node:timers/promises');
const { SERVER_DIRECTORY, requirePythonPath } = require('./serverEnvironment');

const { PORT = 8000, PREVIEW_PORT = 5173, RCT_METRO_PORT = 8081 } = process.env;
const POLL_INTERVAL_MS = 250;

const children = [];

function stopAll(exitCode) {
  children.forEach(child => child.kill());
  process.exit(exitCode);
}

function startProcess(command, args, cwd) {
  const child = spawn(command, args, {
    cwd,
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  child.on('exit', exitCode => stopAll(exitCode ?? 0));
  children.push(child);
}

async function waitForApi() {
  while (!(await fetch(`http://127.0.0.1:${PORT}/health`).catch(() => null))) {
    await sleep(POLL_INTERVAL_MS);
  }
}

async function startAll() {
  // The API starts alone, so that a database error is the only output.
  startProcess(requirePythonPath(), ['-m', 'dev'], SERVER_DIRECTORY);
  await waitForApi();
  startProcess('react-native', [
    'start',
    '--no-interactive',
    '--port',
    `${RCT_METRO_PORT}`,
  ]);
  startProcess('vite', [
    '--config',
    'dev/preview/vite.config.mjs',
    '--clearScreen',
    'false',
  ]);
  console.log(`
  Preview  http://localhost:${PREVIEW_PORT}
  API      http://localhost:${PORT}
  Metro    http://localhost:${RCT_METRO_PORT}
`);
}

process.on('SIGINT', () => stopAll(0));
process.on('SIGTERM', () => stopAll(0));
startAll();
