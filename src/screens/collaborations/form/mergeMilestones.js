import { collapseWhitespace } from '../../../utils/text';

function hasSameContent(first, second) {
  return (
    first.dueDate === second.dueDate &&
    collapseWhitespace(first.title) === collapseWhitespace(second.title)
  );
}

/** The server gives a new row its own id, so such a row is recognized by its content. */
function findMatch(milestones, milestone) {
  return (
    milestones.find(({ id }) => id === milestone.id) ??
    milestones.find(other => hasSameContent(other, milestone))
  );
}

/**
 * A three-way merge: applies the form's edits (`base` to `edited`) to the `latest` milestones.
 * An edited row takes precedence over a concurrent change or deletion of the same milestone.
 */
export function mergeMilestones({ base, edited, latest }) {
  const isUnedited = row =>
    base.some(other => other.id === row.id && hasSameContent(other, row));
  const keptRows = edited
    .map(row => (isUnedited(row) ? findMatch(latest, row) : row))
    .filter(Boolean);
  const addedRows = latest.filter(row => !findMatch([...base, ...edited], row));
  return [...keptRows, ...addedRows];
}
