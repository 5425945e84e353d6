import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';
import { client } from './client';
import { CURRENT_MEMBER_KEY } from './currentMember';
import {
  createListOptions,
  createQueryOptions,
  OFFLINE_COPY,
} from './queryOptions';

/** @typedef {import('./schema').components['schemas']} Schemas */

const MINE_KEY = ['collaborations', 'mine'];

export function getCollaborationPath(id) {
  return `/collaborations/${encodeURIComponent(id)}`;
}

/** `data` is a `Schemas['CollaborationDetail']`. Without an `id`, nothing is requested. */
export function useCollaboration(id) {
  return useQuery({
    ...createQueryOptions(['collaborations', id], getCollaborationPath(id)),
    ...OFFLINE_COPY,
    enabled: Boolean(id),
  });
}

/** Resolves to the current `Schemas['CollaborationDetail']`, bypassing the cache. */
export function fetchCollaboration(id) {
  return client.get(getCollaborationPath(id));
}

/** `relation` is 'owned' or 'joined'. `data` is an array of `Schemas['MyCollaboration']`. */
export function useMyCollaborations(relation) {
  return useInfiniteQuery({
    ...createListOptions(
      [...MINE_KEY, relation],
      '/members/me/collaborations',
      { relation },
    ),
    ...OFFLINE_COPY,
  });
}

/** `data` is a `Schemas['MyCollaborationCounts']`. */
export function useMyCollaborationCounts() {
  return useQuery({
    ...createQueryOptions(
      [...MINE_KEY, 'counts'],
      '/members/me/collaborations/counts',
    ),
    ...OFFLINE_COPY,
  });
}

/** Returns a stable function that refetches the member's lists and counts. */
export function useRefreshMyCollaborations() {
  const queryClient = useQueryClient();
  return useCallback(
    () =>
      queryClient.invalidateQueries(
        { queryKey: MINE_KEY },
        { cancelRefetch: false },
      ),
    [queryClient],
  );
}

/** A mutation whose route answers with a `Schemas['CollaborationDetail']`. */
function useCollaborationMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: collaboration => {
      const { id, status } = collaboration;
      queryClient.setQueryData(['collaborations', id], collaboration);
      queryClient.invalidateQueries({ queryKey: ['workspace', id] });
      if (status === 'completed') {
        queryClient.invalidateQueries({ queryKey: CURRENT_MEMBER_KEY });
        queryClient.invalidateQueries({ queryKey: ['members'] });
      }
    },
    // A refusal usually means that the copy on screen is out of date.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: ['collaborations'] });
    },
  });
}

/** Takes `{id, ...Schemas['CollaborationUpdate']}`, or a `Schemas['CollaborationCreate']`. */
export function useSaveCollaboration() {
  return useCollaborationMutation(({ id, ...fields }) =>
    id
      ? client.patch(getCollaborationPath(id), fields)
      : client.post('/collaborations', fields),
  );
}

/** Takes `{id, action}`. `action` is 'publish', 'start', 'complete', 'cancel' or 'leave'. */
export function useCollaborationAction() {
  return useCollaborationMutation(({ id, action }) =>
    client.post(`${getCollaborationPath(id)}/${action}`),
  );
}

export function useRemoveMember() {
  return useCollaborationMutation(({ id, memberId }) =>
    client.delete(`${getCollaborationPath(id)}/members/${memberId}`),
  );
}

export function useDeleteDraft() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: id => client.delete(getCollaborationPath(id)),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: MINE_KEY });
    },
  });
}
