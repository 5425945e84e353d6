import { screen } from '@testing-library/react-native';
import { HttpError } from '../../../../dev/testing/HttpError';
import { pressButton } from '../../../../dev/testing/userActions';
import {
  addTask,
  advanceTime,
  broadcastEvent,
  getStoredBodies,
  openOffline,
  openWorkspace,
  reconnect,
  sendMessage,
  TIMEOUT_AND_RETRY_MS,
} from '../../../../dev/testing/workspaceActions';

const ENDED_ERROR = new HttpError(409, {
  code: 'collaboration_ended',
  message: 'This collaboration has ended.',
});

async function discardFirstItem(user) {
  const findButtons = () => screen.findAllByRole('button', { name: 'Discard' });
  await user.press((await findButtons())[0]);
  await user.press((await findButtons()).at(-1));
}

/** Queues a task, and has the server refuse it. */
async function queueRefusedTask(title) {
  const app = await openWorkspace('tasks');
  app.server.socket.failNextEvent('task:upsert', ENDED_ERROR);
  await addTask(app.user, title);
  await advanceTime();
  return app;
}

test('a task queued while the owner completes the collaboration is marked failed and keeps its text', async () => {
  const { user, server, services } = await openOffline('tasks');
  await addTask(user, 'Book the room');
  Object.assign(server.state.workspace, {
    status: 'completed',
    isReadOnly: true,
  });
  server.socket.failNextEvent('task:upsert', ENDED_ERROR);

  await reconnect(services);

  expect(screen.getByText('Book the room')).toBeOnTheScreen();
  expect(
    screen.getByText('Failed to save. This collaboration has ended.'),
  ).toBeOnTheScreen();
});

test('a refused item does not block the items behind it', async () => {
  const { user, server } = await queueRefusedTask('Refused');

  await addTask(user, 'Accepted');
  await advanceTime();

  expect(server.state.tasks.map(task => task.title)).toEqual(['Accepted']);
});

test('a refusal is announced in a toast', async () => {
  await queueRefusedTask('Book the room');

  expect(screen.getByText("A task couldn't be saved.")).toBeOnTheScreen();
});

test('Copy copies the text of a failed item', async () => {
  const { user, services } = await queueRefusedTask('Book the room');

  await pressButton(user, 'Copy');

  expect(services.sharing.copyText).toHaveBeenCalledWith('Book the room');
});

test('Discard removes a failed item after confirmation', async () => {
  const { user } = await queueRefusedTask('Book the room');

  await discardFirstItem(user);

  expect(screen.queryByText('Book the room')).not.toBeOnTheScreen();
});

test('a removed member can still read their refused message', async () => {
  const { user, server, services } = await openOffline('discussion');
  await sendMessage(user, 'My long notes');
  const body = { code: 'not_found', message: 'No such workspace.' };
  server.failRoute('GET /collaborations/:id/workspace', 404, body);
  server.socket.failNextEvent('message:send', new HttpError(404, body));

  await reconnect(services);

  expect(screen.getByText('Nothing here')).toBeOnTheScreen();
  expect(screen.getByText('My long notes')).toBeOnTheScreen();
});

test('a discarded pending message is never sent', async () => {
  const { user, server, services } = await openOffline('discussion');
  await sendMessage(user, 'Wrong team');
  await user.press(screen.getByText('Wrong team'));
  await discardFirstItem(user);

  await reconnect(services);

  expect(getStoredBodies(server)).toEqual([]);
});

test('discarding an item that the server keeps failing on lets the next one through', async () => {
  const { user, server, services } = await openOffline('discussion');
  await sendMessage(user, 'Note A');
  await sendMessage(user, 'Note B');
  const failNextMessage = () =>
    server.socket.failNextEvent('message:send', new HttpError(500, {}));
  failNextMessage();
  await reconnect(services);
  for (const retryDelayMs of [1000, 2000]) {
    failNextMessage();
    await advanceTime(retryDelayMs);
  }

  await pressButton(user, 'View');
  await discardFirstItem(user);
  await advanceTime(TIMEOUT_AND_RETRY_MS);

  expect(getStoredBodies(server)).toEqual(['Note B']);
});

test('typed text can be copied after the workspace turns read-only', async () => {
  const { user, server, services } = await openWorkspace('discussion');
  await user.paste(screen.getByLabelText('Message the team'), 'My last notes');
  Object.assign(server.state.workspace, {
    status: 'cancelled',
    isReadOnly: true,
  });
  await broadcastEvent(server, 'collaboration:changed', {
    collaborationId: server.state.workspace.id,
  });

  await pressButton(user, 'Copy');

  expect(services.sharing.copyText).toHaveBeenCalledWith('My last notes');
});
