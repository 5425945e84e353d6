from typing import Any
from uuid import UUID

from sqlalchemy import Row, bindparam, func, insert, select

from teamwright.collaborations.access import load_workspace, require_active_status
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.errors import ForbiddenError, NotFoundError
from teamwright.members.models import Member
from teamwright.members.schemas import MemberSummary
from teamwright.members.visibility import build_member_summary, load_member_summaries
from teamwright.pagination import Page, PageRequest, fetch_page
from teamwright.workspace.broadcasts import broadcast_to_team
from teamwright.workspace.models import Message
from teamwright.workspace.schemas import MessageSend, WorkspaceMessage

MESSAGE_BY_CLIENT_ID = select(Message.__table__).where(
    Message.author_id == bindparam("author_id"),
    Message.client_id == bindparam("client_id"),
    Message.collaboration_id == bindparam("collaboration_id"),
)
LAST_SEQUENCE = (
    select(func.coalesce(func.max(Message.sequence), 0))
    .where(Message.collaboration_id == bindparam("workspace_id"))
    .scalar_subquery()
)
APPEND_MESSAGE = (
    insert(Message)
    .values(sequence=LAST_SEQUENCE + 1)
    .returning(Message.__table__)
    .execution_options(dml_strategy="raw")
)


def build_message(message: Message | Row[Any], author: MemberSummary) -> WorkspaceMessage:
    return WorkspaceMessage(
        id=message.id,
        collaboration_id=message.collaboration_id,
        client_id=message.client_id,
        sequence=message.sequence,
        author_id=message.author_id,
        author=author,
        body=message.body,
        sent_at=message.sent_at,
        is_deleted=message.deleted_at is not None,
    )


async def list_messages(
    db: Transaction, member: Member, collaboration_id: UUID, page: PageRequest
) -> Page[WorkspaceMessage]:
    await load_workspace(db, member, collaboration_id)
    statement = select(Message.__table__).where(Message.collaboration_id == collaboration_id)
    rows, cursor = await fetch_page(db, statement, [Message.sequence], page)
    authors = await load_member_summaries(db, {row.author_id for row in rows})
    items = [build_message(row, authors[row.author_id]) for row in rows]
    return Page(items=items, next_cursor=cursor)


async def send_message(db: Transaction, author: Member, draft: MessageSend) -> WorkspaceMessage:
    """A replay returns the stored message, also after its deletion or the collaboration's end."""
    # The lock makes the sequence numbers follow the commit order.
    collaboration = await load_workspace(db, author, draft.collaboration_id, lock=True)
    key = {
        "author_id": author.id,
        "client_id": draft.client_id,
        "collaboration_id": collaboration.id,
    }
    if stored_row := (await db.execute(MESSAGE_BY_CLIENT_ID, key)).first():
        return build_message(stored_row, build_member_summary(author))

    require_active_status(collaboration)
    result = await db.execute(
        APPEND_MESSAGE, {**key, "body": draft.body, "workspace_id": collaboration.id}
    )
    message = build_message(result.one(), build_member_summary(author))
    await broadcast_to_team(db, collaboration.id, "message:new", message)
    return message


async def load_message(db: Transaction, message_id: UUID) -> Message:
    message = await db.get(Message, message_id)
    if message is None:
        raise NotFoundError("This message is no longer there.")
    return message


async def delete_message(db: Transaction, message: Message) -> None:
    """Erase the body and tell the team. The caller checks the permission."""
    message.body = ""
    message.deleted_at = get_current_time()
    authors = await load_member_summaries(db, [message.author_id])
    payload = build_message(message, authors[message.author_id])
    await broadcast_to_team(db, message.collaboration_id, "message:deleted", payload)


async def delete_own_message(db: Transaction, member: Member, message_id: UUID) -> WorkspaceMessage:
    message = await load_message(db, message_id)
    collaboration = await load_workspace(db, member, message.collaboration_id, lock=True)
    if message.author_id != member.id:
        raise ForbiddenError("author_only", "You can only delete your own messages.")
    if message.deleted_at is None:
        require_active_status(collaboration)
        await delete_message(db, message)
    return build_message(message, build_member_summary(member))
