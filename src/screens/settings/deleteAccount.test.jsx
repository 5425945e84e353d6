import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildOwnMember } from '../../../dev/testing/members';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { getMemberKey, writeValue } from '../../services/storage';

function openDeletion(memberOverrides) {
  return renderApp({
    path: 'settings/delete-account',
    state: { member: buildOwnMember(memberOverrides) },
  });
}

async function confirmDeletion(user) {
  await pressButton(user, 'Delete my account');
  await pressButton(user, 'Delete for good');
}

test('deletion warns a subscriber that the store keeps billing', async () => {
  await openDeletion({ plan: 'pro' });

  expect(
    await screen.findByText(/^Your app store keeps billing you/),
  ).toBeOnTheScreen();
});

test('deletion sends the choice to erase text', async () => {
  const { user, server } = await openDeletion();
  fireEvent(
    await screen.findByLabelText('Also erase what I wrote'),
    'valueChange',
    true,
  );

  await confirmDeletion(user);

  await screen.findByRole('button', { name: 'Sign in' });
  expect(
    server.requests.find(({ route }) => route === 'DELETE /members/me').query,
  ).toEqual({
    eraseText: true,
  });
});

test("deletion removes the member's data from the phone", async () => {
  await writeValue(getMemberKey('maya', 'draft:thread'), 'Unsent');
  const { user } = await openDeletion();

  await confirmDeletion(user);

  await screen.findByText('Your account has been deleted');
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a failed deletion shows its error and keeps the session', async () => {
  const { user, server } = await openDeletion();
  server.failRoute('DELETE /members/me', 0);

  await confirmDeletion(user);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Sign in' })).toBeNull();
});
