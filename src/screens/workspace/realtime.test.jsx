import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { FlatList } from 'react-native';
import { HttpError } from '../../../dev/testing/HttpError';
import { createInMemoryServer } from '../../../dev/testing/inMemoryServer';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import {
  advanceTime,
  broadcastEvent,
  delayResponse,
  getPayloads,
  getTexts,
  openWorkspace,
  postMessage,
  storeMessage,
} from '../../../dev/testing/workspaceActions';
import { buildTask, WORKSPACE_ID } from '../../../dev/testing/workspaces';

const MESSAGES_ROUTE = 'GET /collaborations/:id/messages';
const OFFLINE_BANNER = "You're offline. Changes will sync later.";
const SESSION_ENDED = 'Your session has ended. Sign in again.';

/** Includes the rows that the list has not rendered yet. */
function getListedSequences() {
  const { data } = screen
    .UNSAFE_getAllByType(FlatList)
    .find(list => list.props.inverted).props;
  return data.map(row => row.message.sequence);
}

test('120 messages that arrive while disconnected are all reachable, in order', async () => {
  const server = createInMemoryServer();
  storeMessage(server);
  const { user, services } = await openWorkspace('discussion', { server });
  await services.network.setOnline(false);
  Array.from({ length: 120 }, () => storeMessage(server));

  await services.network.setOnline(true);
  await pressButton(user, 'Show earlier messages');
  await advanceTime();
  await pressButton(user, 'Show earlier messages');
  await advanceTime();

  expect(getListedSequences()).toEqual(
    Array.from({ length: 121 }, (_, index) => 121 - index),
  );
});

test('a message posted between rejoining and refetching is shown once', async () => {
  const { server, services } = await openWorkspace('discussion');
  await services.network.setOnline(false);
  const message = storeMessage(server);

  await services.network.setOnline(true);
  await broadcastEvent(server, 'message:new', message);

  expect(getTexts(/^Message \d/)).toEqual(['Message 1']);
});

test('a message that arrives during a refetch survives its older response', async () => {
  const { server } = await openWorkspace('discussion');
  const releaseResponse = delayResponse(server, MESSAGES_ROUTE);
  await act(async () => server.socket.closeClients('io server disconnect'));
  await advanceTime();

  await postMessage(server);
  await releaseResponse();

  expect(getTexts(/^Message \d/)).toEqual(['Message 1']);
});

test('a message posted between the first fetch and the join is shown', async () => {
  const server = createInMemoryServer();
  const releaseResponse = delayResponse(server, MESSAGES_ROUTE);
  server.socket.failNextEvent('workspace:join', new HttpError(500, {}));
  await openWorkspace('discussion', { server });

  storeMessage(server);
  await advanceTime(1500);
  await releaseResponse();

  expect(getTexts(/^Message \d/)).toEqual(['Message 1']);
});

test('messages that arrive out of order are listed by sequence', async () => {
  const { server } = await openWorkspace('discussion');
  const [first, second] = [storeMessage(server), storeMessage(server)];
  delayResponse(server, MESSAGES_ROUTE);

  await broadcastEvent(server, 'message:new', second);
  await broadcastEvent(server, 'message:new', first);

  expect(getListedSequences()).toEqual([2, 1]);
});

test('a gap in the sequence loads the missed message', async () => {
  const { server } = await openWorkspace('discussion');
  storeMessage(server);

  await postMessage(server);

  expect(getListedSequences()).toEqual([2, 1]);
});

test('a late task event does not replace a newer version', async () => {
  const task = buildTask({ title: 'Newer title', version: 3 });
  const { server } = await openWorkspace('tasks', { state: { tasks: [task] } });

  await broadcastEvent(server, 'task:changed', {
    ...task,
    title: 'Older title',
    version: 2,
  });

  expect(getTexts(/title$/)).toEqual(['Newer title']);
});

test('a member who is removed while connected loses the workspace', async () => {
  const { server } = await openWorkspace('discussion');
  server.failRoute('GET /collaborations/:id/workspace', 404, {
    code: 'not_found',
    message: 'No such workspace.',
  });

  await broadcastEvent(server, 'collaboration:changed', {
    collaborationId: WORKSPACE_ID,
  });

  expect(screen.getByText('No such workspace.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Message the team')).not.toBeOnTheScreen();
});

test('a refused join is not repeated', async () => {
  const server = createInMemoryServer();
  server.socket.failNextEvent('workspace:join', new HttpError(404, {}));
  await openWorkspace('tasks', { server });

  await advanceTime(60_000);

  expect(getPayloads(server, 'workspace:join')).toHaveLength(1);
});

test('a refused handshake returns to Sign-in', async () => {
  const server = createInMemoryServer();
  server.socket.failHandshakes(401);

  await renderApp({ server });

  expect(await screen.findByText(SESSION_ENDED)).toBeOnTheScreen();
});

test('a session revoked while connected returns to Sign-in', async () => {
  const { server } = await openWorkspace('tasks');
  server.socket.failHandshakes(401);

  await act(async () => server.socket.closeClients('io server disconnect'));

  expect(await screen.findByText(SESSION_ENDED)).toBeOnTheScreen();
});

test('a handshake that fails on the server is retried with backoff', async () => {
  const server = createInMemoryServer();
  const restoreHandshakes = server.socket.failHandshakes(500);
  await openWorkspace('tasks', { server });
  await advanceTime(20_000);
  restoreHandshakes();

  await advanceTime(5000);
  expect(getPayloads(server, 'workspace:join')).toHaveLength(0);
  await advanceTime(10_000);
  expect(getPayloads(server, 'workspace:join')).toHaveLength(1);
});

test('an unreachable server shows the offline banner', async () => {
  const { server } = await openWorkspace('tasks');
  server.socket.failHandshakes(0);

  await act(async () => server.socket.closeClients('io server disconnect'));

  expect(await screen.findByText(OFFLINE_BANNER)).toBeOnTheScreen();
});

test('returning to the foreground reconnects at once', async () => {
  const { server } = await openWorkspace('tasks');
  await act(async () => focusManager.setFocused(false));
  await act(async () => server.socket.closeClients('transport close'));

  await act(async () => focusManager.setFocused(undefined));
  await advanceTime();

  expect(getPayloads(server, 'workspace:join')).toHaveLength(2);
});

test('a notification that changes the Trust Score refetches the member', async () => {
  const { server } = await openWorkspace('tasks');
  server.requests.length = 0;

  await broadcastEvent(server, 'notification:new', { kind: 'endorsed' });

  expect(server.requests).toContainEqual(
    expect.objectContaining({ route: 'GET /members/me' }),
  );
});
