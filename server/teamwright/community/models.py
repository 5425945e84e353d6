from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import Computed, ForeignKey, Index, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column

from teamwright.database import Base, CreatedAt, MemberId, PrimaryKey
from teamwright.search import SearchVector


class ThreadKind(StrEnum):
    QUESTION = "question"
    ADVICE = "advice"
    FEEDBACK = "feedback"
    INSIGHT = "insight"
    VALIDATION = "validation"


class Post(Base):
    """The columns that a thread and an answer share."""

    __abstract__ = True

    id: Mapped[PrimaryKey]
    author_id: Mapped[MemberId] = mapped_column(index=True)
    body: Mapped[str]
    upvotes: Mapped[int] = mapped_column(default=0)
    # Only the author sees a hidden post. It is under review unless `removed` is set too.
    hidden: Mapped[bool] = mapped_column(default=False)
    removed: Mapped[bool] = mapped_column(default=False)
    created_at: Mapped[CreatedAt]
    edited_at: Mapped[datetime | None]


class Thread(Post):
    """Its row lock serializes every change to the thread, its answers and their upvotes."""

    __tablename__ = "threads"
    __table_args__ = (
        Index("ix_threads_newest", "created_at", "id"),
        Index("ix_threads_useful", "total_upvotes", "has_accepted_answer", "created_at", "id"),
        Index(None, "tag_ids", postgresql_using="gin", postgresql_ops={"tag_ids": "gin__int_ops"}),
        Index(None, "search_vector", postgresql_using="gin"),
    )

    kind: Mapped[ThreadKind]
    title: Mapped[str]
    tags: Mapped[list[str]] = mapped_column(default=list)
    tag_ids: Mapped[list[int]] = mapped_column(default=list)
    search_vector: Mapped[SearchVector]
    # Not a foreign key, which would make the two tables depend on each other.
    accepted_answer_id: Mapped[UUID | None] = mapped_column(unique=True)
    has_accepted_answer: Mapped[bool] = mapped_column(Computed("accepted_answer_id IS NOT NULL"))
    # `refresh_thread_counters` maintains these two. Both exclude hidden answers.
    answer_count: Mapped[int] = mapped_column(default=0)
    total_upvotes: Mapped[int] = mapped_column(default=0)


class Answer(Post):
    __tablename__ = "answers"

    thread_id: Mapped[UUID] = mapped_column(
        ForeignKey("threads.id", ondelete="CASCADE"), index=True
    )


class Upvote(Base):
    __tablename__ = "upvotes"
    __table_args__ = (UniqueConstraint("post_id", "member_id"),)

    id: Mapped[PrimaryKey]
    # A thread or an answer.
    post_id: Mapped[UUID]
    member_id: Mapped[MemberId] = mapped_column(index=True)
    created_at: Mapped[CreatedAt]
