import { act, screen, waitFor } from '@testing-library/react-native';
import { buildDetail } from '../../../dev/testing/collaborations';
import { buildCard } from '../../../dev/testing/discover';
import { renderApp } from '../../../dev/testing/renderApp';

const TITLE = 'Booking app for rural clinics';

async function renderDiscover() {
  const app = await renderApp({
    state: { cards: [buildCard()], collaborationDetails: [buildDetail()] },
  });
  await screen.findByText(TITLE);
  const press = async (role, name) =>
    app.user.press(await screen.findByRole(role, { name }));
  return { ...app, press };
}

function listQueries(server) {
  return server.requests
    .filter(({ route }) => route === 'GET /collaborations')
    .map(({ query }) => query);
}

function waitForQuery(server, expectedParams) {
  return waitFor(() =>
    expect(listQueries(server).at(-1)).toEqual({
      ...expectedParams,
      cursor: null,
    }),
  );
}

const getSearchInput = () =>
  screen.getByPlaceholderText('Search roles, skills, topics');
const createPage = (...cards) => ({ items: cards, nextCursor: null });

test('typing a word sends one search', async () => {
  const { user, server } = await renderDiscover();

  await user.type(getSearchInput(), 'C++ ');

  await waitForQuery(server, { q: 'C++' });
  expect(listQueries(server).filter(({ q }) => q)).toHaveLength(1);
});

test('a late reply to an earlier search is dropped', async () => {
  const { user, server } = await renderDiscover();
  let resolveEarlierSearch;
  server.setRoute('GET /collaborations', ({ query }) =>
    query.q === 'des'
      ? new Promise(resolve => (resolveEarlierSearch = resolve))
      : createPage(buildCard({ title: 'Design sprint' })),
  );
  await user.paste(getSearchInput(), 'des');
  await waitForQuery(server, { q: 'des' });
  await user.paste(getSearchInput(), 'design');
  await screen.findByText('Design sprint');

  resolveEarlierSearch(createPage(buildCard({ title: 'Desert survey' })));
  await act(() => jest.advanceTimersByTimeAsync(100));

  expect(screen.getByText('Design sprint')).toBeOnTheScreen();
});

test('an offline search says so instead of keeping the earlier cards', async () => {
  const { user, services } = await renderDiscover();
  await services.network.setOnline(false);

  await user.paste(getSearchInput(), 'garden');

  await screen.findByRole('heading', { name: "You're offline" });
  expect(screen.queryByText(TITLE)).toBeNull();
});

test('the sheet applies its filters together with the search', async () => {
  const { user, server, press } = await renderDiscover();
  await user.paste(getSearchInput(), 'app');
  await press('button', 'Filters');
  await press('checkbox', 'Research');
  await press('checkbox', 'Paid');
  await user.paste(screen.getByLabelText('Skill'), 'GIS');
  await press('radio', 'Remote');

  await press('button', 'Show results');

  await waitForQuery(server, {
    q: 'app',
    type: ['research'],
    model: ['paid'],
    skill: ['GIS'],
    remote: true,
  });
});

test('"In a city" starts with the city of the profile', async () => {
  const { server, press } = await renderDiscover();
  await press('button', 'Filters');
  await press('radio', 'In a city');

  await press('button', 'Show results');

  await waitForQuery(server, { city: 'Malmö' });
});

test('"In a city" asks for a city when the field is empty', async () => {
  const { user, press } = await renderDiscover();
  await press('button', 'Filters');
  await press('radio', 'In a city');
  await user.clear(screen.getByLabelText('City'));

  await press('button', 'Show results');

  expect(screen.getByText("This can't be empty.")).toBeOnTheScreen();
});

test('a typed city survives a change of location', async () => {
  const { server, user, press } = await renderDiscover();
  await press('button', 'Filters');
  await press('radio', 'In a city');
  await user.paste(screen.getByLabelText('City'), 'Lund');
  await press('radio', 'Anywhere');
  await press('radio', 'In a city');

  await press('button', 'Show results');

  await waitForQuery(server, { city: 'Lund' });
});

test('an emptied city does not block another location', async () => {
  const { server, user, press } = await renderDiscover();
  await press('button', 'Filters');
  await press('radio', 'In a city');
  await user.clear(screen.getByLabelText('City'));
  await press('radio', 'Remote');

  await press('button', 'Show results');

  await waitForQuery(server, { remote: true });
});

test('"Clear all" in the sheet removes the active filters', async () => {
  const { press } = await renderDiscover();
  await press('checkbox', 'Remote');
  await press('button', 'Filters, 1 active');
  await press('button', 'Clear all');

  await press('button', 'Show results');

  expect(await screen.findByText('Best matches')).toBeOnTheScreen();
});

test('a chip shows its selected values', async () => {
  const { press } = await renderDiscover();
  await press('button', 'Type');
  await press('checkbox', 'Project');
  await press('checkbox', 'Research');

  await press('button', 'Show results');

  expect(screen.getByText('Project +1')).toBeOnTheScreen();
});

test('tapping a tag on a card filters by it', async () => {
  const { server, press } = await renderDiscover();

  await press('button', 'Filter by Python');

  await waitForQuery(server, { skill: ['Python'] });
});

test('tapping a tag on Detail replaces the filters with it', async () => {
  const { user, server, press } = await renderDiscover();
  await press('checkbox', 'Remote');
  await user.press(await screen.findByText(TITLE));

  await press('button', 'Filter by Accessibility');

  await waitForQuery(server, { skill: ['Accessibility'] });
});

test("tapping a skill's chip removes that filter", async () => {
  const { press } = await renderDiscover();
  await press('button', 'Filter by Python');

  await press('button', 'Remove filter Python');

  expect(await screen.findByText('Best matches')).toBeOnTheScreen();
});

test('an empty Saved filter says how to save', async () => {
  const { server, press } = await renderDiscover();
  server.state.cards = [];

  await press('checkbox', 'Saved');

  expect(await screen.findByText('Nothing saved')).toBeOnTheScreen();
});
