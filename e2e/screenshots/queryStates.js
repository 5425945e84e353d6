const { API_PORT } = require('../support/addresses');
const { captureScreen } = require('./capture');

const STATES = [
  {
    suffix: 'loading',
    handleRoute: () => {},
    locate: page => page.getByRole('progressbar', { name: 'Loading' }),
  },
  {
    suffix: 'error',
    handleRoute: route => route.fulfill({ status: 500 }),
    locate: page => page.getByText("That didn't load"),
  },
  {
    suffix: 'offline',
    handleRoute: route => route.abort(),
    locate: page => page.getByText('Check your connection'),
  },
];

/** Captures the screen at `link` while its request to `apiPath` is pending, fails and is offline. */
async function captureQueryStates(page, name, link, apiPath) {
  for (const { suffix, handleRoute, locate } of STATES) {
    await page.route(
      url => url.port === API_PORT && url.pathname === apiPath,
      handleRoute,
    );
    await page.goto(link);
    await locate(page).last().waitFor();
    await captureScreen(page, `${name}-${suffix}`);
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
}

module.exports = { captureQueryStates };
