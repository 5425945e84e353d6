from uuid import UUID

from sqlalchemy import bindparam, func, null, select, union_all, update

from teamwright.collaborations.access import load_workspace, require_active_status
from teamwright.collaborations.models import Collaboration, Membership, MembershipStatus, Role
from teamwright.context import Transaction
from teamwright.errors import ForbiddenError, NotFoundError
from teamwright.members.models import Member
from teamwright.members.visibility import load_member_profiles
from teamwright.realtime.events import broadcast_collaboration_change
from teamwright.workspace.models import Task
from teamwright.workspace.schemas import WorkspaceMember
from teamwright.workspace.task_lists import IS_DONE, IS_OPEN

IS_ACTIVE = Membership.status == MembershipStatus.ACTIVE
TEAM = union_all(
    select(
        Membership.collaboration_id,
        Membership.member_id,
        Membership.role_id,
        Role.name.label("role_name"),
        Membership.responsibilities,
        Membership.joined_at,
    )
    .join(Role)
    .where(IS_ACTIVE),
    select(
        Collaboration.id,
        Collaboration.owner_id,
        null(),
        null(),
        Collaboration.owner_responsibilities,
        Collaboration.created_at,
    ),
).subquery()
TASK_COUNT = select(func.count()).where(
    Task.collaboration_id == TEAM.c.collaboration_id, Task.assignee_id == TEAM.c.member_id
)
TEAM_WITH_TASK_COUNTS = (
    select(
        TEAM,
        TASK_COUNT.where(IS_OPEN).label("open_task_count"),
        TASK_COUNT.where(IS_DONE).label("done_task_count"),
    )
    .where(TEAM.c.collaboration_id == bindparam("collaboration_id"))
    .order_by(TEAM.c.role_name.is_not(None), TEAM.c.joined_at, TEAM.c.member_id)
)


async def list_teammates(
    db: Transaction, viewer: Member, collaboration: Collaboration
) -> list[WorkspaceMember]:
    """Return the owner, then the active members in the order they joined."""
    rows = (await db.execute(TEAM_WITH_TASK_COUNTS, {"collaboration_id": collaboration.id})).all()
    profiles = await load_member_profiles(db, [row.member_id for row in rows], viewer.id)
    return [
        WorkspaceMember(
            member_id=row.member_id,
            member=profiles[row.member_id],
            is_owner=row.member_id == collaboration.owner_id,
            role_id=row.role_id,
            role_name=row.role_name,
            responsibilities=row.responsibilities,
            joined_at=row.joined_at,
            open_task_count=row.open_task_count,
            done_task_count=row.done_task_count,
        )
        for row in rows
    ]


async def list_team(
    db: Transaction, viewer: Member, collaboration_id: UUID
) -> list[WorkspaceMember]:
    return await list_teammates(db, viewer, await load_workspace(db, viewer, collaboration_id))


async def update_responsibilities(
    db: Transaction,
    editor: Member,
    collaboration_id: UUID,
    member_id: UUID,
    responsibilities: str | None,
) -> WorkspaceMember:
    collaboration = await load_workspace(db, editor, collaboration_id, lock=True)
    if editor.id not in (collaboration.owner_id, member_id):
        raise ForbiddenError("owner_only", "Only the owner or that member can change this.")
    require_active_status(collaboration)

    if member_id == collaboration.owner_id:
        collaboration.owner_responsibilities = responsibilities or None
    else:
        await db.execute(
            update(Membership)
            .where(
                Membership.collaboration_id == collaboration_id,
                Membership.member_id == member_id,
                IS_ACTIVE,
            )
            .values(responsibilities=responsibilities or None)
        )
    await db.flush()
    broadcast_collaboration_change(db, collaboration_id)
    for teammate in await list_teammates(db, editor, collaboration):
        if teammate.member.id == member_id:
            return teammate
    raise NotFoundError("This member is no longer on the team.")
