import { screen } from '@testing-library/react-native';
import {
  buildViewerApplication,
  buildVisitorDetail,
  JUN_TEAM,
  MEMBER_DETAIL,
  renderDetail,
} from '../../../../dev/testing/collaborationDetail';
import {
  buildDetail,
  buildOwnedDetail,
} from '../../../../dev/testing/collaborations';

const ENDED_AT = '2027-01-08T12:00:00Z';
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
    buildVisitorDetail({ application: buildViewerApplication('pending') }),
    ['Withdraw', 'Save', 'Share'],
  ],
  [
    'an applicant who withdrew',
    buildVisitorDetail({ application: buildViewerApplication('withdrawn') }),
    ['Apply', 'Save', 'Share'],
  ],
  [
    'a declined applicant',
    buildVisitorDetail({ application: buildViewerApplication('declined') }),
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
])('the actions of %s', async (_viewer, detail, expectedNames) => {
  await renderDetail(detail);

  const names = ACTION_NAMES.filter(name =>
    screen.queryByRole('button', { name }),
  );

  expect(names).toEqual(expectedNames);
});
