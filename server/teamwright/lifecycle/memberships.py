"""Ends memberships. The caller holds the collaboration's row lock."""

from typing import NamedTuple
from uuid import UUID

from sqlalchemy import bindparam, select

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

ACTIVE_SEAT = (
    select(Membership, Role)
    .join(Role)
    .where(
        Membership.collaboration_id == bindparam("collaboration_id"),
        Membership.member_id == bindparam("member_id"),
        Membership.status == MembershipStatus.ACTIVE,
    )
    .execution_options(populate_existing=True)
)


class Seat(NamedTuple):
    membership: Membership
    role: Role


async def find_seat(db: Transaction, collaboration_id: UUID, member_id: UUID) -> Seat | None:
    parameters = {"collaboration_id": collaboration_id, "member_id": member_id}
    row = (await db.execute(ACTIVE_SEAT, parameters)).one_or_none()
    return Seat(*row) if row else None


async def end_membership(
    db: Transaction, collaboration: Collaboration, seat: Seat, status: MembershipStatus
) -> None:
    """Free the seat and close the workspace to the member."""
    membership, role = seat
    membership.status = status
    role.filled -= 1
    await unassign_open_tasks(db, collaboration.id, membership.member_id)
    await refresh_listing(db, collaboration)
    await remove_from_collaboration_room(db, collaboration.id, membership.member_id)
    broadcast_collaboration_change(db, collaboration.id)


async def leave_collaboration(
    db: Transaction, collaboration: Collaboration, member: Member
) -> None:
    if member.id == collaboration.owner_id:
        message = "You own this collaboration, so you can't leave it. Cancel it instead."
        raise ForbiddenError("owner_cannot_leave", message)
    seat = await find_seat(db, collaboration.id, member.id)
    if seat is None:
        raise ForbiddenError("not_a_member", "You aren't on this team.")
    require_active_status(collaboration)
    await end_membership(db, collaboration, seat, MembershipStatus.LEFT)
    await notify_members(
        db,
        [collaboration.owner_id],
        NotificationKind.MEMBER_LEFT,
        collaboration,
        actor=member,
        detail=seat.role.name,
    )


async def remove_member(
    db: Transaction, collaboration: Collaboration, owner: Member, member_id: UUID
) -> None:
    require_active_status(collaboration)
    if member_id == owner.id:
        message = "You own this collaboration, so you can't be removed. Cancel it instead."
        raise ConflictError("owner_cannot_leave", message)
    seat = await find_seat(db, collaboration.id, member_id)
    if seat is None:
        raise NotFoundError("This member isn't on the team.")
    await end_membership(db, collaboration, seat, MembershipStatus.REMOVED)
    await notify_members(
        db, [member_id], NotificationKind.REMOVED, collaboration, actor=owner, detail=seat.role.name
    )
