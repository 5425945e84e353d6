import { screen } from '@testing-library/react-native';
import { createInMemoryServer } from '../../../dev/testing/inMemoryServer';
import { renderApp } from '../../../dev/testing/renderApp';

async function submitPassword(user) {
  await user.paste(await screen.findByLabelText('Email'), 'maya@example.com');
  await user.paste(screen.getByLabelText('Password'), 'correct horse');
  await user.press(screen.getByRole('button', { name: 'Sign in' }));
}

test('signing in with a password opens Discover', async () => {
  const { user } = await renderApp({ isSignedIn: false });

  await submitPassword(user);

  expect(
    await screen.findByRole('heading', { name: 'Discover' }),
  ).toBeOnTheScreen();
});

test("a refused sign-in shows the server's message", async () => {
  const { user, server } = await renderApp({ isSignedIn: false });
  server.failRoute('POST /auth/login', 401, {
    code: 'invalid_credentials',
    message: 'No match.',
  });

  await submitPassword(user);

  expect(await screen.findByText('No match.')).toBeOnTheScreen();
});

test('an unreachable server shows "You\'re offline"', async () => {
  const { user, server } = await renderApp({ isSignedIn: false });
  server.failRoute('POST /auth/login', 0);

  await submitPassword(user);

  expect(await screen.findByText("You're offline")).toBeOnTheScreen();
});

test('a revoked token returns to Sign-in', async () => {
  const server = createInMemoryServer();
  server.failRoute('GET /members/me', 401, {
    code: 'invalid_session',
    message: 'Revoked.',
  });

  await renderApp({ server });

  expect(
    await screen.findByText('Your session has ended. Sign in again.'),
  ).toBeOnTheScreen();
});

test('a member whose profile fails to load can sign out', async () => {
  const server = createInMemoryServer();
  server.failRoute('GET /members/me', 500);
  const { user } = await renderApp({ server });

  await user.press(await screen.findByRole('button', { name: 'Sign out' }));

  expect(await screen.findByLabelText('Password')).toBeOnTheScreen();
});
