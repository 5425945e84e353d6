import { screen } from '@testing-library/react-native';
import { buildDetail, buildDetailRole } from './collaborations';
import { buildMember } from './members';
import { renderApp } from './renderApp';

export const DETAIL_PATH = 'collaborations/clinics';

function buildTeam(memberFields) {
  const member = buildMember(memberFields);
  return [{ member, roleId: 'designer', roleName: 'Product designer' }];
}

export function buildVisitorDetail(roleFields) {
  return buildDetail({ roles: [buildDetailRole(roleFields)] });
}

export function buildViewerApplication(status, declineNote = null) {
  return {
    id: 'application',
    status,
    declineNote,
    createdAt: '2027-01-08T12:00:00Z',
  };
}

export const JUN_TEAM = buildTeam({ id: 'jun', displayName: 'Jun Watanabe' });
export const MEMBER_DETAIL = buildDetail({
  viewerRelation: 'member',
  team: buildTeam({ id: 'maya', displayName: 'Maya Lindqvist' }),
});

export async function renderDetail(detail) {
  const app = await renderApp({
    state: { collaborationDetails: [{ ...detail }] },
    path: DETAIL_PATH,
  });
  await screen.findByRole('heading', { name: detail.title });
  return app;
}
