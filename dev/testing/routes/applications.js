import { buildOwnApplication, buildStaffing } from '../applications';

export function createState() {
  return {
    staffing: buildStaffing(),
    ownApplications: [],
    receivedApplications: [],
    invitations: [],
    suggestedMembers: [],
  };
}

const createPage = items => ({ items, nextCursor: null });
const isPending = application => application.status === 'pending';

function listPending(state, roleId) {
  return state.receivedApplications.filter(
    application => isPending(application) && application.roleId === roleId,
  );
}

function closeApplication(application, status, declineNote = null) {
  const decidedAt = new Date().toISOString();
  return Object.assign(application, { status, declineNote, decidedAt });
}

function createClosingHandler(listName, status) {
  return ({ state, params, body }) =>
    closeApplication(
      state[listName].find(({ id }) => id === params.id),
      status,
      body?.note,
    );
}

export const routes = {
  'GET /members/me/applications': ({ state }) =>
    createPage(state.ownApplications),
  'GET /members/me/application-allowance': ({ state }) => ({
    pendingCount: state.ownApplications.filter(isPending).length,
    limit: 5,
  }),
  'POST /roles/:roleId/applications': ({ state, params, body }) => {
    const id = `application-${state.ownApplications.length}`;
    const application = buildOwnApplication({ id, ...params, ...body });
    state.ownApplications.unshift(application);
    return application;
  },
  'POST /applications/:id/withdraw': createClosingHandler(
    'ownApplications',
    'withdrawn',
  ),

  'GET /collaborations/:id/staffing': ({ state }) => ({
    ...state.staffing,
    roles: state.staffing.roles.map(role => ({
      ...role,
      pendingCount: listPending(state, role.id).length,
    })),
  }),
  'GET /collaborations/:id/applications': ({ state, query }) =>
    createPage(
      query.status === 'pending'
        ? listPending(state, query.roleId)
        : state.receivedApplications.filter(item => !isPending(item)),
    ),
  'GET /members/me/applicants': ({ state }) =>
    createPage(state.receivedApplications.filter(isPending)),
  'POST /applications/:id/accept': createClosingHandler(
    'receivedApplications',
    'accepted',
  ),
  'POST /applications/:id/decline': createClosingHandler(
    'receivedApplications',
    'declined',
  ),
  'POST /roles/:roleId/applications/decline': ({ state, params, body }) => ({
    declinedCount: listPending(state, params.roleId).map(application =>
      closeApplication(application, 'declined', body.note),
    ).length,
  }),

  'GET /roles/:roleId/suggested-members': ({ state }) =>
    createPage(state.suggestedMembers),
  'POST /roles/:roleId/invitations': ({ state, params, body }) => {
    const member = state.suggestedMembers.find(
      ({ id }) => id === body.memberId,
    );
    member.isInvited = true;
    return { id: 'invitation', ...params, ...body };
  },
  'GET /members/me/invitations': ({ state }) => createPage(state.invitations),
  'POST /invitations/:id/dismiss': ({ state, params }) => {
    state.invitations = state.invitations.filter(({ id }) => id !== params.id);
    return params;
  },
};
