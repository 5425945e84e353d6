import { screen } from '@testing-library/react-native';
import { buildOwnMember } from '../../../../dev/testing/members';
import { renderApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/userActions';
import { advanceTime } from '../../../../dev/testing/workspaceActions';
import { buildTask } from '../../../../dev/testing/workspaces';

async function openMyTasks(fields) {
  const assignee = buildOwnMember();
  const tasks = [buildTask({ title: 'Task A', assignee, ...fields })];
  const app = await renderApp({ path: 'tasks', state: { tasks } });
  await screen.findByText('Task A');
  return app;
}

test("a task opens its collaboration's workspace", async () => {
  const { user } = await openMyTasks();

  await pressButton(user, /Urban heat study/);

  expect(await screen.findByRole('tab', { name: 'Tasks' })).toBeSelected();
});

test('a finished task leaves the list', async () => {
  const { user } = await openMyTasks({ state: 'doing' });

  await pressButton(user, 'Finish Task A');
  await advanceTime();

  expect(screen.getByText("You're all caught up")).toBeOnTheScreen();
});

test('a task finished offline stays listed as pending', async () => {
  const { user, services } = await openMyTasks({ state: 'doing' });
  await services.network.setOnline(false);

  await pressButton(user, 'Finish Task A');

  expect(screen.getByText('pending')).toBeOnTheScreen();
});
