from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base, CreatedAt, MemberId, PrimaryKey


class NotificationKind(StrEnum):
    APPLICATION_RECEIVED = "application_received"
    APPLICATION_ACCEPTED = "application_accepted"
    APPLICATION_DECLINED = "application_declined"
    INVITED = "invited"
    REMOVED = "removed"
    MEMBER_LEFT = "member_left"
    TASK_ASSIGNED = "task_assigned"
    COLLABORATION_STARTED = "collaboration_started"
    COLLABORATION_COMPLETED = "collaboration_completed"
    COLLABORATION_CANCELLED = "collaboration_cancelled"
    ANSWER_POSTED = "answer_posted"
    ANSWER_ACCEPTED = "answer_accepted"
    ENDORSED = "endorsed"
    POST_HIDDEN = "post_hidden"


class Notification(Base):
    __tablename__ = "notifications"
    __table_args__ = (
        Index(None, "member_id", "created_at", "id"),
        Index("ix_notifications_unread", "member_id", postgresql_where=text("read_at IS NULL")),
    )

    id: Mapped[PrimaryKey]
    member_id: Mapped[MemberId]
    kind: Mapped[NotificationKind]
    actor_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"))
    # The collaboration or thread that the notification opens, and its title at the time.
    subject_id: Mapped[UUID] = mapped_column(index=True)
    subject_title: Mapped[str]
    # The role name, task title or endorsed skill, for the kinds that have one.
    detail: Mapped[str | None]
    # The role of an application or invitation.
    role_id: Mapped[UUID | None]
    created_at: Mapped[CreatedAt]
    read_at: Mapped[datetime | None]
