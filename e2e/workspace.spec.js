const { API_PORT } = require('./support/addresses');
const { expect, test } = require('./support/fixtures');
const { getField, pressButton } = require('./support/locators');
const {
  addTask,
  getPendingTag,
  openTab,
  sendMessage,
  startTeam,
} = require('./support/workspace');

const READ_ONLY_NOTICE = 'Completed. This workspace is read-only.';

async function openTasks(openApp, member, link) {
  const page = await openApp(member, link);
  await expect(page.getByText('No tasks yet')).toBeVisible();
  return page;
}

async function openDiscussion(openApp, member, link) {
  const page = await openApp(member, `${link}?tab=discussion`);
  await expect(page.getByText('Say hello')).toBeVisible();
  return page;
}

function waitForOfflineCopy(page) {
  return page.waitForFunction(() =>
    Object.values(localStorage).some(value => value.includes('"messages"]')),
  );
}

/** Unlike `setOffline`, this lets the preview reload. Returns a function that restores the API. */
async function blockApi(page) {
  let isBlocked = true;
  await page.routeWebSocket(/socket\.io/, socket =>
    isBlocked ? socket.close() : socket.connectToServer(),
  );
  await page.route(
    url => url.port === API_PORT,
    route => (isBlocked ? route.abort() : route.continue()),
  );
  return async () => {
    isBlocked = false;
    // A network change reconnects without waiting for the backoff.
    await page.context().setOffline(true);
    await page.context().setOffline(false);
  };
}

test("check 7: a task added offline is pending, then appears on the other member's device", async ({
  openApp,
}) => {
  const { owner, member, link } = await startTeam();
  const ownerPage = await openTasks(openApp, owner, link);
  const memberPage = await openTasks(openApp, member, link);

  await memberPage.context().setOffline(true);
  await addTask(memberPage, 'Book the room');
  await expect(getPendingTag(memberPage)).toBeVisible();
  await expect(ownerPage.getByText('Book the room')).toBeHidden();

  await memberPage.context().setOffline(false);
  await expect(ownerPage.getByText('Book the room')).toBeVisible();
  await expect(getPendingTag(memberPage)).toBeHidden();
});

test("check 6: completing makes the workspace read-only on both members' devices", async ({
  openApp,
}) => {
  const { owner, member, link } = await startTeam();
  const ownerPage = await openTasks(openApp, owner, link);
  const memberPage = await openTasks(openApp, member, link);

  await pressButton(ownerPage, 'Workspace options');
  await pressButton(ownerPage, 'Mark completed');
  await ownerPage
    .getByRole('alertdialog')
    .getByRole('button', { name: 'Mark completed' })
    .click();

  for (const page of [ownerPage, memberPage]) {
    await pressButton(page, 'Later');
    await expect(page.getByText(READ_ONLY_NOTICE).first()).toBeVisible();
    await expect(getField(page, 'Add a task')).toBeHidden();
    await openTab(page, 'Discussion');
    await expect(getField(page, 'Message the team')).toBeHidden();
  }
});

test('a message reaches a teammate live, with an unread count', async ({
  openApp,
}) => {
  const { owner, member, link } = await startTeam();
  const ownerPage = await openTasks(openApp, owner, link);
  const memberPage = await openDiscussion(openApp, member, link);

  await sendMessage(memberPage, 'Sensors are in.');

  await openTab(ownerPage, 'Discussion, 1 unread');
  await expect(ownerPage.getByText('Sensors are in.')).toBeInViewport();
});

test('a message sent after an offline launch survives a restart and is delivered once', async ({
  openApp,
}) => {
  const { owner, member, apiPath, link } = await startTeam();
  const page = await openDiscussion(openApp, member, link);
  await waitForOfflineCopy(page);
  const restoreApi = await blockApi(page);
  await page.reload();
  await sendMessage(page, 'On the train');

  await page.reload();
  await expect(getPendingTag(page)).toBeVisible();
  await restoreApi();

  await expect(getPendingTag(page)).toBeHidden();
  const { items } = await owner.api.get(`${apiPath}/messages`);
  expect(items.map(message => message.body)).toEqual(['On the train']);
});

test('a task queued while the owner cancels is marked failed and keeps its text', async ({
  openApp,
}) => {
  const { owner, member, apiPath, link } = await startTeam();
  const page = await openTasks(openApp, member, link);
  await page.context().setOffline(true);
  await addTask(page, 'Book the room');

  await owner.api.post(`${apiPath}/cancel`);
  await page.context().setOffline(false);

  await expect(page.getByText(/^Failed to save\./)).toBeVisible();
  await expect(page.getByText('Book the room')).toBeVisible();
});

test('scrolling back reaches the first of 120 messages missed offline', async ({
  openApp,
}) => {
  const { owner, member, apiPath, link } = await startTeam();
  const page = await openDiscussion(openApp, member, link);
  await page.context().setOffline(true);
  for (let number = 1; number <= 120; number++) {
    await owner.api.post(`${apiPath}/messages`, {
      clientId: `note-${number}`,
      body: `Note ${number}`,
    });
  }

  await page.context().setOffline(false);
  await page.getByText('Note 120').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -1500);
    await expect(page.getByText('Note 1', { exact: true })).toBeInViewport({
      timeout: 300,
    });
  }).toPass({ intervals: [100], timeout: 40_000 });
});

test('a member who is removed while connected loses the workspace', async ({
  openApp,
}) => {
  const { owner, member, apiPath, link } = await startTeam();
  const page = await openDiscussion(openApp, member, link);

  await owner.api.delete(`${apiPath}/members/${member.id}`);

  await expect(page.getByText('Nothing here')).toBeVisible();
  await expect(getField(page, 'Message the team')).toBeHidden();
});

test('a session revoked while connected returns to Sign-in', async ({
  openApp,
}) => {
  const { member, link } = await startTeam();
  const page = await openTasks(openApp, member, link);

  await member.api.post('/auth/logout');

  await expect(
    page.getByText('Your session has ended. Sign in again.'),
  ).toBeVisible();
});
