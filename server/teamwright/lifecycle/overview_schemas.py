from datetime import datetime
from enum import StrEnum
from uuid import UUID

from pydantic import Field

from teamwright.collaborations.models import (
    CollaborationModel,
    CollaborationStatus,
    CollaborationType,
)
from teamwright.members.schemas import MemberSummary
from teamwright.schemas import Schema
from teamwright.workspace.schemas import WorkspaceSummary


class CollaborationRelation(StrEnum):
    OWNED = "owned"
    JOINED = "joined"


class MyCollaboration(Schema):
    id: UUID
    title: str
    type: CollaborationType | None
    model: CollaborationModel | None
    status: CollaborationStatus
    updated_at: datetime
    ended_at: datetime | None
    role_name: str | None = Field(description="The member's role. Null for the owner.")
    seats: int
    filled: int
    teammates: list[MemberSummary] = Field(description="Up to three, without the member.")
    pending_application_count: int | None = Field(description="Null unless the member owns it.")
    workspace: WorkspaceSummary


class MyCollaborationCounts(Schema):
    owned: int
    joined: int
    pending_applications: int
    applications_to_review: int
    open_tasks: int
