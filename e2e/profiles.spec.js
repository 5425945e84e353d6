const { readFile } = require('node:fs/promises');
const { signIn } = require('./support/accounts');
const {
  createMember,
  joinRole,
  publishCollaboration,
} = require('./support/api');
const { expect, test } = require('./support/fixtures');
const { pressButton } = require('./support/locators');

const TRANSPARENT_PIXEL_GIF =
  'R0lGODlhAQABAAAAACH5BAEKAAEALAAAAAABAAEAAAICTAEAOw==';

function getScore(page, score) {
  return page.getByRole('img', { name: `Trust Score ${score} out of 1,000` });
}

function openTab(page, name) {
  return page.getByRole('tab', { name }).click();
}

/** Returns a collaboration in progress, with its owner and two members. */
async function createTeam() {
  const owner = await createMember({ displayName: 'Nadia Okafor' });
  const members = [
    await createMember({ displayName: 'Jun Watanabe' }),
    await createMember({ displayName: 'Maya Lindqvist' }),
  ];
  const { id, roles } = await publishCollaboration(owner, {
    roles: [{ name: 'Designer', skills: ['Figma'], seats: 2 }],
  });
  for (const member of members) {
    await joinRole(owner, member, roles[0]);
  }
  const path = `/collaborations/${id}`;
  await owner.api.post(`${path}/start`);
  return { owner, members, path };
}

async function createCompletedTeam() {
  const team = await createTeam();
  await team.owner.api.post(`${team.path}/complete`);
  return team;
}

test("check 6: marking Completed raises each member's Trust Score by 40", async ({
  openApp,
}) => {
  const { owner, members, path } = await createTeam();
  const memberPage = await openApp(members[0], '/profile');
  await expect(getScore(memberPage, 0)).toBeVisible();
  const ownerPage = await openApp(owner, path);

  await pressButton(ownerPage, 'Mark completed');
  await pressButton(ownerPage.getByRole('alertdialog'), 'Mark completed');

  await expect(ownerPage.getByText('+40 Trust Score')).toBeVisible();
  await expect(getScore(memberPage, 40)).toBeVisible();
  for (const member of [owner, members[1]]) {
    await expect(getScore(await openApp(member, '/profile'), 40)).toBeVisible();
  }
});

test('check 8: a hidden city is not shown to another member', async ({
  openApp,
}) => {
  const member = await createMember({ headline: 'Designer', city: 'Malmö' });
  const otherPage = await openApp(
    await createMember(),
    `/members/${member.id}`,
  );
  await expect(otherPage.getByText('Designer · Malmö')).toBeVisible();
  const page = await openApp(member, '/settings/privacy');

  const saved = page.waitForResponse(
    response => response.request().method() === 'PATCH',
  );
  await page
    .getByRole('radiogroup', { name: 'City' })
    .getByRole('radio', { name: 'Hidden' })
    .click();
  await saved;
  await otherPage.goto(`/members/${member.id}`);

  await expect(otherPage.getByText('Designer', { exact: true })).toBeVisible();
  await expect(otherPage.getByText('Malmö')).toHaveCount(0);
});

test('Completed opens once, on any device', async ({ openApp }) => {
  const { members, path } = await createCompletedTeam();
  await pressButton(await openApp(members[0], `${path}/workspace`), 'Later');
  const page = await openApp(members[0]);

  const completion = page.waitForResponse(/\/completion$/);
  await page.goto(`${path}/workspace`);
  await completion;

  await openTab(page, 'Members');
  await expect(page.getByText('You finished it together')).toHaveCount(0);
});

test('endorsing stays available from the finished workspace', async ({
  openApp,
}) => {
  const { owner, members, path } = await createCompletedTeam();
  const page = await openApp(members[0], `${path}/workspace`);
  await pressButton(page, 'Later');

  await page
    .getByRole('button', { name: /Endorse/ })
    .first()
    .click();
  await page
    .getByRole('radiogroup', { name: 'Endorse Nadia Okafor' })
    .getByRole('radio', { name: 'Writing' })
    .click();
  await pressButton(page, 'Send 1 endorsement');
  await expect(page.getByText('Endorsement sent')).toBeVisible();

  await expect(getScore(await openApp(owner, '/profile'), 45)).toBeVisible();
});

test('scrubbing the graph shows the score of an earlier day', async ({
  openApp,
}) => {
  const { owner } = await createCompletedTeam();
  const page = await openApp(owner, '/profile');
  const graph = page.getByRole('img', { name: /^Graph of the last 90 days/ });
  await graph.hover();

  await page.mouse.down();
  await graph.hover({ position: { x: 60, y: 40 } });
  await expect(getScore(page, 0)).toBeVisible();
  await page.mouse.up();

  await expect(getScore(page, 40)).toBeVisible();
});

test('a chosen photo becomes the avatar', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/profile/edit');
  const fileChooser = page.waitForEvent('filechooser');

  await pressButton(page, 'Add a photo');
  await (
    await fileChooser
  ).setFiles({
    name: 'photo.gif',
    mimeType: 'image/gif',
    buffer: Buffer.from(TRANSPARENT_PIXEL_GIF, 'base64'),
  });

  await expect(page.locator('img[src*="/avatars/"]').last()).toHaveJSProperty(
    'naturalWidth',
    320,
  );
});

test('Export my data downloads the profile', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/settings');
  const download = page.waitForEvent('download');

  await page.getByRole('button', { name: /Export my data/ }).click();

  const content = JSON.parse(
    await readFile(await (await download).path(), 'utf8'),
  );
  expect(content.profile.email).toBe(member.email);
});

test('after a deletion the screens that showed the member say "Former member"', async ({
  openApp,
}) => {
  const { owner, members, path } = await createTeam();
  await owner.api.post(`${path}/messages`, {
    clientId: 'welcome',
    body: 'Welcome, both.',
  });
  const thread = await owner.api.post('/threads', {
    kind: 'question',
    title: 'How to price it?',
    body: 'Hourly or fixed?',
  });
  const page = await openApp(owner, '/settings/delete-account');

  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('Your account has been deleted')).toBeVisible();

  const otherPage = await openApp(members[0]);
  for (const screenPath of [
    path,
    `${path}/workspace?tab=discussion`,
    `${path}/workspace?tab=members`,
    '/community',
    `/threads/${thread.id}`,
    `/members/${owner.id}`,
    '/activity',
  ]) {
    await otherPage.goto(screenPath);
    await expect(
      otherPage.getByText('Former member').filter({ visible: true }).first(),
      screenPath,
    ).toBeVisible();
    await expect(otherPage.getByText('Nadia'), screenPath).toHaveCount(0);
  }
});

test('signing in as another member shows nothing of the last one', async ({
  openApp,
}) => {
  const { owner } = await createCompletedTeam();
  const nextMember = await createMember({ displayName: 'Sam Lee' });
  const page = await openApp(owner, '/profile');
  await expect(getScore(page, 40)).toBeVisible();
  await pressButton(page, 'Settings');
  await pressButton(page, 'Sign out');
  // Without fresh responses, anything left in the cache would stay on screen.
  await page.route(/\/members\/(?!me$)/, route =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );

  await signIn(page, nextMember.email);
  await openTab(page, 'Collaborations');
  await openTab(page, 'Profile');

  await expect(page.getByRole('heading', { name: 'Sam Lee' })).toBeVisible();
  await expect(page.getByText(/Nadia|Booking app|in 90 days/)).toHaveCount(0);
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    owner.id,
  );
});
