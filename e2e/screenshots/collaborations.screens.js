const { API_PORT } = require('../support/addresses');
const {
  applyToRole,
  createMember,
  joinRole,
  publishCollaboration,
  signInDemoMember,
} = require('../support/api');
const { test } = require('../support/fixtures');
const { captureScreen } = require('./capture');
const { scrollToText } = require('./scrolling');

test.use({ hasDemoData: true });

async function findOwned(member, status) {
  const { items } = await member.api.get(
    '/members/me/collaborations?relation=owned',
  );
  return items.find(item => item.status === status);
}

async function openDetail(openApp, member, { id }) {
  const page = await openApp(member, `/collaborations/${id}`);
  await page.getByText('Timeline').waitFor();
  return page;
}

test('Detail for a visitor', async ({ openApp }) => {
  const maya = await signInDemoMember('maya');
  const nadia = await signInDemoMember('nadia');
  const page = await openDetail(openApp, maya, await findOwned(nadia, 'open'));
  await captureScreen(page, 'detail-visitor');

  await scrollToText(page, 'Terms');
  await captureScreen(page, 'detail-visitor-end');

  const completed = await findOwned(nadia, 'completed');
  await captureScreen(
    await openDetail(openApp, await createMember(), completed),
    'detail-completed',
  );

  const missingId = '00000000-0000-4000-8000-000000000000';
  const missingPage = await openApp(maya, `/collaborations/${missingId}`);
  await missingPage.getByText('Nothing here').waitFor();
  await captureScreen(missingPage, 'detail-not-found');
});

test('Detail for an applicant, with the longest text', async ({ openApp }) => {
  const maya = await signInDemoMember('maya');
  const owner = await createMember({ displayName: 'Wilhelmina '.repeat(5) });
  const names = ['Pending', 'Declined', 'Invited', 'Full'];
  const collaboration = await publishCollaboration(owner, {
    title: 'Interdisciplinary '.repeat(5),
    city: 'Llanfairpwllgwyngyll',
    model: 'revenue_share',
    targetEndDate: '2029-05-30',
    roles: names.map(name => ({
      name: `${name} ${'specialist '.repeat(4)}`,
      skills: ['Figma', 'Sales'],
      hoursPerWeek: 8,
    })),
  });
  const [pending, declined, invited, full] = collaboration.roles;
  await applyToRole(maya, pending);
  const application = await applyToRole(maya, declined);
  await owner.api.post(`/applications/${application.id}/decline`, {
    note: 'We chose someone who lives near the clinics.',
  });
  await owner.api.post(`/roles/${invited.id}/invitations`, {
    memberId: maya.id,
  });
  await joinRole(owner, await createMember(), full);

  const page = await openDetail(openApp, maya, collaboration);
  await captureScreen(page, 'detail-longest');

  await scrollToText(page, 'Roles');
  await captureScreen(page, 'detail-applications');
});

test('Detail while loading and after a failure', async ({ openApp }) => {
  const { id } = await publishCollaboration(await createMember());
  const detailUrl = `http://*:${API_PORT}/collaborations/${id}`;
  const page = await openApp(await createMember());
  await page.route(detailUrl, () => {});
  await page.goto(`/collaborations/${id}`);
  await page.getByRole('progressbar').waitFor();
  await captureScreen(page, 'detail-loading');

  await page.route(detailUrl, route => route.fulfill({ status: 500 }));
  await page.reload();
  await page.getByText("That didn't load").waitFor();
  await captureScreen(page, 'detail-error');
});

test('Detail for the owner', async ({ openApp }) => {
  const maya = await signInDemoMember('maya');
  for (const status of ['draft', 'open', 'in_progress']) {
    const page = await openDetail(openApp, maya, await findOwned(maya, status));
    await captureScreen(page, `detail-owner-${status}`);
    if (status === 'in_progress') {
      await scrollToText(page, 'Team');
      await captureScreen(page, 'detail-owner-team');

      await page.getByRole('button', { name: /complete/i }).click();
      await captureScreen(page, 'detail-confirm');
    }
  }
});

test('My collaborations', async ({ openApp }) => {
  const page = await openApp(await signInDemoMember('maya'), '/collaborations');
  await page.getByText('Urban heat study').last().waitFor();
  await captureScreen(page, 'mine-owned');

  await page.getByRole('radio', { name: /^Joined/ }).click();
  await page.getByText('A cookbook from twelve family farms').waitFor();
  await page.context().setOffline(true);
  await captureScreen(page, 'mine-joined-offline');
});

test('My collaborations without data', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/collaborations');
  await page.getByText('Have an idea?').waitFor();
  await captureScreen(page, 'mine-empty');

  await page.getByRole('radio', { name: 'Joined' }).click();
  await captureScreen(page, 'mine-joined-empty');

  let failRequests;
  const failure = new Promise(resolve => {
    failRequests = resolve;
  });
  await page.route('**/collaborations?relation=joined*', async route => {
    await failure;
    await route.fulfill({ status: 500 });
  });
  await page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.endsWith(':queries'))
      .forEach(key => localStorage.removeItem(key)),
  );
  await page.goto('/collaborations?segment=joined');
  await captureScreen(page, 'mine-loading');

  failRequests();
  await page.getByText("That didn't load").waitFor();
  await captureScreen(page, 'mine-error');
});
