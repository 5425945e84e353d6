from datetime import datetime
from enum import StrEnum
from typing import Annotated
from uuid import UUID

from pydantic import Field

from teamwright.applications.models import ApplicationStatus
from teamwright.collaborations.models import CollaborationStatus
from teamwright.collaborations.schemas import CollaborationSummary, RoleSummary
from teamwright.fields import MultiLine
from teamwright.members.schemas import MemberProfile, MemberSummary
from teamwright.schemas import Schema
from teamwright.trust.track_record import TrackRecord


class ApplicationCreate(Schema):
    pitch: Annotated[str, Field(min_length=1, max_length=1000), MultiLine]


class ApplicationDecline(Schema):
    note: Annotated[str, Field(max_length=500), MultiLine] | None = None


class ApplicationSummary(Schema):
    id: UUID
    collaboration_id: UUID
    role_id: UUID
    member_id: UUID
    pitch: str
    status: ApplicationStatus
    decline_note: str | None
    created_at: datetime
    decided_at: datetime | None


class RoleViewerState(Schema):
    """The viewer's latest application to a role, and whether an invitation to it is unanswered."""

    application: ApplicationSummary | None = None
    is_invited: bool = False


class DeclinedApplications(Schema):
    declined_count: int


class ApplicationAllowance(Schema):
    pending_count: int
    # Null means unlimited.
    limit: int | None


class OwnApplication(ApplicationSummary):
    """An application as its applicant sees it."""

    role: RoleSummary
    collaboration: CollaborationSummary
    owner: MemberSummary


class ReceivedApplication(ApplicationSummary):
    """An application as the collaboration's owner sees it."""

    role: RoleSummary
    collaboration: CollaborationSummary
    applicant: MemberProfile
    matched_skills: list[str]
    track_record: TrackRecord


class ApplicationFilter(StrEnum):
    PENDING = "pending"
    DECIDED = "decided"


class RoleStaffing(RoleSummary):
    pending_count: int


class Staffing(Schema):
    title: str
    status: CollaborationStatus
    roles: list[RoleStaffing]


class SuggestedMember(MemberProfile):
    matched_skills: list[str]
    is_invited: bool


class InvitationCreate(Schema):
    member_id: UUID


class InvitationSummary(Schema):
    id: UUID
    role_id: UUID
    member_id: UUID
    created_at: datetime


class OwnInvitation(InvitationSummary):
    """An invitation as the invited member sees it."""

    role: RoleSummary
    collaboration: CollaborationSummary
    owner: MemberSummary
