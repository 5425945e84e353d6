from datetime import datetime

from sqlalchemy import update

from teamwright.context import open_transaction
from teamwright.database import get_current_time
from teamwright.members.models import Member


async def fetch_plan(member):
    return (await member.client.get("/members/me")).json()["plan"]


async def fetch_plan_expiry(member):
    return datetime.fromisoformat((await member.client.get("/members/me")).json()["planExpiresAt"])


async def fetch_subscription(member):
    return (await member.client.get("/billing/status")).json()["subscription"]


async def mark_deleted(context, member):
    async with open_transaction(context) as db:
        await db.execute(
            update(Member).filter_by(id=member.id).values(deleted_at=get_current_time())
        )
