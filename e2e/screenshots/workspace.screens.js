const {
  createMember,
  joinRole,
  publishCollaboration,
  signInDemoMember,
} = require('../support/api');
const { test } = require('../support/fixtures');
const { getField, pressButton } = require('../support/locators');
const {
  addTask,
  openTab,
  sendMessage,
  startTeam,
} = require('../support/workspace');
const { captureScreen } = require('./capture');
const { captureQueryStates } = require('./queryStates');

const TABS = ['Tasks', 'Milestones', 'Discussion', 'Members'];

const repeatText = (text, length) => text.repeat(length).slice(0, length);

async function captureTabs(page, suffix) {
  for (const tab of TABS) {
    await openTab(page, tab);
    await captureScreen(page, `workspace-${tab.toLowerCase()}${suffix}`);
  }
}

async function openDemoWorkspace(openApp, relation, title) {
  const maya = await signInDemoMember('maya');
  const { items } = await maya.api.get(
    `/members/me/collaborations?relation=${relation}`,
  );
  const { id } = items.find(item => item.title === title);
  const page = await openApp(maya, `/collaborations/${id}/workspace`);
  await page.getByText(/ of \d+ done/).waitFor();
  return page;
}

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });

  test('a busy workspace, online and offline', async ({ openApp }) => {
    const page = await openDemoWorkspace(openApp, 'owned', 'Urban heat study');
    await captureTabs(page, '');

    await page.context().setOffline(true);
    await openTab(page, 'Tasks');
    await addTask(page, 'Print the site map');
    await captureScreen(page, 'workspace-tasks-offline');
    await openTab(page, 'Discussion');
    await sendMessage(page, 'Reading it on the train now.');
    await captureScreen(page, 'workspace-discussion-offline');

    await pressButton(page, 'Back');
    await page.getByRole('tab', { name: 'Profile' }).click();
    await pressButton(page, 'Settings');
    await captureScreen(page, 'settings-unsent');
    await page.getByText('Unsent changes').click();
    await captureScreen(page, 'workspace-unsent');

    await page.context().setOffline(false);
    await page.getByText('Everything is sent').waitFor();
    await captureScreen(page, 'workspace-unsent-empty');
  });

  test('sheets', async ({ openApp }) => {
    const page = await openDemoWorkspace(openApp, 'owned', 'Urban heat study');
    const captureSheet = async name => {
      await captureScreen(page, `workspace-${name}`);
      await page.mouse.click(200, 20);
      await page.getByRole('dialog').waitFor({ state: 'hidden' });
    };

    await page.getByRole('button', { name: /^Calibrate the rooftop/ }).click();
    await captureSheet('task-sheet');
    await pressButton(page, 'Workspace options');
    await captureSheet('menu');
    await openTab(page, 'Milestones');
    await pressButton(page, 'Add milestone');
    await pressButton(page, 'Save');
    await captureSheet('milestone-sheet');
    await openTab(page, 'Discussion');
    await page.getByText('Thursday works for me.').click();
    await captureSheet('message-options');
    await openTab(page, 'Members');
    await pressButton(page, 'Edit the responsibilities of Jun Watanabe');
    await captureSheet('responsibilities-sheet');
  });

  test('my tasks', async ({ openApp }) => {
    const page = await openApp(await signInDemoMember('maya'), '/tasks');
    await page.getByText('Draft the resident survey').waitFor();
    await captureScreen(page, 'my-tasks');
  });
});

test('empty, failed and read-only', async ({ openApp }) => {
  const { owner, member, apiPath, link } = await startTeam();
  const page = await openApp(member, link);
  await page.getByText('No tasks yet').waitFor();
  await captureTabs(page, '-empty');

  await page.context().setOffline(true);
  await openTab(page, 'Discussion');
  await sendMessage(page, 'One last thought before we wrap up.');
  await getField(page, 'Message the team').fill('And thank you all.');
  await openTab(page, 'Tasks');
  await addTask(page, 'Send the final invoice');
  await owner.api.post(`${apiPath}/complete`);
  await page.context().setOffline(false);
  await pressButton(page, 'Later');
  await captureScreen(page, 'workspace-tasks-failed');
  await openTab(page, 'Discussion');
  await captureScreen(page, 'workspace-discussion-failed');
});

test('a queue that the server keeps failing', async ({ openApp }) => {
  const { member, link } = await startTeam();
  const page = await openApp(member);
  const fault = { ok: false, error: { status: 503, code: 'unavailable' } };
  await page.routeWebSocket(/socket\.io/, socket => {
    const server = socket.connectToServer();
    socket.onMessage(packet => {
      // Socket.IO prefixes an event with 42 and its acknowledgement with 43, then their shared id.
      const packetId = packet.match(/^42(\d+)\["task:upsert"/)?.[1];
      return packetId
        ? socket.send(`43${packetId}${JSON.stringify([fault])}`)
        : server.send(packet);
    });
  });
  await page.goto(link);
  await addTask(page, 'Book the room');
  await page.getByText("aren't getting through").waitFor();
  await captureScreen(page, 'workspace-tasks-stalled');
});

test('a new task below a long Doing group', async ({ openApp }) => {
  const { owner, apiPath, link } = await startTeam();
  for (let number = 1; number <= 13; number++) {
    await owner.api.post(`${apiPath}/tasks`, {
      clientId: `task-${number}`,
      title: `Interview resident ${number}`,
      state: 'doing',
    });
  }
  const page = await openApp(owner, link);
  await addTask(page, 'Book the room');
  await page.getByText('To do · 1').waitFor();
  await captureScreen(page, 'workspace-tasks-doing-collapsed');
});

test('longest text', async ({ openApp }) => {
  const { owner, member, apiPath, link } = await startTeam(
    { title: repeatText('Neighbourhood resilience ', 100) },
    { displayName: repeatText('Wolfeschlegelsteinhausen ', 60) },
  );
  await owner.api.post(`${apiPath}/tasks`, {
    clientId: 'task',
    title: repeatText('Reconcile the measurements ', 200),
    assigneeId: member.id,
    dueDate: '2020-01-01',
  });
  await owner.api.post(`${apiPath}/milestones`, {
    title: repeatText('Everything is delivered ', 120),
    dueDate: '2040-11-28',
  });
  await member.api.post(`${apiPath}/messages`, {
    clientId: 'message',
    body: `https://example.com/${repeatText('0123456789', 180)}`,
  });
  const page = await openApp(owner, `${link}?tab=discussion`);
  await getField(page, 'Message the team').fill(repeatText('Too long ', 2010));
  await captureTabs(page, '-longest');
});

test('a workspace that does not load', async ({ openApp }) => {
  const { member, apiPath, link } = await startTeam();
  const page = await openApp(member);
  await captureQueryStates(page, 'workspace', link, link);

  await member.api.post(`${apiPath}/leave`);
  await page.goto(link);
  await page.getByText('Nothing here').waitFor();
  await captureScreen(page, 'workspace-not-found');
});

test('my tasks without data', async ({ openApp }) => {
  const page = await openApp(await createMember());
  await captureQueryStates(page, 'my-tasks', '/tasks', '/members/me/tasks');

  await page.goto('/tasks');
  await page.getByText("You're all caught up").waitFor();
  await captureScreen(page, 'my-tasks-empty');
});

test('before the start and after a cancellation', async ({ openApp }) => {
  const owner = await createMember();
  const { id, roles } = await publishCollaboration(owner);
  const apiPath = `/collaborations/${id}`;
  const page = await openApp(owner, `${apiPath}/workspace?tab=members`);
  await page.getByText("It's just you so far.").waitFor();
  await captureScreen(page, 'workspace-members-alone');

  await joinRole(owner, await createMember(), roles[0]);
  await openTab(page, 'Tasks');
  await addTask(page, 'Book the room');
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await page.getByText('Is your team ready?').waitFor();
  await captureScreen(page, 'workspace-tasks-no-results');

  await pressButton(page, 'Clear filters');
  await owner.api.post(`${apiPath}/cancel`);
  await page.getByText('This workspace is read-only.').first().waitFor();
  await captureScreen(page, 'workspace-tasks-cancelled');
});
