import { screen } from '@testing-library/react-native';
import {
  JUN_TEAM,
  MEMBER_DETAIL,
  renderDetail,
} from '../../../../dev/testing/collaborationDetail';
import { buildOwnedDetail } from '../../../../dev/testing/collaborations';
import { pressButton } from '../../../../dev/testing/userActions';

test('starting shows the new status', async () => {
  const { user } = await renderDetail(buildOwnedDetail({ team: JUN_TEAM }));

  await pressButton(user, 'Start collaboration');
  await pressButton(user, 'Start');

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
});

test("a refused action shows the server's reason", async () => {
  const { user, server } = await renderDetail(
    buildOwnedDetail({ team: JUN_TEAM }),
  );
  const message = 'Accept at least one member before you start.';
  server.failRoute('POST /collaborations/:id/start', 409, {
    code: 'no_members',
    message,
  });

  await pressButton(user, 'Start collaboration');
  await pressButton(user, 'Start');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('dismissing the confirmation cancels nothing', async () => {
  const { user, server } = await renderDetail(buildOwnedDetail());
  await pressButton(user, 'More options');
  await pressButton(user, 'Cancel collaboration');

  await pressButton(user, 'Not now');

  expect(server.state.collaborationDetails[0].status).toBe('open');
});

test('the owner removes a member', async () => {
  const { user } = await renderDetail(buildOwnedDetail({ team: JUN_TEAM }));

  await pressButton(user, 'Options for Jun Watanabe');
  await pressButton(user, 'Remove from team');
  await pressButton(user, 'Remove');

  expect(await screen.findByText('Jun Watanabe was removed')).toBeOnTheScreen();
  expect(screen.queryByText('Jun Watanabe')).toBeNull();
});

test('a member who leaves loses the workspace button', async () => {
  const { user } = await renderDetail(MEMBER_DETAIL);

  await pressButton(user, 'More options');
  await pressButton(user, 'Leave collaboration');
  await pressButton(user, 'Leave');

  await screen.findByText('You left the collaboration');
  expect(screen.queryByRole('button', { name: 'Open Workspace' })).toBeNull();
});

test('deleting a draft closes it', async () => {
  const { user } = await renderDetail(buildOwnedDetail({ status: 'draft' }));

  await pressButton(user, 'More options');
  await pressButton(user, 'Delete draft');
  await pressButton(user, 'Delete draft');

  expect(
    await screen.findByRole('heading', { name: 'Discover' }),
  ).toBeOnTheScreen();
});
