from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, select

from teamwright.context import Transaction
from teamwright.members.models import Member
from teamwright.members.sessions import InvalidSessionError

LOCKED_MEMBERS = (
    select(Member)
    .where(Member.id.in_(bindparam("member_ids")))
    .order_by(Member.id)
    .with_for_update(key_share=True)
    .execution_options(populate_existing=True)
)


async def lock_members(db: Transaction, member_ids: Iterable[UUID]) -> dict[UUID, Member]:
    """Lock and reload the members, to serialize changes to their limits and scores.

    To avoid deadlocks, lock the collaboration or thread first, then all members in one call.
    """
    members = await db.scalars(LOCKED_MEMBERS, {"member_ids": list(set(member_ids))})
    return {member.id: member for member in members}


async def lock_current_member(db: Transaction, member: Member) -> None:
    """Lock the caller's own row, and refuse if it was deleted or suspended meanwhile."""
    await lock_members(db, [member.id])
    if member.deleted_at or member.suspended_at:
        raise InvalidSessionError
