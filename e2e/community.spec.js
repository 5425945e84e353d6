const { createMember, signInDemoMember } = require('./support/api');
const { postThread, reportAsNewMembers } = require('./support/community');
const { expect, test } = require('./support/fixtures');
const { getField, pressButton } = require('./support/locators');

function getThreadCard(page, thread) {
  return page.getByRole('button', { name: thread.title });
}

function getScore(page, score) {
  return page.getByLabel(`Trust Score ${score} out of 1,000`);
}

test('check 9: an accepted answer adds 10 to the score and its graph', async ({
  openApp,
}) => {
  const author = await createMember();
  const thread = await postThread(author);
  const answerer = await createMember({ displayName: 'Nadia Okafor' });
  const answererPage = await openApp(answerer, `/threads/${thread.id}`);
  await getField(answererPage, 'Write an answer').fill('Use vesting.');
  await pressButton(answererPage, 'Post answer');
  await answererPage.getByRole('link', { name: 'Nadia Okafor' }).click();
  await expect(getScore(answererPage, 0)).toBeVisible();

  const authorPage = await openApp(author, `/threads/${thread.id}`);
  await pressButton(authorPage, 'Accept');

  await expect(authorPage.getByText('Accepted answer')).toBeVisible();
  await expect(getScore(answererPage, 10)).toBeVisible();
  await expect(
    answererPage.getByLabel(
      /^Graph of the last 90 days: from 0 .* to 10 today/,
    ),
  ).toBeVisible();
});

test('check 11: the third report removes a thread from Community', async ({
  openApp,
}) => {
  const thread = await postThread(await createMember());
  await reportAsNewMembers('thread', thread.id, 2);
  const page = await openApp(await createMember(), '/community');
  await getThreadCard(page, thread).click();

  await pressButton(page, 'More options');
  await pressButton(page, 'Report thread');
  await page.getByRole('radio', { name: 'Spam' }).click();
  await pressButton(page, 'Send report');
  await expect(page.getByText('Report sent')).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByText('No threads yet')).toBeVisible();
});

test('a new thread is found by another member', async ({ openApp }) => {
  const thread = { title: 'Is C++ worth learning in Malmö?' };
  const authorPage = await openApp(await createMember(), '/threads/new');
  await getField(authorPage, 'Title').fill(thread.title);
  await pressButton(authorPage, 'Post thread');
  await expect(authorPage.getByText('No answers yet')).toBeVisible();
  const reader = await createMember();
  await postThread(reader);
  const page = await openApp(reader, '/community');

  await page
    .getByRole('searchbox', { name: 'Search questions and advice' })
    .fill('c++ malmo');

  await expect(page.getByText('1 thread')).toBeVisible();
  await expect(getThreadCard(page, thread)).toBeVisible();
});

test('unblocking in Settings shows a blocked author’s thread again', async ({
  openApp,
}) => {
  const author = await createMember({ displayName: 'Victor Crane' });
  const thread = await postThread(author);
  const page = await openApp(await createMember(), '/community');
  await getThreadCard(page, thread).click();
  await pressButton(page, 'More options');
  await pressButton(page, 'Block Victor Crane');
  await pressButton(page, 'Block');
  await expect(page.getByText('No threads yet')).toBeVisible();

  await page.goto('/settings');
  await pressButton(page, 'Blocked members');
  await pressButton(page, 'Unblock Victor Crane');
  await pressButton(page, 'Unblock');
  await expect(page.getByText('Nobody is blocked')).toBeVisible();

  await page.goto('/community');
  await expect(getThreadCard(page, thread)).toBeVisible();
});

test.describe('a moderator', () => {
  test.use({ hasDemoData: true });

  /** Hides a thread by `author`, and decides it in the queue, where it is the last item. */
  async function decideHiddenThread(openApp, author, decision) {
    const thread = await postThread(author, { title: 'Buy my course today' });
    await reportAsNewMembers('thread', thread.id, 3);
    const page = await openApp(await signInDemoMember('fatima'), '/settings');
    await pressButton(page, 'Moderation queue');
    await expect(page.getByText(thread.title)).toBeVisible();
    await page.getByRole('button', { name: decision }).last().click();
    await page
      .getByRole('alertdialog')
      .getByRole('button', { name: decision })
      .click();
    await expect(page.getByText(thread.title)).toBeHidden();
    return thread;
  }

  test('upholds reports, which costs the author 50', async ({ openApp }) => {
    const author = await signInDemoMember('maya');
    const { trustScore } = await author.api.get('/members/me');

    await decideHiddenThread(openApp, author, 'Uphold');

    const page = await openApp(author, '/profile');
    await expect(getScore(page, trustScore - 50)).toBeVisible();
  });

  test('dismisses reports, which shows the thread again', async ({
    openApp,
  }) => {
    const author = await createMember();

    const thread = await decideHiddenThread(openApp, author, 'Dismiss');

    const page = await openApp(await createMember(), '/community');
    await expect(getThreadCard(page, thread)).toBeVisible();
  });
});

test('a new answer is in view in a thread with unloaded pages', async ({
  openApp,
}) => {
  const author = await createMember();
  const thread = await postThread(author, {
    body: 'Background.\n\n'.repeat(40),
  });
  for (let number = 1; number <= 45; number++) {
    await author.api.post(`/threads/${thread.id}/answers`, {
      body: `Note ${number}`,
    });
  }
  const page = await openApp(await createMember(), `/threads/${thread.id}`);

  await getField(page, 'Write an answer').fill('Use vesting.');
  await pressButton(page, 'Post answer');

  await expect(getField(page, 'Write an answer')).toBeEmpty();
  await expect(page.getByText('Use vesting.')).toBeInViewport();
});
