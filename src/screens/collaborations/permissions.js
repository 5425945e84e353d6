// Decides which actions a screen offers for a `CollaborationDetail`. The server enforces them.

export function isActive({ status }) {
  return status === 'open' || status === 'in_progress';
}

export function isOwner({ viewerRelation }) {
  return viewerRelation === 'owner';
}

export function isVisitor({ viewerRelation }) {
  return viewerRelation === 'visitor';
}

export function canManage(collaboration) {
  return isOwner(collaboration) && isActive(collaboration);
}

export function canEdit(collaboration) {
  return canManage(collaboration) || collaboration.status === 'draft';
}
