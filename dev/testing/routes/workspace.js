import {
  buildMessage,
  buildMilestone,
  buildTask,
  buildTeam,
  buildWorkspace,
} from '../workspaces';

const findById = (items, id) => items.find(item => item.id === id);
const findByClientId = (items, { clientId }) =>
  items.find(item => item.clientId === clientId);
const findTeammate = (state, memberId) =>
  state.team.find(teammate => teammate.member.id === memberId);

function appendItem(items, item) {
  items.push(item);
  return item;
}

/** The cursor is the id of the previous page's last item. */
function getPage(items, { cursor, limit = 20 }) {
  const start = items.findIndex(item => item.id === cursor) + 1;
  const pageItems = items.slice(start, start + limit);
  const hasNextPage = start + limit < items.length;
  return {
    items: pageItems,
    nextCursor: hasNextPage ? pageItems.at(-1).id : null,
  };
}

const listTasks = state => state.tasks.filter(task => !task.isDeleted);

export const createState = () => ({
  workspace: buildWorkspace(),
  team: buildTeam(),
  tasks: [],
  milestones: [],
  messages: [],
});

export const routes = {
  'GET /collaborations/:id/workspace': ({ state }) => state.workspace,
  'PUT /collaborations/:id/read-marker': ({ state, body }) => {
    const readState = { ...body, unreadCount: 0 };
    Object.assign(state.workspace, readState);
    return readState;
  },
  'GET /collaborations/:id/tasks': ({ state, query }) =>
    getPage(listTasks(state), query),
  'GET /members/me/tasks': ({ state, query }) =>
    getPage(
      listTasks(state)
        .filter(task => task.assigneeId === state.member.id)
        .map(task => ({ ...task, collaboration: state.workspace })),
      query,
    ),
  'GET /collaborations/:id/messages': ({ state, query }) =>
    getPage([...state.messages].reverse(), query),
  'DELETE /messages/:id': ({ state, params }) =>
    Object.assign(findById(state.messages, params.id), {
      body: '',
      isDeleted: true,
    }),
  'GET /collaborations/:id/milestones': ({ state }) => ({
    items: state.milestones,
  }),
  'POST /collaborations/:id/milestones': ({ state, body }) =>
    appendItem(state.milestones, buildMilestone(body)),
  'PATCH /milestones/:id': ({ state, params, body }) =>
    Object.assign(findById(state.milestones, params.id), body),
  'DELETE /milestones/:id': ({ state, params }) => {
    state.milestones = state.milestones.filter(({ id }) => id !== params.id);
  },
  'GET /collaborations/:id/members': ({ state }) => ({ items: state.team }),
  'PATCH /collaborations/:id/members/:memberId': ({ state, params, body }) =>
    Object.assign(findTeammate(state, params.memberId), body),
};

function changeTask({ state, broadcast }, task, changes) {
  Object.assign(task, changes, { version: task.version + 1 });
  task.assignee = findTeammate(state, task.assigneeId)?.member ?? null;
  broadcast('task:changed', task);
  return task;
}

/** The handlers of the in-memory socket, by event name. Each returns the acknowledgement's data. */
export const socketEvents = {
  'workspace:join': ({ client, payload }) => {
    client.rooms.add(payload.collaborationId);
    return payload;
  },
  'message:send': ({ state, payload, broadcast }) => {
    const storedMessage = findByClientId(state.messages, payload);
    if (storedMessage) {
      return storedMessage;
    }
    const message = buildMessage({
      ...payload,
      sequence: state.messages.length + 1,
      author: state.member,
      sentAt: new Date().toISOString(),
    });
    broadcast('message:new', appendItem(state.messages, message));
    return message;
  },
  'task:upsert': context => {
    const { tasks } = context.state;
    const { changeId, ...fields } = context.payload;
    const task = findByClientId(tasks, fields);
    if (task && !changeId) {
      return task;
    }
    return changeTask(
      context,
      task ?? appendItem(tasks, buildTask(fields)),
      fields,
    );
  },
  'task:delete': context =>
    changeTask(context, findByClientId(context.state.tasks, context.payload), {
      isDeleted: true,
    }),
};
