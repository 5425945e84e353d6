import { screen, waitFor } from '@testing-library/react-native';
import { buildCard, buildRecommendation } from '../../../dev/testing/discover';
import { renderApp } from '../../../dev/testing/renderApp';

const ROLE_NAME = 'Brand designer';

async function renderRecommendation(options) {
  const app = await renderApp({
    state: { cards: [buildCard()], recommendations: [buildRecommendation()] },
    ...options,
  });
  await screen.findByText(ROLE_NAME);
  return app;
}

function pressNotInterested(user) {
  return user.press(screen.getByRole('button', { name: /^Not interested/ }));
}

const waitForRemoval = () =>
  waitFor(() => expect(screen.queryByText(ROLE_NAME)).toBeNull());

test('a recommendation gives its reasons', async () => {
  await renderRecommendation();

  expect(screen.getByText('Figma · Start a business')).toBeOnTheScreen();
});

test('"See all" opens the full list with the terms of each role', async () => {
  const { user } = await renderRecommendation();

  await user.press(screen.getByRole('button', { name: 'See all' }));

  expect(
    await screen.findByText('New business · Equity · Remote · 6 hours a week'),
  ).toBeOnTheScreen();
});

test('"Not interested" removes the role before the server answers', async () => {
  const { user, server } = await renderRecommendation();
  server.setRoute(
    'PUT /collaborations/:id/dismissal',
    () => new Promise(() => {}),
  );

  await pressNotInterested(user);

  await waitForRemoval();
});

test('Undo brings the role back', async () => {
  const { user } = await renderRecommendation();
  await pressNotInterested(user);
  await waitForRemoval();

  await user.press(screen.getByRole('button', { name: 'Undo' }));

  expect(await screen.findByText(ROLE_NAME)).toBeOnTheScreen();
});

test('an offline dismissal says so and keeps the role', async () => {
  const { user, services } = await renderRecommendation();
  await services.network.setOnline(false);

  await pressNotInterested(user);

  await screen.findByText("You're offline");
  expect(await screen.findByText(ROLE_NAME)).toBeOnTheScreen();
});

test('an empty list leads to the profile', async () => {
  await renderApp({ path: 'recommendations' });

  expect(
    await screen.findByRole('button', { name: 'Edit profile' }),
  ).toBeOnTheScreen();
});
