import { useDraft } from '../../../hooks/useDraft';
import { createMilestone, pickChanges } from './formValues';
import { mergeMilestones } from './mergeMilestones';

/** The stored work of a collaboration's form, or of a new one without an id. */
export function useUnsavedWork(collaborationId) {
  return useDraft(`collaboration:${collaborationId ?? 'new'}`);
}

/** Returns what to store for the form's `values`, or undefined when they equal `saved.values`. */
export function buildUnsavedWork(values, saved) {
  const changes = pickChanges(values, saved.values);
  return Object.keys(changes).length > 0
    ? {
        clientId: saved.clientId,
        changes,
        baseMilestones: saved.values.milestones,
      }
    : undefined;
}

/** Returns the stored changes, merged with the milestone changes made elsewhere since. */
export function restoreChanges({ changes, baseMilestones }, collaboration) {
  if (!changes.milestones || !collaboration) {
    return changes;
  }
  const milestones = mergeMilestones({
    base: baseMilestones,
    edited: changes.milestones,
    latest: collaboration.milestones.map(createMilestone),
  });
  return { ...changes, milestones };
}
