const { createMember } = require('./support/api');
const { postThread } = require('./support/community');
const { expect, test } = require('./support/fixtures');
const { pressButton } = require('./support/locators');
const { addTask, startTeam } = require('./support/workspace');

/** Returns the distance from the bottom of the toast's `message` to the top of `element`. */
async function measureGap(page, message, element) {
  const toastBox = await page.getByText(message).boundingBox();
  const elementBox = await element.boundingBox();
  return elementBox.y - (toastBox.y + toastBox.height);
}

test('a toast stays above a tall footer', async ({ openApp }) => {
  const { owner, member, apiPath, link } = await startTeam();
  const page = await openApp(member, link);
  await page.getByText('No tasks yet').waitFor();
  await page.context().setOffline(true);
  await addTask(page, 'Book the room');
  await owner.api.post(`${apiPath}/complete`);
  await page.context().setOffline(false);
  await pressButton(page, 'Later');

  await pressButton(page, 'Copy');

  const note = page.getByText('This workspace is read-only.').first();
  expect(await measureGap(page, 'Copied', note)).toBeGreaterThan(0);
});

test('a toast stays above the floating button', async ({ openApp }) => {
  const member = await createMember();
  await postThread(member, { title: 'A thread to keep' });
  await postThread(member, { title: 'A thread to delete' });
  const page = await openApp(member, '/community');
  await page.getByText('A thread to delete').click();
  await pressButton(page, 'More options');
  await pressButton(page, 'Delete thread');

  await pressButton(page, 'Delete');

  const button = page.getByRole('button', { name: 'New thread' });
  await expect(button).toBeVisible();
  expect(await measureGap(page, 'Thread deleted', button)).toBeGreaterThan(0);
});
