import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';

test('"Start again" recovers from a link whose screen crashes', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const { user } = await renderApp({
    path: 'collaborations/malformed',
    state: { collaborationDetails: [{ id: 'malformed' }] },
  });

  await user.press(await screen.findByRole('button', { name: 'Start again' }));

  expect(
    await screen.findByRole('heading', { name: 'Discover' }),
  ).toBeOnTheScreen();
});
