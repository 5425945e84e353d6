import { screen } from '@testing-library/react-native';
import { createInMemoryServer } from '../../../dev/testing/inMemoryServer';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildQueueItem, buildThread } from '../../../dev/testing/threads';

async function openQueue(itemFields) {
  const app = await renderApp({
    state: {
      queueItems: [buildQueueItem(itemFields)],
      threads: [buildThread()],
    },
    path: 'moderation',
  });
  await screen.findByText('1 report');
  return app;
}

async function confirmDialog(user, label) {
  await screen.findByText('Cancel');
  await user.press(screen.getAllByText(label).at(-1));
}

test('a reported answer is shown with the thread it replies to', async () => {
  await openQueue();

  expect(
    screen.getByText('In reply to “How do you split equity?”'),
  ).toBeOnTheScreen();
});

test('a deleted item still shows its reported text', async () => {
  await openQueue({ isDeleted: true });

  expect(screen.getByText('Deleted by author')).toBeOnTheScreen();
  expect(screen.getByText('Buy my course.')).toBeOnTheScreen();
});

test.each([
  ['Uphold', 'uphold'],
  ['Dismiss', 'dismiss'],
])('%s sends its decision and empties the queue', async (label, decision) => {
  const { user, server } = await openQueue();

  await user.press(screen.getByText(label));
  await confirmDialog(user, label);

  expect(await screen.findByText('No open reports')).toBeOnTheScreen();
  expect(server.state.decisions).toMatchObject([{ decision }]);
});

test('Suspend sends its decision', async () => {
  const { user, server } = await openQueue();

  await user.press(screen.getByLabelText('More options'));
  await user.press(await screen.findByText('Uphold and suspend Nadia Okafor'));
  await confirmDialog(user, 'Suspend');

  await screen.findByText('Nadia Okafor is suspended');
  expect(server.state.decisions).toMatchObject([{ decision: 'suspend' }]);
});

test('the confirmation names the consequence for the kind of item', async () => {
  const { user } = await openQueue({ targetType: 'message' });

  await user.press(screen.getByText('Uphold'));

  expect(await screen.findByText(/^The message is deleted/)).toBeOnTheScreen();
});

test("a reported answer's menu opens its thread", async () => {
  const { user } = await openQueue();

  await user.press(screen.getByLabelText('More options'));
  await user.press(await screen.findByText('Open the thread'));

  expect(await screen.findByLabelText('Write an answer')).toBeOnTheScreen();
});

test('a member who is not a moderator is told why the queue is closed', async () => {
  const server = createInMemoryServer();
  server.failRoute('GET /moderation/queue', 403, {
    code: 'moderator_only',
    message: 'Only moderators.',
  });

  await renderApp({ server, path: 'moderation' });

  expect(await screen.findByText('Only moderators.')).toBeOnTheScreen();
});
