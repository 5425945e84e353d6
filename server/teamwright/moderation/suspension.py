from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from teamwright.applications.closing import (
    decline_pending_applications,
    withdraw_member_applications,
)
from teamwright.collaborations.listings import refresh_owner_listings
from teamwright.collaborations.models import ACTIVE_STATUSES, Collaboration
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.members.models import Member, Session
from teamwright.members.sessions import revoke_sessions


async def decline_received_applications(db: Transaction, owner: Member) -> None:
    """Nobody could decide them, and they would keep counting toward their applicants' limits."""
    collaborations = await db.scalars(
        select(Collaboration).where(
            Collaboration.owner_id == owner.id, Collaboration.status.in_(ACTIVE_STATUSES)
        )
    )
    for collaboration in collaborations:
        await decline_pending_applications(db, collaboration)


async def suspend_member(db: Transaction, member: Member) -> None:
    """`member` must be locked, so that a concurrent sign-in cannot open a session."""
    member.suspended_at = member.suspended_at or get_current_time()
    await revoke_sessions(db, Session.member_id == member.id)
    await withdraw_member_applications(db, member)
    await decline_received_applications(db, member)
    await refresh_owner_listings(db, member.id)


async def lift_suspension(db: AsyncSession, member: Member) -> None:
    member.suspended_at = None
    await refresh_owner_listings(db, member.id)
