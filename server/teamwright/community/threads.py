from datetime import timedelta
from uuid import uuid4, uuid5

from sqlalchemy import and_, bindparam, delete, exists, select

from teamwright.community.access import require_author, require_not_removed
from teamwright.community.models import Answer, Thread
from teamwright.community.schemas import ThreadContent, ThreadCreate, ThreadUpdate
from teamwright.community.upvotes import delete_upvotes
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.errors import ConflictError
from teamwright.members.models import Member
from teamwright.notifications.models import Notification
from teamwright.rate_limits.service import RateLimit, consume_rate_limit
from teamwright.search import build_search_vector
from teamwright.tags.service import resolve_tags

THREADS_PER_MEMBER = RateLimit(
    "threads", 60, timedelta(hours=1), "You've started a lot of threads. Try again in an hour."
)
# Matches the answers that keep a thread from being deleted.
IS_OTHER_ANSWER = and_(Answer.author_id != bindparam("thread_author_id"), ~Answer.removed)


async def write_content(db: Transaction, thread: Thread, content: ThreadContent) -> None:
    thread.tag_ids, thread.tags = await resolve_tags(db, content.tags)
    thread.kind, thread.title, thread.body = content.kind, content.title, content.body
    thread.search_vector = build_search_vector([thread.title, thread.body, *thread.tags])


async def create_thread(db: Transaction, author: Member, content: ThreadCreate) -> Thread:
    # The rate limit's row lock also serializes concurrent retries.
    await consume_rate_limit(db, THREADS_PER_MEMBER, author.id)
    thread_id = uuid5(author.id, str(content.client_id)) if content.client_id else uuid4()
    if thread := await db.get(Thread, thread_id, with_for_update={"key_share": True}):
        await update_thread(db, author, thread, ThreadUpdate.model_validate(content))
        return thread
    thread = Thread(id=thread_id, author_id=author.id)
    await write_content(db, thread, content)
    db.add(thread)
    await db.flush()
    return thread


async def update_thread(
    db: Transaction, author: Member, thread: Thread, changes: ThreadUpdate
) -> None:
    require_author(thread, author)
    require_not_removed(thread)
    current_content = ThreadContent.model_validate(thread)
    content = current_content.model_copy(update=changes.model_dump(exclude_unset=True))
    if content != current_content:
        await write_content(db, thread, content)
        thread.edited_at = get_current_time()


async def delete_thread(db: Transaction, author: Member, thread: Thread) -> None:
    require_author(thread, author)
    is_in_thread = Answer.thread_id == thread.id
    has_other_answers = select(exists().where(is_in_thread, IS_OTHER_ANSWER))
    if await db.scalar(has_other_answers, {"thread_author_id": thread.author_id}):
        message = "Other members have answered this thread, so it can't be deleted."
        raise ConflictError("thread_answered", message)
    answer_ids = await db.scalars(select(Answer.id).where(is_in_thread))
    await delete_upvotes(db, [thread.id, *answer_ids])
    await db.execute(delete(Notification).where(Notification.subject_id == thread.id))
    await db.delete(thread)
