from uuid import UUID

from sqlalchemy import bindparam, func, select

from teamwright.collaborations.models import Membership, MembershipStatus
from teamwright.context import Transaction
from teamwright.realtime.events import broadcast_event, get_collaboration_room
from teamwright.realtime.models import SocketConnection
from teamwright.schemas import Schema

FORMER_MEMBER_IDS = (
    select(Membership.member_id)
    .where(Membership.collaboration_id == bindparam("collaboration_id"))
    .group_by(Membership.member_id)
    .having(func.bool_and(Membership.status != MembershipStatus.ACTIVE))
)
FORMER_MEMBER_SOCKET_IDS = select(SocketConnection.socket_id).where(
    SocketConnection.member_id.in_(FORMER_MEMBER_IDS)
)


async def broadcast_to_team(
    db: Transaction, collaboration_id: UUID, event: str, payload: Schema
) -> None:
    """Broadcast to the collaboration's room, without the sockets of former members.

    A former member's socket leaves the room only after the departure commits, and on another
    worker only when Redis delivers that command. Skipping the socket covers this interval.
    """
    socket_ids = await db.scalars(FORMER_MEMBER_SOCKET_IDS, {"collaboration_id": collaboration_id})
    room = get_collaboration_room(collaboration_id)
    broadcast_event(db, room, event, payload, skip_socket_ids=list(socket_ids))
