import { screen, waitFor } from '@testing-library/react-native';
import { renderApplicants } from '../../../dev/testing/applicants';
import {
  buildRoleSummary,
  buildStaffing,
} from '../../../dev/testing/applications';
import { pressButton } from '../../../dev/testing/userActions';

const FULL_ROLE = buildRoleSummary({ filled: 2 });

function renderFullRole() {
  const staffing = buildStaffing({ roles: [FULL_ROLE] });
  return renderApplicants({ role: FULL_ROLE }, { staffing });
}

test('accepting removes the applicant and says who joined', async () => {
  const { user } = await renderApplicants();

  await pressButton(user, 'Accept Tomás Rivera');

  expect(
    await screen.findByText('Tomás joined as Product designer'),
  ).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Tomás Rivera')).toBeNull());
});

test('a refused acceptance says why', async () => {
  const { user, server } = await renderApplicants();
  server.failRoute('POST /applications/:id/accept', 409, {
    code: 'application_not_pending',
    message: 'This application was already withdrawn.',
  });

  await pressButton(user, 'Accept Tomás Rivera');

  expect(
    await screen.findByText('This application was already withdrawn.'),
  ).toBeOnTheScreen();
});

test('a declined application appears in past decisions with its note', async () => {
  const { user } = await renderApplicants();

  await pressButton(user, 'Decline Tomás Rivera');
  await user.paste(
    screen.getByLabelText('Note (optional)'),
    'We need Swedish.',
  );
  await pressButton(user, 'Decline application');
  await screen.findByText('Application declined');
  await pressButton(user, 'Past decisions');

  expect(await screen.findByText('We need Swedish.')).toBeOnTheScreen();
});

test('a failed decline keeps the note', async () => {
  const { user, server } = await renderApplicants();
  server.failRoute('POST /applications/:id/decline', 500);

  await pressButton(user, 'Decline Tomás Rivera');
  await user.paste(
    screen.getByLabelText('Note (optional)'),
    'We need Swedish.',
  );
  await pressButton(user, 'Decline application');

  await screen.findByText('Something went wrong on our side. Try again.');
  expect(screen.getByDisplayValue('We need Swedish.')).toBeOnTheScreen();
});

test('closing the sheet with a typed note asks first', async () => {
  const { user } = await renderApplicants();

  await pressButton(user, 'Decline Tomás Rivera');
  await user.paste(
    screen.getByLabelText('Note (optional)'),
    'We need Swedish.',
  );
  await pressButton(user, 'Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a full role cannot accept', async () => {
  await renderFullRole();

  expect(await screen.findByRole('button', { name: 'Full' })).toBeDisabled();
});

test('"Decline the rest" answers everyone who waits for a full role', async () => {
  const { user } = await renderFullRole();

  await pressButton(user, 'Decline the rest');
  await pressButton(user, 'Decline 1 application');

  expect(await screen.findByText('This role is filled')).toBeOnTheScreen();
});

test('a role with an open seat does not offer "Decline the rest"', async () => {
  await renderApplicants();

  await screen.findByText('Tomás Rivera');
  expect(screen.queryByText('Decline the rest')).toBeNull();
});
