"""Socket operations that a service requests. Each runs after its transaction commits."""

from collections.abc import Sequence
from functools import partial
from uuid import UUID

from sqlalchemy import bindparam, select

from teamwright.context import Transaction
from teamwright.realtime.models import SocketConnection
from teamwright.schemas import Schema

MEMBER_SOCKET_IDS = select(SocketConnection.socket_id).where(
    SocketConnection.member_id == bindparam("member_id")
)


class CollaborationEvent(Schema):
    collaboration_id: UUID


def get_member_room(member_id: UUID) -> str:
    return f"member:{member_id}"


def get_collaboration_room(collaboration_id: UUID) -> str:
    return f"collab:{collaboration_id}"


def broadcast_event(
    db: Transaction, room: str, event: str, payload: Schema, skip_socket_ids: Sequence[str] = ()
) -> None:
    data = payload.model_dump(mode="json")
    emit = db.context.socket_server.emit
    db.commit_callbacks.append(partial(emit, event, data, room=room, skip_sid=[*skip_socket_ids]))


def broadcast_collaboration_change(db: Transaction, collaboration_id: UUID) -> None:
    """Tell the workspace to refetch its status, members, milestones and tasks."""
    payload = CollaborationEvent(collaboration_id=collaboration_id)
    broadcast_event(db, get_collaboration_room(collaboration_id), "collaboration:changed", payload)


async def remove_from_collaboration_room(
    db: Transaction, collaboration_id: UUID, member_id: UUID
) -> None:
    room = get_collaboration_room(collaboration_id)
    for socket_id in await db.scalars(MEMBER_SOCKET_IDS, {"member_id": member_id}):
        db.commit_callbacks.append(partial(db.context.socket_server.leave_room, socket_id, room))
    payload = CollaborationEvent(collaboration_id=collaboration_id)
    broadcast_event(db, get_member_room(member_id), "collaboration:changed", payload)


async def disconnect_sessions(db: Transaction, session_ids: Sequence[UUID]) -> None:
    socket_ids = await db.scalars(
        select(SocketConnection.socket_id).where(SocketConnection.session_id.in_(session_ids))
    )
    for socket_id in socket_ids:
        db.commit_callbacks.append(partial(db.context.socket_server.disconnect, socket_id))
