import { screen } from '@testing-library/react-native';
import {
  buildDetail,
  buildDetailRole,
  buildOwnedDetail,
} from '../../../../dev/testing/collaborations';
import { buildMember } from '../../../../dev/testing/members';
import { closeApp, renderApp } from '../../../../dev/testing/renderApp';
import { pressButton } from '../../../../dev/testing/userActions';

const PATH = 'collaborations/clinics';
const ENDED_AT = '2027-01-08T12:00:00Z';

function buildTeam(memberFields) {
  const member = buildMember(memberFields);
  return [{ member, roleId: 'designer', roleName: 'Product designer' }];
}

function buildVisitorDetail(roleFields) {
  return buildDetail({ roles: [buildDetailRole(roleFields)] });
}

function buildApplication(status, declineNote = null) {
  return { id: 'application', status, declineNote, createdAt: ENDED_AT };
}

const JUN_TEAM = buildTeam({ id: 'jun', displayName: 'Jun Watanabe' });
const MEMBER_DETAIL = buildDetail({
  viewerRelation: 'member',
  team: buildTeam({ id: 'maya', displayName: 'Maya Lindqvist' }),
});

async function renderDetail(detail) {
  const app = await renderApp({
    state: { collaborationDetails: [{ ...detail }] },
    path: PATH,
  });
  await screen.findByRole('heading', { name: detail.title });
  return app;
}

describe('the actions of each viewer', () => {
  const ACTION_NAMES = [
    'Apply',
    'Apply again',
    'Withdraw',
    'Save',
    'Share',
    'Edit',
    'Publish',
    'Continue editing',
    'Start collaboration',
    'Mark completed',
    'Applicants',
    'Open Workspace',
  ];
  const OWNER_ACTIONS = ['Applicants', 'Open Workspace'];

  test.each([
    ['a visitor', buildDetail(), ['Apply', 'Save', 'Share']],
    [
      'a visitor to a full role',
      buildVisitorDetail({ filled: 2 }),
      ['Save', 'Share'],
    ],
    [
      'a visitor after the start',
      buildDetail({ status: 'in_progress' }),
      ['Apply', 'Save', 'Share'],
    ],
    [
      'a visitor after the end',
      buildDetail({ status: 'completed', endedAt: ENDED_AT }),
      ['Share'],
    ],
    [
      'an applicant',
      buildVisitorDetail({ application: buildApplication('pending') }),
      ['Withdraw', 'Save', 'Share'],
    ],
    [
      'an applicant who withdrew',
      buildVisitorDetail({ application: buildApplication('withdrawn') }),
      ['Apply', 'Save', 'Share'],
    ],
    [
      'a declined applicant',
      buildVisitorDetail({ application: buildApplication('declined') }),
      ['Apply again', 'Save', 'Share'],
    ],
    ['a member', MEMBER_DETAIL, ['Share', 'Open Workspace']],
    [
      'the owner of an incomplete draft',
      buildOwnedDetail({ status: 'draft', type: null, model: null, roles: [] }),
      ['Edit', 'Continue editing'],
    ],
    [
      'the owner of a complete draft',
      buildOwnedDetail({ status: 'draft' }),
      ['Edit', 'Publish'],
    ],
    [
      'the owner without a team',
      buildOwnedDetail(),
      ['Share', 'Edit', ...OWNER_ACTIONS],
    ],
    [
      'the owner with a team',
      buildOwnedDetail({ team: JUN_TEAM }),
      ['Share', 'Edit', 'Start collaboration', ...OWNER_ACTIONS],
    ],
    [
      'the owner after the start',
      buildOwnedDetail({ status: 'in_progress', team: JUN_TEAM }),
      ['Share', 'Edit', 'Mark completed', ...OWNER_ACTIONS],
    ],
    [
      'the owner after cancelling',
      buildOwnedDetail({ status: 'cancelled', endedAt: ENDED_AT }),
      ['Share', ...OWNER_ACTIONS],
    ],
  ])('%s', async (_viewer, detail, expectedNames) => {
    await renderDetail(detail);

    const names = ACTION_NAMES.filter(name =>
      screen.queryByRole('button', { name }),
    );

    expect(names).toEqual(expectedNames);
  });
});

test("a declined applicant reads the owner's note", async () => {
  const application = buildApplication('declined', 'We need someone local.');

  await renderDetail(buildVisitorDetail({ application }));

  expect(screen.getByText(/We need someone local/)).toBeOnTheScreen();
});

test('an invited member sees which role they were invited to', async () => {
  await renderDetail(buildVisitorDetail({ isInvited: true }));

  expect(screen.getByText('Nadia invited you to this role.')).toBeOnTheScreen();
});

test('a pending applicant is told that the role has filled', async () => {
  const application = buildApplication('pending');

  await renderDetail(buildVisitorDetail({ application, filled: 2 }));

  expect(screen.getByText(/This role is now full/)).toBeOnTheScreen();
});

test('tapping a skill filters Discover by it', async () => {
  const { user, server } = await renderDetail(buildDetail());

  await pressButton(user, /Accessibility/);

  const request = server.requests.findLast(
    ({ route }) => route === 'GET /collaborations',
  );
  expect(request.query.skill).toContain('Accessibility');
});

test('Share hands the link to the phone', async () => {
  const { user, services } = await renderDetail(buildDetail());

  await pressButton(user, 'Share');

  expect(services.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining('/share/collaborations/clinics'),
  );
});

test('starting shows the new status', async () => {
  const { user } = await renderDetail(buildOwnedDetail({ team: JUN_TEAM }));

  await pressButton(user, 'Start collaboration');
  await pressButton(user, 'Start');

  expect(await screen.findByText('In progress')).toBeOnTheScreen();
});

test("a refused action shows the server's reason", async () => {
  const { user, server } = await renderDetail(
    buildOwnedDetail({ team: JUN_TEAM }),
  );
  const message = 'Accept at least one member before you start.';
  server.failRoute('POST /collaborations/:id/start', 409, {
    code: 'no_members',
    message,
  });

  await pressButton(user, 'Start collaboration');
  await pressButton(user, 'Start');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('dismissing the confirmation cancels nothing', async () => {
  const { user, server } = await renderDetail(buildOwnedDetail());
  await pressButton(user, 'More options');
  await pressButton(user, 'Cancel collaboration');

  await pressButton(user, 'Not now');

  expect(server.state.collaborationDetails[0].status).toBe('open');
});

test('the owner removes a member', async () => {
  const { user } = await renderDetail(buildOwnedDetail({ team: JUN_TEAM }));

  await pressButton(user, 'Options for Jun Watanabe');
  await pressButton(user, 'Remove from team');
  await pressButton(user, 'Remove');

  expect(await screen.findByText('Jun Watanabe was removed')).toBeOnTheScreen();
  expect(screen.queryByText('Jun Watanabe')).toBeNull();
});

test('a member who leaves loses the workspace button', async () => {
  const { user } = await renderDetail(MEMBER_DETAIL);

  await pressButton(user, 'More options');
  await pressButton(user, 'Leave collaboration');
  await pressButton(user, 'Leave');

  await screen.findByText('You left the collaboration');
  expect(screen.queryByRole('button', { name: 'Open Workspace' })).toBeNull();
});

test('deleting a draft closes it', async () => {
  const { user } = await renderDetail(buildOwnedDetail({ status: 'draft' }));

  await pressButton(user, 'More options');
  await pressButton(user, 'Delete draft');
  await pressButton(user, 'Delete draft');

  expect(
    await screen.findByRole('heading', { name: 'Discover' }),
  ).toBeOnTheScreen();
});

test('a collaboration that was opened before opens offline', async () => {
  const { server } = await renderDetail(buildDetail());

  await closeApp();
  await renderApp({ server, path: PATH, isOnline: false });

  expect(await screen.findByText(buildDetail().need)).toBeOnTheScreen();
});

test('a missing collaboration says so', async () => {
  await renderApp({ path: PATH });

  expect(
    await screen.findByText("This collaboration isn't available."),
  ).toBeOnTheScreen();
});

test('saving marks the collaboration as saved', async () => {
  const { user, server } = await renderDetail(buildDetail());
  server.setRoute('PUT /collaborations/clinics/save', () => {});

  await pressButton(user, 'Save');

  expect(
    await screen.findByRole('button', { name: 'Remove from saved' }),
  ).toBeOnTheScreen();
});

test('Report opens the report sheet', async () => {
  const { user } = await renderDetail(buildDetail());

  await pressButton(user, 'More options');
  await pressButton(user, 'Report');

  expect(
    await screen.findByRole('heading', { name: /^Report/ }),
  ).toBeOnTheScreen();
});
