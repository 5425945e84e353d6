import { screen } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';

test('a link that cannot be opened shows a message', async () => {
  const { user, services } = await renderApp({ path: 'legal/credits' });
  services.sharing.openUrl.mockRejectedValue(new Error('No handler for URL'));
  const [link] = await screen.findAllByRole('link');

  await user.press(link);

  expect(
    await screen.findByText(/^That link couldn't be opened/),
  ).toBeOnTheScreen();
});
