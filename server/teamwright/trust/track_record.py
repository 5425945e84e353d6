"""The counts behind a Trust Score, as far as the viewer may see them."""

from collections import defaultdict
from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import bindparam, func, select

from teamwright.context import Transaction
from teamwright.members.models import PrivacyField
from teamwright.members.schemas import MemberProfile
from teamwright.schemas import Schema
from teamwright.trust.models import Endorsement, TrustEvent, TrustEventKind

COUNTED_KINDS = (TrustEventKind.COLLAB_COMPLETED, TrustEventKind.ANSWER_ACCEPTED)
EVENT_COUNTS = (
    select(TrustEvent.member_id, TrustEvent.kind, func.count())
    .where(TrustEvent.member_id.in_(bindparam("member_ids")), TrustEvent.kind.in_(COUNTED_KINDS))
    .group_by(TrustEvent.member_id, TrustEvent.kind)
)
ENDORSEMENT_COUNTS = (
    select(Endorsement.to_id, Endorsement.skill, func.count())
    .where(Endorsement.to_id.in_(bindparam("member_ids")))
    .group_by(Endorsement.to_id, Endorsement.skill)
    .order_by(func.count().desc(), Endorsement.skill)
)


class EndorsedSkill(Schema):
    skill: str
    count: int


class TrackRecord(Schema):
    """A figure that the viewer may not see is null."""

    completed_count: int | None
    accepted_answer_count: int
    endorsement_count: int | None
    # Most endorsed first. These name skills, so both privacy settings apply.
    endorsed_skills: list[EndorsedSkill] | None


async def count_events(
    db: Transaction, member_ids: list[UUID]
) -> dict[tuple[UUID, TrustEventKind], int]:
    rows = await db.execute(EVENT_COUNTS, {"member_ids": member_ids})
    return defaultdict(int, {(member_id, kind): count for member_id, kind, count in rows})


async def load_endorsed_skills(
    db: Transaction, member_ids: list[UUID]
) -> dict[UUID, list[EndorsedSkill]]:
    rows = await db.execute(ENDORSEMENT_COUNTS, {"member_ids": member_ids})
    skills_by_member = defaultdict(list)
    for member_id, skill, count in rows:
        skills_by_member[member_id].append(EndorsedSkill(skill=skill, count=count))
    return skills_by_member


async def load_track_records(
    db: Transaction, profiles: Iterable[MemberProfile]
) -> dict[UUID, TrackRecord]:
    """Return a record for each of `profiles`, by member id, in two queries."""
    visible_fields_by_id = {profile.id: profile.visible_fields for profile in profiles}
    event_counts = await count_events(db, list(visible_fields_by_id))
    skills_by_member = await load_endorsed_skills(db, list(visible_fields_by_id))

    def build_record(member_id: UUID, visible_fields: set[PrivacyField]) -> TrackRecord:
        skills = skills_by_member[member_id]
        has_collaborations = PrivacyField.COLLABORATIONS in visible_fields
        has_endorsements = PrivacyField.ENDORSEMENTS in visible_fields
        has_skills = PrivacyField.SKILLS in visible_fields
        completed_count = event_counts[member_id, TrustEventKind.COLLAB_COMPLETED]
        return TrackRecord(
            completed_count=completed_count if has_collaborations else None,
            accepted_answer_count=event_counts[member_id, TrustEventKind.ANSWER_ACCEPTED],
            endorsement_count=sum(skill.count for skill in skills) if has_endorsements else None,
            endorsed_skills=skills if has_endorsements and has_skills else None,
        )

    return {
        member_id: build_record(member_id, visible_fields)
        for member_id, visible_fields in visible_fields_by_id.items()
    }
