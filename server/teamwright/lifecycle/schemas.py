from datetime import date, datetime
from enum import StrEnum
from uuid import UUID

from teamwright.applications.schemas import RoleViewerState
from teamwright.collaborations.matching import MatchReasons
from teamwright.collaborations.models import (
    CollaborationModel,
    CollaborationStatus,
    CollaborationType,
)
from teamwright.collaborations.schemas import RoleSummary
from teamwright.members.schemas import MemberSummary
from teamwright.schemas import Schema
from teamwright.workspace.schemas import WorkspaceMilestone


class ViewerRelation(StrEnum):
    OWNER = "owner"
    MEMBER = "member"
    VISITOR = "visitor"


class DetailRole(RoleSummary, RoleViewerState):
    pass


class Teammate(Schema):
    member: MemberSummary
    role_id: UUID
    role_name: str


class CollaborationFields(Schema):
    """The stored fields. The type, model and dates are null only in a draft."""

    id: UUID
    owner_id: UUID
    title: str
    type: CollaborationType | None
    need: str
    topics: list[str]
    remote: bool
    city: str | None
    model: CollaborationModel | None
    terms_note: str | None
    start_date: date | None
    target_end_date: date | None
    status: CollaborationStatus
    hidden: bool
    created_at: datetime
    updated_at: datetime
    published_at: datetime | None
    started_at: datetime | None
    ended_at: datetime | None


class CollaborationDetail(CollaborationFields):
    owner: MemberSummary
    # Null when the owner hides their collaborations.
    owner_completed_count: int | None
    roles: list[DetailRole]
    milestones: list[WorkspaceMilestone]
    team: list[Teammate]
    viewer_relation: ViewerRelation
    is_saved: bool
    share_url: str
    match_reasons: MatchReasons
    # Both are null unless the viewer is the owner.
    pending_application_count: int | None
    save_ids: list[UUID] | None
