import { screen } from '@testing-library/react-native';
import { buildOwnMember } from '../../../../dev/testing/members';
import { closeApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/userActions';
import {
  advanceTime,
  broadcastEvent,
  getPayloads,
  getTexts,
  openWorkspace,
  postMessage,
  sendMessage,
} from '../../../../dev/testing/workspaceActions';
import {
  buildMessage,
  buildWorkspace,
} from '../../../../dev/testing/workspaces';
import * as links from '../../../utils/links';

const getTimestamp = (day, hour, minute = 0) =>
  new Date(2026, 2, day, hour, minute).toISOString();

function createState(messages, overview) {
  return {
    messages: messages.map((fields, index) =>
      buildMessage({ sequence: index + 1, ...fields }),
    ),
    workspace: buildWorkspace({
      lastReadSequence: messages.length,
      ...overview,
    }),
  };
}

const openDiscussion = (messages = [], overview) =>
  openWorkspace('discussion', { state: createState(messages, overview) });

beforeEach(() => jest.setSystemTime(new Date(2026, 2, 12, 10)));

test('each day has one separator', async () => {
  await openDiscussion([
    { sentAt: getTimestamp(2, 9) },
    { sentAt: getTimestamp(11, 23, 59) },
    { sentAt: getTimestamp(12, 0, 1) },
    { sentAt: getTimestamp(12, 9) },
  ]);

  expect(getTexts(/^(Today|Yesterday|Mon, Mar 2)$/)).toEqual([
    'Today',
    'Yesterday',
    'Mon, Mar 2',
  ]);
});

test("an author's messages within five minutes share one byline", async () => {
  await openDiscussion([
    { sentAt: getTimestamp(12, 9, 0) },
    { sentAt: getTimestamp(12, 9, 4) },
    { sentAt: getTimestamp(12, 9, 30) },
  ]);

  expect(getTexts(/ AM$/)).toEqual([' · 9:30 AM', ' · 9:00 AM']);
});

test('the New marker stays before the first unread message while it is read', async () => {
  await openDiscussion([{}, {}, {}], { lastReadSequence: 1 });

  // The list is inverted, and the marker is the first element of its row.
  expect(getTexts(/^(New|Message \d)$/)).toEqual([
    'Message 3',
    'New',
    'Message 2',
    'Message 1',
  ]);
});

test('a message that arrives in view gets no New marker', async () => {
  const { server } = await openDiscussion([{}]);

  await postMessage(server, { sentAt: new Date().toISOString() });

  expect(screen.queryByText('New')).not.toBeOnTheScreen();
});

test('viewing the discussion advances the read marker', async () => {
  const { server } = await openDiscussion([{}, {}], { lastReadSequence: 0 });

  expect(server.state.workspace.lastReadSequence).toBe(2);
});

test('the tab counts unread messages live, without own ones', async () => {
  const { server } = await openWorkspace('tasks', {
    state: createState([{}, {}], { lastReadSequence: 1, unreadCount: 1 }),
  });

  await postMessage(server);
  await postMessage(server, { author: buildOwnMember() });

  expect(
    screen.getByRole('tab', { name: 'Discussion, 2 unread' }),
  ).toBeOnTheScreen();
});

test('the tab counts unread messages beyond the loaded page', async () => {
  const messages = Array.from({ length: 70 }, () => ({}));

  await openWorkspace('tasks', {
    state: createState(messages, { lastReadSequence: 0, unreadCount: 70 }),
  });

  expect(
    screen.getByRole('tab', { name: 'Discussion, 70 unread' }),
  ).toBeOnTheScreen();
});

test('a link in a message opens', async () => {
  const { user, services } = await openDiscussion([
    { body: 'See https://example.com/plan.' },
  ]);

  await user.press(screen.getByText('https://example.com/plan'));

  expect(services.sharing.openUrl).toHaveBeenCalledWith(
    'https://example.com/plan',
  );
});

test('Copy copies a message', async () => {
  const { user, services } = await openDiscussion([{ body: 'Hello' }]);

  await user.longPress(screen.getByText('Hello'));
  await pressButton(user, 'Copy');

  expect(services.sharing.copyText).toHaveBeenCalledWith('Hello');
});

test('a member deletes their own message', async () => {
  const { user } = await openDiscussion([
    { body: 'Hello', author: buildOwnMember() },
  ]);

  await user.longPress(screen.getByText('Hello'));
  await pressButton(user, 'Delete');
  await pressButton(user, 'Delete message');

  expect(await screen.findByText('This message was deleted')).toBeOnTheScreen();
});

test("a teammate's message cannot be deleted", async () => {
  const { user } = await openDiscussion([{ body: 'Hello' }]);

  await user.longPress(screen.getByText('Hello'));

  expect(getTexts(/^(Copy|Delete|Report)$/)).toEqual(['Copy', 'Report']);
});

test("a teammate's message can be reported", async () => {
  const { user, server } = await openDiscussion([{ body: 'Hello' }]);

  await user.longPress(screen.getByText('Hello'));
  await pressButton(user, 'Report');
  await user.press(screen.getByRole('radio', { name: /Spam/ }));
  await pressButton(user, 'Send report');

  expect(
    server.requests.find(({ route }) => route === 'POST /reports').body,
  ).toMatchObject({ targetType: 'message', targetId: 'message-1' });
});

test('a message that a teammate deletes loses its text live', async () => {
  const { server } = await openDiscussion([{ body: 'Hello' }]);

  await broadcastEvent(server, 'message:deleted', {
    ...server.state.messages[0],
    body: '',
    isDeleted: true,
  });

  expect(screen.queryByText('Hello')).not.toBeOnTheScreen();
});

test('unsent text survives a restart', async () => {
  const { user, server } = await openDiscussion();
  await user.paste(screen.getByLabelText('Message the team'), 'Half a thought');
  await closeApp();

  await openWorkspace('discussion', { server });

  expect(screen.getByLabelText('Message the team')).toHaveDisplayValue(
    'Half a thought',
  );
});

test('a message over the limit is explained and not sent', async () => {
  const { user, server } = await openDiscussion();

  await sendMessage(user, 'a'.repeat(2001));

  expect(screen.getByText('Use at most 2,000 characters.')).toBeOnTheScreen();
  expect(getPayloads(server, 'message:send')).toEqual([]);
});

test('an emoji counts as one character', async () => {
  const { user, server } = await openDiscussion();

  await sendMessage(user, '🙂'.repeat(2000));

  expect(server.state.messages).toHaveLength(1);
});

describe('rendering', () => {
  /** Every render of a row calls `splitLinks` with its message's body. */
  function recordRowRenders() {
    const splitLinks = jest.spyOn(links, 'splitLinks').mockClear();
    return () => [...new Set(splitLinks.mock.calls.flat())];
  }

  test('typing renders no row', async () => {
    const { user } = await openDiscussion([{}, {}, {}]);
    const getRenderedBodies = recordRowRenders();

    await user.type(screen.getByLabelText('Message the team'), 'Hello');

    expect(getRenderedBodies()).toEqual([]);
  });

  test('a received message renders no other row', async () => {
    const { server } = await openDiscussion([{}, {}, {}]);
    const getRenderedBodies = recordRowRenders();

    await postMessage(server, { body: 'Newest' });

    expect(getRenderedBodies()).toEqual(['Newest']);
  });

  test('a second pending message does not render the first', async () => {
    const { user, services } = await openDiscussion([{}]);
    await services.network.setOnline(false);
    await sendMessage(user, 'First');
    const getRenderedBodies = recordRowRenders();

    await sendMessage(user, 'Second');

    expect(getRenderedBodies()).toEqual(['Second']);
  });

  test('a sent message renders no other row', async () => {
    const { user } = await openDiscussion([{}, {}, {}]);
    const getRenderedBodies = recordRowRenders();

    await sendMessage(user, 'Newest');
    await advanceTime();

    expect(getRenderedBodies()).toEqual(['Newest']);
  });
});
