import {
  buildCompletion,
  buildMemberDetail,
  buildTrustSummary,
} from '../profiles';

export const createState = () => ({
  memberDetail: buildMemberDetail(),
  trustSummary: buildTrustSummary(),
  completedCollaborations: [],
  acceptedAnswers: [],
  trustEvents: [],
  completion: buildCompletion(),
});

function createPage(items, { limit = Infinity }) {
  return {
    items: items.slice(0, limit),
    nextCursor: items.length > limit ? 'next' : null,
  };
}

export const routes = {
  'GET /members/:memberId': ({ state }) => state.memberDetail,
  'GET /members/:memberId/trust': ({ state }) => state.trustSummary,
  'GET /members/:memberId/completed-collaborations': ({ state, query }) =>
    createPage(state.completedCollaborations, query),
  'GET /members/:memberId/accepted-answers': ({ state, query }) =>
    createPage(state.acceptedAnswers, query),
  'GET /members/me/trust-events': ({ state, query }) =>
    createPage(state.trustEvents, query),
  'PATCH /members/me/privacy': ({ state, body }) => {
    Object.assign(state.member.privacy, body);
    return state.member;
  },
  'PUT /members/me/avatar': ({ state }) =>
    Object.assign(state.member, { avatarUrl: '/avatars/new' }),
  'DELETE /members/me/avatar': ({ state }) =>
    Object.assign(state.member, { avatarUrl: null }),
  'DELETE /members/me': () => undefined,
  'POST /members/me/exports': () => ({ url: '/exports/token' }),
  'GET /support': () => ({ email: 'help@example.com' }),
  'POST /usage-events': () => undefined,
  'GET /collaborations/:id/completion': ({ state }) => state.completion,
  'PUT /collaborations/:id/completion/seen': ({ state }) => {
    state.completion.isSeen = true;
  },
  'POST /collaborations/:id/endorsements': ({ state, body }) => {
    const teammate = state.completion.teammates.find(
      ({ member }) => member.id === body.toId,
    );
    teammate.endorsedSkill = body.skill;
    return body;
  },
};
