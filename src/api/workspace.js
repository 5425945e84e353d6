import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { client } from './client';
import { createQueryOptions, OFFLINE_COPY } from './queryOptions';
import { getWorkspaceKey } from './workspaceCache';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function getWorkspacePath(collaborationId, resource) {
  return `/collaborations/${encodeURIComponent(collaborationId)}/${resource}`;
}

/** Returns `useQuery` options for `part` of a workspace, read from the route `resource`. */
export function createWorkspaceOptions(collaborationId, part, resource = part) {
  return {
    ...createQueryOptions(
      getWorkspaceKey(collaborationId, part),
      getWorkspacePath(collaborationId, resource),
    ),
    ...OFFLINE_COPY,
  };
}

export const selectItems = page => page.items;

/** A mutation that stays pending until `part` of the workspace is refetched. */
export function useWorkspaceMutation(collaborationId, part, mutationFn) {
  const queryClient = useQueryClient();
  const queryKey = getWorkspaceKey(collaborationId, part);
  return useMutation({
    mutationFn,
    // Quick taps reach the server in order.
    scope: { id: queryKey.join() },
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}

/** `data` is a `Schemas['WorkspaceOverview']`. */
export function useWorkspaceOverview(collaborationId) {
  return useQuery(
    createWorkspaceOptions(collaborationId, 'overview', 'workspace'),
  );
}

/** `data` is an array of `Schemas['WorkspaceMember']`, the owner first. */
export function useTeam(collaborationId) {
  return useQuery({
    ...createWorkspaceOptions(collaborationId, 'team', 'members'),
    select: selectItems,
  });
}

/** Takes a `Schemas['ResponsibilitiesUpdate']`. */
export function useUpdateResponsibilities(collaborationId, memberId) {
  return useWorkspaceMutation(collaborationId, 'team', changes =>
    client.patch(
      getWorkspacePath(collaborationId, `members/${memberId}`),
      changes,
    ),
  );
}
