"""A thread and its answers as one viewer sees them."""

from collections.abc import Sequence
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import bindparam, func, select

from teamwright.community.access import IS_ANSWER_VISIBLE
from teamwright.community.models import Answer, Thread
from teamwright.community.schemas import AnswerDetail, PostSummary, ThreadDetail
from teamwright.community.threads import IS_OTHER_ANSWER
from teamwright.community.upvotes import load_upvoted_ids
from teamwright.context import Transaction
from teamwright.members.models import Member
from teamwright.members.visibility import load_member_summaries
from teamwright.pagination import Page, PageRequest, fetch_page

PostT = TypeVar("PostT", bound=PostSummary)

ANSWER_COUNTS = select(
    func.count().filter(IS_ANSWER_VISIBLE), func.count().filter(IS_OTHER_ANSWER)
).where(Answer.thread_id == bindparam("thread_id"))


def build_post(schema: type[PostT], source: Any, **derived_values: Any) -> PostT:
    """Read each field that `derived_values` lacks from `source`, an entity or a row."""
    stored_names = schema.model_fields.keys() - derived_values.keys()
    return schema(**{name: getattr(source, name) for name in stored_names}, **derived_values)


async def build_thread_detail(db: Transaction, viewer: Member, thread: Thread) -> ThreadDetail:
    parameters = {
        "thread_id": thread.id,
        "thread_author_id": thread.author_id,
        "viewer_id": viewer.id,
    }
    counts = await db.execute(ANSWER_COUNTS, parameters)
    visible_answer_count, other_answer_count = counts.one()
    authors = await load_member_summaries(db, [thread.author_id])
    return build_post(
        ThreadDetail,
        thread,
        author=authors[thread.author_id],
        is_upvoted=thread.id in await load_upvoted_ids(db, viewer, [thread]),
        answer_count=visible_answer_count,
        has_other_answers=other_answer_count > 0,
    )


async def build_answer_details(
    db: Transaction, viewer: Member, thread: Thread, answers: Sequence[Answer]
) -> list[AnswerDetail]:
    authors = await load_member_summaries(db, {answer.author_id for answer in answers})
    upvoted_ids = await load_upvoted_ids(db, viewer, answers)
    return [
        build_post(
            AnswerDetail,
            answer,
            author=authors[answer.author_id],
            is_upvoted=answer.id in upvoted_ids,
            is_accepted=answer.id == thread.accepted_answer_id,
        )
        for answer in answers
    ]


async def build_answer_detail(
    db: Transaction, viewer: Member, thread: Thread, answer: Answer
) -> AnswerDetail:
    return (await build_answer_details(db, viewer, thread, [answer]))[0]


async def list_answers(
    db: Transaction, viewer: Member, thread: Thread, page: PageRequest, pinned_id: UUID | None
) -> Page[AnswerDetail]:
    """The order is `pinned_id`, the accepted answer, the most upvoted, then the oldest."""
    statement = select(Answer).where(Answer.thread_id == thread.id, IS_ANSWER_VISIBLE)
    is_not_pinned = Answer.id.is_distinct_from(pinned_id)
    is_not_accepted = Answer.id.is_distinct_from(thread.accepted_answer_id)
    sort_key = (is_not_pinned, is_not_accepted, -Answer.upvotes, Answer.created_at, Answer.id)
    rows, next_cursor = await fetch_page(
        db, statement, sort_key, page, descending=False, parameters={"viewer_id": viewer.id}
    )
    items = await build_answer_details(db, viewer, thread, [row.Answer for row in rows])
    return Page(items=items, next_cursor=next_cursor)
