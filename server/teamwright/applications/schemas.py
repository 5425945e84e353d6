from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from teamwright.applications.models import ApplicationStatus
from teamwright.fields import MultiLine
from teamwright.schemas import Schema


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
