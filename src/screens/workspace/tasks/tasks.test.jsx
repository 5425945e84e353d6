import { screen } from '@testing-library/react-native';
import { buildMember, buildOwnMember } from '../../../../dev/testing/members';
import { pressButton } from '../../../../dev/testing/userActions';
import {
  broadcastEvent,
  getPayloads,
  getTexts,
  openWorkspace,
} from '../../../../dev/testing/workspaceActions';
import { buildTask, WORKSPACE_ID } from '../../../../dev/testing/workspaces';

const openTasks = (...tasks) =>
  openWorkspace('tasks', { state: { tasks: tasks.map(buildTask) } });

const pressRadio = (user, name) =>
  user.press(screen.getByRole('radio', { name }));

beforeEach(() => jest.setSystemTime(new Date(2026, 2, 12, 10)));

test('a workspace without tasks says how to add one', async () => {
  await openTasks();

  expect(screen.getByText('No tasks yet')).toBeOnTheScreen();
});

test('tasks are grouped by state, with Done collapsed', async () => {
  await openTasks(
    { title: 'Task A' },
    { title: 'Task B', state: 'doing' },
    { title: 'Task C', state: 'done' },
  );

  expect(getTexts(/^Task | · \d$/)).toEqual([
    'Doing · 1',
    'Task B',
    'To do · 1',
    'Task A',
    'Done · 1',
  ]);
});

test('the Done group expands', async () => {
  const { user } = await openTasks({ title: 'Task C', state: 'done' });

  await pressButton(user, 'Done · 1');

  expect(screen.getByText('Task C')).toBeOnTheScreen();
});

test('progress counts the tasks of every page', async () => {
  await openTasks(
    ...Array.from({ length: 130 }, (_, index) => ({
      title: `Task ${index}`,
      state: index < 10 ? 'todo' : 'done',
    })),
  );

  expect(screen.getByText('120 of 130 done')).toBeOnTheScreen();
});

test("Mine lists only the member's tasks", async () => {
  const { user } = await openTasks(
    { title: 'Task A', assignee: buildOwnMember() },
    { title: 'Task B', assignee: buildMember() },
  );

  await pressRadio(user, 'Mine');

  expect(getTexts(/^Task /)).toEqual(['Task A']);
});

test('Overdue lists only open tasks that were due before today', async () => {
  const { user } = await openTasks(
    { title: 'Task A', dueDate: '2026-03-11' },
    { title: 'Task B', dueDate: '2026-03-12' },
    { title: 'Task C', dueDate: '2026-03-01', state: 'done' },
    { title: 'Task D' },
  );

  await pressRadio(user, 'Overdue');

  expect(getTexts(/^Task |^Done · /)).toEqual(['Task A']);
});

test('a filter without results offers Clear filters', async () => {
  const { user } = await openTasks({ title: 'Task A' });
  await pressRadio(user, 'Overdue');

  await pressButton(user, 'Clear filters');

  expect(screen.getByText('Task A')).toBeOnTheScreen();
});

test.each([
  ['todo', 'Start', 'doing'],
  ['doing', 'Finish', 'done'],
])('one tap advances a %s task', async (state, verb, expectedState) => {
  const { user, server } = await openTasks({ title: 'Task A', state });

  await pressButton(user, `${verb} Task A`);

  expect(server.state.tasks[0].state).toBe(expectedState);
});

test('Undo restores the previous state', async () => {
  const { user, server } = await openTasks({ title: 'Task A', state: 'doing' });
  await pressButton(user, 'Finish Task A');

  await pressButton(user, 'Undo');

  expect(server.state.tasks[0].state).toBe('doing');
});

test('an edit sends only the fields that the member changed', async () => {
  const { user, server } = await openTasks({ title: 'Task A' });
  await pressButton(user, /^Task A/);
  await broadcastEvent(server, 'task:changed', {
    ...server.state.tasks[0],
    title: 'Renamed by a teammate',
    version: 2,
  });

  await pressRadio(user, 'Nadia Okafor');
  await pressButton(user, 'Save');

  expect(getPayloads(server, 'task:upsert')).toEqual([
    {
      collaborationId: WORKSPACE_ID,
      clientId: 'client:Task A',
      changeId: expect.any(String),
      assigneeId: 'nadia',
    },
  ]);
});

test('the sheet unassigns a task', async () => {
  const { user, server } = await openTasks({
    title: 'Task A',
    assignee: buildMember(),
  });
  await pressButton(user, /^Task A/);

  await pressRadio(user, 'Unassigned');
  await pressButton(user, 'Save');

  expect(server.state.tasks[0].assigneeId).toBeNull();
});

test('the sheet clears a due date', async () => {
  const { user, server } = await openTasks({
    title: 'Task A',
    dueDate: '2026-03-20',
  });
  await pressButton(user, /^Task A/);

  await pressButton(user, 'Due date, Mar 20');
  await pressButton(user, 'Clear');
  await pressButton(user, 'Save');

  expect(server.state.tasks[0].dueDate).toBeNull();
});

test('closing the sheet with edits asks first', async () => {
  const { user } = await openTasks({ title: 'Task A' });
  await pressButton(user, /^Task A/);
  await user.paste(screen.getByLabelText('Title'), 'Another title');

  await user.press(
    screen.getByLabelText('Close', { includeHiddenElements: true }),
  );

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

test('a task is deleted after confirmation', async () => {
  const { user, server } = await openTasks({ title: 'Task A' });
  await pressButton(user, /^Task A/);

  await pressButton(user, 'Delete');
  await pressButton(user, 'Delete task');

  expect(server.state.tasks[0].isDeleted).toBe(true);
  expect(screen.queryByText('Task A')).not.toBeOnTheScreen();
});

test("a teammate's task appears live", async () => {
  const { server } = await openTasks();

  await broadcastEvent(server, 'task:changed', buildTask({ title: 'Task A' }));

  expect(screen.getByText('Task A')).toBeOnTheScreen();
});
