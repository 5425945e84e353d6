import { useQuery } from '@tanstack/react-query';
import { createQueryOptions } from './queryOptions';

/** @typedef {import('./schema').components['schemas']} Schemas */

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
      `/collaborations/${collaborationId}/completion`,
    ),
    ...options,
  });
}
