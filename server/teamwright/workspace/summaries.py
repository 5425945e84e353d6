from collections.abc import Sequence
from uuid import UUID

from sqlalchemy import bindparam, func, select

from teamwright.collaborations.access import load_workspace
from teamwright.collaborations.models import ACTIVE_STATUSES, Collaboration, Milestone
from teamwright.collaborations.schemas import CollaborationSummary
from teamwright.context import Transaction
from teamwright.members.models import Member
from teamwright.workspace.milestones import MILESTONE_ORDER
from teamwright.workspace.models import Task
from teamwright.workspace.read_markers import UNREAD_COUNT, load_read_state
from teamwright.workspace.schemas import WorkspaceMilestone, WorkspaceOverview, WorkspaceSummary
from teamwright.workspace.task_lists import IS_DONE

TASK_COUNT = select(func.count()).where(Task.collaboration_id == Collaboration.id)
WORKSPACE_COUNTS = select(
    Collaboration.id,
    TASK_COUNT.where(Task.deleted_at.is_(None)).label("task_count"),
    TASK_COUNT.where(IS_DONE).label("done_task_count"),
    UNREAD_COUNT.label("unread_count"),
).where(Collaboration.id.in_(bindparam("collaboration_ids")))
NEXT_MILESTONES = (
    select(Milestone.__table__)
    .where(Milestone.collaboration_id.in_(bindparam("collaboration_ids")), ~Milestone.done)
    .distinct(Milestone.collaboration_id)
    .order_by(Milestone.collaboration_id, *MILESTONE_ORDER)
)


async def load_next_milestones(
    db: Transaction, collaboration_ids: Sequence[UUID]
) -> dict[UUID, WorkspaceMilestone]:
    rows = await db.execute(NEXT_MILESTONES, {"collaboration_ids": collaboration_ids})
    return {row.collaboration_id: WorkspaceMilestone.model_validate(row) for row in rows}


async def load_workspace_summaries(
    db: Transaction, member_id: UUID, collaboration_ids: Sequence[UUID]
) -> dict[UUID, WorkspaceSummary]:
    """The caller passes only collaborations whose team includes `member_id`."""
    next_milestones = await load_next_milestones(db, collaboration_ids)
    rows = await db.execute(
        WORKSPACE_COUNTS, {"member_id": member_id, "collaboration_ids": collaboration_ids}
    )
    return {
        row.id: WorkspaceSummary(
            task_count=row.task_count,
            done_task_count=row.done_task_count,
            unread_count=row.unread_count,
            next_milestone=next_milestones.get(row.id),
        )
        for row in rows
    }


async def load_overview(
    db: Transaction, member: Member, collaboration_id: UUID
) -> WorkspaceOverview:
    collaboration = await load_workspace(db, member, collaboration_id)
    return WorkspaceOverview(
        **dict(CollaborationSummary.model_validate(collaboration)),
        **dict(await load_read_state(db, member.id, collaboration_id)),
        target_end_date=collaboration.target_end_date,
        is_read_only=collaboration.status not in ACTIVE_STATUSES,
    )
