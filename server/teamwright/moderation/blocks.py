from uuid import UUID

from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from teamwright.applications.closing import withdraw_applications_between
from teamwright.context import Transaction
from teamwright.errors import ForbiddenError, NotFoundError
from teamwright.members.locking import lock_members
from teamwright.members.models import Block, Member
from teamwright.members.schemas import MemberSummary
from teamwright.members.visibility import SUMMARY_COLUMNS, build_member_summary
from teamwright.pagination import Page, PageRequest, fetch_page


async def load_existing_member(db: Transaction, member_id: UUID) -> Member:
    member = await db.get(Member, member_id)
    if member is None or member.deleted_at:
        raise NotFoundError("This member isn't available.")
    return member


async def block_member(db: Transaction, blocker: Member, blocked_id: UUID) -> None:
    if blocked_id == blocker.id:
        raise ForbiddenError("own_account", "You can't block yourself.")
    await load_existing_member(db, blocked_id)
    # Applying and accepting lock the applicant, so each commits before or after the block.
    await lock_members(db, [blocker.id, blocked_id])
    await db.execute(
        insert(Block).values(blocker_id=blocker.id, blocked_id=blocked_id).on_conflict_do_nothing()
    )
    await withdraw_applications_between(db, blocker.id, blocked_id)


async def unblock_member(db: Transaction, blocker: Member, blocked_id: UUID) -> None:
    await db.execute(
        delete(Block).where(Block.blocker_id == blocker.id, Block.blocked_id == blocked_id)
    )


async def list_blocked_members(
    db: Transaction, blocker: Member, page: PageRequest
) -> Page[MemberSummary]:
    statement = (
        select(*SUMMARY_COLUMNS)
        .join(Block, Block.blocked_id == Member.id)
        .where(Block.blocker_id == blocker.id)
    )
    rows, next_cursor = await fetch_page(db, statement, (Block.created_at, Block.blocked_id), page)
    return Page(items=[build_member_summary(row) for row in rows], next_cursor=next_cursor)
