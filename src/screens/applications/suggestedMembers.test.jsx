import { screen } from '@testing-library/react-native';
import { APPLICANTS_PATH } from '../../../dev/testing/applicants';
import { buildApplicant } from '../../../dev/testing/applications';
import { buildOwnedDetail } from '../../../dev/testing/collaborations';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

function renderWithSuggestions(count) {
  const suggestedMembers = Array.from({ length: count }, (_, index) =>
    buildApplicant({
      id: `member-${index}`,
      displayName: `Member ${index}`,
      matchedSkills: ['Figma', 'UX research'],
      isInvited: false,
    }),
  );
  return renderApp({ path: APPLICANTS_PATH, state: { suggestedMembers } });
}

test("a suggestion counts the role's skills that the member has", async () => {
  await renderWithSuggestions(1);

  expect(await screen.findByText('Has 2 of 3 skills')).toBeOnTheScreen();
});

test('an invited member is marked', async () => {
  const { user } = await renderWithSuggestions(1);

  await pressButton(user, 'Invite Member 0');

  expect(await screen.findByText('Invited')).toBeOnTheScreen();
});

test('a refused invitation says why', async () => {
  const { user, server } = await renderWithSuggestions(1);
  const message = 'You can send 20 invitations a day. Try again tomorrow.';
  server.failRoute('POST /roles/:roleId/invitations', 429, {
    code: 'rate_limited',
    message,
  });

  await pressButton(user, 'Invite Member 0');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('"See all" lists the members beyond the first three', async () => {
  const { user } = await renderWithSuggestions(4);

  await pressButton(user, 'See all');

  expect(await screen.findByText('Member 3')).toBeOnTheScreen();
});

test('without suggestions, the owner is led to edit the roles', async () => {
  const { user } = await renderApp({
    path: APPLICANTS_PATH,
    state: { suggestedMembers: [], collaborationDetails: [buildOwnedDetail()] },
  });

  await pressButton(user, 'Edit roles');

  expect(await screen.findByText('Edit collaboration')).toBeOnTheScreen();
});
