from datetime import timedelta
from uuid import UUID, uuid4, uuid5

from teamwright.community.acceptance import clear_acceptance
from teamwright.community.access import (
    load_visible_thread,
    require_author,
    require_not_hidden,
    require_not_removed,
)
from teamwright.community.counters import refresh_thread_counters
from teamwright.community.models import Answer, Thread
from teamwright.community.schemas import AnswerCreate
from teamwright.community.upvotes import delete_upvotes
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.members.models import Member
from teamwright.notifications.delivery import notify_members
from teamwright.notifications.models import NotificationKind
from teamwright.rate_limits.service import RateLimit, consume_rate_limit

ANSWERS_PER_MEMBER = RateLimit(
    "answers", 120, timedelta(hours=1), "You've posted a lot of answers. Try again in an hour."
)


async def create_answer(
    db: Transaction, author: Member, thread_id: UUID, content: AnswerCreate
) -> tuple[Thread, Answer]:
    await consume_rate_limit(db, ANSWERS_PER_MEMBER, author.id)
    thread = await load_visible_thread(db, author, thread_id, lock=True)
    require_not_hidden(thread)
    client_id = content.client_id
    answer_id = uuid5(author.id, f"{thread.id}:{client_id}") if client_id else uuid4()
    if answer := await db.get(Answer, answer_id):
        update_answer(author, answer, content.body)
        return thread, answer
    answer = Answer(id=answer_id, thread_id=thread.id, author_id=author.id, body=content.body)
    db.add(answer)
    await refresh_thread_counters(db, thread)
    await notify_members(
        db, [thread.author_id], NotificationKind.ANSWER_POSTED, thread, actor=author
    )
    return thread, answer


def update_answer(author: Member, answer: Answer, body: str) -> None:
    require_author(answer, author)
    require_not_removed(answer)
    if body != answer.body:
        answer.body = body
        answer.edited_at = get_current_time()


async def delete_answer(db: Transaction, author: Member, thread: Thread, answer: Answer) -> None:
    require_author(answer, author)
    await clear_acceptance(db, thread, answer)
    await delete_upvotes(db, [answer.id])
    await db.delete(answer)
    await refresh_thread_counters(db, thread)
