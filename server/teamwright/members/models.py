from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base, CreatedAt, MemberId, PrimaryKey


class Plan(StrEnum):
    FREE = "free"
    CREATORS = "creators"
    PRO = "pro"


class Goal(StrEnum):
    START_BUSINESS = "start_business"
    EARN_INCOME = "earn_income"
    GAIN_EXPERIENCE = "gain_experience"
    BUILD_PORTFOLIO = "build_portfolio"
    DO_RESEARCH = "do_research"
    GIVE_BACK = "give_back"


class PrivacyField(StrEnum):
    HEADLINE = "headline"
    BIO = "bio"
    CITY = "city"
    SKILLS = "skills"
    COLLABORATIONS = "collaborations"
    ENDORSEMENTS = "endorsements"


class Visibility(StrEnum):
    PUBLIC = "public"
    MEMBERS = "members"
    HIDDEN = "hidden"


class Member(Base):
    __tablename__ = "members"
    __table_args__ = (
        CheckConstraint("trust_score BETWEEN 0 AND 1000", name="trust_score"),
        # Partial, so that no foreign key can use it. Clearing the address then needs no FOR UPDATE
        # lock, which would deadlock with the insert of a row that references the member.
        Index("uq_members_email", "email", unique=True, postgresql_where=text("email IS NOT NULL")),
        # Lets suggested members rank everyone from the index, without reading the wide rows.
        Index(
            "ix_members_skills",
            "id",
            postgresql_include=["skill_ids", "trust_score"],
            postgresql_where=text(
                "display_name IS NOT NULL AND suspended_at IS NULL AND deleted_at IS NULL"
            ),
        ),
    )

    id: Mapped[PrimaryKey]
    # The sign-in identifier, in lower case. Null once the account is deleted.
    email: Mapped[str | None]
    password_hash: Mapped[str | None]

    display_name: Mapped[str | None]
    headline: Mapped[str] = mapped_column(default="")
    bio: Mapped[str] = mapped_column(default="")
    skills: Mapped[list[str]] = mapped_column(default=list)
    skill_ids: Mapped[list[int]] = mapped_column(default=list)
    interests: Mapped[list[str]] = mapped_column(default=list)
    interest_ids: Mapped[list[int]] = mapped_column(default=list)
    goals: Mapped[list[str]] = mapped_column(default=list)
    city: Mapped[str | None]
    city_key: Mapped[str | None]
    lat: Mapped[float | None]
    lng: Mapped[float | None]
    avatar_id: Mapped[UUID | None]

    location_sharing: Mapped[bool] = mapped_column(default=False)
    email_notifications: Mapped[bool] = mapped_column(default=True)

    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    plan_expires_at: Mapped[datetime | None]
    trust_score: Mapped[int] = mapped_column(default=0)
    is_moderator: Mapped[bool] = mapped_column(default=False)

    created_at: Mapped[CreatedAt]
    suspended_at: Mapped[datetime | None]
    deleted_at: Mapped[datetime | None]

    @property
    def is_onboarded(self) -> bool:
        return bool(self.display_name and self.skill_ids)


class Session(Base):
    __tablename__ = "sessions"

    id: Mapped[PrimaryKey]
    member_id: Mapped[MemberId] = mapped_column(index=True)
    # True when a mailed code opened this session, which permits resetting the password.
    is_email_verified: Mapped[bool]
    created_at: Mapped[CreatedAt]
    expires_at: Mapped[datetime]


class PrivacySetting(Base):
    """A field without a row is visible to members."""

    __tablename__ = "privacy_settings"

    member_id: Mapped[MemberId] = mapped_column(primary_key=True)
    field: Mapped[PrivacyField] = mapped_column(primary_key=True)
    visibility: Mapped[Visibility]


class Block(Base):
    __tablename__ = "blocks"

    blocker_id: Mapped[MemberId] = mapped_column(primary_key=True)
    blocked_id: Mapped[MemberId] = mapped_column(primary_key=True, index=True)
    created_at: Mapped[CreatedAt]
