import { buildMember } from '../members';

export const createState = () => ({
  reports: [],
  queueItems: [],
  decisions: [],
  blockedMembers: [],
});

export const routes = {
  'POST /reports': ({ state, body }) => {
    state.reports.push(body);
    return body;
  },
  'GET /moderation/queue': ({ state }) => ({ items: state.queueItems }),
  'POST /moderation/decisions': ({ state, body }) => {
    state.decisions.push(body);
    state.queueItems = state.queueItems.filter(
      item => item.targetId !== body.targetId,
    );
  },
  'GET /members/me/blocks': ({ state }) => ({ items: state.blockedMembers }),
  'PUT /members/:id/block': ({ state, params }) => {
    state.blockedMembers.push(buildMember({ id: params.id }));
  },
  'DELETE /members/:id/block': ({ state, params }) => {
    state.blockedMembers = state.blockedMembers.filter(
      member => member.id !== params.id,
    );
  },
};
