import { act, screen, waitFor } from '@testing-library/react-native';
import { buildMember } from '../../../dev/testing/members';
import { renderApp } from '../../../dev/testing/renderApp';
import { buildWorkspace } from '../../../dev/testing/workspaces';
import { ENUMS } from '../../constants/api';

const DETAIL_ROUTE = 'GET /collaborations/subject';
const THREAD_ROUTE = 'GET /threads/subject';
const WORKSPACE_ROUTE = 'GET /collaborations/subject/workspace';

// The sentence of each kind, and a request that only its subject's screen makes.
const EXPECTATIONS_BY_KIND = {
  application_received: [
    'Nadia applied as Detail on Title',
    'GET /collaborations/subject/staffing',
  ],
  application_accepted: [
    'You’re in. Nadia accepted you as Detail on Title',
    WORKSPACE_ROUTE,
  ],
  application_declined: [
    'Nadia declined your application as Detail on Title',
    DETAIL_ROUTE,
  ],
  invited: ['Nadia invited you to apply as Detail on Title', DETAIL_ROUTE],
  removed: ['You were removed from Title', DETAIL_ROUTE],
  member_left: ['Nadia left Title', DETAIL_ROUTE],
  task_assigned: ['Nadia assigned you Detail in Title', WORKSPACE_ROUTE],
  collaboration_started: ['Title has started', WORKSPACE_ROUTE],
  collaboration_completed: [
    'Title is complete. +40',
    'GET /collaborations/subject/completion',
  ],
  collaboration_cancelled: ['Title was cancelled', DETAIL_ROUTE],
  answer_posted: ['Nadia answered Title', THREAD_ROUTE],
  answer_accepted: ['Your answer to Title was accepted. +10', THREAD_ROUTE],
  endorsed: ['Nadia endorsed you for Detail. +5', 'GET /members/maya/trust'],
  post_hidden: ['Your thread Title was hidden after reports', THREAD_ROUTE],
};

function buildNotification(overrides) {
  return {
    id: 'notification',
    kind: 'application_received',
    actor: buildMember(),
    subjectId: 'subject',
    subjectTitle: 'Title',
    detail: 'Detail',
    roleId: null,
    createdAt: new Date().toISOString(),
    isRead: false,
    ...overrides,
  };
}

function openActivity(...overrideList) {
  const notifications = overrideList.map((overrides, index) =>
    buildNotification({ id: `notification-${index}`, ...overrides }),
  );
  const workspace = buildWorkspace({ id: 'subject' });
  return renderApp({ path: 'activity', state: { notifications, workspace } });
}

function waitForRequest(server, route) {
  return waitFor(() =>
    expect(server.requests.map(request => request.route)).toContain(route),
  );
}

test.each(ENUMS.NotificationKind)('%s opens its subject', async kind => {
  const [sentence, expectedRoute] = EXPECTATIONS_BY_KIND[kind];
  const { user, server } = await openActivity({ kind });

  await user.press(await screen.findByText(sentence));

  await waitForRequest(server, expectedRoute);
});

test('a hidden collaboration opens its Detail', async () => {
  const { user, server } = await openActivity({
    kind: 'post_hidden',
    detail: 'collaboration',
  });

  await user.press(await screen.findByText('Title was hidden by a moderator'));

  await waitForRequest(server, DETAIL_ROUTE);
});

test('a decline without an actor says that the role closed', async () => {
  await openActivity({ kind: 'application_declined', actor: null });

  expect(await screen.findByText(/because the role closed$/)).toBeOnTheScreen();
});

test("a member's text is shown as typed, never as markup", async () => {
  const subjectTitle = '<b>R&amp;D</b> <name/> {{count}} $t(title)';
  await openActivity({ subjectTitle });

  expect(await screen.findByText(subjectTitle)).toBeOnTheScreen();
});

test('items share one heading per day group', async () => {
  jest.setSystemTime(new Date('2027-03-14T10:00:00'));
  await openActivity({}, {}, { createdAt: '2020-01-05T09:00:00Z' });

  const headings = await screen.findAllByRole('heading', {
    name: /Today|Earlier/,
  });

  expect(headings.map(heading => heading.props.children)).toEqual([
    'Today',
    'Earlier',
  ]);
});

test('opening an item marks it read', async () => {
  const { user, server } = await openActivity({});

  await user.press(await screen.findByText('Title'));

  await waitForRequest(server, 'POST /notifications/notification-0/read');
});

test('"Mark all read" removes every unread mark', async () => {
  const { user } = await openActivity({}, {});
  await screen.findAllByLabelText('Unread');

  await user.press(screen.getByRole('button', { name: 'Mark all read' }));

  await waitFor(() => expect(screen.queryAllByLabelText('Unread')).toEqual([]));
});

test('an empty list says what will appear', async () => {
  await openActivity();

  expect(await screen.findByText('Nothing new yet')).toBeOnTheScreen();
});

test('the badge counts an item that arrives over the socket', async () => {
  const { server } = await renderApp({ path: 'collaborations' });
  await screen.findByRole('button', { name: 'Activity' });
  const notification = buildNotification();

  server.state.notifications.push(notification);
  await act(() => server.socket.broadcast('notification:new', notification));

  expect(
    await screen.findByRole('button', { name: 'Activity, 1 unread' }),
  ).toBeOnTheScreen();
});
