from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base, CollaborationId, CreatedAt, MemberId, PrimaryKey


class TaskState(StrEnum):
    TODO = "todo"
    DOING = "doing"
    DONE = "done"


class Task(Base):
    __tablename__ = "tasks"
    __table_args__ = (UniqueConstraint("collaboration_id", "client_id"),)

    id: Mapped[PrimaryKey]
    collaboration_id: Mapped[CollaborationId]
    client_id: Mapped[str]
    creator_id: Mapped[MemberId] = mapped_column(index=True)
    title: Mapped[str]
    assignee_id: Mapped[UUID | None] = mapped_column(ForeignKey("members.id"), index=True)
    due_date: Mapped[date | None]
    state: Mapped[TaskState] = mapped_column(default=TaskState.TODO)
    # Increases with every change, so that a client can discard an event that arrives late.
    version: Mapped[int] = mapped_column(default=1)
    created_at: Mapped[CreatedAt]
    # A deleted task keeps its row, so that replaying its creation cannot restore it.
    deleted_at: Mapped[datetime | None]


class TaskChange(Base):
    """An applied edit. Replaying it must not overwrite a later edit by another member."""

    __tablename__ = "task_changes"

    task_id: Mapped[UUID] = mapped_column(
        ForeignKey("tasks.id", ondelete="CASCADE"), primary_key=True
    )
    change_id: Mapped[str] = mapped_column(primary_key=True)


class Message(Base):
    __tablename__ = "messages"
    __table_args__ = (
        UniqueConstraint("collaboration_id", "sequence"),
        UniqueConstraint("author_id", "client_id", "collaboration_id"),
    )

    id: Mapped[PrimaryKey]
    collaboration_id: Mapped[CollaborationId]
    # Counts from 1 without gaps within a collaboration, in commit order.
    sequence: Mapped[int]
    client_id: Mapped[str]
    author_id: Mapped[MemberId]
    body: Mapped[str]
    sent_at: Mapped[CreatedAt]
    # A deleted message keeps its row and sequence number, with an empty body.
    deleted_at: Mapped[datetime | None]


class ReadMarker(Base):
    __tablename__ = "read_markers"

    member_id: Mapped[MemberId] = mapped_column(primary_key=True)
    collaboration_id: Mapped[CollaborationId] = mapped_column(primary_key=True)
    last_read_sequence: Mapped[int]
