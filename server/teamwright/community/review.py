"""What moderation does to a post. `post` is the locked `thread` or one of its answers."""

from uuid import UUID

from sqlalchemy import select

from teamwright.community.acceptance import clear_acceptance
from teamwright.community.access import add_thread_lock
from teamwright.community.counters import refresh_thread_counters
from teamwright.community.models import Answer, Post, Thread
from teamwright.context import Transaction
from teamwright.notifications.delivery import notify_members
from teamwright.notifications.models import NotificationKind


async def lock_post(db: Transaction, thread_id: UUID, post_id: UUID) -> tuple[Thread, Post] | None:
    """Lock the thread, whoever may see it. Return None if the post was deleted."""
    thread = await db.scalar(add_thread_lock(select(Thread).where(Thread.id == thread_id)))
    post = thread if post_id == thread_id else await db.get(Answer, post_id)
    return (thread, post) if thread and post else None


async def hide_post(db: Transaction, thread: Thread, post: Post) -> None:
    if post.hidden:
        return
    post.hidden = True
    await refresh_thread_counters(db, thread)
    detail = "answer" if isinstance(post, Answer) else None
    await notify_members(db, [post.author_id], NotificationKind.POST_HIDDEN, thread, detail=detail)


async def remove_post(db: Transaction, thread: Thread, post: Post) -> None:
    post.removed = True
    if isinstance(post, Answer):
        await clear_acceptance(db, thread, post)
    await hide_post(db, thread, post)


async def restore_post(db: Transaction, thread: Thread, post: Post) -> None:
    post.hidden = False
    await refresh_thread_counters(db, thread)
