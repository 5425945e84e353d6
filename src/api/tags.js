import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { createQueryOptions } from './queryOptions';

/** @param {import('./schema').components['schemas']['TagKind']} kind */
export function useTagSuggestions(kind, q) {
  return useQuery({
    ...createQueryOptions(['tags', kind, q], '/tags', { kind, q }),
    select: page => page.items.map(tag => tag.name),
    placeholderData: keepPreviousData,
    staleTime: 'static',
  });
}
