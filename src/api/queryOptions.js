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

/** An item whose rank changes between two page loads arrives twice, and is kept once. */
function flattenPages(data) {
  const items = data.pages.flatMap(page => page.items);
  return [...new Map(items.map(item => [item.id ?? item, item])).values()];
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
