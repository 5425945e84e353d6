import { screen } from '@testing-library/react-native';
import { pressButton } from '../../../../dev/testing/userActions';
import { openWorkspace } from '../../../../dev/testing/workspaceActions';
import { buildOwnedState } from '../../../../dev/testing/workspaces';

const openAsOwner = () =>
  openWorkspace('members', { state: buildOwnedState() });

async function editResponsibilities(user, name, text) {
  await pressButton(user, `Edit the responsibilities of ${name}`);
  await user.paste(screen.getByLabelText('Responsibilities'), text);
  await pressButton(user, 'Save');
}

test('each member shows a role and a Trust Score', async () => {
  await openWorkspace('members');

  expect(screen.getByRole('link', { name: /Nadia/ })).toHaveTextContent(
    /Owner.*412/,
  );
  expect(screen.getByRole('link', { name: /Maya/ })).toHaveTextContent(
    /You · Researcher.*286/,
  );
});

test('a member edits their own responsibilities', async () => {
  const { user } = await openWorkspace('members');

  await editResponsibilities(user, 'Maya Lindqvist', 'The survey');

  expect(await screen.findByText('The survey')).toBeOnTheScreen();
});

test("the owner edits a member's responsibilities", async () => {
  const { user } = await openAsOwner();

  await editResponsibilities(user, 'Nadia Okafor', 'The sensors');

  expect(await screen.findByText('The sensors')).toBeOnTheScreen();
});

test('a member cannot edit or remove another member', async () => {
  await openWorkspace('members');

  expect(screen.queryAllByRole('button', { name: /Nadia/ })).toEqual([]);
});

test('the owner removes a member after confirmation', async () => {
  const { user, server } = await openAsOwner();
  server.setRoute(
    'DELETE /collaborations/:id/members/:memberId',
    ({ state, params }) => {
      state.team = state.team.filter(
        ({ member }) => member.id !== params.memberId,
      );
      return state.workspace;
    },
  );

  await pressButton(user, 'Remove Nadia Okafor');
  await pressButton(user, 'Remove');

  expect(await screen.findByText('In progress · 1 member')).toBeOnTheScreen();
});

test('leaving closes the workspace', async () => {
  const { user, server } = await openWorkspace('members');
  server.setRoute(
    'POST /collaborations/:id/leave',
    ({ state }) => state.workspace,
  );

  await pressButton(user, 'Leave collaboration');
  await pressButton(user, 'Leave');

  await screen.findByText('You left the collaboration');
  expect(screen.queryByRole('tab', { name: 'Members' })).not.toBeOnTheScreen();
});
