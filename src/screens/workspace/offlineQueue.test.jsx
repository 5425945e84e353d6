import { screen } from '@testing-library/react-native';
import { HttpError } from '../../../dev/testing/HttpError';
import { buildOwnMember } from '../../../dev/testing/members';
import { closeApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import {
  addTask,
  advanceTime,
  broadcastEvent,
  getPayloads,
  getTexts,
  openWorkspace,
  sendMessage,
} from '../../../dev/testing/workspaceActions';
import { writeValue } from '../../services/storage';

const TIMEOUT_AND_RETRY_MS = 12_000;
const ENDED_ERROR = new HttpError(409, {
  code: 'collaboration_ended',
  message: 'This collaboration has ended.',
});

const getStoredBodies = server => server.state.messages.map(({ body }) => body);

async function openOffline(tab) {
  const app = await openWorkspace(tab);
  await app.services.network.setOnline(false);
  return app;
}

async function reconnect(services) {
  await services.network.setOnline(true);
  await advanceTime();
}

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

test('a message sent offline is marked pending', async () => {
  const { user } = await openOffline('discussion');

  await sendMessage(user, 'On the train');

  expect(screen.getByText('On the train')).toBeOnTheScreen();
  expect(screen.getByText('pending')).toBeOnTheScreen();
});

test('an item whose acknowledgement is lost is stored once, and "pending" clears', async () => {
  const { user, server } = await openWorkspace('tasks');
  server.socket.failNextEvent('task:upsert', 'acknowledgement_lost');
  await addTask(user, 'Book the room');
  await screen.findByText('pending');

  await advanceTime(TIMEOUT_AND_RETRY_MS);

  const [original, replay] = getPayloads(server, 'task:upsert');
  expect(replay).toEqual(original);
  expect(server.state.tasks).toHaveLength(1);
  expect(screen.getAllByText('Book the room')).toHaveLength(1);
  expect(screen.queryByText('pending')).not.toBeOnTheScreen();
});

test('a message that is broadcast before its acknowledgement is shown once', async () => {
  const { user, server } = await openWorkspace('discussion');
  server.socket.failNextEvent('message:send', 'acknowledgement_lost');

  await sendMessage(user, 'Hello');
  await advanceTime();

  expect(screen.getAllByText('Hello')).toHaveLength(1);
});

test('A stays before B when A times out once', async () => {
  const { user, server, services } = await openOffline('discussion');
  await sendMessage(user, 'Note A');
  await sendMessage(user, 'Note B');
  server.socket.failNextEvent('message:send', 'request_lost');

  await reconnect(services);
  await advanceTime(TIMEOUT_AND_RETRY_MS);

  expect(getStoredBodies(server)).toEqual(['Note A', 'Note B']);
  // The list is inverted.
  expect(getTexts(/^Note/)).toEqual(['Note B', 'Note A']);
});

test('an item is sent again after a server fault', async () => {
  const { user, server } = await openWorkspace('discussion');
  server.socket.failNextEvent('message:send', new HttpError(500, {}));

  await sendMessage(user, 'Hello');
  await advanceTime(1500);

  expect(getStoredBodies(server)).toEqual(['Hello']);
});

test('a message sent after an offline launch survives a restart and is delivered once', async () => {
  const { server } = await openWorkspace('discussion');
  await closeApp();
  const offline = { server, isOnline: false };
  const { user } = await openWorkspace('discussion', offline);
  await sendMessage(user, 'On the train');
  await closeApp();

  const { services } = await openWorkspace('discussion', offline);
  expect(screen.getByText('pending')).toBeOnTheScreen();
  await reconnect(services);

  expect(getPayloads(server, 'message:send')).toHaveLength(1);
  expect(screen.getAllByText('On the train')).toHaveLength(1);
  expect(screen.queryByText('pending')).not.toBeOnTheScreen();
});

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

test('an edit of a pending task is stored after the task', async () => {
  const { user, server, services } = await openOffline('tasks');
  await addTask(user, 'Book the room');
  await pressButton(user, /^Book the room/);
  await user.paste(screen.getByLabelText('Title'), 'Book the library');
  await pressButton(user, 'Save');
  expect(screen.getByText('Book the library')).toBeOnTheScreen();

  await reconnect(services);

  expect(server.state.tasks).toMatchObject([{ title: 'Book the library' }]);
});

test('a queue stored in an unknown format is not sent', async () => {
  const item = { id: '1', event: 'message:send', payload: {} };
  await writeValue('member:maya:queue', { version: 999, items: [item] });

  const { server } = await openWorkspace('tasks');

  expect(getPayloads(server, 'message:send')).toEqual([]);
});

describe('after the token expires with a queued message', () => {
  async function expireSession() {
    const app = await openWorkspace('discussion');
    app.server.socket.failNextEvent('message:send', new HttpError(401, {}));
    await sendMessage(app.user, "Maya's note");
    await screen.findByText('Your session has ended. Sign in again.');
    return app;
  }

  async function signIn(user) {
    await user.paste(screen.getByLabelText('Email'), 'member@example.com');
    await user.paste(screen.getByLabelText('Password'), 'correct horse');
    await pressButton(user, 'Sign in');
    await screen.findByRole('heading', { name: 'Discover' });
    await advanceTime(TIMEOUT_AND_RETRY_MS);
  }

  test('the same member sends it after signing in', async () => {
    const { user, server } = await expireSession();

    await signIn(user);

    expect(getStoredBodies(server)).toEqual(["Maya's note"]);
  });

  test('another member who signs in does not send it', async () => {
    const { user, server } = await expireSession();
    server.state.member = buildOwnMember({ id: 'sam' });

    await signIn(user);

    expect(getStoredBodies(server)).toEqual([]);
  });

  test('another member does not see it in the same workspace', async () => {
    const { server } = await expireSession();
    await closeApp();
    server.state.member = buildOwnMember({ id: 'sam' });
    server.socket.failHandshakes(0);

    await openWorkspace('discussion', { server });

    expect(screen.getByText('Say hello')).toBeOnTheScreen();
  });
});
