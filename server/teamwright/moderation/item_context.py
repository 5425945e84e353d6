"""The current state of reported items, and the text around them."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from uuid import UUID

from sqlalchemy import Uuid, any_, bindparam, false, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import aliased

from teamwright.collaborations.models import Collaboration
from teamwright.community.models import Answer, Thread
from teamwright.context import Transaction
from teamwright.members.models import Member
from teamwright.moderation.models import Report
from teamwright.workspace.models import Message

PRECEDING_MESSAGE_COUNT = 3

ANY_ID = any_(bindparam("ids", type_=ARRAY(Uuid)))
HIDDEN_FLAGS = union_all(
    *(
        select(model.id, model.hidden).where(model.id == ANY_ID)
        for model in (Thread, Answer, Collaboration)
    ),
    *(
        select(model.id, false()).where(model.id == ANY_ID, model.deleted_at.is_(None))
        for model in (Message, Member)
    ),
)
THREAD_TEXTS = select(Thread.id, Thread.title, Thread.author_id, Thread.body).where(
    Thread.id == ANY_ID
)
EARLIER = aliased(Message)
PRECEDING_MESSAGES = (
    select(Message.id, Collaboration.title, EARLIER.author_id, EARLIER.body)
    .join(Collaboration, Collaboration.id == Message.collaboration_id)
    .outerjoin(
        EARLIER,
        (EARLIER.collaboration_id == Message.collaboration_id)
        & EARLIER.sequence.between(
            Message.sequence - PRECEDING_MESSAGE_COUNT, Message.sequence - 1
        ),
    )
    .where(Message.id == ANY_ID)
    .order_by(EARLIER.sequence)
)


@dataclass
class ItemContext:
    parent_title: str | None = None
    # The author's id and the body of each post that leads up to the item.
    entries: list[tuple[UUID, str]] = field(default_factory=list)


async def load_hidden_flags(db: Transaction, target_ids: Sequence[UUID]) -> dict[UUID, bool]:
    """Return whether each item is hidden. A deleted item has no entry."""
    return dict((await db.execute(HIDDEN_FLAGS, {"ids": target_ids})).tuples().all())


async def load_answer_contexts(
    db: Transaction, thread_ids: Sequence[UUID]
) -> dict[UUID, ItemContext]:
    """Return the context of an answer, by the id of its thread."""
    threads = await db.execute(THREAD_TEXTS, {"ids": thread_ids})
    return {
        thread.id: ItemContext(thread.title, [(thread.author_id, thread.body)])
        for thread in threads
    }


async def load_message_contexts(
    db: Transaction, message_ids: Sequence[UUID]
) -> dict[UUID, ItemContext]:
    """A workspace is private, so a moderator sees only the few messages before the reported one."""
    rows = await db.execute(PRECEDING_MESSAGES, {"ids": message_ids})
    item_contexts: dict[UUID, ItemContext] = {}
    for message_id, title, author_id, body in rows:
        entries = item_contexts.setdefault(message_id, ItemContext(title)).entries
        if body:
            entries.append((author_id, body))
    return item_contexts


async def load_item_contexts(db: Transaction, reports: Sequence[Report]) -> list[ItemContext]:
    """Return one item for each of `reports`, in the same order."""
    by_thread = await load_answer_contexts(
        db, [report.parent_id for report in reports if report.parent_id]
    )
    by_message = await load_message_contexts(db, [report.target_id for report in reports])
    return [
        by_thread[report.parent_id]
        if report.parent_id in by_thread
        else by_message.get(report.target_id, ItemContext())
        for report in reports
    ]
