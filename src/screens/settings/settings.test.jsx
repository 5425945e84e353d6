import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { createInMemoryServer } from '../../../dev/testing/inMemoryServer';
import { buildOwnMember } from '../../../dev/testing/members';
import { closeApp, renderApp } from '../../../dev/testing/renderApp';
import { getMemberKey, writeValue } from '../../services/storage';

const findButton = name => screen.findByRole('button', { name });
const findRequest = (server, route) =>
  server.requests.find(request => request.route === route);

function openSettings(memberOverrides, path = 'settings') {
  return renderApp({
    path,
    state: { member: buildOwnMember(memberOverrides) },
  });
}

async function findCityOption(name) {
  return within(await screen.findByLabelText('City')).getByRole('radio', {
    name,
  });
}

test('choosing a visibility saves only that field', async () => {
  const { user, server } = await renderApp({ path: 'settings/privacy' });

  await user.press(await findCityOption('Hidden'));

  await waitFor(async () =>
    expect(await findCityOption('Hidden')).toBeChecked(),
  );
  expect(findRequest(server, 'PATCH /members/me/privacy').body).toEqual({
    city: 'hidden',
  });
});

test('a visibility that fails to save goes back and says so', async () => {
  const { user, server } = await renderApp({ path: 'settings/privacy' });
  server.failRoute('PATCH /members/me/privacy', 0);

  await user.press(await findCityOption('Hidden'));

  expect(
    await screen.findByText("Not saved. You're offline"),
  ).toBeOnTheScreen();
  expect(await findCityOption('Members')).toBeChecked();
});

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

    await findButton('Blocked members');
    expect(screen.queryAllByText('Moderation queue')).toHaveLength(
      expectedCount,
    );
  },
);

test('Export my data opens the download link', async () => {
  const { user, services } = await openSettings();

  await user.press(await findButton(/Export my data/));

  await waitFor(() =>
    expect(services.sharing.openUrl).toHaveBeenCalledWith(
      'http://api.test/exports/token',
    ),
  );
});

test("Contact support writes to the server's address", async () => {
  const { user, services } = await openSettings();

  await user.press(await findButton('Contact support'));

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

  await user.press(await findButton('Contact support'));

  expect(
    await screen.findByText(/Write to help@example.com/),
  ).toBeOnTheScreen();
});

test('other devices are signed out after confirming', async () => {
  const { user, server } = await openSettings();

  await user.press(await findButton('Sign out other devices'));
  await user.press(await findButton('Sign them out'));

  await screen.findByText('Your other devices are signed out');
  expect(findRequest(server, 'POST /auth/logout-others')).toBeDefined();
});

test('a member without a password sets one without the current one', async () => {
  const { user, server } = await openSettings(
    { hasPassword: false },
    'settings/password',
  );

  await user.paste(
    await screen.findByLabelText('New password'),
    'correct horse',
  );
  await user.press(await findButton('Save password'));

  await screen.findByText('Password saved');
  expect(findRequest(server, 'PUT /auth/password').body).toEqual({
    password: 'correct horse',
  });
});

test('a wrong current password shows its error', async () => {
  const { user, server } = await openSettings({}, 'settings/password');
  server.failRoute('PUT /auth/password', 422, {
    code: 'invalid_input',
    fields: { currentPassword: "That isn't your current password." },
  });

  await user.paste(
    await screen.findByLabelText('Current password'),
    'wrong horse',
  );
  await user.paste(screen.getByLabelText('New password'), 'correct horse');
  await user.press(await findButton('Save password'));

  expect(
    await screen.findByText("That isn't your current password."),
  ).toBeOnTheScreen();
});

test('signing out with an empty queue does not ask', async () => {
  const { user } = await openSettings();

  await user.press(await findButton('Sign out'));

  expect(await findButton('Sign in')).toBeOnTheScreen();
});

test('signing out with a queued item asks first', async () => {
  const item = {
    id: 'item',
    event: 'message:send',
    payload: { collaborationId: 'heat', clientId: 'client', body: 'Hello' },
    text: 'Hello',
  };
  await writeValue(getMemberKey('maya', 'queue'), {
    version: 1,
    items: [item],
  });
  const server = createInMemoryServer();
  server.socket.failHandshakes(0);
  const { user } = await renderApp({ path: 'settings', server });

  await user.press(await findButton('Sign out'));

  expect(
    await screen.findByText(/1 task or message hasn't been sent/),
  ).toBeOnTheScreen();
});

describe('Delete account', () => {
  const openDeletion = overrides =>
    openSettings(overrides, 'settings/delete-account');

  async function confirmDeletion(user) {
    await user.press(await findButton('Delete my account'));
    await user.press(await findButton('Delete for good'));
  }

  test('warns a subscriber that the store keeps billing', async () => {
    await openDeletion({ plan: 'pro' });

    expect(
      await screen.findByText(/^Your app store keeps billing you/),
    ).toBeOnTheScreen();
  });

  test('sends the choice to erase text', async () => {
    const { user, server } = await openDeletion();
    fireEvent(
      await screen.findByLabelText('Also erase what I wrote'),
      'valueChange',
      true,
    );

    await confirmDeletion(user);

    await findButton('Sign in');
    expect(findRequest(server, 'DELETE /members/me').query).toEqual({
      eraseText: true,
    });
  });

  test("removes the member's data from the phone", async () => {
    await writeValue(getMemberKey('maya', 'draft:thread'), 'Unsent');
    const { user } = await openDeletion();

    await confirmDeletion(user);

    await screen.findByText('Your account has been deleted');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  test('shows a failure and stays signed in', async () => {
    const { user, server } = await openDeletion();
    server.failRoute('DELETE /members/me', 0);

    await confirmDeletion(user);

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
  });
});
