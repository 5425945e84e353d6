import { screen } from '@testing-library/react-native';
import { buildOwnMember } from '../../../../dev/testing/members';
import { closeApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/userActions';
import {
  broadcastEvent,
  getPayloads,
  getTexts,
  openDiscussion,
  openWorkspace,
  sendMessage,
} from '../../../../dev/testing/workspaceActions';

const getTimestamp = (day, hour, minute = 0) =>
  new Date(2026, 2, day, hour, minute).toISOString();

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

test('a message near the limit shows its length', async () => {
  const { user } = await openDiscussion();

  await user.paste(screen.getByLabelText('Message the team'), 'a'.repeat(1900));

  expect(screen.getByText('1,900/2,000')).toBeOnTheScreen();
});

test('an emoji counts as one character', async () => {
  const { user, server } = await openDiscussion();

  await sendMessage(user, '🙂'.repeat(2000));

  expect(server.state.messages).toHaveLength(1);
});
