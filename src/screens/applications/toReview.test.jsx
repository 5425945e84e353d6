import { screen } from '@testing-library/react-native';
import { buildReceivedApplication } from '../../../dev/testing/applications';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

function renderToReview() {
  const state = { receivedApplications: [buildReceivedApplication()] };
  return renderApp({ path: 'to-review', state });
}

test('an application names its collaboration and role', async () => {
  await renderToReview();

  expect(
    await screen.findByRole('link', {
      name: /Booking app for rural clinics/,
    }),
  ).toHaveTextContent(/Product designer/);
});

test('deciding the last application leaves the owner caught up', async () => {
  const { user } = await renderToReview();

  await pressButton(user, 'Accept Tomás Rivera');

  expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
});
