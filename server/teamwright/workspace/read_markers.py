from uuid import UUID

from sqlalchemy import bindparam, func, select
from sqlalchemy.dialects.postgresql import insert

from teamwright.collaborations.access import load_workspace
from teamwright.collaborations.models import Collaboration
from teamwright.context import Transaction
from teamwright.members.models import Member
from teamwright.workspace.messages import LAST_SEQUENCE
from teamwright.workspace.models import Message, ReadMarker
from teamwright.workspace.schemas import ReadState

# Bounds the cost of counting, whatever the length of the history.
MAX_UNREAD_COUNT = 100

# Both subqueries take the parameter `member_id` and correlate with `Collaboration`.
LAST_READ_SEQUENCE = func.coalesce(
    select(ReadMarker.last_read_sequence)
    .where(
        ReadMarker.member_id == bindparam("member_id"),
        ReadMarker.collaboration_id == Collaboration.id,
    )
    .correlate(Collaboration)
    .scalar_subquery(),
    0,
)
UNREAD_COUNT = (
    select(func.count())
    .select_from(
        select(Message.sequence)
        .where(
            Message.collaboration_id == Collaboration.id,
            Message.sequence > LAST_READ_SEQUENCE,
            Message.author_id != bindparam("member_id"),
            Message.deleted_at.is_(None),
        )
        .order_by(Message.sequence)
        .limit(MAX_UNREAD_COUNT)
        .correlate(Collaboration)
        .subquery()
    )
    .scalar_subquery()
)
READ_STATE = select(
    LAST_READ_SEQUENCE.label("last_read_sequence"), UNREAD_COUNT.label("unread_count")
).where(Collaboration.id == bindparam("collaboration_id"))


async def load_read_state(db: Transaction, member_id: UUID, collaboration_id: UUID) -> ReadState:
    parameters = {"member_id": member_id, "collaboration_id": collaboration_id}
    return ReadState.model_validate((await db.execute(READ_STATE, parameters)).one())


async def advance_read_marker(
    db: Transaction, member: Member, collaboration_id: UUID, sequence: int
) -> ReadState:
    """The marker never moves backward, or past the last message."""
    await load_workspace(db, member, collaboration_id)
    statement = insert(ReadMarker).values(
        member_id=member.id,
        collaboration_id=collaboration_id,
        last_read_sequence=func.least(
            sequence, LAST_SEQUENCE.params(workspace_id=collaboration_id)
        ),
    )
    await db.execute(
        statement.on_conflict_do_update(
            index_elements=[ReadMarker.member_id, ReadMarker.collaboration_id],
            set_={"last_read_sequence": statement.excluded.last_read_sequence},
            where=ReadMarker.last_read_sequence < statement.excluded.last_read_sequence,
        )
    )
    return await load_read_state(db, member.id, collaboration_id)
