const { createMember, signInDemoMember } = require('../support/api');
const { postThread, reportAsNewMembers } = require('../support/community');
const { test } = require('../support/fixtures');
const { getField, pressButton } = require('../support/locators');
const { captureScreen } = require('./capture');
const { captureQueryStates } = require('./queryStates');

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

    await getField(page, 'Write an answer').fill('Agree on vesting first.');
    await pressButton(page, 'Post answer');
    await page.getByText('4 answers').waitFor();
    await captureScreen(page, 'community-new-answer');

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

  await pressButton(page, 'Post thread');
  await captureScreen(page, 'community-new-thread-invalid');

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

test('a thread that does not load', async ({ openApp }) => {
  const member = await createMember();
  const path = `/threads/${(await postThread(member)).id}`;
  await captureQueryStates(
    await openApp(member),
    'community-thread',
    path,
    path,
  );
});
