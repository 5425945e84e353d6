const { createMember, publishCollaboration } = require('./support/api');
const { NEW_COLLABORATION_PATH } = require('./support/collaborationForm');
const { expect, test } = require('./support/fixtures');
const { getField, pressButton } = require('./support/locators');

const DESIGNER = { name: 'Designer' };

/** Presses `buttonName` and aborts its request. With `isApplied`, the server handles it first. */
async function saveWithoutResponse(page, buttonName, { isApplied }) {
  await page.route('**/collaborations{,/*}', async route => {
    if (route.request().method() === 'GET') {
      return route.continue();
    }
    if (isApplied) {
      await route.fetch();
    }
    return route.abort();
  });
  await pressButton(page, buttonName);
  await page.getByText("You're offline").last().waitFor();
  await page.unrouteAll({ behavior: 'wait' });
}

async function openEditForm(openApp) {
  const owner = await createMember();
  const { id, title } = await publishCollaboration(owner, {
    roles: [DESIGNER],
  });
  const path = `/collaborations/${id}`;
  const page = await openApp(owner, path);
  await pressButton(page, 'Edit');

  async function saveAndFetchDetail() {
    await pressButton(page, 'Save');
    await page.getByText('Changes saved').waitFor();
    return owner.api.get(path);
  }

  return { owner, page, path, title, saveAndFetchDetail };
}

async function addRole(page, name) {
  await pressButton(page, 'Next');
  await pressButton(page, 'Add another role');
  await getField(page, 'Role').fill(name);
}

test('a title saved without a response can be changed back', async ({
  openApp,
}) => {
  const { page, title, saveAndFetchDetail } = await openEditForm(openApp);
  await getField(page, 'Title').fill('A worse title');
  await saveWithoutResponse(page, 'Save', { isApplied: true });

  await getField(page, 'Title').fill(title);

  expect(await saveAndFetchDetail()).toMatchObject({ title });
});

test('a title saved without a response can be changed back after another save', async ({
  openApp,
}) => {
  const { owner, page, path, title, saveAndFetchDetail } =
    await openEditForm(openApp);
  await getField(page, 'Title').fill('A worse title');
  await saveWithoutResponse(page, 'Save', { isApplied: true });
  await owner.api.patch(path, { need: 'Someone to draw the maps.' });

  await getField(page, 'Title').fill(title);

  expect(await saveAndFetchDetail()).toMatchObject({
    title,
    need: 'Someone to draw the maps.',
  });
});

test('a role saved without a response can be removed after a restart', async ({
  openApp,
}) => {
  const { page, path, saveAndFetchDetail } = await openEditForm(openApp);
  await addRole(page, 'Writer');
  await saveWithoutResponse(page, 'Save', { isApplied: true });
  await page.waitForFunction(() =>
    Object.values(localStorage).some(value => value.includes('saveId')),
  );
  await page.goto(path);
  await pressButton(page, 'Edit');
  await pressButton(page, 'Next');

  await page.getByRole('button', { name: /^Writer/ }).click();
  await pressButton(page, 'Remove role');
  await pressButton(page, 'Remove');

  expect(await saveAndFetchDetail()).toMatchObject({ roles: [DESIGNER] });
});

for (const isApplied of [true, false]) {
  test(`saving again adds one role after a lost ${isApplied ? 'response' : 'request'}`, async ({
    openApp,
  }) => {
    const { page, saveAndFetchDetail } = await openEditForm(openApp);
    await addRole(page, 'Writer');

    await saveWithoutResponse(page, 'Save', { isApplied });

    expect(await saveAndFetchDetail()).toMatchObject({
      roles: [DESIGNER, { name: 'Writer' }],
    });
  });
}

test('a create without a response does not overwrite later edits to its draft', async ({
  openApp,
}) => {
  const owner = await createMember();
  const listTitles = async () =>
    (await owner.api.get('/members/me/collaborations')).items.map(
      ({ title }) => title,
    );
  const page = await openApp(owner, NEW_COLLABORATION_PATH);
  await getField(page, 'Title').fill('First title');
  await saveWithoutResponse(page, 'Save draft', { isApplied: true });
  const { items } = await owner.api.get('/members/me/collaborations');
  await owner.api.patch(`/collaborations/${items[0].id}`, {
    title: 'Edited title',
  });

  await pressButton(page, 'Save draft');
  await page.getByText('You already saved this').waitFor();
  await pressButton(page, 'Save draft');

  await expect.poll(listTitles).toEqual(['First title', 'Edited title']);
});
