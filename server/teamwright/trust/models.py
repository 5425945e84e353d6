from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base, CollaborationId, CreatedAt, MemberId, PrimaryKey


class TrustEventKind(StrEnum):
    COLLAB_COMPLETED = "collab_completed"
    TASK_DONE = "task_done"
    ANSWER_ACCEPTED = "answer_accepted"
    UPVOTE_RECEIVED = "upvote_received"
    ENDORSEMENT = "endorsement"
    REPORT_UPHELD = "report_upheld"


class TrustEvent(Base):
    __tablename__ = "trust_events"
    __table_args__ = (
        UniqueConstraint("source_id", "kind", "member_id"),
        Index(None, "member_id", "created_at"),
        # Covers the sums behind the score, the caps and the history.
        Index(None, "member_id", "kind", "created_at", postgresql_include=["points"]),
    )

    id: Mapped[PrimaryKey]
    member_id: Mapped[MemberId]
    kind: Mapped[TrustEventKind]
    points: Mapped[int]
    # The collaboration, task, answer, upvote, endorsement or reported item that caused the event.
    source_id: Mapped[UUID]
    collaboration_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("collaborations.id"), index=True
    )
    created_at: Mapped[CreatedAt]


class Endorsement(Base):
    __tablename__ = "endorsements"
    __table_args__ = (
        UniqueConstraint("collaboration_id", "from_id", "to_id"),
        CheckConstraint("from_id <> to_id", name="different_members"),
    )

    id: Mapped[PrimaryKey]
    from_id: Mapped[MemberId] = mapped_column(index=True)
    to_id: Mapped[MemberId] = mapped_column(index=True)
    collaboration_id: Mapped[CollaborationId]
    # The tag's display spelling.
    skill: Mapped[str]
    created_at: Mapped[CreatedAt]
