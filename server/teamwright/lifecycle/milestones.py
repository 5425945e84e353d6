from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, select

from teamwright.collaborations.models import Collaboration, Milestone
from teamwright.context import Transaction
from teamwright.lifecycle.inputs import PlannedMilestone
from teamwright.workspace.milestones import MILESTONE_ORDER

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


async def replace_milestones(
    db: Transaction, collaboration: Collaboration, inputs: Sequence[PlannedMilestone]
) -> None:
    """Make the milestones equal `inputs`. A milestone named by `id` keeps its `done` state."""
    remaining_milestones = {
        milestone.id: milestone for milestone in await list_milestones(db, collaboration.id)
    }
    for fields in inputs:
        milestone = remaining_milestones.pop(fields.id, None) if fields.id else None
        milestone = milestone or Milestone(collaboration_id=collaboration.id)
        milestone.title = fields.title
        milestone.due_date = fields.due_date
        db.add(milestone)
    for milestone in remaining_milestones.values():
        await db.delete(milestone)
