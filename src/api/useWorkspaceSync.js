import {
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { getRetryDelay } from './connection';
import { createMessagesOptions } from './messages';
import { createMilestonesOptions } from './milestones';
import { useConnection } from './RealtimeProvider';
import { createTasksOptions } from './tasks';
import { restartQueries } from './restartQueries';
import { refetchMyCollaborations } from './workspaceCache';

/**
 * Joins the room now and on every reconnect, until the returned function is called. The socket
 * then stays in the room, which keeps the offline copy current.
 */
function keepJoined(connection, queryClient, collaborationId) {
  let isStopped = false;
  let failureCount = 0;
  let retryTimer;

  async function joinRoom() {
    clearTimeout(retryTimer);
    if (isStopped || !connection.isConnected()) {
      return;
    }
    try {
      await connection.sendEvent('workspace:join', { collaborationId });
      failureCount = 0;
    } catch (error) {
      if (error.isRetryable) {
        retryTimer = setTimeout(joinRoom, getRetryDelay(failureCount++));
        return;
      }
    }
    // A change between the join and the refetch arrives twice instead of never.
    // After a refused join, the refetch shows the member why.
    if (!isStopped) {
      restartQueries(queryClient, { queryKey: ['workspace', collaborationId] });
    }
  }

  const removeListeners = connection.addListeners({ connect: joinRoom });
  joinRoom();

  return () => {
    isStopped = true;
    clearTimeout(retryTimer);
    removeListeners();
  };
}

/** Subscribes to a workspace's events, which update its cache and its counts in My collaborations. */
export function useWorkspaceRoom(collaborationId, { enabled }) {
  const connection = useConnection();
  const queryClient = useQueryClient();
  useEffect(() => {
    if (enabled) {
      return keepJoined(connection, queryClient, collaborationId);
    }
  }, [connection, queryClient, collaborationId, enabled]);
}

/** Keeps an open workspace live, and loads every tab so that each one opens offline. */
export function useWorkspaceSync(collaborationId, { enabled }) {
  const queryClient = useQueryClient();
  const options = { enabled, notifyOnChangeProps: [] };

  useQuery({ ...createTasksOptions(collaborationId), ...options });
  useQuery({ ...createMilestonesOptions(collaborationId), ...options });
  useInfiniteQuery({ ...createMessagesOptions(collaborationId), ...options });
  useWorkspaceRoom(collaborationId, { enabled });

  useEffect(() => () => refetchMyCollaborations(queryClient), [queryClient]);
}
