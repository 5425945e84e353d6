from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from teamwright.fields import CityName, Latitude, Longitude, MultiLine, SingleLine
from teamwright.members.models import Goal, Plan, PrivacyField, Visibility
from teamwright.schemas import Schema, make_omittable
from teamwright.tags.schemas import TagList, TagName


class MemberSummary(Schema):
    """The fields that everyone may see."""

    id: UUID
    display_name: str
    avatar_url: str | None
    trust_score: int
    is_deleted: bool


class MemberProfile(MemberSummary):
    """A field that the viewer may not see is null."""

    headline: str | None
    bio: str | None
    city: str | None
    skills: list[str] | None
    # For callers that add collaborations or endorsements to a response.
    visible_fields: set[PrivacyField] = Field(exclude=True)


class OwnMember(Schema):
    id: UUID
    email: str
    display_name: str | None
    avatar_url: str | None
    trust_score: int
    headline: str
    bio: str
    skills: list[str]
    interests: list[str]
    goals: list[Goal]
    city: str | None
    lat: float | None
    lng: float | None
    location_sharing: bool
    email_notifications: bool
    privacy: dict[PrivacyField, Visibility]
    plan: Plan
    plan_expires_at: datetime | None
    has_password: bool
    is_onboarded: bool
    is_moderator: bool
    created_at: datetime


class MemberUpdate(Schema):
    display_name: Annotated[str, Field(min_length=2, max_length=60), SingleLine] = make_omittable()
    headline: Annotated[str, Field(max_length=120), SingleLine] = make_omittable()
    bio: Annotated[str, Field(max_length=1000), MultiLine] = make_omittable()
    skills: Annotated[list[TagName], Field(min_length=1, max_length=20), TagList] = make_omittable()
    interests: Annotated[list[TagName], Field(max_length=20), TagList] = make_omittable()
    goals: Annotated[list[Goal], Field(max_length=len(Goal))] = make_omittable()
    city: CityName | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    location_sharing: bool = make_omittable()
    email_notifications: bool = make_omittable()
