const { fillOnboarding, signIn, signUp } = require('./support/accounts');
const { createMember, publishCollaboration } = require('./support/api');
const { expect, test } = require('./support/fixtures');
const { pressButton } = require('./support/locators');

const CLINICS = 'Booking app for rural clinics';
const ENGINE = 'Game engine in Malmö';

const getCard = (page, title) =>
  page.getByRole('button', { name: new RegExp(`^Project.*${title}`) });
const getRecommendation = page =>
  page.getByRole('button', { name: /^Product designer/ });

/** Publishes CLINICS, which matches the returned member, and then ENGINE, which doesn't. */
async function createCatalog() {
  const owner = await createMember({ displayName: 'Nadia Okafor' });
  await publishCollaboration(owner, { title: CLINICS });
  await publishCollaboration(owner, {
    title: ENGINE,
    need: 'A small engine for puzzle games.',
    model: 'equity',
    roles: [{ name: 'Engine developer', skills: ['C++'], seats: 1 }],
  });
  return createMember({ skills: ['Figma'] });
}

async function saveAndOpenSavedList(page, title) {
  await getCard(page, title).click();
  await pressButton(page, 'Save');
  await pressButton(page, 'Back');
  await page.getByRole('checkbox', { name: 'Saved' }).click();
}

test('check 1: a new account sees the empty message and a Start button', async ({
  openApp,
}) => {
  const page = await openApp();
  await signUp(page, 'maya@example.com');
  await fillOnboarding(page, {
    name: 'Maya Lindqvist',
    skills: ['Figma', 'UX research', 'Writing'],
  });

  await pressButton(page, 'Finish');

  await expect(
    page.getByText('No open collaborations yet — start one.'),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Start' })).toBeVisible();
});

test('search narrows the list while the member types', async ({ openApp }) => {
  const page = await openApp(await createCatalog());
  await expect(getCard(page, CLINICS)).toBeVisible();

  await page.getByRole('searchbox').pressSequentially('c++ malm');

  await expect(getCard(page, CLINICS)).toBeHidden();
  await expect(getCard(page, ENGINE)).toBeVisible();
});

test('a filter from the sheet narrows the list', async ({ openApp }) => {
  const page = await openApp(await createCatalog());
  await pressButton(page, 'Filters');
  await page.getByRole('checkbox', { name: 'Equity' }).click();

  await pressButton(page, 'Show results');

  await expect(getCard(page, CLINICS)).toBeHidden();
  await expect(getCard(page, ENGINE)).toBeVisible();
});

test('no results offers Clear filters, which restores the list', async ({
  openApp,
}) => {
  const page = await openApp(await createCatalog());
  await page.getByRole('searchbox').fill('100%');
  await expect(page.getByText('No matches')).toBeVisible();

  await pressButton(page, 'Clear filters');

  await expect(getCard(page, CLINICS)).toBeVisible();
});

test('filters and the scroll position survive a visit to Detail', async ({
  openApp,
}) => {
  const member = await createCatalog();
  const page = await openApp(member, '/', {
    viewport: { width: 390, height: 480 },
  });
  await page.getByRole('checkbox', { name: 'Remote' }).click();
  await expect(page.getByText('Results')).toBeVisible();
  const lastCard = getCard(page, ENGINE);
  await lastCard.evaluate(card => card.scrollIntoView({ block: 'center' }));
  const expectedBox = await lastCard.boundingBox();

  await lastCard.click();
  await pressButton(page, 'Back');

  await expect(page.getByRole('checkbox', { name: 'Remote' })).toBeChecked();
  await expect.poll(() => lastCard.boundingBox()).toEqual(expectedBox);
});

test('a dismissed recommendation stays away after a restart', async ({
  openApp,
}) => {
  const member = await createCatalog();
  const page = await openApp(member);

  await Promise.all([
    page.waitForResponse(/dismissal$/),
    page.getByRole('button', { name: /^Not interested/ }).click(),
  ]);

  await expect(getRecommendation(page)).toBeHidden();
  const restartedPage = await openApp(member, '/recommendations');
  await expect(restartedPage.getByText('No roles for you yet')).toBeVisible();
});

test('a collaboration saved on Detail appears under Saved', async ({
  openApp,
}) => {
  const page = await openApp(await createCatalog());

  await saveAndOpenSavedList(page, CLINICS);

  await expect(getCard(page, ENGINE)).toBeHidden();
  await expect(getCard(page, CLINICS)).toBeVisible();
});

test('a save that commits while the Saved list is loading appears in it', async ({
  openApp,
}) => {
  const page = await openApp(await createCatalog());
  const saveRoute = new Promise(resolve => page.route('**/save', resolve));
  await page.route(
    /saved=true/,
    async route => {
      const staleResponse = await route.fetch();
      await Promise.all([
        page.waitForResponse('**/save'),
        (await saveRoute).continue(),
      ]);
      await route.fulfill({ response: staleResponse });
    },
    { times: 1 },
  );

  await saveAndOpenSavedList(page, CLINICS);

  await expect(getCard(page, ENGINE)).toBeHidden();
  await expect(getCard(page, CLINICS)).toBeVisible();
});

test('the last synced copy opens when the server is unreachable', async ({
  openApp,
}) => {
  const page = await openApp(await createCatalog());
  await page.waitForFunction(
    title => JSON.stringify(localStorage).includes(title),
    ENGINE,
  );
  await page.route('**/*', route =>
    route.request().resourceType() === 'xhr' ? route.abort() : route.continue(),
  );

  await page.reload();

  await expect(getCard(page, ENGINE)).toBeVisible();
  await expect(page.getByText('This is your last synced copy.')).toBeVisible();
});

test('a shared link opens the collaboration after signing in', async ({
  openApp,
}) => {
  const member = await createCatalog();
  const senderPage = await openApp(member, '/', {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await getCard(senderPage, CLINICS).click();
  await pressButton(senderPage, 'Share');
  const message = await senderPage.evaluate(() =>
    navigator.clipboard.readText(),
  );
  await senderPage.goto(message.match(/http\S+/)[0]);
  const appLink = await senderPage.getByRole('link').getAttribute('href');

  // The preview takes a deep link as its path.
  const page = await openApp(null, appLink.replace('teamwright:/', ''));
  await signIn(page, member.email);

  await expect(page.getByRole('heading', { name: CLINICS })).toBeVisible();
});
