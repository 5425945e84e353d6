import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildOwnMember } from '../../../dev/testing/members';
import { closeApp, renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

function openSettings(memberOverrides) {
  return renderApp({
    path: 'settings',
    state: { member: buildOwnMember(memberOverrides) },
  });
}

test.each([
  ['Location sharing', 'locationSharing'],
  ['Email notifications', 'emailNotifications'],
])('turning off %s is saved', async (label, field) => {
  const { server } = await openSettings({ [field]: true });

  fireEvent(await screen.findByLabelText(label), 'valueChange', false);

  await waitFor(() => expect(server.state.member[field]).toBe(false));
});

test('the appearance survives a restart', async () => {
  const { user } = await openSettings();
  await user.press(await screen.findByRole('radio', { name: 'Dark' }));
  await closeApp();

  await openSettings();

  expect(await screen.findByRole('radio', { name: 'Dark' })).toBeChecked();
});

test.each([
  [true, 1],
  [false, 0],
])(
  'with isModerator %s there are %i moderation rows',
  async (isModerator, expectedCount) => {
    await openSettings({ isModerator });

    await screen.findByRole('button', { name: 'Blocked members' });
    expect(screen.queryAllByText('Moderation queue')).toHaveLength(
      expectedCount,
    );
  },
);

test('Export my data opens the download link', async () => {
  const { user, services } = await openSettings();

  await pressButton(user, /Export my data/);

  await waitFor(() =>
    expect(services.sharing.openUrl).toHaveBeenCalledWith(
      'http://api.test/exports/token',
    ),
  );
});

test('an export link that cannot be opened shows a message', async () => {
  const { user, services } = await openSettings();
  services.sharing.openUrl.mockRejectedValue(new Error('No handler for URL'));

  await pressButton(user, /Export my data/);

  expect(
    await screen.findByText(/^That link couldn't be opened/),
  ).toBeOnTheScreen();
});

test("Contact support writes to the server's address", async () => {
  const { user, services } = await openSettings();

  await pressButton(user, 'Contact support');

  await waitFor(() =>
    expect(services.sharing.openUrl).toHaveBeenCalledWith(
      'mailto:help@example.com',
    ),
  );
});

test('without a mail app the support address is shown', async () => {
  const { user, services } = await openSettings();
  services.sharing.openUrl.mockRejectedValue(
    new Error('No handler for mailto:'),
  );

  await pressButton(user, 'Contact support');

  expect(
    await screen.findByText(/Write to help@example.com/),
  ).toBeOnTheScreen();
});
