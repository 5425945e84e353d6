import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { client } from './client';
import {
  createListOptions,
  createQueryOptions,
  OFFLINE_COPY,
} from './queryOptions';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** `data` is an array of `Schemas['NotificationItem']`. */
export function useNotifications() {
  return useInfiniteQuery({
    ...createListOptions(['notifications', 'list'], '/notifications'),
    ...OFFLINE_COPY,
  });
}

export function useUnreadNotificationCount() {
  const query = useQuery({
    ...createQueryOptions(
      ['notifications', 'unreadCount'],
      '/notifications/unread-count',
    ),
    ...OFFLINE_COPY,
  });
  return query.data?.unreadCount ?? 0;
}

function useReadMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: ['notifications'] }),
  });
}

/** Takes the notification's id. */
export function useMarkNotificationRead() {
  return useReadMutation(id => client.post(`/notifications/${id}/read`));
}

export function useMarkAllNotificationsRead() {
  return useReadMutation(() => client.post('/notifications/read'));
}
