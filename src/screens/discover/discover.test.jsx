import { screen } from '@testing-library/react-native';
import { buildDetail } from '../../../dev/testing/collaborations';
import {
  buildCard,
  buildMatchReasons,
  buildRecommendation,
} from '../../../dev/testing/discover';
import { createInMemoryServer } from '../../../dev/testing/inMemoryServer';
import { closeApp, renderApp } from '../../../dev/testing/renderApp';

const TITLE = 'Booking app for rural clinics';
const UNMATCHED_CARD = buildCard({
  id: 'bakery',
  title: 'Neighbourhood bakery',
  skills: ['Baking'],
  matchReasons: buildMatchReasons({ strength: null, skills: [] }),
});

async function renderCard(overrides) {
  const app = await renderApp({
    state: {
      cards: [buildCard(overrides)],
      collaborationDetails: [buildDetail()],
    },
  });
  await screen.findByText(TITLE);
  return app;
}

describe('a card', () => {
  test('names its match strength', async () => {
    await renderCard({
      matchReasons: buildMatchReasons({ strength: 'strong' }),
    });

    expect(screen.getByText('Strong match')).toBeOnTheScreen();
  });

  test('shows matched skills first and counts the rest', async () => {
    await renderCard({ skills: ['Python', 'Sales', 'SQL', 'GIS', 'Figma'] });

    const [firstTag] = screen.getAllByRole('button', { name: /^Filter by/ });
    expect(firstTag).toHaveAccessibleName(
      'Filter by Figma, one of your skills',
    );
    expect(screen.getByText('+2')).toBeOnTheScreen();
  });

  test('names shared interests and the same city', async () => {
    await renderCard({
      matchReasons: buildMatchReasons({
        interests: ['Health'],
        sameCity: true,
      }),
    });

    expect(
      screen.getByText('Your interest: Health · In your city'),
    ).toBeOnTheScreen();
  });

  test("marks the member's own collaboration instead of rating it", async () => {
    await renderCard({ isOwn: true });

    expect(screen.getByText('Yours')).toBeOnTheScreen();
    expect(screen.queryByText('Good match')).toBeNull();
  });

  test('labels a Pro listing', async () => {
    await renderCard({ isPro: true });

    expect(screen.getByText('Pro')).toBeOnTheScreen();
  });

  test('opens Detail, which says why it matches', async () => {
    const { user } = await renderCard();

    await user.press(screen.getByText(TITLE));

    expect(
      await screen.findByText(
        'Good match. It needs 1 of your skills, fits your interest in Health, and is remote.',
      ),
    ).toBeOnTheScreen();
  });
});

test("the empty state's Start button opens the form", async () => {
  const { user } = await renderApp();
  await screen.findByText('No open collaborations yet — start one.');

  await user.press(screen.getByRole('button', { name: 'Start' }));

  expect(await screen.findByText('Step 1 of 4')).toBeOnTheScreen();
});

test('Retry loads the list after a failure', async () => {
  const server = createInMemoryServer({ cards: [buildCard()] });
  const restoreRoute = server.failRoute('GET /collaborations', 500);
  const { user } = await renderApp({ server });
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  restoreRoute();

  await user.press(retryButton);

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('a cold start shows the last synced copy before the server answers', async () => {
  const { server } = await renderApp({
    state: { cards: [buildCard()], recommendations: [buildRecommendation()] },
  });
  await screen.findByText('Brand designer');
  await closeApp();
  for (const path of ['/members/me', '/collaborations', '/recommendations']) {
    server.setRoute(`GET ${path}`, () => new Promise(() => {}));
  }

  await renderApp({ server });

  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  expect(screen.getByText('Brand designer')).toBeOnTheScreen();
});

describe('match advice', () => {
  const matchAdvice = { skills: ['Baking'], interests: ['Food'] };
  const renderThinMatches = () =>
    renderApp({ state: { cards: [UNMATCHED_CARD], matchAdvice } });

  test('adds a suggested skill to the profile', async () => {
    const { user, server } = await renderThinMatches();

    await user.press(await screen.findByLabelText('Add Baking to your skills'));

    await screen.findByText('Baking is now on your profile.');
    expect(server.state.member.skills).toEqual([
      'Figma',
      'UX research',
      'Baking',
    ]);
  });

  test('can be hidden', async () => {
    const { user } = await renderThinMatches();

    await user.press(await screen.findByLabelText('Hide this advice'));

    expect(screen.queryByText('Get better matches')).toBeNull();
  });

  test('is not shown to a member with three matches', async () => {
    const matches = ['a', 'b', 'c'].map(id => buildCard({ id }));

    await renderApp({ state: { cards: [...matches, UNMATCHED_CARD] } });

    await screen.findByText('Neighbourhood bakery');
    expect(screen.queryByText('Get better matches')).toBeNull();
  });
});
