import { useDraft } from '../../../hooks/useDraft';
import { describeEdit } from './formValues';

/** The stored work of a collaboration's form, or of a new one without an id. */
export function useUnsavedWork(collaborationId) {
  return useDraft(`collaboration:${collaborationId ?? 'new'}`);
}

/** Returns what to store for the form's `values`, or undefined when they have no changes. */
export function buildUnsavedWork(values, saved) {
  const edit = describeEdit(values, saved);
  return Object.keys(edit.changes).length > 0
    ? {
        clientId: saved.clientId,
        unconfirmedSave: saved.unconfirmedSave,
        ...edit,
      }
    : undefined;
}
