import { client } from './client';

/** Spread into a query whose last result must open offline and after a restart. */
export const OFFLINE_COPY = {
  gcTime: Infinity,
  meta: { hasOfflineCopy: true },
};

/** Returns `useQuery` options for a GET route. */
export function createQueryOptions(queryKey, path, params) {
  return {
    queryKey,
    queryFn: ({ signal }) => client.get(path, { params, signal }),
  };
}

function flattenPages(data) {
  return data.pages.flatMap(page => page.items);
}

/** Returns `useInfiniteQuery` options for a list route. `data` is the flat array of items. */
export function createListOptions(queryKey, path, params) {
  return {
    queryKey,
    queryFn: ({ pageParam, signal }) =>
      client.get(path, { params: { ...params, cursor: pageParam }, signal }),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    select: flattenPages,
  };
}
