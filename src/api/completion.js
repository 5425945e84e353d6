import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { client } from './client';
import { createQueryOptions } from './queryOptions';

/** @typedef {import('./schema').components['schemas']} Schemas */

const getPath = id => `/collaborations/${encodeURIComponent(id)}`;
const getCompletionKey = collaborationId => [
  'workspace',
  collaborationId,
  'completion',
];

/** @returns {import('@tanstack/react-query').UseQueryResult<Schemas['Completion']>} */
export function useCompletion(collaborationId, options) {
  return useQuery({
    ...createQueryOptions(
      getCompletionKey(collaborationId),
      `${getPath(collaborationId)}/completion`,
    ),
    ...options,
  });
}

export function useMarkCompletionSeen(collaborationId) {
  const queryClient = useQueryClient();
  const queryKey = getCompletionKey(collaborationId);

  async function storeAsSeen() {
    // A response that is under way would open the screen again.
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(
      queryKey,
      completion => completion && { ...completion, isSeen: true },
    );
  }

  return useMutation({
    mutationFn: () => client.put(`${getPath(collaborationId)}/completion/seen`),
    onMutate: storeAsSeen,
    onSuccess: storeAsSeen,
  });
}

export function useSendEndorsements(collaborationId) {
  const queryClient = useQueryClient();
  return useMutation({
    /** @param {Schemas['EndorsementInput'][]} endorsements */
    mutationFn: async endorsements => {
      for (const endorsement of endorsements) {
        await client.post(
          `${getPath(collaborationId)}/endorsements`,
          endorsement,
        );
      }
    },
    // After a failure, the refetch shows which endorsements were sent.
    onSettled: () => {
      queryClient.invalidateQueries({
        queryKey: ['workspace', collaborationId],
      });
      queryClient.invalidateQueries({ queryKey: ['members'] });
    },
  });
}
