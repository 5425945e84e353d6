from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Uuid, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base, CollaborationId, CreatedAt, MemberId, PrimaryKey


class CollaborationType(StrEnum):
    PROJECT = "project"
    BUSINESS = "business"
    CAREER_GROWTH = "career_growth"
    RESEARCH = "research"


class CollaborationModel(StrEnum):
    EQUITY = "equity"
    PAID = "paid"
    REVENUE_SHARE = "revenue_share"
    VOLUNTEER = "volunteer"
    LEARNING = "learning"


class CollaborationStatus(StrEnum):
    DRAFT = "draft"
    OPEN = "open"
    IN_PROGRESS = "in_progress"
    COMPLETED = "completed"
    CANCELLED = "cancelled"


ACTIVE_STATUSES = (CollaborationStatus.OPEN, CollaborationStatus.IN_PROGRESS)


class MembershipStatus(StrEnum):
    ACTIVE = "active"
    LEFT = "left"
    REMOVED = "removed"


class Collaboration(Base):
    """The type, model and dates are null only in a draft."""

    __tablename__ = "collaborations"
    __table_args__ = (CheckConstraint("target_end_date >= start_date", name="date_order"),)

    id: Mapped[PrimaryKey]
    owner_id: Mapped[MemberId] = mapped_column(index=True)
    title: Mapped[str]
    type: Mapped[CollaborationType | None]
    need: Mapped[str] = mapped_column(default="")
    topics: Mapped[list[str]] = mapped_column(default=list)
    topic_ids: Mapped[list[int]] = mapped_column(default=list)
    remote: Mapped[bool] = mapped_column(default=True)
    city: Mapped[str | None]
    city_key: Mapped[str | None]
    model: Mapped[CollaborationModel | None]
    terms_note: Mapped[str | None]
    start_date: Mapped[date | None]
    target_end_date: Mapped[date | None]
    owner_responsibilities: Mapped[str | None]
    status: Mapped[CollaborationStatus] = mapped_column(default=CollaborationStatus.DRAFT)
    created_at: Mapped[CreatedAt]
    updated_at: Mapped[CreatedAt]
    published_at: Mapped[datetime | None]
    started_at: Mapped[datetime | None]
    ended_at: Mapped[datetime | None]
    # Set when a report is upheld. Only the team can then see the collaboration.
    hidden: Mapped[bool] = mapped_column(default=False)
    # The ids of the latest updates, oldest first.
    save_ids: Mapped[list[UUID]] = mapped_column(ARRAY(Uuid), server_default="{}")


class Role(Base):
    __tablename__ = "roles"
    __table_args__ = (
        CheckConstraint("seats BETWEEN 1 AND 20", name="seats"),
        CheckConstraint("filled BETWEEN 0 AND seats", name="filled"),
    )

    id: Mapped[PrimaryKey]
    collaboration_id: Mapped[CollaborationId] = mapped_column(index=True)
    position: Mapped[int]
    name: Mapped[str]
    skills: Mapped[list[str]] = mapped_column(default=list)
    skill_ids: Mapped[list[int]] = mapped_column(default=list)
    seats: Mapped[int]
    filled: Mapped[int] = mapped_column(default=0)
    hours_per_week: Mapped[int | None]
    # A deleted role keeps its row, because past applications and memberships name it.
    deleted_at: Mapped[datetime | None]


class Membership(Base):
    """A seat in a role. The owner has no membership."""

    __tablename__ = "memberships"
    __table_args__ = (
        Index(
            "uq_memberships_active",
            "collaboration_id",
            "member_id",
            unique=True,
            postgresql_where=text("status = 'active'"),
        ),
    )

    id: Mapped[PrimaryKey]
    collaboration_id: Mapped[CollaborationId] = mapped_column(index=True)
    member_id: Mapped[MemberId] = mapped_column(index=True)
    role_id: Mapped[UUID] = mapped_column(ForeignKey("roles.id"), index=True)
    responsibilities: Mapped[str | None]
    status: Mapped[MembershipStatus] = mapped_column(default=MembershipStatus.ACTIVE)
    joined_at: Mapped[CreatedAt]


class Milestone(Base):
    __tablename__ = "milestones"

    id: Mapped[PrimaryKey]
    collaboration_id: Mapped[CollaborationId] = mapped_column(index=True)
    title: Mapped[str]
    due_date: Mapped[date]
    done: Mapped[bool] = mapped_column(default=False)
