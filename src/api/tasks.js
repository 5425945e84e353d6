import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useDispatch } from 'react-redux';
import { enqueueItem } from '../store/offlineQueue';
import { createUuid } from '../utils/uuid';
import { client } from './client';
import { createListOptions, OFFLINE_COPY } from './queryOptions';
import { getWorkspacePath } from './workspace';
import { getWorkspaceKey, MY_TASKS_KEY } from './workspaceCache';

/** @typedef {import('./schema').components['schemas']} Schemas */

const PAGE_SIZE = 100;

/** Loads every page, because grouping, filters and progress must work offline. */
async function fetchTasks(collaborationId, signal) {
  const tasks = [];
  let cursor;
  do {
    const page = await client.get(getWorkspacePath(collaborationId, 'tasks'), {
      params: { cursor, limit: PAGE_SIZE },
      signal,
    });
    tasks.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return tasks;
}

export function createTasksOptions(collaborationId) {
  return {
    queryKey: getWorkspaceKey(collaborationId, 'tasks'),
    queryFn: ({ signal }) => fetchTasks(collaborationId, signal),
    ...OFFLINE_COPY,
  };
}

/** `data` is an array of `Schemas['WorkspaceTask']`, oldest first. It can include deleted tasks. */
export function useTasks(collaborationId) {
  return useQuery(createTasksOptions(collaborationId));
}

/** `data` is an array of `Schemas['AssignedTask']`, soonest due first. */
export function useMyTasks() {
  return useInfiniteQuery({
    ...createListOptions(MY_TASKS_KEY, '/members/me/tasks'),
    ...OFFLINE_COPY,
  });
}

/** Every change goes through the offline queue. `fields` is a `Schemas['TaskUpdate']`. */
export function useTaskActions() {
  const dispatch = useDispatch();
  return useMemo(() => {
    function enqueueChange(event, task, fields) {
      const { collaborationId, clientId } = task;
      const payload = { collaborationId, clientId, ...fields };
      dispatch(
        enqueueItem({ event, payload, text: payload.title ?? task.title }),
      );
    }
    return {
      createTask: (collaborationId, fields) =>
        enqueueChange(
          'task:upsert',
          { collaborationId, clientId: createUuid() },
          fields,
        ),
      updateTask: (task, fields) =>
        enqueueChange('task:upsert', task, {
          ...fields,
          changeId: createUuid(),
        }),
      deleteTask: task => enqueueChange('task:delete', task),
    };
  }, [dispatch]);
}
