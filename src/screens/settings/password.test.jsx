import { screen } from '@testing-library/react-native';
import { buildOwnMember } from '../../../dev/testing/members';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

function openPasswordForm(memberOverrides) {
  return renderApp({
    path: 'settings/password',
    state: { member: buildOwnMember(memberOverrides) },
  });
}

test('a member without a password sets one without the current one', async () => {
  const { user, server } = await openPasswordForm({ hasPassword: false });

  await user.paste(
    await screen.findByLabelText('New password'),
    'correct horse',
  );
  await pressButton(user, 'Save password');

  await screen.findByText('Password saved');
  expect(
    server.requests.find(({ route }) => route === 'PUT /auth/password').body,
  ).toEqual({
    password: 'correct horse',
  });
});

test('a wrong current password shows its error', async () => {
  const { user, server } = await openPasswordForm();
  server.failRoute('PUT /auth/password', 422, {
    code: 'invalid_input',
    fields: { currentPassword: "That isn't your current password." },
  });

  await user.paste(
    await screen.findByLabelText('Current password'),
    'wrong horse',
  );
  await user.paste(screen.getByLabelText('New password'), 'correct horse');
  await pressButton(user, 'Save password');

  expect(
    await screen.findByText("That isn't your current password."),
  ).toBeOnTheScreen();
});
