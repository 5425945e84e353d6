from uuid import UUID

from sqlalchemy import select, update

from teamwright.community.access import add_thread_lock
from teamwright.community.models import Answer, Thread
from teamwright.context import Transaction
from teamwright.notifications.models import Notification

ERASED_TITLE = "Deleted thread"
ERASED_BODY = "The author deleted this text."


async def erase_member_posts(db: Transaction, member_id: UUID) -> None:
    """Replace the text of the member's posts and keep the rows, so other members' answers stay.

    It locks threads, so call it before `lock_members`.
    """
    thread_ids = await db.scalars(
        update(Thread)
        .where(Thread.author_id == member_id)
        .values(title=ERASED_TITLE, body=ERASED_BODY, tags=[], tag_ids=[], search_vector="")
        .returning(Thread.id)
    )
    await db.execute(
        update(Notification)
        .where(Notification.subject_id.in_(thread_ids.all()))
        .values(subject_title=ERASED_TITLE)
    )
    answered_ids = select(Answer.thread_id).where(Answer.author_id == member_id)
    await db.execute(add_thread_lock(select(Thread).where(Thread.id.in_(answered_ids))))
    await db.execute(update(Answer).where(Answer.author_id == member_id).values(body=ERASED_BODY))
