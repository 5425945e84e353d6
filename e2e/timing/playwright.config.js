const baseConfig = require('../../playwright.config');

const [apiServer, previewServer] = baseConfig.webServer;

module.exports = {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.timing.js',
  outputDir: '../../test-results',
  timeout: 600_000,
  webServer: [
    apiServer,
    {
      ...previewServer,
      command: previewServer.command.replace(
        '--mode development',
        '--mode production',
      ),
      env: { ...previewServer.env, NODE_ENV: 'production' },
    },
  ],
};
