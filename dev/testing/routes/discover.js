export const createState = () => ({
  cards: [],
  recommendations: [],
  dismissedIds: new Set(),
  matchAdvice: { skills: [], interests: [] },
});

const createSaveHandler =
  isSaved =>
  ({ state, params }) => {
    state.collaborationDetails.find(({ id }) => id === params.id).isSaved =
      isSaved;
  };

export const routes = {
  'GET /collaborations': ({ state }) => ({
    items: state.cards,
    nextCursor: null,
  }),
  'GET /recommendations': ({ state }) => ({
    items: state.recommendations.filter(
      ({ id }) => !state.dismissedIds.has(id),
    ),
    nextCursor: null,
  }),
  'GET /match-advice': ({ state }) => state.matchAdvice,
  'PUT /collaborations/:id/save': createSaveHandler(true),
  'DELETE /collaborations/:id/save': createSaveHandler(false),
  'PUT /collaborations/:id/dismissal': ({ state, params }) => {
    state.dismissedIds.add(params.id);
  },
  'DELETE /collaborations/:id/dismissal': ({ state, params }) => {
    state.dismissedIds.delete(params.id);
  },
};
