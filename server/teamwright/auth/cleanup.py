from sqlalchemy import delete

from teamwright.auth.models import Challenge
from teamwright.context import AppContext, open_transaction
from teamwright.database import get_current_time
from teamwright.members.models import Session
from teamwright.members.sessions import revoke_sessions
from teamwright.rate_limits.models import RateLimitWindow


async def delete_expired_rows(context: AppContext) -> None:
    now = get_current_time()
    async with open_transaction(context) as db:
        await db.execute(delete(Challenge).where(Challenge.expires_at <= now))
        await revoke_sessions(db, Session.expires_at <= now)
    async with open_transaction(context) as db:
        await db.execute(delete(RateLimitWindow).where(RateLimitWindow.expires_at <= now))
