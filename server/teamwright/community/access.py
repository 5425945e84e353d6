"""Who may see and change a thread or an answer."""

from uuid import UUID

from sqlalchemy import ColumnElement, and_, or_, select

from teamwright.community.models import Answer, Post, Thread
from teamwright.context import Transaction
from teamwright.errors import ConflictError, ForbiddenError, NotFoundError
from teamwright.members.blocks import select_blocked_ids
from teamwright.members.models import Member


class ThreadNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This thread was deleted or isn't available to you.")


class AnswerNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This answer was deleted or isn't available to you.")


def is_visible_to(model: type[Post], viewer: Member) -> ColumnElement[bool]:
    return and_(
        or_(~model.hidden, model.author_id == viewer.id),
        model.author_id.not_in(select_blocked_ids(viewer.id)),
    )


async def find_thread(
    db: Transaction, *conditions: ColumnElement[bool], lock: bool
) -> Thread | None:
    statement = select(Thread).where(*conditions)
    if lock:
        statement = statement.with_for_update(of=Thread).execution_options(populate_existing=True)
    return (await db.scalars(statement)).one_or_none()


async def load_visible_thread(
    db: Transaction, viewer: Member, thread_id: UUID, *, lock: bool = False
) -> Thread:
    thread = await find_thread(db, Thread.id == thread_id, is_visible_to(Thread, viewer), lock=lock)
    if thread is None:
        raise ThreadNotFoundError
    return thread


async def lock_visible_answer(
    db: Transaction, viewer: Member, answer_id: UUID
) -> tuple[Thread, Answer]:
    """Lock the answer's thread. Authors reach their own answers even in a thread they can't see."""
    thread = await find_thread(
        db,
        Answer.id == answer_id,
        Answer.thread_id == Thread.id,
        or_(is_visible_to(Thread, viewer), Answer.author_id == viewer.id),
        lock=True,
    )
    # A separate query, so that it sees the changes committed while waiting for the lock.
    answer = await db.scalar(
        select(Answer).where(Answer.id == answer_id, is_visible_to(Answer, viewer))
    )
    if thread is None or answer is None:
        raise AnswerNotFoundError
    return thread, answer


def require_author(post: Post, member: Member) -> None:
    if post.author_id != member.id:
        raise ForbiddenError("author_only", "Only the author can do this.")


def require_not_removed(post: Post) -> None:
    if post.removed:
        raise ConflictError("post_removed", "A moderator removed this, so it can't be edited.")


def require_not_hidden(post: Post) -> None:
    if post.hidden:
        raise ConflictError("post_hidden", "You can't do this while the post is hidden.")
