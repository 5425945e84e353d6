// Starts the API, Metro and the browser preview. When one exits, all stop.
const { concurrently } = require('concurrently');
const { requirePythonPath } = require('./serverEnvironment');

const { PORT = 8000, PREVIEW_PORT = 5173, RCT_METRO_PORT = 8081 } = process.env;

requirePythonPath();
console.log(`
  Preview  http://localhost:${PREVIEW_PORT}
  API      http://localhost:${PORT}
  Metro    http://localhost:${RCT_METRO_PORT}
`);

concurrently(
  [
    { name: 'api', command: 'node scripts/python.js -m dev' },
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${RCT_METRO_PORT}`,
    },
    { name: 'preview', command: 'vite --config dev/preview/vite.config.mjs' },
  ],
  { killOthersOn: ['failure', 'success'], prefix: 'name' },
).result.catch(() => {
  process.exitCode = 1;
});
