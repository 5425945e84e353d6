import { useDraft } from '../../../hooks/useDraft';

/** The stored `{clientId, changes}` of a collaboration's form, or of a new one without an id. */
export function useUnsavedWork(collaborationId) {
  return useDraft(`collaboration:${collaborationId ?? 'new'}`);
}
