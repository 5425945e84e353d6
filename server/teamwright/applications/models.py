from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base, CollaborationId, CreatedAt, MemberId, PrimaryKey


class ApplicationStatus(StrEnum):
    PENDING = "pending"
    ACCEPTED = "accepted"
    DECLINED = "declined"
    WITHDRAWN = "withdrawn"


class Application(Base):
    __tablename__ = "applications"
    __table_args__ = (
        Index(
            "uq_applications_pending",
            "role_id",
            "member_id",
            unique=True,
            postgresql_where=text("status = 'pending'"),
        ),
        Index(None, "collaboration_id", "status", "created_at"),
    )

    id: Mapped[PrimaryKey]
    collaboration_id: Mapped[CollaborationId]
    role_id: Mapped[UUID] = mapped_column(ForeignKey("roles.id"), index=True)
    member_id: Mapped[MemberId] = mapped_column(index=True)
    pitch: Mapped[str]
    status: Mapped[ApplicationStatus] = mapped_column(default=ApplicationStatus.PENDING)
    decline_note: Mapped[str | None]
    created_at: Mapped[CreatedAt]
    decided_at: Mapped[datetime | None]


class Invitation(Base):
    __tablename__ = "invitations"
    __table_args__ = (UniqueConstraint("role_id", "member_id"),)

    id: Mapped[PrimaryKey]
    role_id: Mapped[UUID] = mapped_column(ForeignKey("roles.id"))
    member_id: Mapped[MemberId] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]
    dismissed_at: Mapped[datetime | None]
