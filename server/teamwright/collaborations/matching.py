"""The weights of the match score, and the reasons that explain a score to a member."""

from collections.abc import Collection, Iterable, Sequence
from enum import StrEnum
from typing import Protocol

from teamwright.collaborations.models import CollaborationModel, CollaborationType
from teamwright.members.models import Goal, Member
from teamwright.schemas import Schema

SKILL_POINTS = 3
INTEREST_POINTS = 2
LOCATION_POINTS = 1
PRO_POINTS = 2
GOAL_POINTS = 2

STRONG_MATCH_SCORE = 7
GOOD_MATCH_SCORE = 3

FAVORED_BY_GOAL: dict[str, tuple[CollaborationType | CollaborationModel, ...]] = {
    Goal.START_BUSINESS: (CollaborationType.BUSINESS, CollaborationModel.EQUITY),
    Goal.EARN_INCOME: (CollaborationModel.PAID, CollaborationModel.REVENUE_SHARE),
    Goal.GAIN_EXPERIENCE: (CollaborationType.CAREER_GROWTH, CollaborationModel.LEARNING),
    Goal.BUILD_PORTFOLIO: (CollaborationType.PROJECT,),
    Goal.DO_RESEARCH: (CollaborationType.RESEARCH,),
    Goal.GIVE_BACK: (CollaborationModel.VOLUNTEER,),
}


class MatchStrength(StrEnum):
    STRONG = "strong"
    GOOD = "good"


class MatchReasons(Schema):
    """What the viewer shares with a collaboration. `strength` excludes the Pro and goal points."""

    strength: MatchStrength | None
    skills: list[str]
    interests: list[str]
    goals: list[Goal]
    same_city: bool
    remote: bool


class MatchableCollaboration(Protocol):
    """A `Collaboration`, or a row with these columns."""

    @property
    def type(self) -> CollaborationType | None: ...
    @property
    def model(self) -> CollaborationModel | None: ...
    @property
    def topics(self) -> Sequence[str]: ...
    @property
    def remote(self) -> bool: ...
    @property
    def city_key(self) -> str | None: ...


class MatchableRole(Protocol):
    @property
    def skills(self) -> Sequence[str]: ...
    @property
    def seats(self) -> int: ...
    @property
    def filled(self) -> int: ...


def list_open_skills(roles: Iterable[MatchableRole]) -> list[str]:
    """Return the distinct skills of the roles with a free seat, in the owner's order."""
    skills = (skill for role in roles if role.filled < role.seats for skill in role.skills)
    return list(dict.fromkeys(skills))


def list_shared_tags(names: Iterable[str], viewer_names: Collection[str]) -> list[str]:
    # A tag has one spelling, so equal names are equal tags.
    return [name for name in names if name in viewer_names]


def get_match_strength(score: int) -> MatchStrength | None:
    if score >= STRONG_MATCH_SCORE:
        return MatchStrength.STRONG
    return MatchStrength.GOOD if score >= GOOD_MATCH_SCORE else None


def build_match_reasons(
    viewer: Member, collaboration: MatchableCollaboration, open_skills: Iterable[str]
) -> MatchReasons:
    skills = list_shared_tags(open_skills, viewer.skills)
    interests = list_shared_tags(collaboration.topics, viewer.interests)
    is_same_city = viewer.city_key is not None and viewer.city_key == collaboration.city_key
    is_remote = collaboration.remote
    traits = {collaboration.type, collaboration.model}
    score = (
        SKILL_POINTS * len(skills)
        + INTEREST_POINTS * len(interests)
        + LOCATION_POINTS * (is_same_city or is_remote)
    )
    return MatchReasons(
        strength=get_match_strength(score),
        skills=skills,
        interests=interests,
        goals=[goal for goal in viewer.goals if not traits.isdisjoint(FAVORED_BY_GOAL[goal])],
        same_city=is_same_city,
        remote=is_remote,
    )


def compute_match_reasons(
    viewer: Member, collaboration: MatchableCollaboration, roles: Iterable[MatchableRole]
) -> MatchReasons:
    """`roles` holds the roles of `collaboration` that are not deleted. Full ones are ignored."""
    return build_match_reasons(viewer, collaboration, list_open_skills(roles))
