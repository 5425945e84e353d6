import { screen } from '@testing-library/react-native';
import { buildOwnMember } from '../../../../dev/testing/members';
import {
  getTexts,
  openDiscussion,
  openWorkspace,
  postMessage,
} from '../../../../dev/testing/workspaceActions';
import { buildDiscussionState } from '../../../../dev/testing/workspaces';

beforeEach(() => jest.setSystemTime(new Date(2026, 2, 12, 10)));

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
    state: buildDiscussionState([{}, {}], {
      lastReadSequence: 1,
      unreadCount: 1,
    }),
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
    state: buildDiscussionState(messages, {
      lastReadSequence: 0,
      unreadCount: 70,
    }),
  });

  expect(
    screen.getByRole('tab', { name: 'Discussion, 70 unread' }),
  ).toBeOnTheScreen();
});
