"""Who may see and change a thread or an answer."""

from uuid import UUID

from sqlalchemy import ColumnElement, Select, Uuid, and_, bindparam, or_, select

from teamwright.community.models import Answer, Post, Thread
from teamwright.context import Transaction
from teamwright.errors import ConflictError, ForbiddenError, NotFoundError
from teamwright.members.blocks import select_blocked_ids
from teamwright.members.models import Member

VIEWER_ID = bindparam("viewer_id", type_=Uuid)


def is_visible_to_viewer(model: type[Post]) -> ColumnElement[bool]:
    return and_(
        or_(~model.hidden, model.author_id == VIEWER_ID),
        model.author_id.not_in(select_blocked_ids(VIEWER_ID)),
    )


def add_thread_lock(statement: Select[tuple[Thread]]) -> Select[tuple[Thread]]:
    return statement.with_for_update(of=Thread).execution_options(populate_existing=True)


IS_THREAD_VISIBLE = is_visible_to_viewer(Thread)
IS_ANSWER_VISIBLE = is_visible_to_viewer(Answer)
VISIBLE_THREAD = select(Thread).where(Thread.id == bindparam("thread_id"), IS_THREAD_VISIBLE)
VISIBLE_ANSWER = select(Answer).where(Answer.id == bindparam("answer_id"), IS_ANSWER_VISIBLE)
LOCKED_VISIBLE_THREAD = add_thread_lock(VISIBLE_THREAD)
LOCKED_THREAD_OF_ANSWER = add_thread_lock(
    select(Thread).where(
        Answer.id == bindparam("answer_id"),
        Answer.thread_id == Thread.id,
        or_(IS_THREAD_VISIBLE, Answer.author_id == VIEWER_ID),
    )
)


class ThreadNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This thread was deleted or isn't available to you.")


class AnswerNotFoundError(NotFoundError):
    def __init__(self) -> None:
        super().__init__("This answer was deleted or isn't available to you.")


async def load_visible_thread(
    db: Transaction, viewer: Member, thread_id: UUID, *, lock: bool = False
) -> Thread:
    statement = LOCKED_VISIBLE_THREAD if lock else VISIBLE_THREAD
    thread = (await db.scalars(statement, {"thread_id": thread_id, "viewer_id": viewer.id})).first()
    if thread is None:
        raise ThreadNotFoundError
    return thread


async def lock_visible_answer(
    db: Transaction, viewer: Member, answer_id: UUID
) -> tuple[Thread, Answer]:
    """Lock the answer's thread. Authors reach their own answers even in a thread they can't see."""
    parameters = {"answer_id": answer_id, "viewer_id": viewer.id}
    thread = await db.scalar(LOCKED_THREAD_OF_ANSWER, parameters)
    # A separate query, so that it sees the changes committed while waiting for the lock.
    answer = await db.scalar(VISIBLE_ANSWER, parameters)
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
