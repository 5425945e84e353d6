const {
  applyToRole,
  createMember,
  publishCollaboration,
} = require('./support/api');
const { setBillingOutcome } = require('./support/billing');
const {
  NEW_COLLABORATION_PATH,
  fillCollaborationForm,
} = require('./support/collaborationForm');
const { expect, test } = require('./support/fixtures');
const { getField, pressButton } = require('./support/locators');

const BUY_CREATORS = 'Get Creators for $7.99 a month';

async function publishThirdCollaboration(openApp) {
  const member = await createMember();
  await publishCollaboration(member);
  await publishCollaboration(member);
  const page = await openApp(member, NEW_COLLABORATION_PATH);
  await fillCollaborationForm(page, { useTemplate: true });
  await pressButton(page, 'Publish');
  return page;
}

async function buyCreators(page) {
  await pressButton(page, BUY_CREATORS);
  await expect(page.getByText("You're on Creators")).toBeVisible();
}

test('check 3: a Free member who publishes a third collaboration sees Plans', async ({
  openApp,
}) => {
  const page = await publishThirdCollaboration(openApp);

  await expect(page.getByRole('radiogroup', { name: 'Plans' })).toBeVisible();
  await expect(
    page.getByText('Free covers 2 active collaborations. Your draft'),
  ).toBeVisible();
});

test('check 12: Creators monthly shows as active with its renewal date after reopening', async ({
  openApp,
}) => {
  const page = await openApp(await createMember(), '/plans');
  await buyCreators(page);

  await page.goto('/plans');

  await expect(page.getByText('Creators is active')).toBeVisible();
  await expect(
    page.getByText(/^Billed monthly\. Renews on \w{3} \d+, \d{4}\.$/),
  ).toBeVisible();
});

test('a purchase at the limit returns to the draft, which then publishes', async ({
  openApp,
}) => {
  const page = await publishThirdCollaboration(openApp);

  await buyCreators(page);
  await pressButton(page, 'Publish');

  await expect(
    page.getByText('Published. People can apply now.'),
  ).toBeVisible();
});

test('a purchase at the limit returns to the pitch', async ({ openApp }) => {
  const member = await createMember();
  const roles = [1, 2, 3, 4, 5, 6].map(number => ({
    name: `Role ${number}`,
    skills: ['Figma'],
    seats: 1,
  }));
  const collaboration = await publishCollaboration(await createMember(), {
    roles,
  });
  for (const role of collaboration.roles.slice(0, 5)) {
    await applyToRole(member, role);
  }
  const page = await openApp(member, `/collaborations/${collaboration.id}`);
  await pressButton(page, 'Apply');
  await getField(page, 'Your pitch').fill('I designed two booking apps.');
  await pressButton(page, 'Send application');

  await buyCreators(page);

  await expect(getField(page, 'Your pitch')).toHaveValue(
    'I designed two booking apps.',
  );
});

test('a cancelled purchase leaves the plan unchanged', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/plans');
  await setBillingOutcome(page, 'cancel');

  await pressButton(page, BUY_CREATORS);

  await expect(page.getByText('Purchase cancelled.')).toBeVisible();
  expect((await member.api.get('/members/me')).plan).toBe('free');
});

test('a purchase interrupted before verification completes at the next launch', async ({
  openApp,
}) => {
  const member = await createMember();
  const page = await openApp(member, '/plans');
  await page.route('**/billing/receipts', route => route.abort());
  await pressButton(page, BUY_CREATORS);
  await page.getByText('Paid, but not confirmed yet.').waitFor();
  await page.unroute('**/billing/receipts');

  await page.goto('/');

  await expect
    .poll(async () => (await member.api.get('/members/me')).plan)
    .toBe('creators');
});

test('a member changes from Creators to Pro yearly', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/plans');
  await buyCreators(page);

  await page.getByRole('radio', { name: /^Yearly/ }).click();
  await page.getByRole('radio', { name: /^Pro/ }).click();
  await pressButton(page, 'Switch for $179.99 a year');

  await expect(page.getByText('Pro is active')).toBeVisible();
});
