from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base, CollaborationId, MemberId


class Mark(Base):
    """A member's private mark on a collaboration."""

    __abstract__ = True

    member_id: Mapped[MemberId] = mapped_column(primary_key=True)
    collaboration_id: Mapped[CollaborationId] = mapped_column(primary_key=True, index=True)


class SavedCollaboration(Mark):
    __tablename__ = "saved_collaborations"


class Dismissal(Mark):
    """Keeps the collaboration out of the member's recommendations."""

    __tablename__ = "dismissals"
