const { enterMailedCode, signIn } = require('../support/accounts');
const { createMember, PASSWORD } = require('../support/api');
const { test } = require('../support/fixtures');
const { getField, pressButton } = require('../support/locators');
const { captureScreen } = require('./capture');

const EMAIL = 'maya@example.com';

test('sign-in and sign-up', async ({ openApp }) => {
  const page = await openApp();
  await getField(page, 'Email').fill(EMAIL);
  await captureScreen(page, 'accounts-sign-in');

  await getField(page, 'Password').fill(PASSWORD);
  await pressButton(page, 'Sign in');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'accounts-sign-in-refused');

  await page.context().setOffline(true);
  await pressButton(page, 'Sign in');
  await page.getByText("You're offline").waitFor();
  await captureScreen(page, 'accounts-sign-in-offline');

  await page.context().setOffline(false);
  await pressButton(page, 'Create an account');
  await pressButton(page, 'Create account');
  await captureScreen(page, 'accounts-sign-up');

  await getField(page, 'Password').fill(PASSWORD);
  await pressButton(page, 'Create account');
  await getField(page, 'Code').fill('012 345');
  await captureScreen(page, 'accounts-code');

  await getField(page, 'Code').fill('12');
  const refusal = page.waitForResponse('**/auth/code/verify');
  await pressButton(page, 'Verify');
  await refusal;
  await captureScreen(page, 'accounts-code-refused');
});

test('an expired session', async ({ openApp }) => {
  const member = await createMember();
  await member.api.post('/auth/logout');
  const page = await openApp(member);
  await page.getByText('Your session has ended').waitFor();
  await captureScreen(page, 'accounts-session-expired');
});

test('password reset and onboarding', async ({ openApp }) => {
  const page = await openApp(null, '/', { permissions: [] });
  await pressButton(page, 'Forgot password?');
  await getField(page, 'Email').fill(EMAIL);
  await captureScreen(page, 'accounts-forgot-password');

  await pressButton(page, 'Send code');
  await enterMailedCode(page, EMAIL);
  await getField(page, 'New password').fill(PASSWORD);
  await captureScreen(page, 'accounts-new-password');

  await pressButton(page, 'Save and sign in');
  await getField(page, 'Name').fill('Maya Lindqvist');
  await captureScreen(page, 'onboarding-about');

  await pressButton(page, 'Continue');
  await getField(page, 'Your skills').waitFor();
  await pressButton(page, 'Continue');
  await captureScreen(page, 'onboarding-skills-missing');

  await getField(page, 'Your skills').fill('Figma, UX research, Writing');
  await captureScreen(page, 'onboarding-skills');

  await pressButton(page, 'Continue');
  await page.getByRole('checkbox', { name: 'Start a business' }).click();
  await pressButton(page, 'Add Health');
  await captureScreen(page, 'onboarding-interests');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Use my location');
  await getField(page, 'City (optional)').fill('malm');
  await captureScreen(page, 'onboarding-city');
});

test('a profile that fails to load', async ({ openApp }) => {
  const page = await openApp();
  const { email } = await createMember();
  await page.route('**/members/me', route => route.fulfill({ status: 500 }));
  await signIn(page, email);
  await page.getByText("That didn't load").waitFor();
  await captureScreen(page, 'accounts-profile-error');
});

test('legal pages', async ({ openApp }) => {
  const member = await createMember();
  for (const name of ['terms', 'privacy', 'guidelines', 'credits', 'unknown']) {
    const page = await openApp(member, `/legal/${name}`);
    await page.getByRole('button', { name: 'Back', exact: true }).waitFor();
    await captureScreen(page, `legal-${name}`);
  }
});
