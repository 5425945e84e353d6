from sqlalchemy import func, select

from teamwright.community.models import Answer, Thread
from teamwright.context import Transaction


async def refresh_thread_counters(db: Transaction, thread: Thread) -> None:
    """Call this after a change to the answers or upvotes of `thread`, which must be locked."""
    result = await db.execute(
        select(func.count(), func.sum(Answer.upvotes)).where(
            Answer.thread_id == thread.id, ~Answer.hidden
        )
    )
    thread.answer_count, answer_upvotes = result.one()
    thread.total_upvotes = thread.upvotes + (answer_upvotes or 0)
