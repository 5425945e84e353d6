import { buildOwnMember } from '../members';

const createChallenge = () => ({ challengeId: 'challenge' });
const createSession = ({ state }) => ({
  token: `token-${state.member.id}`,
  member: state.member,
});
const respondEmpty = () => undefined;

export const createState = () => ({
  member: buildOwnMember(),
  tags: ['Figma', 'Python', 'UX research'],
  cities: [{ name: 'Malmö', country: 'Sweden' }],
});

export const routes = {
  'POST /auth/signup': createChallenge,
  'POST /auth/code/request': createChallenge,
  'POST /auth/code/verify': createSession,
  'POST /auth/login': createSession,
  'POST /auth/logout': respondEmpty,
  'POST /auth/logout-others': respondEmpty,
  'PUT /auth/password': respondEmpty,
  'GET /members/me': ({ state }) => state.member,
  'PATCH /members/me': ({ state, body }) =>
    Object.assign(state.member, body, { isOnboarded: true }),
  'GET /tags': ({ state }) => ({ items: state.tags.map(name => ({ name })) }),
  'GET /cities': ({ state }) => ({ items: state.cities }),
  'POST /cities/nearest': ({ state }) => state.cities[0],
};
