import { act, screen } from '@testing-library/react-native';
import openApi from '../../server/openapi.json';
import { renderApp } from '../../dev/testing/renderApp';
import { ENUMS } from '../constants/api';
import { ACTIONS_BY_REQUEST } from './usage';

async function waitForBatch(server) {
  await act(() => jest.advanceTimersByTimeAsync(60_000));
  return server.requests.find(({ route }) => route === 'POST /usage-events');
}

test('screen views are sent without the token', async () => {
  const { server } = await renderApp({ path: 'settings' });
  await screen.findByRole('heading', { name: 'Settings' });

  const batch = await waitForBatch(server);

  expect(batch.body.events).toContainEqual({ name: 'Settings', count: 1 });
  expect(batch.token).toBeNull();
});

test('a successful request counts as its action', async () => {
  const { server, user } = await renderApp({ path: 'settings/privacy' });
  await user.press(
    (await screen.findAllByRole('radio', { name: 'Hidden' }))[0],
  );

  const batch = await waitForBatch(server);

  expect(batch.body.events).toContainEqual({
    name: 'change_privacy',
    count: 1,
  });
});

test('every counted request is a route of the API', () => {
  const routes = Object.entries(openApi.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      method => `${method.toUpperCase()} ${path.replace(/{\w+}/g, '{id}')}`,
    ),
  );

  expect(routes).toEqual(
    expect.arrayContaining(Object.keys(ACTIONS_BY_REQUEST)),
  );
});

test("the counted actions are the server's list", () => {
  expect(Object.values(ACTIONS_BY_REQUEST)).toEqual(ENUMS.UsageAction);
});
