import { screen, waitFor } from '@testing-library/react-native';
import { createInMemoryServer } from '../../../dev/testing/inMemoryServer';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildThread } from '../../../dev/testing/threads';

const QUESTION = buildThread();
const INSIGHT = buildThread({
  id: 'no-shows',
  kind: 'insight',
  title: 'Why patients miss appointments',
  tags: ['Health'],
});

function openCommunity(threads = [QUESTION, INSIGHT]) {
  return renderApp({ state: { threads }, path: 'community' });
}

async function expectOnlyInsight() {
  expect(await screen.findByText('1 thread')).toBeOnTheScreen();
  expect(screen.getByText(INSIGHT.title)).toBeOnTheScreen();
}

test('an empty Community offers to start a thread', async () => {
  const { user } = await openCommunity([]);
  await screen.findByText('No threads yet');

  await user.press(screen.getByRole('button', { name: /New thread/ }));

  expect(await screen.findByLabelText('Title')).toBeOnTheScreen();
});

test('a card opens its thread', async () => {
  const { user } = await openCommunity();

  await user.press(await screen.findByText(QUESTION.title));

  expect(await screen.findByText(QUESTION.body)).toBeOnTheScreen();
});

test('a kind chip filters the list', async () => {
  const { user } = await openCommunity();

  await user.press(await screen.findByRole('radio', { name: 'Insights' }));

  await expectOnlyInsight();
});

test('a tag from the tag sheet filters the list', async () => {
  const { user } = await openCommunity([INSIGHT, QUESTION]);

  await user.press(await screen.findByRole('button', { name: 'Any tag' }));
  const chips = await screen.findAllByRole('button', { name: 'Health' });
  await user.press(chips.at(-1));

  await expectOnlyInsight();
});

test("a thread's tag opens the list filtered by it", async () => {
  const { user } = await renderApp({
    state: { threads: [QUESTION, INSIGHT] },
    path: `threads/${INSIGHT.id}`,
  });

  await user.press(await screen.findByLabelText('Filter by Health'));

  await expectOnlyInsight();
});

test('Clear filters restores the list after a search without results', async () => {
  const { user } = await openCommunity();
  await user.paste(await screen.findByRole('searchbox'), 'zeppelin');

  await user.press(await screen.findByText('Clear filters'));

  expect(await screen.findByText('2 threads')).toBeOnTheScreen();
});

test('choosing Most useful requests that order', async () => {
  const { user, server } = await openCommunity();

  await user.press(await screen.findByLabelText('Sort: Newest'));
  await user.press(await screen.findByText('Most useful'));

  await waitFor(() =>
    expect(
      server.requests.findLast(({ route }) => route === 'GET /threads').query,
    ).toMatchObject({ sort: 'useful' }),
  );
});

test('a capped count is shown as a minimum', async () => {
  const server = createInMemoryServer();
  server.setRoute('GET /threads', () => ({
    items: [QUESTION],
    totalCount: 500,
    isCountCapped: true,
  }));

  await renderApp({ server, path: 'community' });

  expect(await screen.findByText('500+ threads')).toBeOnTheScreen();
});

test('a hidden thread is marked as under review', async () => {
  await openCommunity([buildThread({ hidden: true })]);

  expect(await screen.findByText('Under review')).toBeOnTheScreen();
});

test('Retry loads the list after a server error', async () => {
  const server = createInMemoryServer({ threads: [QUESTION] });
  const restoreRoute = server.failRoute('GET /threads', 500);
  const { user } = await renderApp({ server, path: 'community' });
  const retryButton = await screen.findByText('Retry', {}, { timeout: 5000 });
  restoreRoute();

  await user.press(retryButton);

  expect(await screen.findByText(QUESTION.title)).toBeOnTheScreen();
});
