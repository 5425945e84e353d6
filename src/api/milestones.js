import { useQuery } from '@tanstack/react-query';
import { client } from './client';
import {
  createWorkspaceOptions,
  getWorkspacePath,
  selectItems,
  useWorkspaceMutation,
} from './workspace';

/** @typedef {import('./schema').components['schemas']} Schemas */

export function createMilestonesOptions(collaborationId) {
  return createWorkspaceOptions(collaborationId, 'milestones');
}

/** `data` is an array of `Schemas['WorkspaceMilestone']`, by due date. */
export function useMilestones(collaborationId) {
  return useQuery({
    ...createMilestonesOptions(collaborationId),
    select: selectItems,
  });
}

/** Takes `{id, ...Schemas['MilestoneUpdate']}`, or a `Schemas['MilestoneCreate']`. */
export function useSaveMilestone(collaborationId) {
  return useWorkspaceMutation(
    collaborationId,
    'milestones',
    ({ id, ...fields }) =>
      id
        ? client.patch(`/milestones/${id}`, fields)
        : client.post(getWorkspacePath(collaborationId, 'milestones'), fields),
  );
}

export function useDeleteMilestone(collaborationId) {
  return useWorkspaceMutation(collaborationId, 'milestones', id =>
    client.delete(`/milestones/${id}`),
  );
}
