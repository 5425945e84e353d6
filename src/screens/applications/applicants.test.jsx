import { screen } from '@testing-library/react-native';
import {
  APPLICANTS_PATH,
  renderApplicants,
} from '../../../dev/testing/applicants';
import {
  buildRoleSummary,
  buildStaffing,
} from '../../../dev/testing/applications';
import { createInMemoryServer } from '../../../dev/testing/inMemoryServer';
import { renderApp } from '../../../dev/testing/renderApp';

const DEVELOPER_ROLE = buildRoleSummary({ id: 'developer', name: 'Developer' });

test('an applicant shows the pitch, Trust Score, skills and track record', async () => {
  await renderApplicants({ pitch: 'I can start in May.' });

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
    await renderApplicants({
      trackRecord: { completedCount, acceptedAnswerCount },
    });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);

test('the screen opens on the first role with an applicant', async () => {
  const roles = [buildRoleSummary(), DEVELOPER_ROLE];
  await renderApplicants(
    { role: DEVELOPER_ROLE },
    { staffing: buildStaffing({ roles }) },
  );

  expect(
    await screen.findByRole('radio', { name: 'Developer · 1' }),
  ).toBeChecked();
});

test("choosing another role shows that role's applicants", async () => {
  const roles = [buildRoleSummary(), DEVELOPER_ROLE];
  const { user } = await renderApplicants(
    {},
    { staffing: buildStaffing({ roles }) },
  );

  await user.press(await screen.findByRole('radio', { name: 'Developer' }));

  expect(await screen.findByText('Nobody is waiting')).toBeOnTheScreen();
});

test.each([
  ['draft', 'Not published yet'],
  ['cancelled', 'Applications are closed'],
])('a %s collaboration says "%s"', async (status, expectedTitle) => {
  await renderApp({
    path: APPLICANTS_PATH,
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

  await renderApp({ path: APPLICANTS_PATH, server });

  expect(
    await screen.findByText('Only the owner can do this.'),
  ).toBeOnTheScreen();
});
