const {
  createMember,
  joinRole,
  publishCollaboration,
  signInDemoMember,
} = require('../support/api');
const { postThread, reportAsNewMembers } = require('../support/community');
const { test } = require('../support/fixtures');
const { getField, pressButton } = require('../support/locators');
const { captureScreen } = require('./capture');

const LONGEST_NAME =
  'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff de la Cruz';
const LIST_URL = /\/threads\?/;

async function openThread(page, title) {
  await page.getByText(title).click();
  await getField(page, 'Write an answer').waitFor();
}

test.describe('with demo data', () => {
  test.use({ hasDemoData: true });

  test('list and thread', async ({ openApp }) => {
    const page = await openApp(await signInDemoMember('maya'), '/community');
    await page.getByText('21 threads').waitFor();
    await captureScreen(page, 'community-list');

    await pressButton(page, 'Any tag');
    await captureScreen(page, 'community-tag-filter');
    await pressButton(page, 'Founders');
    await pressButton(page, 'Sort: Newest');
    await captureScreen(page, 'community-sort');
    await page.getByRole('radio', { name: 'Most useful' }).click();

    await openThread(page, 'How do you split equity');
    await page.getByRole('checkbox', { name: 'Upvote answer' }).first().click();
    await captureScreen(page, 'community-thread');

    await pressButton(page, 'More options');
    await pressButton(page, 'Report thread');
    await page.getByRole('radio', { name: 'Spam' }).click();
    await captureScreen(page, 'moderation-report');
  });

  test('own thread and the forms', async ({ openApp }) => {
    const page = await openApp(await signInDemoMember('maya'), '/community');
    await openThread(page, 'What forty patient interviews');
    await page.getByText('The receptionist').scrollIntoViewIfNeeded();
    await getField(page, 'Write an answer').fill(
      'We also paid for their time.',
    );
    await captureScreen(page, 'community-own-thread');

    await pressButton(page, 'Options for the answer by Maya Lindqvist');
    await pressButton(page, 'Edit answer');
    await captureScreen(page, 'community-edit-answer');
    await pressButton(page, 'Save');

    await pressButton(page, 'More options');
    await captureScreen(page, 'community-own-menu');
    await pressButton(page, 'Edit thread');
    await captureScreen(page, 'community-edit-thread');
  });

  test('moderation queue', async ({ openApp }) => {
    const moderator = await signInDemoMember('fatima');
    const page = await openApp(moderator, '/moderation');
    await page.getByText('3 reports').waitFor();
    await captureScreen(page, 'moderation-queue');

    await page.getByRole('button', { name: 'Uphold' }).first().click();
    await captureScreen(page, 'moderation-uphold');
    await pressButton(page, 'Cancel');

    const { items } = await moderator.api.get('/moderation/queue');
    for (const { targetType, targetId } of items) {
      const decision = { targetType, targetId, decision: 'dismiss' };
      await moderator.api.post('/moderation/decisions', decision);
    }
    await page.goto('/moderation');
    await page.getByText('No open reports').waitFor();
    await captureScreen(page, 'moderation-queue-empty');
  });

  test('a reported message', async ({ openApp }) => {
    const owner = await createMember({ displayName: LONGEST_NAME });
    const member = await createMember();
    const collaboration = await publishCollaboration(owner);
    await joinRole(owner, member, collaboration.roles[0]);
    const path = `/collaborations/${collaboration.id}/messages`;
    await member.api.post(path, { clientId: 'a', body: 'I need another day.' });
    const message = await owner.api.post(path, {
      clientId: 'b',
      body: 'You are useless and everybody here knows it.',
    });
    await member.api.post('/reports', {
      targetType: 'message',
      targetId: message.id,
      reason: 'Harassment or hate',
    });

    const page = await openApp(await signInDemoMember('fatima'), '/moderation');
    await page
      .getByRole('button', { name: 'Uphold' })
      .nth(3)
      .scrollIntoViewIfNeeded();
    await captureScreen(page, 'moderation-queue-message');
  });
});

test('empty states and a new thread', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/community');
  await page.getByText('No threads yet').waitFor();
  await captureScreen(page, 'community-empty');

  await page.getByRole('searchbox').last().fill('zeppelin');
  await page.getByText('No threads match').waitFor();
  await captureScreen(page, 'community-no-results');

  await pressButton(page, 'New thread');
  await page.getByRole('radio', { name: 'Idea validation' }).click();
  await captureScreen(page, 'community-new-thread');

  await getField(page, 'Title').fill('Would cafés rent out their mornings?');
  await pressButton(page, 'Post thread');
  await page.getByText('No answers yet').waitFor();
  await captureScreen(page, 'community-thread-no-answers');
});

test('loading, error, offline and not found', async ({ openApp }) => {
  const page = await openApp(await createMember(), '/community');
  await page.route(LIST_URL, () => {});
  await page.getByRole('radio', { name: 'Advice' }).click();
  await captureScreen(page, 'community-loading');

  await page.route(LIST_URL, route => route.fulfill({ status: 500 }));
  await page.getByRole('radio', { name: 'Questions' }).click();
  await page.getByText("That didn't load").waitFor();
  await captureScreen(page, 'community-error');

  await page.route(LIST_URL, route => route.abort());
  await pressButton(page, 'Retry');
  await page.getByText("You're offline").waitFor();
  await captureScreen(page, 'community-offline');

  await page.goto('/threads/00000000-0000-4000-8000-000000000000');
  await page.getByText('Nothing here').waitFor();
  await captureScreen(page, 'community-thread-not-found');
});

test('the longest text, under review', async ({ openApp }) => {
  const author = await createMember({ displayName: LONGEST_NAME });
  const thread = await postThread(author, {
    kind: 'validation',
    title: 'Donaudampfschifffahrtsgesellschaftskapitän '
      .repeat(3)
      .slice(0, 120),
    body: `See https://example.com/${'long-path-'.repeat(8)}end.`,
    tags: [...'abcde'].map(letter => `${letter} very long tag`.padEnd(40, 'g')),
  });
  await author.api.post(`/threads/${thread.id}/answers`, {
    body: 'An update.',
  });
  await reportAsNewMembers('thread', thread.id, 3);

  const page = await openApp(author, '/community');
  await page.getByText('Under review').waitFor();
  await captureScreen(page, 'community-list-longest');

  await page.getByText('Under review').click();
  await page.getByText('An update.').waitFor();
  await captureScreen(page, 'community-thread-under-review');
});

test('blocked members', async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, '/settings/blocked');
  await page.getByText('Nobody is blocked').waitFor();
  await captureScreen(page, 'moderation-blocked-empty');

  for (const displayName of [LONGEST_NAME, 'Victor Crane']) {
    const { id } = await createMember({ displayName });
    await member.api.put(`/members/${id}/block`);
  }
  await page.goto('/settings/blocked');
  await page.getByText('Victor Crane').waitFor();
  await captureScreen(page, 'moderation-blocked');
});
