export function createState() {
  return { notifications: [] };
}

function countUnread({ notifications }) {
  return { unreadCount: notifications.filter(item => !item.isRead).length };
}

function markRead(state, isTarget) {
  state.notifications = state.notifications.map(item =>
    isTarget(item) ? { ...item, isRead: true } : item,
  );
  return countUnread(state);
}

export const routes = {
  'GET /notifications': ({ state }) => ({
    items: state.notifications,
    nextCursor: null,
  }),
  'GET /notifications/unread-count': ({ state }) => countUnread(state),
  'POST /notifications/read': ({ state }) => markRead(state, () => true),
  'POST /notifications/:id/read': ({ state, params }) =>
    markRead(state, item => item.id === params.id),
};
