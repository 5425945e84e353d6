from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import select

from teamwright.context import Transaction
from teamwright.members.models import Member


async def lock_members(db: Transaction, member_ids: Iterable[UUID]) -> dict[UUID, Member]:
    """Lock and reload the members, to serialize changes to their limits and scores.

    To avoid deadlocks, lock the collaboration or thread first, then all members in one call.
    """
    members = await db.scalars(
        select(Member)
        .where(Member.id.in_(set(member_ids)))
        .order_by(Member.id)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return {member.id: member for member in members}
