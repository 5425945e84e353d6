import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/userActions';
import {
  addTask,
  getPayloads,
  getTexts,
  openWorkspace,
} from '../../../../dev/testing/workspaceActions';
import { buildTask } from '../../../../dev/testing/workspaces';

function openTasks(taskCount, state = 'todo') {
  const tasks = Array.from({ length: taskCount }, (_, index) =>
    buildTask({ title: `Task ${index}`, state }),
  );
  return openWorkspace('tasks', { state: { tasks } });
}

test('quick add stores the trimmed title and clears the input', async () => {
  const { user, server } = await openTasks(0);

  await addTask(user, '  Book the room ');

  expect(server.state.tasks).toMatchObject([{ title: 'Book the room' }]);
  expect(screen.getByLabelText('Add a task')).toHaveDisplayValue('');
});

test('quick add ignores a blank title', async () => {
  const { user, server } = await openTasks(0);

  await addTask(user, '   ');

  expect(getPayloads(server, 'task:upsert')).toEqual([]);
});

test('quick add under Mine assigns the task to the member', async () => {
  const { user, server } = await openTasks(1);
  await user.press(screen.getByRole('radio', { name: 'Mine' }));

  await addTask(user, 'Book the room');

  expect(server.state.tasks.at(-1).assigneeId).toBe('maya');
});

test('quick add expands a collapsed To do group', async () => {
  const { user } = await openTasks(1);
  await pressButton(user, 'To do · 1');

  await addTask(user, 'Book the room');

  expect(screen.getByText('Book the room')).toBeOnTheScreen();
});

test('quick add renders the new task below a Doing group of 12 tasks', async () => {
  const { user } = await openTasks(12, 'doing');

  await addTask(user, 'Book the room');

  expect(getTexts(/^Task 0|^Book/)).toEqual(['Task 0', 'Book the room']);
});

test('quick add collapses a Doing group of 13 tasks', async () => {
  const { user } = await openTasks(13, 'doing');

  await addTask(user, 'Book the room');

  expect(screen.getByRole('button', { name: 'Doing · 13' })).toBeCollapsed();
});
