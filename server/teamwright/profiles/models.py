from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base, CollaborationId, MemberId, PrimaryKey


class Avatar(Base):
    """Each upload has a new id, so clients cache an avatar without revalidating it."""

    __tablename__ = "avatars"

    id: Mapped[PrimaryKey]
    member_id: Mapped[MemberId] = mapped_column(unique=True)
    jpeg: Mapped[bytes]


class CompletionView(Base):
    """Records that the member has seen the Completed screen, on any device."""

    __tablename__ = "completion_views"

    member_id: Mapped[MemberId] = mapped_column(primary_key=True)
    collaboration_id: Mapped[CollaborationId] = mapped_column(primary_key=True)
