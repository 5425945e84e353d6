import { buildDetailRole, buildOwnedDetail } from '../collaborations';
import { HttpError } from '../HttpError';

export const createState = () => ({
  collaborationDetails: [],
  myCollaborations: { owned: [], joined: [] },
  tileCounts: { pendingApplications: 0, applicationsToReview: 0, openTasks: 0 },
});

function findDetail({ state, params }) {
  const detail = state.collaborationDetails.find(({ id }) => id === params.id);
  if (!detail) {
    throw new HttpError(404, {
      code: 'not_found',
      message: "This collaboration isn't available.",
    });
  }
  return detail;
}

function applyFields(detail, fields) {
  const roles = fields.roles?.map(role =>
    buildDetailRole({ filled: 0, ...role }),
  );
  return Object.assign(detail, fields, { roles: roles ?? detail.roles });
}

const createUpdateHandler = changes => request =>
  Object.assign(findDetail(request), changes);

export const routes = {
  'GET /members/me/collaborations': ({ state, query }) => ({
    items: state.myCollaborations[query.relation],
    nextCursor: null,
  }),
  'GET /members/me/collaborations/counts': ({ state }) => ({
    owned: state.myCollaborations.owned.length,
    joined: state.myCollaborations.joined.length,
    ...state.tileCounts,
  }),
  'POST /collaborations': ({ state, body }) => {
    const id = `draft-${state.collaborationDetails.length}`;
    const draft = buildOwnedDetail({ id, status: 'draft', publishedAt: null });
    state.collaborationDetails.push(draft);
    return applyFields(draft, body);
  },
  'GET /collaborations/:id': findDetail,
  'PATCH /collaborations/:id': request =>
    applyFields(findDetail(request), request.body),
  'DELETE /collaborations/:id': ({ state, params }) => {
    state.collaborationDetails = state.collaborationDetails.filter(
      ({ id }) => id !== params.id,
    );
  },
  'POST /collaborations/:id/publish': createUpdateHandler({ status: 'open' }),
  'POST /collaborations/:id/start': createUpdateHandler({
    status: 'in_progress',
  }),
  'POST /collaborations/:id/complete': createUpdateHandler({
    status: 'completed',
  }),
  'POST /collaborations/:id/cancel': createUpdateHandler({
    status: 'cancelled',
  }),
  'POST /collaborations/:id/leave': createUpdateHandler({
    viewerRelation: 'visitor',
  }),
  'DELETE /collaborations/:id/members/:memberId': request => {
    const detail = findDetail(request);
    detail.team = detail.team.filter(
      ({ member }) => member.id !== request.params.memberId,
    );
    return detail;
  },
};
