const {
  enterMailedCode,
  fillOnboarding,
  signIn,
  signUp,
} = require('./support/accounts');
const { anonymousApi, createMember } = require('./support/api');
const { expect, test } = require('./support/fixtures');
const { getField, pressButton } = require('./support/locators');

async function openCityStep(openApp, contextOptions) {
  const page = await openApp(null, '/', contextOptions);
  await signUp(page, 'maya@example.com');
  await fillOnboarding(page, { name: 'Maya Lindqvist', skills: ['Figma'] });
  return page;
}

test('check 10: a refused location permission is explained and the city stays editable', async ({
  openApp,
}) => {
  const page = await openCityStep(openApp, { permissions: [] });

  await pressButton(page, 'Use my location');

  await expect(
    page.getByText("doesn't have permission to use your location"),
  ).toBeVisible();
  await expect(getField(page, 'City (optional)')).toBeEditable();
});

test('a granted location permission fills in the city', async ({ openApp }) => {
  const page = await openCityStep(openApp, {
    permissions: ['geolocation'],
    geolocation: { latitude: 55.6049, longitude: 13.0038 },
  });

  await pressButton(page, 'Use my location');

  await expect(getField(page, 'City (optional)')).toHaveValue('Malmö');
});

test('a returning member signs in with a password and lands on Discover', async ({
  openApp,
}) => {
  const member = await createMember();
  const page = await openApp();

  await signIn(page, ` ${member.email.toUpperCase()} `);

  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});

test('a forgotten password is replaced after a mailed code', async ({
  openApp,
}) => {
  const { id, email } = await createMember();
  const page = await openApp();

  await pressButton(page, 'Forgot password?');
  await getField(page, 'Email').fill(email);
  await pressButton(page, 'Send code');
  await enterMailedCode(page, email);
  await getField(page, 'New password').fill('battery staple');
  await pressButton(page, 'Save and sign in');

  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
  const session = await anonymousApi.post('/auth/login', {
    email,
    password: 'battery staple',
  });
  expect(session.member.id).toBe(id);
});
