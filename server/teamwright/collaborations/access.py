"""Who may see and change a collaboration."""

from uuid import UUID

from sqlalchemy import bindparam, select

from teamwright.collaborations.models import (
    ACTIVE_STATUSES,
    Collaboration,
    CollaborationStatus,
    Membership,
    MembershipStatus,
)
from teamwright.context import Transaction
from teamwright.errors import ConflictError, ForbiddenError, NotFoundError
from teamwright.members.blocks import select_blocked_ids
from teamwright.members.models import Member

COLLABORATION_BY_ID = select(Collaboration).where(Collaboration.id == bindparam("collaboration_id"))
LOCKED_COLLABORATION = COLLABORATION_BY_ID.with_for_update(key_share=True).execution_options(
    populate_existing=True
)
ACTIVE_MEMBER_IDS = (
    select(Membership.member_id)
    .where(
        Membership.collaboration_id == bindparam("collaboration_id"),
        Membership.status == MembershipStatus.ACTIVE,
    )
    .order_by(Membership.joined_at)
)
IS_OWNER_SUSPENDED_OR_BLOCKED = select(
    Member.suspended_at.is_not(None) | Member.id.in_(select_blocked_ids(bindparam("viewer_id")))
).where(Member.id == bindparam("owner_id"))


class CollaborationNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This collaboration isn't available.")


async def list_team_ids(db: Transaction, collaboration: Collaboration) -> list[UUID]:
    """Return the owner's id, then the active members' ids in the order they joined."""
    member_ids = await db.scalars(ACTIVE_MEMBER_IDS, {"collaboration_id": collaboration.id})
    return [collaboration.owner_id, *member_ids]


async def is_team_member(db: Transaction, collaboration: Collaboration, member: Member) -> bool:
    return collaboration.owner_id == member.id or member.id in await list_team_ids(
        db, collaboration
    )


async def load_collaboration(db: Transaction, collaboration_id: UUID, lock: bool) -> Collaboration:
    """With `lock`, hold the row lock that serializes every change within one collaboration."""
    statement = LOCKED_COLLABORATION if lock else COLLABORATION_BY_ID
    collaboration = (await db.scalars(statement, {"collaboration_id": collaboration_id})).first()
    if collaboration is None:
        raise CollaborationNotFoundError
    return collaboration


async def require_visible(db: Transaction, viewer: Member, collaboration: Collaboration) -> None:
    if await is_team_member(db, collaboration, viewer):
        return
    is_private = collaboration.status is CollaborationStatus.DRAFT or collaboration.hidden
    parameters = {"viewer_id": viewer.id, "owner_id": collaboration.owner_id}
    if is_private or await db.scalar(IS_OWNER_SUSPENDED_OR_BLOCKED, parameters):
        raise CollaborationNotFoundError


async def load_visible_collaboration(
    db: Transaction, viewer: Member, collaboration_id: UUID, *, lock: bool = False
) -> Collaboration:
    collaboration = await load_collaboration(db, collaboration_id, lock)
    await require_visible(db, viewer, collaboration)
    return collaboration


async def load_owned_collaboration(
    db: Transaction, owner: Member, collaboration_id: UUID, *, lock: bool = False
) -> Collaboration:
    collaboration = await load_visible_collaboration(db, owner, collaboration_id, lock=lock)
    if collaboration.owner_id != owner.id:
        raise ForbiddenError("owner_only", "Only the owner can do this.")
    return collaboration


async def load_workspace(
    db: Transaction, member: Member, collaboration_id: UUID, *, lock: bool = False
) -> Collaboration:
    """Load a published collaboration for its owner or an active member."""
    collaboration = await load_collaboration(db, collaboration_id, lock)
    is_draft = collaboration.status is CollaborationStatus.DRAFT
    if is_draft or not await is_team_member(db, collaboration, member):
        raise NotFoundError("This workspace is only open to its team.")
    return collaboration


def require_active_status(collaboration: Collaboration) -> None:
    if collaboration.status is CollaborationStatus.DRAFT:
        raise ConflictError("not_published", "Publish this collaboration first.")
    if collaboration.status not in ACTIVE_STATUSES:
        message = f"This collaboration is {collaboration.status}, so it can't be changed."
        raise ConflictError("collaboration_ended", message)
