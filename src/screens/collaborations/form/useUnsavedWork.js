import { useDraft } from '../../../hooks/useDraft';
import { createMilestone, pickChanges } from './formValues';

/** The stored work of a collaboration's form, or of a new one without an id. */
export function useUnsavedWork(collaborationId) {
  return useDraft(`collaboration:${collaborationId ?? 'new'}`);
}

/** Returns what to store for the form's `values`, or undefined when they equal `saved.values`. */
export function buildUnsavedWork(values, saved) {
  const changes = pickChanges(values, saved.values);
  const knownMilestoneIds = saved.values.milestones.map(({ id }) => id);
  return Object.keys(changes).length > 0
    ? { clientId: saved.clientId, changes, knownMilestoneIds }
    : undefined;
}

/** Returns the stored changes, plus the milestones added in the workspace since they were stored. */
export function restoreChanges({ changes, knownMilestoneIds }, collaboration) {
  if (!changes.milestones || !collaboration?.publishedAt) {
    return changes;
  }
  const addedMilestones = collaboration.milestones
    .filter(({ id }) => !knownMilestoneIds.includes(id))
    .map(createMilestone);
  return {
    ...changes,
    milestones: [...changes.milestones, ...addedMilestones],
  };
}
