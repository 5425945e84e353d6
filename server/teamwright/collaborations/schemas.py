from uuid import UUID

from teamwright.collaborations.models import (
    CollaborationModel,
    CollaborationStatus,
    CollaborationType,
)
from teamwright.schemas import Schema


class RoleSummary(Schema):
    id: UUID
    collaboration_id: UUID
    name: str
    skills: list[str]
    seats: int
    filled: int
    hours_per_week: int | None


class CollaborationSummary(Schema):
    """A published collaboration, where another resource names it."""

    id: UUID
    owner_id: UUID
    title: str
    type: CollaborationType
    model: CollaborationModel
    status: CollaborationStatus
