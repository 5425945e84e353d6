import { screen } from '@testing-library/react-native';
import { HttpError } from '../../../dev/testing/HttpError';
import { buildOwnMember } from '../../../dev/testing/members';
import { closeApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import {
  addTask,
  advanceTime,
  getPayloads,
  getStoredBodies,
  getTexts,
  openOffline,
  openWorkspace,
  reconnect,
  sendMessage,
  TIMEOUT_AND_RETRY_MS,
} from '../../../dev/testing/workspaceActions';
import { writeValue } from '../../services/storage';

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
