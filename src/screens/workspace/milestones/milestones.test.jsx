import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/userActions';
import {
  broadcastEvent,
  openWorkspace,
} from '../../../../dev/testing/workspaceActions';
import {
  buildMilestone,
  buildOwnedState,
  WORKSPACE_ID,
} from '../../../../dev/testing/workspaces';

const createMilestones = () => [
  buildMilestone({ title: 'Sites chosen', dueDate: '2026-02-20', done: true }),
  buildMilestone({ title: 'Sensor rollout', dueDate: '2026-03-24' }),
];

const openAsOwner = () =>
  openWorkspace('milestones', {
    state: { ...buildOwnedState(), milestones: createMilestones() },
  });

async function fillNewMilestone(user) {
  await pressButton(user, 'Add milestone');
  await user.paste(screen.getByLabelText('Title'), 'Data release');
  await pressButton(user, 'Due date, Choose a date');
  await user.press(screen.getByRole('radio', { name: / 27, / }));
}

beforeEach(() => jest.setSystemTime(new Date(2026, 2, 12, 10)));

test('the summary shows the progress and the days to the target end date', async () => {
  await openAsOwner();

  expect(screen.getByText('1 of 2 reached')).toBeOnTheScreen();
  expect(screen.getByText('110 days to go')).toBeOnTheScreen();
});

test('the owner adds a milestone', async () => {
  const { user } = await openAsOwner();
  await fillNewMilestone(user);

  await pressButton(user, 'Save');

  expect(await screen.findByText('Data release')).toBeOnTheScreen();
});

test('a milestone needs a due date', async () => {
  const { user } = await openAsOwner();
  await pressButton(user, 'Add milestone');
  await user.paste(screen.getByLabelText('Title'), 'Data release');

  await pressButton(user, 'Save');

  expect(screen.getByText('Choose a due date.')).toBeOnTheScreen();
});

test('saving offline says so and keeps the form', async () => {
  const { user, services } = await openAsOwner();
  await fillNewMilestone(user);
  await services.network.setOnline(false);

  await pressButton(user, 'Save');

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toHaveDisplayValue('Data release');
});

test('the owner renames a milestone', async () => {
  const { user } = await openAsOwner();
  await user.press(screen.getByText('Sensor rollout'));

  await user.paste(screen.getByLabelText('Title'), 'All sensors live');
  await pressButton(user, 'Save');

  expect(await screen.findByText('All sensors live')).toBeOnTheScreen();
});

test('the owner completes a milestone with one tap', async () => {
  const { user } = await openAsOwner();

  await pressButton(user, 'Mark Sensor rollout as reached');

  expect(await screen.findByText('2 of 2 reached')).toBeOnTheScreen();
});

test('the owner deletes a milestone after confirmation', async () => {
  const { user } = await openAsOwner();
  await user.press(screen.getByText('Sensor rollout'));

  await pressButton(user, 'Delete');
  await pressButton(user, 'Delete milestone');

  expect(await screen.findByText('1 of 1 reached')).toBeOnTheScreen();
});

test('a member who is not the owner has no milestone controls', async () => {
  await openWorkspace('milestones', {
    state: { milestones: createMilestones() },
  });

  expect(screen.getByText('Sensor rollout')).toBeOnTheScreen();
  expect(
    screen.queryAllByRole('button', { name: /Sensor rollout|Add milestone/ }),
  ).toEqual([]);
});

test("the owner's new milestone appears live", async () => {
  const { server } = await openWorkspace('milestones');
  server.state.milestones = createMilestones();

  await broadcastEvent(server, 'collaboration:changed', {
    collaborationId: WORKSPACE_ID,
  });

  expect(screen.getByText('Sensor rollout')).toBeOnTheScreen();
});
