import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { buildMyCollaboration } from '../../../dev/testing/collaborations';
import { renderApp } from '../../../dev/testing/renderApp';

const TITLE = 'Urban heat study';

async function failRefresh(status) {
  const owned = [buildMyCollaboration({ title: TITLE })];
  const { user, server } = await renderApp({
    path: 'collaborations',
    state: { myCollaborations: { owned, joined: [] } },
  });
  await screen.findByText(TITLE);
  const restoreRoute = server.failRoute(
    'GET /members/me/collaborations',
    status,
  );
  await act(async () => {
    screen.UNSAFE_getAllByType(RefreshControl).at(-1).props.onRefresh();
  });
  return { user, server, restoreRoute };
}

test('a 5xx keeps the cached items', async () => {
  await failRefresh(500);

  await screen.findByText(/^Couldn't refresh/);

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
});

test('Retry after a 5xx loads the current items', async () => {
  const { user, server, restoreRoute } = await failRefresh(500);
  const retryButton = await screen.findByRole('button', { name: 'Retry' });
  restoreRoute();
  server.state.myCollaborations.owned[0].title = 'Renamed study';

  await user.press(retryButton);

  expect(await screen.findByText('Renamed study')).toBeOnTheScreen();
});

test('a 403 hides the cached items', async () => {
  await failRefresh(403);

  await screen.findByText('Nothing here');

  expect(screen.queryByText(TITLE)).toBeNull();
});
