from uuid import UUID

from sqlalchemy import func, select

from teamwright.collaborations.access import load_workspace, require_active_status
from teamwright.collaborations.models import Milestone
from teamwright.context import Transaction
from teamwright.errors import ConflictError, ForbiddenError, NotFoundError
from teamwright.members.models import Member
from teamwright.realtime.events import broadcast_collaboration_change
from teamwright.workspace.schemas import MilestoneCreate, MilestoneUpdate, WorkspaceMilestone

MAX_MILESTONES = 50
MILESTONE_ORDER = (Milestone.due_date, Milestone.title, Milestone.id)


class MilestoneNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This milestone is no longer there.")


async def list_milestones(
    db: Transaction, member: Member, collaboration_id: UUID
) -> list[WorkspaceMilestone]:
    await load_workspace(db, member, collaboration_id)
    rows = await db.execute(
        select(Milestone.__table__)
        .where(Milestone.collaboration_id == collaboration_id)
        .order_by(*MILESTONE_ORDER)
    )
    return [WorkspaceMilestone.model_validate(row) for row in rows]


async def begin_milestone_change(db: Transaction, member: Member, collaboration_id: UUID) -> None:
    """Lock the collaboration, check the permission and queue the broadcast for the commit."""
    collaboration = await load_workspace(db, member, collaboration_id, lock=True)
    if collaboration.owner_id != member.id:
        raise ForbiddenError("owner_only", "Only the owner can change milestones.")
    require_active_status(collaboration)
    broadcast_collaboration_change(db, collaboration_id)


async def load_milestone_for_change(
    db: Transaction, member: Member, milestone_id: UUID
) -> Milestone:
    collaboration_id = await db.scalar(
        select(Milestone.collaboration_id).where(Milestone.id == milestone_id)
    )
    if collaboration_id is None:
        raise MilestoneNotFoundError
    await begin_milestone_change(db, member, collaboration_id)
    # Another request can delete the milestone while this one waits for the lock.
    milestone = await db.get(Milestone, milestone_id)
    if milestone is None:
        raise MilestoneNotFoundError
    return milestone


async def create_milestone(
    db: Transaction, member: Member, collaboration_id: UUID, draft: MilestoneCreate
) -> WorkspaceMilestone:
    await begin_milestone_change(db, member, collaboration_id)
    milestone_count = await db.scalar(
        select(func.count()).where(Milestone.collaboration_id == collaboration_id)
    )
    if (milestone_count or 0) >= MAX_MILESTONES:
        message = f"A collaboration holds up to {MAX_MILESTONES} milestones."
        raise ConflictError("too_many_milestones", message)
    milestone = Milestone(collaboration_id=collaboration_id, **dict(draft))
    db.add(milestone)
    await db.flush()
    return WorkspaceMilestone.model_validate(milestone)


async def update_milestone(
    db: Transaction, member: Member, milestone_id: UUID, changes: MilestoneUpdate
) -> WorkspaceMilestone:
    milestone = await load_milestone_for_change(db, member, milestone_id)
    for name in changes.model_fields_set:
        setattr(milestone, name, getattr(changes, name))
    return WorkspaceMilestone.model_validate(milestone)


async def delete_milestone(db: Transaction, member: Member, milestone_id: UUID) -> None:
    await db.delete(await load_milestone_for_change(db, member, milestone_id))
