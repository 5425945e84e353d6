import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useIsOnline } from '../hooks/useIsOnline';
import {
  createListOptions,
  createQueryOptions,
  OFFLINE_COPY,
} from './queryOptions';

/** @typedef {import('./schema').operations['list_collaborations']['parameters']['query']} DiscoverParams */

export const DISCOVER_KEY = ['collaborations', 'discover'];

function keepPreviousCards(previousData) {
  return previousData?.pages[0].items.length > 0 ? previousData : undefined;
}

/**
 * The ranked `CollaborationCard`s. Each `params` has its own cache entry, so a
 * late response to an earlier search never replaces the current results.
 * @param {DiscoverParams} params
 */
export function useDiscoverList(params) {
  const isOnline = useIsOnline();
  const isUnfiltered = Object.keys(params).length === 0;
  return useInfiniteQuery({
    ...createListOptions(
      [...DISCOVER_KEY, 'list', params],
      '/collaborations',
      params,
    ),
    ...(isUnfiltered && OFFLINE_COPY),
    // Offline, the previous cards would stay on screen as if they were the results.
    placeholderData: isOnline ? keepPreviousCards : undefined,
  });
}

/** `data` is a `MatchAdvice`. */
export function useMatchAdvice() {
  return useQuery(
    createQueryOptions([...DISCOVER_KEY, 'advice'], '/match-advice'),
  );
}
