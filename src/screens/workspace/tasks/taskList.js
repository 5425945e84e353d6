import { countDaysUntil } from '../dueDates';

const STATE_ORDER = ['doing', 'todo', 'done'];

const NEW_TASK = {
  assigneeId: null,
  assignee: null,
  dueDate: null,
  state: 'todo',
};

function applyItem(task, { event, payload }, team) {
  if (event === 'task:delete') {
    return { ...task, isDeleted: true };
  }
  const { changeId, ...fields } = payload;
  // A stored task is newer than its creation, which is still queued if the acknowledgement was lost.
  const changes = task && !changeId ? {} : fields;
  const assignee =
    'assigneeId' in changes
      ? team.find(({ member }) => member.id === changes.assigneeId)?.member
      : task?.assignee;
  return { ...NEW_TASK, ...task, ...changes, assignee, isPending: true };
}

/** Returns the tasks as they will be once the pending `queuedItems` are stored. */
export function applyQueuedItems(tasks, queuedItems, team = []) {
  const tasksByClientId = new Map(tasks.map(task => [task.clientId, task]));
  for (const item of queuedItems.filter(({ error }) => !error)) {
    const { clientId, changeId } = item.payload;
    const task = tasksByClientId.get(clientId);
    if (task || !changeId) {
      tasksByClientId.set(clientId, applyItem(task, item, team));
    }
  }
  return [...tasksByClientId.values()].filter(task => !task.isDeleted);
}

export function isOverdue({ state, dueDate }) {
  return state !== 'done' && dueDate !== null && countDaysUntil(dueDate) < 0;
}

export const TASK_FILTERS = {
  everyone: () => true,
  mine: (task, memberId) => task.assigneeId === memberId,
  overdue: isOverdue,
};

/** Returns SectionList sections. The newest task of each is first. */
export function groupTasks(tasks, collapsedByState) {
  return STATE_ORDER.map(state => {
    const stateTasks = tasks.filter(task => task.state === state).reverse();
    const isCollapsed = collapsedByState[state];
    return {
      key: state,
      taskCount: stateTasks.length,
      isCollapsed,
      data: isCollapsed ? [] : stateTasks,
    };
  }).filter(section => section.taskCount > 0);
}
