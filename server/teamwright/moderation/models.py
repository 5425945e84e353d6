from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base, CreatedAt, MemberId, PrimaryKey


class ReportTargetType(StrEnum):
    THREAD = "thread"
    ANSWER = "answer"
    MESSAGE = "message"
    MEMBER = "member"
    COLLABORATION = "collaboration"


class ReportStatus(StrEnum):
    OPEN = "open"
    UPHELD = "upheld"
    DISMISSED = "dismissed"


class Report(Base):
    """Holds a copy of the reported item, so editing or deleting the item erases no evidence."""

    __tablename__ = "reports"
    __table_args__ = (UniqueConstraint("target_id", "target_type", "reporter_id"),)

    id: Mapped[PrimaryKey]
    reporter_id: Mapped[MemberId] = mapped_column(index=True)
    target_type: Mapped[ReportTargetType]
    target_id: Mapped[UUID]
    reason: Mapped[str]
    status: Mapped[ReportStatus] = mapped_column(default=ReportStatus.OPEN, index=True)
    created_at: Mapped[CreatedAt]
    reviewer_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    reviewed_at: Mapped[datetime | None]

    # The member who answers for the item: its author, its owner or the reported member.
    author_id: Mapped[MemberId] = mapped_column(index=True)
    # The thread of an answer, or the collaboration of a message.
    parent_id: Mapped[UUID | None]
    # The item as the reporter saw it.
    title: Mapped[str | None]
    body: Mapped[str]
    posted_at: Mapped[datetime]
