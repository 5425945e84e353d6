from sqlalchemy import bindparam, func, select

from teamwright.community.models import Answer, Thread
from teamwright.context import Transaction

ANSWER_TOTALS = select(func.count(), func.sum(Answer.upvotes)).where(
    Answer.thread_id == bindparam("thread_id"), ~Answer.hidden
)


async def refresh_thread_counters(db: Transaction, thread: Thread) -> None:
    """Call this after a change to the answers or upvotes of `thread`, which must be locked."""
    result = await db.execute(ANSWER_TOTALS, {"thread_id": thread.id})
    thread.answer_count, answer_upvotes = result.one()
    thread.total_upvotes = thread.upvotes + (answer_upvotes or 0)
