from datetime import datetime
from enum import StrEnum
from uuid import UUID

from teamwright.collaborations.models import CollaborationType
from teamwright.members.schemas import MemberProfile, MemberSummary
from teamwright.schemas import Schema
from teamwright.tags.schemas import TagName
from teamwright.trust.history import DailyScore
from teamwright.trust.models import TrustEventKind
from teamwright.trust.track_record import TrackRecord


class Audience(StrEnum):
    MEMBERS = "members"
    PUBLIC = "public"


class MemberDetail(MemberProfile):
    share_url: str
    # True when the viewer has blocked this member. The reverse is never reported.
    is_blocked: bool


class KindPoints(Schema):
    """The rule for one kind of event, and what the member earned from it."""

    kind: TrustEventKind
    points_per_event: int
    cap: int | None
    # Null when the total would reveal a field that the viewer may not see.
    points: int | None


class HeldRole(Schema):
    # Null for the owner of a collaboration.
    name: str | None
    count: int


class TrustSummary(TrackRecord):
    trust_score: int
    max_score: int
    history: list[DailyScore]
    points_by_kind: list[KindPoints]
    teammate_count: int | None
    roles_held: list[HeldRole] | None


class CompletedCollaboration(Schema):
    id: UUID
    title: str
    type: CollaborationType
    # Null for the owner.
    role_name: str | None
    started_at: datetime
    ended_at: datetime


class AcceptedAnswer(Schema):
    id: UUID
    thread_id: UUID
    thread_title: str
    upvotes: int
    created_at: datetime


class TrustEventDetail(Schema):
    id: UUID
    kind: TrustEventKind
    points: int
    created_at: datetime
    collaboration_id: UUID | None
    thread_id: UUID | None
    # The title of that collaboration or thread.
    subject_title: str | None
    # The task's title or the endorsed skill.
    detail: str | None
    endorser: MemberSummary | None


class EndorsementInput(Schema):
    to_id: UUID
    skill: TagName


class EndorsementDetail(Schema):
    id: UUID
    from_id: UUID
    to_id: UUID
    collaboration_id: UUID
    skill: str
    created_at: datetime


class CompletionTeammate(Schema):
    member: MemberSummary
    # Null for the owner.
    role_name: str | None
    done_task_count: int
    suggested_skills: list[str]
    # The skill for which the viewer has endorsed this teammate.
    endorsed_skill: str | None


class Completion(Schema):
    title: str
    completion_points: int
    endorsement_points: int
    is_seen: bool
    teammates: list[CompletionTeammate]
