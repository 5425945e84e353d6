import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { client } from './client';
import { createListOptions } from './queryOptions';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** Reports, decisions and blocks change what any screen may show, so each refetches everything. */
function useVisibilityMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => {
      queryClient.invalidateQueries();
    },
  });
}

export function useCreateReport() {
  return useVisibilityMutation(
    /** @param {Schemas['ReportCreate']} report */
    report => client.post('/reports', report),
  );
}

/** `data` holds `Schemas['QueueItem']` items. */
export function useModerationQueue() {
  return useInfiniteQuery(
    createListOptions(['moderationQueue'], '/moderation/queue'),
  );
}

/** @param {Schemas['QueueItem']} item */
export function useDecideReports({ targetType, targetId }) {
  return useVisibilityMutation(
    /** @param {Schemas['Decision']} decision */
    decision =>
      client.post('/moderation/decisions', { targetType, targetId, decision }),
  );
}

/** `data` holds `Schemas['MemberSummary']` items. */
export function useBlockedMembers() {
  return useInfiniteQuery(createListOptions(['blocks'], '/members/me/blocks'));
}

export function useSetBlocked() {
  return useVisibilityMutation(({ memberId, isBlocked }) =>
    client.request({
      method: isBlocked ? 'put' : 'delete',
      url: `/members/${memberId}/block`,
    }),
  );
}
