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

/** A mutation whose route answers with a `Schemas['OwnMember']`. */
export function useOwnMemberMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // Requests run in order, so an earlier response cannot replace a later one.
    scope: { id: 'currentMember' },
    onSuccess: member => {
      queryClient.setQueryData(CURRENT_MEMBER_KEY, member);
      // The profile affects ranking, and the name appears in most lists.
      queryClient.invalidateQueries({
        predicate: query => query.queryKey[0] !== CURRENT_MEMBER_KEY[0],
      });
    },
  });
}

export function useUpdateCurrentMember() {
  return useOwnMemberMutation(
    /** @param {Schemas['MemberUpdate']} changes */
    changes => client.patch('/members/me', changes),
  );
}
