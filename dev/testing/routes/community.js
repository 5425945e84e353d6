import { HttpError } from '../HttpError';
import { buildAnswer, buildThread } from '../threads';

function findPost(posts, id) {
  const post = posts.find(item => item.id === id);
  if (!post) {
    throw new HttpError(404, {
      code: 'not_found',
      message: "This post isn't available.",
    });
  }
  return post;
}

function addPost(posts, post) {
  posts.push(post);
  return post;
}

/** Returns the routes that threads and answers share. `name` is their path and state key. */
function createPostRoutes(name) {
  const setUpvoted =
    isUpvoted =>
    ({ state, params }) => {
      const post = findPost(state[name], params.id);
      const upvotes = post.upvotes + (isUpvoted ? 1 : -1);
      return Object.assign(post, { isUpvoted, upvotes });
    };
  return {
    [`PATCH /${name}/:id`]: ({ state, params, body }) =>
      Object.assign(findPost(state[name], params.id), body),
    [`DELETE /${name}/:id`]: ({ state, params }) => {
      state[name] = state[name].filter(post => post.id !== params.id);
    },
    [`PUT /${name}/:id/upvote`]: setUpvoted(true),
    [`DELETE /${name}/:id/upvote`]: setUpvoted(false),
  };
}

const setAccepted =
  isAccepted =>
  ({ state, params }) =>
    Object.assign(findPost(state.answers, params.id), { isAccepted });

export const createState = () => ({ threads: [], answers: [] });

export const routes = {
  ...createPostRoutes('threads'),
  ...createPostRoutes('answers'),
  'GET /threads': ({ state, query: { kind, tag, q = '' } }) => {
    const items = state.threads.filter(
      thread =>
        (!kind || thread.kind === kind) &&
        (!tag || thread.tags.includes(tag)) &&
        thread.title.includes(q),
    );
    return { items, totalCount: items.length, isCountCapped: false };
  },
  'GET /threads/tags': ({ state }) => {
    const names = new Set(state.threads.flatMap(thread => thread.tags));
    return { items: [...names].map(name => ({ name })) };
  },
  'GET /threads/:id': ({ state, params }) => findPost(state.threads, params.id),
  'POST /threads': ({ state, body }) =>
    addPost(
      state.threads,
      buildThread({ ...body, id: 'posted', author: state.member }),
    ),
  'GET /threads/:id/answers': ({ state, params }) => ({
    items: state.answers.filter(answer => answer.threadId === params.id),
  }),
  'POST /threads/:id/answers': ({ state, params, body }) =>
    addPost(
      state.answers,
      buildAnswer({
        ...body,
        id: `answer-${state.answers.length}`,
        threadId: params.id,
        author: state.member,
      }),
    ),
  'POST /answers/:id/accept': setAccepted(true),
  'DELETE /answers/:id/accept': setAccepted(false),
};
