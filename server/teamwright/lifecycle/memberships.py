"""Ends memberships. The caller holds the collaboration's row lock."""

from uuid import UUID

from sqlalchemy import select

from teamwright.collaborations.access import require_active_status
from teamwright.collaborations.listings import refresh_listing
from teamwright.collaborations.models import Collaboration, Membership, MembershipStatus, Role
from teamwright.context import Transaction
from teamwright.errors import ConflictError, ForbiddenError, NotFoundError
from teamwright.members.models import Member
from teamwright.notifications.delivery import notify_members
from teamwright.notifications.models import NotificationKind
from teamwright.realtime.events import (
    broadcast_collaboration_change,
    remove_from_collaboration_room,
)
from teamwright.workspace.tasks import unassign_open_tasks


async def find_active_membership(
    db: Transaction, collaboration_id: UUID, member_id: UUID
) -> Membership | None:
    memberships = await db.scalars(
        select(Membership).where(
            Membership.collaboration_id == collaboration_id,
            Membership.member_id == member_id,
            Membership.status == MembershipStatus.ACTIVE,
        )
    )
    return memberships.one_or_none()


async def end_membership(
    db: Transaction, collaboration: Collaboration, membership: Membership, status: MembershipStatus
) -> Role:
    """Free the seat and close the workspace to the member. Return the seat's role."""
    membership.status = status
    role = await db.get_one(Role, membership.role_id, populate_existing=True)
    role.filled -= 1
    await unassign_open_tasks(db, collaboration.id, membership.member_id)
    await refresh_listing(db, collaboration)
    await remove_from_collaboration_room(db, collaboration.id, membership.member_id)
    broadcast_collaboration_change(db, collaboration.id)
    return role


async def leave_collaboration(
    db: Transaction, collaboration: Collaboration, member: Member
) -> None:
    if member.id == collaboration.owner_id:
        message = "You own this collaboration, so you can't leave it. Cancel it instead."
        raise ForbiddenError("owner_cannot_leave", message)
    membership = await find_active_membership(db, collaboration.id, member.id)
    if membership is None:
        raise ForbiddenError("not_a_member", "You aren't on this team.")
    require_active_status(collaboration)
    role = await end_membership(db, collaboration, membership, MembershipStatus.LEFT)
    await notify_members(
        db,
        [collaboration.owner_id],
        NotificationKind.MEMBER_LEFT,
        collaboration,
        actor=member,
        detail=role.name,
    )


async def remove_member(
    db: Transaction, collaboration: Collaboration, owner: Member, member_id: UUID
) -> None:
    require_active_status(collaboration)
    if member_id == owner.id:
        message = "You own this collaboration, so you can't be removed. Cancel it instead."
        raise ConflictError("owner_cannot_leave", message)
    membership = await find_active_membership(db, collaboration.id, member_id)
    if membership is None:
        raise NotFoundError("This member isn't on the team.")
    role = await end_membership(db, collaboration, membership, MembershipStatus.REMOVED)
    await notify_members(
        db, [member_id], NotificationKind.REMOVED, collaboration, actor=owner, detail=role.name
    )
