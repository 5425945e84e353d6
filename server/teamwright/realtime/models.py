from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base, MemberId


class SocketConnection(Base):
    """An open socket on any worker. Socket.IO itself lists only the local worker's sockets."""

    __tablename__ = "socket_connections"

    socket_id: Mapped[str] = mapped_column(primary_key=True)
    session_id: Mapped[UUID] = mapped_column(
        ForeignKey("sessions.id", ondelete="CASCADE"), index=True
    )
    member_id: Mapped[MemberId] = mapped_column(index=True)
