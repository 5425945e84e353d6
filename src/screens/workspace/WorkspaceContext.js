import { createContext, useContext } from 'react';

export const WorkspaceContext = createContext();

/**
 * Returns `{collaborationId, status, targetEndDate, isReadOnly, isOwner, memberId}`, where
 * `memberId` is the signed-in member. A sheet's content is outside this context.
 */
export function useWorkspace() {
  return useContext(WorkspaceContext);
}
