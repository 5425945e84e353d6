import {
  useInfiniteQuery,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { client } from './client';
import { removePageItem } from './pagedData';
import { createListOptions, OFFLINE_COPY } from './queryOptions';

const RECOMMENDATIONS_KEY = ['collaborations', 'recommendations'];
// Requests in one scope run in order, so an Undo cannot overtake its dismissal.
const DISMISSAL_SCOPE = { id: 'dismissals' };

const getDismissalPath = id => `/collaborations/${id}/dismissal`;

/** `data` is an array of `Recommendation`. */
export function useRecommendations() {
  return useInfiniteQuery({
    ...createListOptions(RECOMMENDATIONS_KEY, '/recommendations'),
    ...OFFLINE_COPY,
  });
}

/** `mutate(id)` removes the recommendation at once, and puts it back if the request fails. */
export function useDismissRecommendation() {
  const queryClient = useQueryClient();
  const filters = { queryKey: RECOMMENDATIONS_KEY };
  const mutationKey = [...RECOMMENDATIONS_KEY, 'dismiss'];
  return useMutation({
    mutationKey,
    scope: DISMISSAL_SCOPE,
    mutationFn: id => client.put(getDismissalPath(id)),
    onMutate: async id => {
      await queryClient.cancelQueries(filters);
      const previousData = queryClient.getQueryData(RECOMMENDATIONS_KEY);
      queryClient.setQueryData(
        RECOMMENDATIONS_KEY,
        removePageItem(previousData, id),
      );
      return previousData;
    },
    onError: (_error, _id, previousData) =>
      queryClient.setQueryData(RECOMMENDATIONS_KEY, previousData),
    onSettled: () => {
      // A refetch would bring back the items whose dismissals are still queued.
      if (queryClient.isMutating({ mutationKey }) === 1) {
        queryClient.invalidateQueries(filters);
      }
    },
  });
}

export function useRestoreRecommendation() {
  const queryClient = useQueryClient();
  return useMutation({
    scope: DISMISSAL_SCOPE,
    mutationFn: id => client.delete(getDismissalPath(id)),
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: RECOMMENDATIONS_KEY });
    },
  });
}
