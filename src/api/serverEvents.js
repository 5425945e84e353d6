import { CURRENT_MEMBER_KEY } from './currentMember';
import { restartQueries } from './restartQueries';
import {
  refetchMyCollaborations,
  storeMessage,
  storeTask,
} from './workspaceCache';

const NOTIFICATIONS_KEY = ['notifications'];
const TRUST_SCORE_KEYS = [['members'], CURRENT_MEMBER_KEY];

// The queries that each kind of notification makes stale. Other kinds change only collaborations.
const STALE_KEYS_BY_KIND = {
  answer_posted: [['threads']],
  answer_accepted: [['threads'], ...TRUST_SCORE_KEYS],
  post_hidden: [['threads'], ...TRUST_SCORE_KEYS],
  collaboration_completed: [['collaborations'], ...TRUST_SCORE_KEYS],
  endorsed: TRUST_SCORE_KEYS,
};

/** Returns the handlers, by event name, that keep the query cache current. */
export function createEventHandlers(queryClient) {
  const invalidateKey = queryKey => restartQueries(queryClient, { queryKey });

  // The server does not resend the events of a disconnected interval.
  function handleConnect() {
    invalidateKey(NOTIFICATIONS_KEY);
    refetchMyCollaborations(queryClient);
  }

  function handleNotification({ kind }) {
    const staleKeys = STALE_KEYS_BY_KIND[kind] ?? [['collaborations']];
    [NOTIFICATIONS_KEY, ...staleKeys].forEach(invalidateKey);
  }

  function handleCollaborationChange({ collaborationId }) {
    restartQueries(queryClient, {
      queryKey: ['workspace', collaborationId],
      predicate: query => !query.queryKey.includes('messages'),
    });
    invalidateKey(['collaborations', collaborationId]);
    refetchMyCollaborations(queryClient);
  }

  return {
    connect: handleConnect,
    'notification:new': handleNotification,
    'collaboration:changed': handleCollaborationChange,
    'message:new': message => storeMessage(queryClient, message),
    'message:deleted': message => storeMessage(queryClient, message),
    'task:changed': task => storeTask(queryClient, task),
  };
}
