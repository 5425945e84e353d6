from sqlalchemy.ext.asyncio import AsyncSession

from teamwright.applications.closing import withdraw_member_applications
from teamwright.collaborations.listings import refresh_owner_listings
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.members.models import Member, Session
from teamwright.members.sessions import revoke_sessions


async def suspend_member(db: Transaction, member: Member) -> None:
    """`member` must be locked, so that a concurrent sign-in cannot open a session."""
    member.suspended_at = member.suspended_at or get_current_time()
    await revoke_sessions(db, Session.member_id == member.id)
    await withdraw_member_applications(db, member)
    await refresh_owner_listings(db, member.id)


async def lift_suspension(db: AsyncSession, member: Member) -> None:
    member.suspended_at = None
    await refresh_owner_listings(db, member.id)
