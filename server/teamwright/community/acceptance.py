"""Accepting an answer. Each function takes a locked thread."""

from sqlalchemy import delete

from teamwright.community.access import require_not_hidden
from teamwright.community.models import Answer, Thread
from teamwright.context import Transaction
from teamwright.errors import ForbiddenError
from teamwright.members.locking import lock_members
from teamwright.members.models import Member
from teamwright.notifications.delivery import notify_members
from teamwright.notifications.models import Notification, NotificationKind
from teamwright.trust.ledger import award_points, revoke_points
from teamwright.trust.models import TrustEventKind


def require_thread_author(thread: Thread, member: Member) -> None:
    if thread.author_id != member.id:
        raise ForbiddenError("author_only", "Only the thread's author can accept an answer.")


async def clear_acceptance(db: Transaction, thread: Thread, answer: Answer) -> None:
    """If `answer` is the accepted one, undo its acceptance, points and notification."""
    if thread.accepted_answer_id != answer.id:
        return
    thread.accepted_answer_id = None
    await revoke_points(db, TrustEventKind.ANSWER_ACCEPTED, answer.id)
    await db.execute(
        delete(Notification).where(
            Notification.subject_id == thread.id,
            Notification.kind == NotificationKind.ANSWER_ACCEPTED,
        )
    )


async def accept_answer(db: Transaction, member: Member, thread: Thread, answer: Answer) -> None:
    require_thread_author(thread, member)
    require_not_hidden(thread)
    require_not_hidden(answer)
    if thread.accepted_answer_id == answer.id:
        return
    if thread.accepted_answer_id:
        previous_answer = await db.get_one(Answer, thread.accepted_answer_id)
        await lock_members(db, [previous_answer.author_id, answer.author_id])
        await clear_acceptance(db, thread, previous_answer)
    thread.accepted_answer_id = answer.id
    if answer.author_id != member.id:
        await award_points(db, answer.author_id, TrustEventKind.ANSWER_ACCEPTED, answer.id)
        await notify_members(
            db, [answer.author_id], NotificationKind.ANSWER_ACCEPTED, thread, actor=member
        )


async def unaccept_answer(db: Transaction, member: Member, thread: Thread, answer: Answer) -> None:
    require_thread_author(thread, member)
    await clear_acceptance(db, thread, answer)
