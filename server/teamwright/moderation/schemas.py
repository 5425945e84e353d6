from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from teamwright.fields import MultiLine
from teamwright.members.schemas import MemberSummary
from teamwright.moderation.models import ReportStatus, ReportTargetType
from teamwright.schemas import Schema


class ReportTarget(Schema):
    target_type: ReportTargetType
    target_id: UUID


class ReportCreate(ReportTarget):
    reason: Annotated[str, Field(min_length=1, max_length=500), MultiLine]


class OwnReport(ReportTarget):
    id: UUID
    reporter_id: UUID
    reason: str
    status: ReportStatus
    created_at: datetime


class Decision(StrEnum):
    UPHOLD = "uphold"
    DISMISS = "dismiss"
    # Upholds the reports and suspends the item's author.
    SUSPEND = "suspend"


class DecisionCreate(ReportTarget):
    decision: Decision


class QueueReport(Schema):
    id: UUID
    reporter: MemberSummary
    reason: str
    created_at: datetime


class ReportedVersion(Schema):
    title: str | None
    body: str


class ContextEntry(Schema):
    """The thread that an answer replies to, or a message that precedes the reported one."""

    author: MemberSummary
    body: str


class QueueItem(ReportTarget):
    author: MemberSummary
    posted_at: datetime
    # Each distinct text that a reporter saw, in the order of the reports.
    versions: list[ReportedVersion]
    parent_id: UUID | None
    parent_title: str | None
    context: list[ContextEntry]
    hidden: bool
    is_deleted: bool
    # How many of the author's other items have had a report upheld.
    upheld_item_count: int
    reports: list[QueueReport]
