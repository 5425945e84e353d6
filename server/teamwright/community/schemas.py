from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from teamwright.community.models import ThreadKind
from teamwright.fields import MultiLine, SingleLine
from teamwright.members.schemas import MemberSummary
from teamwright.pagination import Page
from teamwright.schemas import Schema, make_omittable
from teamwright.tags.schemas import TagList, TagName

ThreadTitle = Annotated[str, Field(min_length=5, max_length=120), SingleLine]
ThreadBody = Annotated[str, Field(max_length=5000), MultiLine]
ThreadTags = Annotated[list[TagName], Field(max_length=5), TagList]


class ThreadSort(StrEnum):
    NEWEST = "newest"
    USEFUL = "useful"


PostClientId = Annotated[
    UUID | None, Field(description="Repeating it updates the same post, so a retry is harmless.")
]


class ThreadContent(Schema):
    kind: ThreadKind
    title: ThreadTitle
    body: ThreadBody = ""
    tags: ThreadTags = Field(default_factory=list)


class ThreadCreate(ThreadContent):
    client_id: PostClientId = None


class ThreadUpdate(Schema):
    kind: ThreadKind = make_omittable()
    title: ThreadTitle = make_omittable()
    body: ThreadBody = make_omittable()
    tags: ThreadTags = make_omittable()


class AnswerInput(Schema):
    body: Annotated[str, Field(min_length=1, max_length=3000), MultiLine]


class AnswerCreate(AnswerInput):
    client_id: PostClientId = None


class PostSummary(Schema):
    id: UUID
    author_id: UUID
    author: MemberSummary
    upvotes: int
    hidden: bool
    created_at: datetime


class ThreadSummary(PostSummary):
    kind: ThreadKind
    title: str
    tags: list[str]
    answer_count: int
    accepted_answer_id: UUID | None


class ThreadPage(Page[ThreadSummary]):
    # On the first page only. Counting stops at `MAX_COUNTED_THREADS`.
    total_count: int | None
    is_count_capped: bool


class PostDetail(PostSummary):
    body: str
    removed: bool
    edited_at: datetime | None
    is_upvoted: bool


class ThreadDetail(ThreadSummary, PostDetail):
    # Other members' answers keep the author from deleting the thread.
    has_other_answers: bool


class AnswerDetail(PostDetail):
    thread_id: UUID
    is_accepted: bool


class ThreadTag(Schema):
    name: str
