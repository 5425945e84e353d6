import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { client } from './client';
import { createQueryOptions } from './queryOptions';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function useCitySuggestions(q, { enabled }) {
  return useQuery({
    ...createQueryOptions(['cities', q], '/cities', { q }),
    select: page => page.items,
    placeholderData: keepPreviousData,
    staleTime: 'static',
    enabled,
  });
}

export function useFindNearestCity() {
  return useMutation({
    /** @param {Schemas['Coordinates']} coordinates */
    mutationFn: coordinates => client.post('/cities/nearest', coordinates),
  });
}
