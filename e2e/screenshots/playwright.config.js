const baseConfig = require('../../playwright.config');

module.exports = {
  ...baseConfig,
  testDir: '.',
  testMatch: '*.screens.js',
  outputDir: '../../test-results',
  timeout: 300_000,
};
