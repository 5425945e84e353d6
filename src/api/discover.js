import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import {
  createListOptions,
  createQueryOptions,
  OFFLINE_COPY,
} from './queryOptions';
import { useResultsPlaceholder } from './useResultsPlaceholder';

/** @typedef {import('./schema').operations['list_collaborations']['parameters']['query']} DiscoverParams */

export const DISCOVER_KEY = ['collaborations', 'discover'];

/**
 * The ranked `CollaborationCard`s. Each `params` has its own cache entry, so a
 * late response to an earlier search never replaces the current results.
 * @param {DiscoverParams} params
 */
export function useDiscoverList(params) {
  const isUnfiltered = Object.keys(params).length === 0;
  return useInfiniteQuery({
    ...createListOptions(
      [...DISCOVER_KEY, 'list', params],
      '/collaborations',
      params,
    ),
    ...(isUnfiltered && OFFLINE_COPY),
    placeholderData: useResultsPlaceholder(),
  });
}

/** `data` is a `MatchAdvice`. */
export function useMatchAdvice() {
  return useQuery(
    createQueryOptions([...DISCOVER_KEY, 'advice'], '/match-advice'),
  );
}
