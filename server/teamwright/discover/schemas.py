from datetime import datetime
from uuid import UUID

from teamwright.collaborations.matching import MatchReasons
from teamwright.collaborations.schemas import CollaborationSummary, RoleSummary
from teamwright.members.schemas import MemberSummary
from teamwright.schemas import Schema


class CollaborationCard(CollaborationSummary):
    """`need` is an excerpt, and `skills` covers the roles with a free seat."""

    need: str
    topics: list[str]
    skills: list[str]
    remote: bool
    city: str | None
    open_seats: int
    published_at: datetime
    owner: MemberSummary
    is_own: bool
    is_pro: bool
    match_score: int
    match_reasons: MatchReasons


class RecommendedCollaboration(CollaborationSummary):
    remote: bool
    city: str | None
    owner: MemberSummary


class Recommendation(Schema):
    """`id` is the collaboration's. `matchScore` and `matchReasons` describe only the role."""

    id: UUID
    role: RoleSummary
    collaboration: RecommendedCollaboration
    match_score: int
    match_reasons: MatchReasons


class MatchAdvice(Schema):
    skills: list[str]
    interests: list[str]
