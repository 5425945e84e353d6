import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { client } from './client';
import { createQueryOptions, OFFLINE_COPY } from './queryOptions';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const CURRENT_MEMBER_KEY = ['currentMember'];
const CURRENT_MEMBER_OPTIONS = {
  ...createQueryOptions(CURRENT_MEMBER_KEY, '/members/me'),
  ...OFFLINE_COPY,
};

export function useCurrentMemberQuery() {
  return useQuery(CURRENT_MEMBER_OPTIONS);
}

/**
 * Signed-in screens render only once this is loaded.
 * @returns {Schemas['OwnMember']}
 */
export function useCurrentMember() {
  return useQuery({ ...CURRENT_MEMBER_OPTIONS, refetchOnMount: false }).data;
}

export function useUpdateCurrentMember() {
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations of one scope run in series, so the last change is the one stored.
    scope: { id: 'currentMember' },
    /** @param {Schemas['MemberUpdate']} changes */
    mutationFn: changes => client.patch('/members/me', changes),
    onSuccess: member => {
      queryClient.setQueryData(CURRENT_MEMBER_KEY, member);
      // The profile affects ranking, and the name appears in most lists.
      queryClient.invalidateQueries();
    },
  });
}
