import { screen } from '@testing-library/react-native';
import { createInMemoryServer } from '../../../dev/testing/inMemoryServer';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';
import { getMemberKey, writeValue } from '../../services/storage';

test('signing out with an empty queue does not ask', async () => {
  const { user } = await renderApp({ path: 'settings' });

  await pressButton(user, 'Sign out');

  expect(
    await screen.findByRole('button', { name: 'Sign in' }),
  ).toBeOnTheScreen();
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

  await pressButton(user, 'Sign out');

  expect(
    await screen.findByText(/1 task or message hasn't been sent/),
  ).toBeOnTheScreen();
});

test('other devices are signed out after confirming', async () => {
  const { user, server } = await renderApp({ path: 'settings' });

  await pressButton(user, 'Sign out other devices');
  await pressButton(user, 'Sign them out');

  await screen.findByText('Your other devices are signed out');
  expect(
    server.requests.find(({ route }) => route === 'POST /auth/logout-others'),
  ).toBeDefined();
});
