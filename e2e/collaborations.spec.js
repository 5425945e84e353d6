const {
  createMember,
  joinRole,
  publishCollaboration,
} = require('./support/api');
const {
  fillCollaborationForm,
  NEW_COLLABORATION_PATH,
  publishThroughForm,
} = require('./support/collaborationForm');
const { expect, test } = require('./support/fixtures');
const { getField, pressButton } = require('./support/locators');

async function listOwned(member) {
  return (await member.api.get('/members/me/collaborations')).items;
}

test('check 2: publishing without a role is blocked with "Add at least one role"', async ({
  openApp,
}) => {
  const page = await openApp(await createMember(), NEW_COLLABORATION_PATH);
  await fillCollaborationForm(page, { roles: [] });

  await pressButton(page, 'Publish');

  await expect(page.getByText('Add at least one role')).toBeVisible();
  await expect(
    page.getByRole('heading', { name: 'Who do you need?' }),
  ).toBeVisible();
});

test('check 4: a filled role shows "Full" and cannot be applied to', async ({
  openApp,
}) => {
  const owner = await createMember();
  const { id, roles } = await publishCollaboration(owner);
  await joinRole(owner, await createMember(), roles[0]);

  const page = await openApp(await createMember(), `/collaborations/${id}`);

  const applyButton = page.getByRole('button', { name: /^Apply/ });
  await expect(applyButton).toBeDisabled();
  await expect(applyButton).toHaveText('Full');
});

test('a collaboration made from a template is published with its roles', async ({
  openApp,
}) => {
  const page = await openApp(await createMember(), NEW_COLLABORATION_PATH);

  await publishThroughForm(page, { type: 'Research', useTemplate: true });

  await expect(page.getByRole('group', { name: 'Data analyst' })).toBeVisible();
});

for (const path of ['**/collaborations', '**/publish']) {
  test(`publishing again after a lost response from ${path} makes one collaboration`, async ({
    openApp,
  }) => {
    const owner = await createMember();
    const page = await openApp(owner, NEW_COLLABORATION_PATH);
    await fillCollaborationForm(page);
    await page.route(
      path,
      async route => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    await pressButton(page, 'Publish');
    await page.getByText("You're offline").last().waitFor();

    await pressButton(page, 'Publish');

    await page.getByRole('button', { name: 'Open Workspace' }).waitFor();
    expect(await listOwned(owner)).toMatchObject([{ status: 'open' }]);
  });
}

test('an edit keeps a milestone that was ticked while the form was open', async ({
  openApp,
}) => {
  const owner = await createMember();
  const { id, milestones } = await publishCollaboration(owner, {
    milestones: [{ title: 'Pilot', dueDate: '2027-03-12' }],
  });
  const page = await openApp(owner, `/collaborations/${id}`);
  await pressButton(page, 'Edit');
  for (let step = 1; step < 4; step++) {
    await pressButton(page, 'Next');
  }
  await page.getByRole('button', { name: /^Pilot/ }).click();
  await getField(page, 'Milestone').fill('Pilot in two clinics');
  await owner.api.patch(`/milestones/${milestones[0].id}`, { done: true });

  await pressButton(page, 'Save changes');

  await page.getByText('Changes saved').waitFor();
  expect(await owner.api.get(`/collaborations/${id}`)).toMatchObject({
    milestones: [{ title: 'Pilot in two clinics', done: true }],
  });
});

test('two open forms each keep the role that the other added', async ({
  openApp,
}) => {
  const owner = await createMember();
  const { id } = await publishCollaboration(owner, {
    roles: [{ name: 'Designer' }],
  });
  const pages = [];
  for (const name of ['Writer', 'Tester']) {
    const page = await openApp(owner, `/collaborations/${id}`);
    await pressButton(page, 'Edit');
    await pressButton(page, 'Next');
    await pressButton(page, 'Add another role');
    await getField(page, 'Role').fill(name);
    pages.push(page);
  }

  for (const page of pages) {
    await pressButton(page, 'Save');
    await page.getByText('Changes saved').waitFor();
  }

  expect(await owner.api.get(`/collaborations/${id}`)).toMatchObject({
    roles: [{ name: 'Designer' }, { name: 'Tester' }, { name: 'Writer' }],
  });
});

test('a due date is the same day at both ends of the time zones', async ({
  openApp,
}) => {
  const owner = await createMember();
  const { id } = await publishCollaboration(owner, {
    milestones: [{ title: 'Pilot', dueDate: '2027-03-12' }],
  });

  for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
    const page = await openApp(owner, `/collaborations/${id}`, { timezoneId });

    await expect(page.getByText(/^Mar 12/)).toBeVisible();
  }
});
