const {
  createMember,
  publishCollaboration,
  signInDemoMember,
} = require('../support/api');
const { setBillingOutcome } = require('../support/billing');
const { test } = require('../support/fixtures');
const { pressButton } = require('../support/locators');
const { captureScreen } = require('./capture');

const BUY_CREATORS = 'Get Creators for $7.99 a month';
const STATUS_URL = '**/billing/status';

test.use({ hasDemoData: true });

async function captureWithText(page, text, name) {
  await page.getByText(text).first().waitFor();
  await captureScreen(page, name);
}

test('a reached limit and each outcome of a purchase', async ({ openApp }) => {
  const member = await createMember();
  await publishCollaboration(member);
  await publishCollaboration(member);
  const page = await openApp(member, '/plans?limit=collaborations');
  await captureWithText(page, BUY_CREATORS, 'plans-limit');

  await page.context().setOffline(true);
  await pressButton(page, BUY_CREATORS);
  await captureWithText(page, 'Connect to buy', 'plans-offline');
  await page.context().setOffline(false);

  for (const [outcome, text, name] of [
    ['cancel', 'Purchase cancelled.', 'plans-cancelled'],
    ['fail', "didn't go through", 'plans-failed'],
    ['stay pending', 'Payment pending.', 'plans-pending'],
  ]) {
    await setBillingOutcome(page, outcome);
    await pressButton(page, BUY_CREATORS);
    await captureWithText(page, text, name);
  }
});

test('a subscription', async ({ openApp }) => {
  const member = await signInDemoMember('maya');
  const page = await openApp(member, '/plans');
  await page.route('**/billing/receipts', route => route.abort(), { times: 1 });
  await pressButton(page, BUY_CREATORS);
  await captureWithText(page, 'not confirmed yet', 'plans-unconfirmed');

  await pressButton(page, 'Confirm my purchase');
  await page.getByText('Creators is active').waitFor();
  await page.goto('/plans');
  await captureWithText(page, 'Manage subscription', 'plans-active');

  const status = await member.api.get('/billing/status');
  status.subscription.state = 'grace_period';
  await page.route(STATUS_URL, route => route.fulfill({ json: status }));
  await page.goto('/plans');
  await page.getByRole('radio', { name: /^Yearly/ }).click();
  await captureWithText(page, 'Your last payment', 'plans-grace-period');
});

test('a plan that no store bills', async ({ openApp }) => {
  const page = await openApp(await signInDemoMember('nadia'), '/plans');
  await captureWithText(page, 'Pro is active', 'plans-granted');
});

test('loading, a server error and an unavailable store', async ({
  openApp,
}) => {
  const page = await openApp(await signInDemoMember('maya'));
  await page.route(STATUS_URL, () => {});
  await page.goto('/plans');
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'plans-loading');

  await page.route(STATUS_URL, route => route.fulfill({ status: 500 }));
  await page.goto('/plans');
  await captureWithText(page, "That didn't load", 'plans-error');

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await setBillingOutcome(page, 'unavailable');
  await pressButton(page, 'Retry');
  await captureWithText(page, 'Store unavailable.', 'plans-store-unavailable');
});
