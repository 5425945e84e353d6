import { screen, waitFor } from '@testing-library/react-native';
import {
  buildApplicant,
  buildReceivedApplication,
  buildRoleSummary,
  buildStaffing,
} from '../../../dev/testing/applications';
import { createInMemoryServer } from '../../../dev/testing/inMemoryServer';
import { renderApp } from '../../../dev/testing/renderApp';
import { pressButton } from '../../../dev/testing/userActions';

const PATH = 'collaborations/clinics/applicants';
const FULL_ROLE = buildRoleSummary({ filled: 2 });
const DEVELOPER_ROLE = buildRoleSummary({ id: 'developer', name: 'Developer' });

function openApplicants(applicationOverrides, state) {
  const receivedApplications = [buildReceivedApplication(applicationOverrides)];
  return renderApp({ path: PATH, state: { receivedApplications, ...state } });
}

function openFullRole() {
  const staffing = buildStaffing({ roles: [FULL_ROLE] });
  return openApplicants({ role: FULL_ROLE }, { staffing });
}

test('an applicant shows the pitch, Trust Score, skills and track record', async () => {
  await openApplicants({ pitch: 'I can start in May.' });

  expect(await screen.findByText('I can start in May.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Trust Score 22')).toBeOnTheScreen();
  expect(screen.getByText('Figma · 4 endorsed')).toBeOnTheScreen();
  expect(
    screen.getByText('4 completed collaborations · 9 endorsements'),
  ).toBeOnTheScreen();
});

test.each([
  [0, 2, 'New member · 2 accepted answers'],
  [null, 0, 'Track record is private'],
])(
  'a track record of %p completed and %p accepted answers reads "%s"',
  async (completedCount, acceptedAnswerCount, expectedText) => {
    await openApplicants({
      trackRecord: { completedCount, acceptedAnswerCount },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('the screen opens on the first role with an applicant', async () => {
  const roles = [buildRoleSummary(), DEVELOPER_ROLE];
  await openApplicants(
    { role: DEVELOPER_ROLE },
    { staffing: buildStaffing({ roles }) },
  );

  expect(
    await screen.findByRole('radio', { name: 'Developer · 1' }),
  ).toBeChecked();
});

test("choosing another role shows that role's applicants", async () => {
  const roles = [buildRoleSummary(), DEVELOPER_ROLE];
  const { user } = await openApplicants(
    {},
    { staffing: buildStaffing({ roles }) },
  );

  await user.press(await screen.findByRole('radio', { name: 'Developer' }));

  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
});

test('accepting removes the applicant and says who joined', async () => {
  const { user } = await openApplicants();

  await pressButton(user, 'Accept Tomás Rivera');

  expect(
    await screen.findByText('Tomás joined as Product designer'),
  ).toBeOnTheScreen();
  await waitFor(() => expect(screen.queryByText('Tomás Rivera')).toBeNull());
});

test('a refused acceptance says why', async () => {
  const { user, server } = await openApplicants();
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
  const { user } = await openApplicants();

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
  const { user, server } = await openApplicants();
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
  const { user } = await openApplicants();

  await pressButton(user, 'Decline Tomás Rivera');
  await user.paste(
    screen.getByLabelText('Note (optional)'),
    'We need Swedish.',
  );
  await pressButton(user, 'Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a full role cannot accept', async () => {
  await openFullRole();

  expect(await screen.findByRole('button', { name: 'Full' })).toBeDisabled();
});

test('"Decline the rest" answers everyone who waits for a full role', async () => {
  const { user } = await openFullRole();

  await pressButton(user, 'Decline the rest');
  await pressButton(user, 'Decline 1 application');

  expect(await screen.findByText('This role is filled')).toBeOnTheScreen();
});

test('a role with an open seat does not offer "Decline the rest"', async () => {
  await openApplicants();

  await screen.findByText('Tomás Rivera');
  expect(screen.queryByText('Decline the rest')).toBeNull();
});

test.each([
  ['draft', 'Not published yet'],
  ['cancelled', 'Applications are closed'],
])('a %s collaboration says "%s"', async (status, expectedTitle) => {
  await renderApp({
    path: PATH,
    state: { staffing: buildStaffing({ status }) },
  });

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
});

test('a member who is not the owner is told so', async () => {
  const server = createInMemoryServer();
  server.failRoute('GET /collaborations/:id/staffing', 403, {
    code: 'owner_only',
    message: 'Only the owner can do this.',
  });

  await renderApp({ path: PATH, server });

  expect(
    await screen.findByText('Only the owner can do this.'),
  ).toBeOnTheScreen();
});

describe('suggested members', () => {
  function openWithSuggestions(count) {
    const suggestedMembers = Array.from({ length: count }, (_, index) =>
      buildApplicant({
        id: `member-${index}`,
        displayName: `Member ${index}`,
        matchedSkills: ['Figma', 'UX research'],
        isInvited: false,
      }),
    );
    return renderApp({ path: PATH, state: { suggestedMembers } });
  }

  test("a suggestion counts the role's skills that the member has", async () => {
    await openWithSuggestions(1);

    expect(await screen.findByText('Has 2 of 3 skills')).toBeOnTheScreen();
  });

  test('an invited member is marked', async () => {
    const { user } = await openWithSuggestions(1);

    await pressButton(user, 'Invite Member 0');

    expect(await screen.findByText('Invited')).toBeOnTheScreen();
  });

  test('a refused invitation says why', async () => {
    const { user, server } = await openWithSuggestions(1);
    const message = 'You can send 20 invitations a day. Try again tomorrow.';
    server.failRoute('POST /roles/:roleId/invitations', 429, {
      code: 'rate_limited',
      message,
    });

    await pressButton(user, 'Invite Member 0');

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test('"See all" lists the members beyond the first three', async () => {
    const { user } = await openWithSuggestions(4);

    await pressButton(user, 'See all');

    expect(await screen.findByText('Member 3')).toBeOnTheScreen();
  });
});

describe('To review', () => {
  function openToReview() {
    const state = { receivedApplications: [buildReceivedApplication()] };
    return renderApp({ path: 'to-review', state });
  }

  test('an application names its collaboration and role', async () => {
    await openToReview();

    expect(
      await screen.findByRole('link', {
        name: /Booking app for rural clinics/,
      }),
    ).toHaveTextContent(/Product designer/);
  });

  test('deciding the last application leaves the owner caught up', async () => {
    const { user } = await openToReview();

    await pressButton(user, 'Accept Tomás Rivera');

    expect(await screen.findByText("You're all caught up")).toBeOnTheScreen();
  });
});
