const { expect, test } = require('./support/fixtures');
const { addTask, startTeam } = require('./support/workspace');

async function openTaskList(openApp, taskCount, states, titleSuffix = '') {
  const { owner, apiPath, link } = await startTeam();
  for (let index = 0; index < taskCount; index++) {
    await owner.api.post(`${apiPath}/tasks`, {
      clientId: `task-${index}`,
      title: `Task ${index}${titleSuffix}`,
      state: states[index % states.length],
    });
  }
  return openApp(owner, link);
}

async function scrollToOldestTask(page) {
  await page.getByText('To do · ').hover();
  await expect(async () => {
    await page.mouse.wheel(0, 5000);
    await expect(page.getByText('Task 0', { exact: true })).toBeInViewport({
      timeout: 200,
    });
  }).toPass({ intervals: [0] });
}

for (const [taskCount, states] of [
  [25, ['doing']],
  [24, ['doing', 'todo']],
  [25, ['doing', 'todo']],
  [150, ['doing']],
]) {
  test(`a new task is in view among ${taskCount} tasks in ${states.join(' and ')}`, async ({
    openApp,
  }) => {
    const page = await openTaskList(openApp, taskCount, states);

    await addTask(page, 'Book the room');

    await expect(page.getByText('Book the room')).toBeInViewport();
  });
}

test('a new task is in view below tasks with multiline titles', async ({
  openApp,
}) => {
  const titleSuffix = ' with a long title'.repeat(10);
  const page = await openTaskList(openApp, 12, ['doing'], titleSuffix);

  await addTask(page, 'Book the room');

  await expect(page.getByText('Book the room')).toBeInViewport();
});

test('a task added at the end of a long list is in view', async ({
  openApp,
}) => {
  const page = await openTaskList(openApp, 150, ['todo']);
  await scrollToOldestTask(page);

  await addTask(page, 'Book the room');

  await expect(page.getByText('Book the room')).toBeInViewport();
});
