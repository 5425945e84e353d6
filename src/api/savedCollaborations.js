import { useMutation, useQueryClient } from '@tanstack/react-query';
import { client } from './client';
import { DISCOVER_KEY } from './discover';
import { restartQueries } from './restartQueries';

/** `mutate(isSaved)` saves or unsaves the collaboration. Detail shows the change at once. */
export function useSetSaved(collaborationId) {
  const queryClient = useQueryClient();
  const detailKey = ['collaborations', collaborationId];
  const path = `/collaborations/${collaborationId}/save`;

  function updateDetail(isSaved) {
    queryClient.setQueryData(
      detailKey,
      detail => detail && { ...detail, isSaved },
    );
  }

  return useMutation({
    // Requests in one scope run in order, so the last tap decides.
    scope: { id: path },
    mutationFn: isSaved => (isSaved ? client.put(path) : client.delete(path)),
    onMutate: async isSaved => {
      await queryClient.cancelQueries({ queryKey: detailKey, exact: true });
      updateDetail(isSaved);
    },
    onError: (_error, isSaved) => updateDetail(!isSaved),
    onSuccess: () => {
      restartQueries(queryClient, { queryKey: DISCOVER_KEY });
    },
  });
}
