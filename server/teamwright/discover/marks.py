"""Saving and dismissing. Both directions are idempotent."""

from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from teamwright.collaborations.access import load_visible_collaboration
from teamwright.context import Transaction
from teamwright.discover.models import Mark
from teamwright.members.models import Member


async def add_mark(
    db: Transaction, table: type[Mark], member: Member, collaboration_id: UUID
) -> None:
    # The lock keeps a draft from being deleted before the insert.
    await load_visible_collaboration(db, member, collaboration_id, lock=True)
    await db.execute(
        insert(table)
        .values(member_id=member.id, collaboration_id=collaboration_id)
        .on_conflict_do_nothing()
    )


async def remove_mark(
    db: Transaction, table: type[Mark], member: Member, collaboration_id: UUID
) -> None:
    await db.execute(
        delete(table).where(
            table.member_id == member.id, table.collaboration_id == collaboration_id
        )
    )
