"""Orders concurrent requests with row locks, so that a race has the same outcome in every run."""

import asyncio

from sqlalchemy import text

from teamwright.context import open_transaction
from teamwright.members.locking import lock_members
from tests.support.database import execute_statement

TIMEOUT_SECONDS = 20
BLOCKED_CONNECTION_COUNT = text(
    "SELECT count(*) FROM pg_stat_activity"
    " WHERE datname = current_database() AND wait_event_type = 'Lock'"
)


async def wait_for_blocked_connections(context, count):
    async with asyncio.timeout(TIMEOUT_SECONDS):
        while (await execute_statement(context, BLOCKED_CONNECTION_COUNT)).scalar_one() < count:  # noqa: ASYNC110
            await asyncio.sleep(0.01)


async def send_behind_member_lock(context, member, *requests):
    """Start each request once the previous one is blocked, then release `member`'s row lock."""
    tasks = []
    async with open_transaction(context) as db:
        await lock_members(db, [member.id])
        for request in requests:
            tasks.append(asyncio.create_task(request))
            await wait_for_blocked_connections(context, len(tasks))
    return await asyncio.gather(*tasks)
