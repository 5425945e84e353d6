from uuid import UUID

from sqlalchemy import BindParameter, CompoundSelect, bindparam, select, union_all

from teamwright.context import Transaction
from teamwright.members.models import Block


def select_blocked_ids(member_id: UUID | BindParameter[UUID]) -> CompoundSelect[tuple[UUID]]:
    """Select the members that `member_id` has blocked or is blocked by."""
    return union_all(
        select(Block.blocked_id).where(Block.blocker_id == member_id),
        select(Block.blocker_id).where(Block.blocked_id == member_id),
    )


BLOCKED_IDS = select_blocked_ids(bindparam("member_id"))


async def is_blocked(db: Transaction, member_id: UUID, other_member_id: UUID) -> bool:
    return other_member_id in (await db.scalars(BLOCKED_IDS, {"member_id": member_id})).all()
