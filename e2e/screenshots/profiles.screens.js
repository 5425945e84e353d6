const { createMember, signInDemoMember } = require('../support/api');
const { test } = require('../support/fixtures');
const { getField, pressButton } = require('../support/locators');
const { captureScreen } = require('./capture');
const { LONGEST_PROFILE } = require('./longestProfile');

const TRUST_ROUTE = /\/trust(\?|$)/;

const getGraph = page => page.getByRole('img', { name: /^Graph/ });
const chooseOption = (page, name) =>
  page.getByRole('radio', { name }).first().click();

function scrollToText(page, text) {
  return page
    .getByText(text, { exact: true })
    .last()
    .evaluate(element => element.scrollIntoView());
}

test.use({ hasDemoData: true });

test('own profile', async ({ openApp }) => {
  const page = await openApp(await signInDemoMember('maya'), '/profile');
  await getGraph(page).waitFor();
  await captureScreen(page, 'profile-own');

  await getGraph(page).hover();
  await page.mouse.down();
  await captureScreen(page, 'profile-scrub');
  await page.mouse.up();

  await scrollToText(page, 'Completed collaborations');
  await captureScreen(page, 'profile-evidence');

  await pressButton(page, 'Where the points came from');
  await captureScreen(page, 'profile-points');
  await chooseOption(page, 'History');
  await captureScreen(page, 'profile-history');
  await pressButton(page, 'Back');

  await pressButton(page, 'View as others');
  await chooseOption(page, 'Public');
  await captureScreen(page, 'profile-preview');
  await pressButton(page, 'Back');

  await pressButton(page, 'Edit profile');
  await captureScreen(page, 'profile-edit');

  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add a photo');
  await (await fileChooser).setFiles('docs/images/screens.png');
  await page.getByRole('button', { name: 'Remove photo' }).waitFor();
  await captureScreen(page, 'profile-edit-photo');
});

test("another member's profile and its states", async ({ openApp }) => {
  const nadia = await signInDemoMember('nadia');
  const path = `/members/${nadia.id}`;
  const maya = await signInDemoMember('maya');
  const page = await openApp(maya, path);
  await getGraph(page).waitFor();
  await captureScreen(page, 'profile-other');
  await pressButton(page, 'See all: Completed collaborations');
  await captureScreen(page, 'profile-collaborations');

  await page.route(TRUST_ROUTE, () => {});
  await page.goto(path);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'profile-loading');

  await page.route(TRUST_ROUTE, route => route.fulfill({ status: 500 }));
  await page.goto(path);
  await page.getByText("That didn't load").waitFor();
  await captureScreen(page, 'profile-error');

  await page.route(TRUST_ROUTE, route => route.abort());
  await page.goto('/profile');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'profile-offline');

  await page.unrouteAll();
  await page.goto('/members/00000000-0000-4000-8000-000000000000');
  await page.getByText('Nothing here').waitFor();
  await captureScreen(page, 'profile-not-found');

  await maya.api.put(`/members/${nadia.id}/block`);
  await page.goto(path);
  await getGraph(page).waitFor();
  await captureScreen(page, 'profile-blocked');
  await pressButton(page, 'Where the points came from');
  await captureScreen(page, 'profile-points-private');

  await nadia.api.delete('/members/me');
  await page.goto(path);
  await page.getByText('This member has deleted').waitFor();
  await captureScreen(page, 'profile-deleted');
});

test('new member with the longest text', async ({ openApp }) => {
  const member = await createMember(LONGEST_PROFILE);
  const page = await openApp(member, '/profile');
  await getGraph(page).waitFor();
  await captureScreen(page, 'profile-new');
  await scrollToText(page, 'Earn your first points');
  await captureScreen(page, 'profile-first-points');

  await pressButton(page, 'Where the points came from');
  await chooseOption(page, 'History');
  await page.getByText('No points yet').waitFor();
  await captureScreen(page, 'profile-history-empty');
  await chooseOption(page, 'Collaborations');
  await page.getByText('None of these yet').waitFor();
  await captureScreen(page, 'profile-history-no-results');

  for (const [path, text, name] of [
    [
      `/members/${member.id}/answers`,
      'Nothing to show',
      'profile-answers-empty',
    ],
    ['/profile/edit', 'Add a photo', 'profile-edit-longest'],
    ['/settings', 'Preferences', 'settings-longest'],
  ]) {
    await page.goto(path);
    await page.getByText(text).waitFor();
    await captureScreen(page, name);
  }
});

test('Completed', async ({ openApp }) => {
  const maya = await signInDemoMember('maya');
  const { items } = await maya.api.get(
    '/members/me/collaborations?relation=owned',
  );
  const { id } = items.find(item => item.status === 'in_progress');
  await maya.api.post(`/collaborations/${id}/complete`);
  const page = await openApp(maya, `/collaborations/${id}/completed`);
  await page.getByRole('radio', { name: 'Electronics' }).click();
  await captureScreen(page, 'profile-completed');

  await page.getByRole('radio', { name: 'Nursing' }).click();
  await page.route('**/endorsements', route => route.abort(), { times: 1 });
  await pressButton(page, 'Send 2 endorsements');
  await page.getByRole('alert').waitFor();
  await captureScreen(page, 'profile-completed-offline');

  await pressButton(page, 'Send 2 endorsements');
  await page.getByText('2 endorsements sent').waitFor();
  await page.goto(`/collaborations/${id}/completed`);
  await page.getByText('Endorsed for Nursing').waitFor();
  await captureScreen(page, 'profile-completed-endorsed');
});

test('settings', async ({ openApp }) => {
  const page = await openApp(await signInDemoMember('nadia'), '/settings');
  await page.getByText('Preferences').waitFor();
  await captureScreen(page, 'settings');
  await scrollToText(page, 'Account');
  await captureScreen(page, 'settings-end');

  await page.getByRole('button', { name: /Who sees each part/ }).click();
  await chooseOption(page, 'Public');
  await captureScreen(page, 'settings-privacy');
  await page.route('**/members/me/privacy', route => route.abort());
  await chooseOption(page, 'Hidden');
  await page.getByText('Not saved.').waitFor();
  await captureScreen(page, 'settings-privacy-offline');
  await pressButton(page, 'Back');

  await pressButton(page, 'Change password');
  await getField(page, 'New password').waitFor();
  await captureScreen(page, 'settings-password');
  await pressButton(page, 'Back');

  await pressButton(page, 'Delete account');
  await captureScreen(page, 'settings-delete');
  await pressButton(page, 'Delete my account');
  await captureScreen(page, 'settings-delete-confirmation');
});
