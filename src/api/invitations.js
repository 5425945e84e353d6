import { useInfiniteQuery } from '@tanstack/react-query';
import { useApplicationMutation } from './applications';
import { client } from './client';
import { createListOptions, OFFLINE_COPY } from './queryOptions';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** `data` is an array of `Schemas['SuggestedMember']`. */
export function useSuggestedMembers(roleId) {
  return useInfiniteQuery(
    createListOptions(
      ['collaborations', 'suggestedMembers', roleId],
      `/roles/${roleId}/suggested-members`,
    ),
  );
}

/** `data` is an array of `Schemas['OwnInvitation']`. */
export function useOwnInvitations() {
  return useInfiniteQuery({
    ...createListOptions(
      ['collaborations', 'invitations'],
      '/members/me/invitations',
    ),
    ...OFFLINE_COPY,
  });
}

export function useInvite(roleId, memberId) {
  return useApplicationMutation(() =>
    client.post(`/roles/${roleId}/invitations`, { memberId }),
  );
}

export function useDismissInvitation(invitationId) {
  return useApplicationMutation(() =>
    client.post(`/invitations/${invitationId}/dismiss`),
  );
}
