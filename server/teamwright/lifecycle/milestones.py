from uuid import UUID

from sqlalchemy import bindparam, select

from teamwright.collaborations.models import Collaboration, Milestone
from teamwright.context import Transaction
from teamwright.lifecycle.inputs import CollaborationChanges
from teamwright.lifecycle.row_diff import check_row_limit, diff_rows
from teamwright.workspace.milestones import MAX_MILESTONES, MILESTONE_ORDER

MILESTONES_BY_COLLABORATION = (
    select(Milestone)
    .where(Milestone.collaboration_id == bindparam("collaboration_id"))
    .order_by(*MILESTONE_ORDER)
)


async def list_milestones(db: Transaction, collaboration_id: UUID) -> list[Milestone]:
    milestones = await db.scalars(
        MILESTONES_BY_COLLABORATION, {"collaboration_id": collaboration_id}
    )
    return list(milestones)


async def merge_milestones(
    db: Transaction, collaboration: Collaboration, changes: CollaborationChanges
) -> None:
    """Apply `changes.milestones`. A stored milestone keeps its `done` state."""
    milestones = {row.id: row for row in await list_milestones(db, collaboration.id)}
    diff = diff_rows(collaboration.id, milestones, changes.base_milestones, changes.milestones)
    check_row_limit(diff, "milestones", MAX_MILESTONES)
    for edit in diff.edits:
        milestone = milestones.get(edit.stored_id)
        milestone = milestone or Milestone(id=edit.stored_id, collaboration_id=collaboration.id)
        for name in edit.changed_fields:
            setattr(milestone, name, getattr(edit.fields, name))
        db.add(milestone)
    for milestone_id in diff.deleted_ids:
        await db.delete(milestones[milestone_id])
