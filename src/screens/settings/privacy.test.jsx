import { screen, waitFor, within } from '@testing-library/react-native';
import { renderApp } from '../../../dev/testing/renderApp';

async function findCityOption(name) {
  return within(await screen.findByLabelText('City')).getByRole('radio', {
    name,
  });
}

test('choosing a visibility saves only that field', async () => {
  const { user, server } = await renderApp({ path: 'settings/privacy' });

  await user.press(await findCityOption('Hidden'));

  await waitFor(async () =>
    expect(await findCityOption('Hidden')).toBeChecked(),
  );
  expect(
    server.requests.find(({ route }) => route === 'PATCH /members/me/privacy')
      .body,
  ).toEqual({
    city: 'hidden',
  });
});

test('a visibility that fails to save goes back and says so', async () => {
  const { user, server } = await renderApp({ path: 'settings/privacy' });
  server.failRoute('PATCH /members/me/privacy', 0);

  await user.press(await findCityOption('Hidden'));

  expect(
    await screen.findByText("Not saved. You're offline"),
  ).toBeOnTheScreen();
  expect(await findCityOption('Members')).toBeChecked();
});
