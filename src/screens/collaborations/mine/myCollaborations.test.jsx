import { screen } from '@testing-library/react-native';
import {
  buildMyCollaboration,
  buildOwnedDetail,
} from '../../../../dev/testing/collaborations';
import { closeApp, renderApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/userActions';
import {
  advanceTime,
  broadcastEvent,
} from '../../../../dev/testing/workspaceActions';
import {
  buildMessage,
  buildTask,
  WORKSPACE_ID,
} from '../../../../dev/testing/workspaces';

const PATH = 'collaborations';
const HEAT_STUDY = buildMyCollaboration({
  id: WORKSPACE_ID,
  title: 'Urban heat study',
  status: 'in_progress',
  roleName: 'Data analyst',
  workspace: { taskCount: 14, doneTaskCount: 9, unreadCount: 5 },
});

function renderTab({ owned = [], joined = [], ...state } = {}) {
  return renderApp({
    path: PATH,
    state: { myCollaborations: { owned, joined }, ...state },
  });
}

test('a new member is invited to start a collaboration', async () => {
  const { user } = await renderTab();

  await pressButton(user, 'Start a collaboration');

  expect(await screen.findByText('New collaboration')).toBeOnTheScreen();
});

test('an open collaboration shows its seats and applicants', async () => {
  await renderTab({
    owned: [buildMyCollaboration({ pendingApplicationCount: 3 })],
  });

  expect(
    await screen.findByText('Paid · 2 of 5 seats filled'),
  ).toBeOnTheScreen();
  expect(screen.getByText('3 applicants to review')).toBeOnTheScreen();
});

test('a collaboration in progress shows its tasks and unread messages', async () => {
  await renderTab({ owned: [HEAT_STUDY] });

  expect(await screen.findByText('9 of 14 tasks')).toBeOnTheScreen();
  expect(screen.getByText('5 unread')).toBeOnTheScreen();
});

test.each([
  {
    event: 'message:new',
    payload: buildMessage({ sequence: 6 }),
    changes: { workspace: { ...HEAT_STUDY.workspace, unreadCount: 6 } },
    expectedText: '6 unread',
  },
  {
    event: 'task:changed',
    payload: buildTask({ title: 'Map the shade', state: 'done' }),
    changes: { workspace: { ...HEAT_STUDY.workspace, doneTaskCount: 10 } },
    expectedText: '10 of 14 tasks',
  },
  {
    event: 'collaboration:changed',
    payload: { collaborationId: WORKSPACE_ID },
    changes: { filled: 3 },
    expectedText: /3 of 5 seats filled/,
  },
  {
    event: 'notification:new',
    payload: { kind: 'application_received' },
    changes: { pendingApplicationCount: 1 },
    expectedText: '1 applicant to review',
  },
])(
  'a card updates its count on $event',
  async ({ event, payload, changes, expectedText }) => {
    const { server } = await renderTab({ owned: [HEAT_STUDY] });
    await screen.findByText(HEAT_STUDY.title);
    // The refetches on focus and on connect must end before the server's data changes.
    await advanceTime();
    server.state.myCollaborations.owned = [{ ...HEAT_STUDY, ...changes }];

    await broadcastEvent(server, event, payload);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);

test('the tiles and segments show their counts', async () => {
  await renderTab({
    owned: [buildMyCollaboration()],
    tileCounts: {
      openTasks: 4,
      applicationsToReview: 3,
      pendingApplications: 2,
    },
  });

  for (const label of [
    'My tasks · 4',
    'To review · 3',
    'Owned 1',
    'Applied 2',
  ]) {
    expect(await screen.findByText(label)).toBeOnTheScreen();
  }
});

test('a member who has only joined starts on Joined', async () => {
  await renderTab({ joined: [HEAT_STUDY] });

  expect(await screen.findByText('Urban heat study')).toBeOnTheScreen();
});

test('Continue opens a draft in the form', async () => {
  const { user } = await renderTab({
    owned: [buildMyCollaboration({ status: 'draft' })],
    collaborationDetails: [buildOwnedDetail({ status: 'draft' })],
  });

  await pressButton(user, 'Continue');

  expect(await screen.findByText('Edit draft')).toBeOnTheScreen();
});

test('Joined opens offline although the tab was never opened', async () => {
  const { server } = await renderApp({
    state: {
      myCollaborations: {
        owned: [buildMyCollaboration()],
        joined: [HEAT_STUDY],
      },
    },
  });
  await screen.findByRole('heading', { name: 'Discover' });

  await closeApp();
  const { user } = await renderApp({ server, path: PATH, isOnline: false });
  await user.press(await screen.findByRole('radio', { name: 'Joined 1' }));

  expect(await screen.findByText('Urban heat study')).toBeOnTheScreen();
});
