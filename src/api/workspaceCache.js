// Applies socket events and acknowledgements to the query cache. They can arrive twice or out of
// order, so every update here is idempotent.

const MY_COLLABORATIONS_KEY = ['collaborations', 'mine'];
export const MY_TASKS_KEY = [...MY_COLLABORATIONS_KEY, 'tasks'];

/** `part` is 'overview', 'tasks', 'milestones', 'messages' or 'team'. */
export function getWorkspaceKey(collaborationId, part) {
  return ['workspace', collaborationId, part];
}

/** A fetch in flight may return older data, so `update` is applied to its result too. */
async function updateQuery(queryClient, queryKey, update) {
  const applyUpdate = () =>
    queryClient.setQueryData(queryKey, data => data && update(data));
  applyUpdate();
  const filters = { queryKey, fetchStatus: 'fetching' };
  if (queryClient.isFetching(filters)) {
    await queryClient.refetchQueries(filters, { cancelRefetch: false });
    applyUpdate();
  }
}

function mapPageItems(data, mapItems) {
  const pages = data.pages.map((page, index) => ({
    ...page,
    items: mapItems(page.items, index),
  }));
  return { ...data, pages };
}

export function refetchMyCollaborations(queryClient) {
  queryClient.invalidateQueries({ queryKey: MY_COLLABORATIONS_KEY });
}

/** Updates the progress and unread counts of My collaborations. An open workspace does so on closing. */
function refetchSummary(queryClient, collaborationId) {
  const openQuery = queryClient.getQueryCache().find({
    queryKey: getWorkspaceKey(collaborationId, 'overview'),
    type: 'active',
  });
  if (!openQuery) {
    refetchMyCollaborations(queryClient);
  }
}

function replaceOlderTask(tasks, task) {
  return tasks.map(other =>
    other.id === task.id && other.version < task.version
      ? { ...other, ...task }
      : other,
  );
}

/** A deleted task stays in the cache, so that a late event cannot restore it. */
export function storeTask(queryClient, task) {
  const queryKey = getWorkspaceKey(task.collaborationId, 'tasks');
  updateQuery(queryClient, queryKey, tasks =>
    tasks.some(other => other.id === task.id)
      ? replaceOlderTask(tasks, task)
      : [...tasks, task],
  );
  updateQuery(queryClient, MY_TASKS_KEY, data =>
    mapPageItems(data, tasks => replaceOlderTask(tasks, task)),
  );
  refetchSummary(queryClient, task.collaborationId);
}

function mergeMessage(data, message) {
  const messages = data.pages.flatMap(page => page.items);
  if (messages.some(other => other.id === message.id)) {
    return mapPageItems(data, items =>
      items.map(other =>
        other.id === message.id && message.isDeleted ? message : other,
      ),
    );
  }
  const isOnUnloadedPage =
    data.pages.at(-1).nextCursor && message.sequence < messages.at(-1).sequence;
  return isOnUnloadedPage
    ? data
    : mapPageItems(data, (items, pageIndex) =>
        pageIndex === 0
          ? [message, ...items].sort((a, b) => b.sequence - a.sequence)
          : items,
      );
}

export function storeMessage(queryClient, message) {
  const queryKey = getWorkspaceKey(message.collaborationId, 'messages');
  const newest = queryClient.getQueryData(queryKey)?.pages[0].items[0];
  updateQuery(queryClient, queryKey, data => mergeMessage(data, message));
  // Sequence numbers have no gaps, so a gap is a missed event.
  if (message.sequence > (newest?.sequence ?? 0) + 1) {
    queryClient.invalidateQueries({ queryKey });
  }
  refetchSummary(queryClient, message.collaborationId);
}

export function storeReadState(queryClient, collaborationId, readState) {
  const queryKey = getWorkspaceKey(collaborationId, 'overview');
  updateQuery(queryClient, queryKey, overview =>
    overview.lastReadSequence > readState.lastReadSequence
      ? overview
      : { ...overview, ...readState },
  );
  refetchSummary(queryClient, collaborationId);
}
