import { screen } from '@testing-library/react-native';
import { createInMemoryServer } from '../../../dev/testing/inMemoryServer';
import { buildOwnMember } from '../../../dev/testing/members';
import { closeApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import {
  broadcastEvent,
  openWorkspace,
} from '../../../dev/testing/workspaceActions';
import {
  buildMessage,
  buildMilestone,
  buildOwnedState,
  buildTask,
  buildWorkspace,
  WORKSPACE_ID,
  WORKSPACE_PATH,
} from '../../../dev/testing/workspaces';

const createBusyState = () => ({
  tasks: [buildTask({ title: 'Book the room' })],
  milestones: [buildMilestone({ title: 'Sensor rollout' })],
  messages: [buildMessage({ sequence: 1, body: 'Good morning' })],
});

/** Makes the lifecycle route `action` move the workspace to `status`. */
function setTransition(server, action, status) {
  server.setRoute(`POST /collaborations/:id/${action}`, ({ state }) =>
    Object.assign(state.workspace, {
      status,
      isReadOnly: status !== 'in_progress',
    }),
  );
}

test.each([
  ['tasks', 'Book the room'],
  ['milestones', 'Sensor rollout'],
  ['discussion', 'Good morning'],
  ['members', 'Nadia Okafor'],
])('the %s tab opens offline after a restart', async (tab, text) => {
  const { server } = await openWorkspace('tasks', { state: createBusyState() });
  await closeApp();

  await openWorkspace(tab, { server, isOnline: false });

  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("another member on the phone cannot open the first one's offline copy", async () => {
  const server = createInMemoryServer(createBusyState());
  await openWorkspace('tasks', { server });
  await closeApp();
  server.state.member = buildOwnMember({ id: 'sam' });
  server.failRoute('GET /collaborations/:id/workspace', 0);

  await renderApp({ server, path: WORKSPACE_PATH });

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByText('Book the room')).not.toBeOnTheScreen();
});

test('a failed refresh keeps the tasks and offers Retry', async () => {
  const { server } = await openWorkspace('tasks', { state: createBusyState() });
  server.failRoute('GET /collaborations/:id/tasks', 500);

  await broadcastEvent(server, 'collaboration:changed', {
    collaborationId: WORKSPACE_ID,
  });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeEnabled();
  expect(screen.getByText('Book the room')).toBeOnTheScreen();
});

test('the workspace turns read-only live', async () => {
  const { server } = await openWorkspace('tasks', { state: createBusyState() });
  Object.assign(server.state.workspace, {
    status: 'cancelled',
    isReadOnly: true,
  });

  await broadcastEvent(server, 'collaboration:changed', {
    collaborationId: WORKSPACE_ID,
  });

  expect(
    screen.getByText('Cancelled. This workspace is read-only.'),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Add a task')).not.toBeOnTheScreen();
  expect(
    screen.queryByRole('button', { name: /Book the room/ }),
  ).not.toBeOnTheScreen();
});

test('the owner starts an open collaboration', async () => {
  const { user, server } = await openWorkspace('tasks', {
    state: buildOwnedState({ status: 'open' }),
  });
  setTransition(server, 'start', 'in_progress');

  await pressButton(user, 'Start');
  await user.press(screen.getAllByRole('button', { name: 'Start' }).at(-1));

  expect(await screen.findByText('In progress · 2 members')).toBeOnTheScreen();
});

test.each([
  ['Mark completed', 'complete', 'completed'],
  ['Cancel collaboration', 'cancel', 'cancelled'],
])('%s makes the workspace read-only', async (label, action, status) => {
  const { user, server } = await openWorkspace('tasks', {
    state: buildOwnedState(),
  });
  setTransition(server, action, status);

  await pressButton(user, 'Workspace options');
  await pressButton(user, label);
  await pressButton(user, label);

  expect(await screen.findByText(/is read-only\.$/)).toBeOnTheScreen();
});

test('only the owner is offered Mark completed', async () => {
  const { user } = await openWorkspace('tasks');

  await pressButton(user, 'Workspace options');

  expect(screen.getByText('Leave collaboration')).toBeOnTheScreen();
  expect(screen.queryByText('Mark completed')).not.toBeOnTheScreen();
});

test('a completed workspace offers to endorse the team', async () => {
  const workspace = buildWorkspace({ status: 'completed', isReadOnly: true });

  await openWorkspace('tasks', { state: { workspace } });

  expect(
    screen.getByRole('button', { name: 'Endorse your team' }),
  ).toBeOnTheScreen();
});

test('an unknown tab in a link opens Tasks', async () => {
  await openWorkspace('constructor');

  expect(screen.getByRole('tab', { name: 'Tasks' })).toBeSelected();
});
