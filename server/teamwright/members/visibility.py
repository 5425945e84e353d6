"""What a viewer sees of a member. Every response that names a member is built here."""

from collections.abc import Iterable, Mapping
from typing import Any
from uuid import UUID

from sqlalchemy import JSON, Row, Uuid, any_, bindparam, func, select
from sqlalchemy.dialects.postgresql import ARRAY

from teamwright.context import Transaction
from teamwright.members.models import Member, PrivacyField, PrivacySetting, Visibility
from teamwright.members.schemas import MemberProfile, MemberSummary

DEFAULT_VISIBILITY = Visibility.MEMBERS
DELETED_MEMBER_NAME = "Former member"
UNNAMED_MEMBER_NAME = "New member"

SUMMARY_COLUMNS = (
    Member.id,
    Member.display_name,
    Member.avatar_id,
    Member.trust_score,
    Member.deleted_at,
)
STORED_PRIVACY = (
    select(func.json_object_agg(PrivacySetting.field, PrivacySetting.visibility, type_=JSON))
    .where(PrivacySetting.member_id == Member.id)
    .scalar_subquery()
    .label("privacy")
)
SUMMARIES_BY_ID = select(*SUMMARY_COLUMNS).where(
    Member.id == any_(bindparam("member_ids", type_=ARRAY(Uuid)))
)
PROFILES_BY_ID = SUMMARIES_BY_ID.add_columns(
    Member.headline, Member.bio, Member.city, Member.skills, STORED_PRIVACY
)


def apply_privacy_defaults(stored: Mapping[str, str] | None) -> dict[PrivacyField, Visibility]:
    return {
        field: Visibility((stored or {}).get(field, DEFAULT_VISIBILITY)) for field in PrivacyField
    }


def get_visible_fields(member: Row[Any], viewer_id: UUID | None) -> set[PrivacyField]:
    """Decide which fields `viewer_id` may see. None is a signed-out reader."""
    if member.deleted_at:
        return set()
    if viewer_id == member.id:
        return set(PrivacyField)
    allowed = {Visibility.PUBLIC, Visibility.MEMBERS} if viewer_id else {Visibility.PUBLIC}
    privacy = apply_privacy_defaults(member.privacy)
    return {field for field, visibility in privacy.items() if visibility in allowed}


def get_avatar_url(avatar_id: UUID | None) -> str | None:
    """Return a path relative to the API's address."""
    return f"/avatars/{avatar_id}" if avatar_id else None


def build_member_summary(member: Member | Row[Any]) -> MemberSummary:
    """`member` is an entity, or a row with `SUMMARY_COLUMNS`."""
    is_deleted = member.deleted_at is not None
    return MemberSummary(
        id=member.id,
        display_name=(
            DELETED_MEMBER_NAME if is_deleted else member.display_name or UNNAMED_MEMBER_NAME
        ),
        avatar_url=get_avatar_url(member.avatar_id),
        trust_score=member.trust_score,
        is_deleted=is_deleted,
    )


def build_member_profile(member: Row[Any], viewer_id: UUID | None) -> MemberProfile:
    visible_fields = get_visible_fields(member, viewer_id)
    return MemberProfile(
        **dict(build_member_summary(member)),
        headline=member.headline if PrivacyField.HEADLINE in visible_fields else None,
        bio=member.bio if PrivacyField.BIO in visible_fields else None,
        city=member.city if PrivacyField.CITY in visible_fields else None,
        skills=member.skills if PrivacyField.SKILLS in visible_fields else None,
        visible_fields=visible_fields,
    )


async def load_member_summaries(
    db: Transaction, member_ids: Iterable[UUID]
) -> dict[UUID, MemberSummary]:
    rows = await db.execute(SUMMARIES_BY_ID, {"member_ids": list(member_ids)})
    return {row.id: build_member_summary(row) for row in rows}


async def load_member_profiles(
    db: Transaction, member_ids: Iterable[UUID], viewer_id: UUID | None
) -> dict[UUID, MemberProfile]:
    rows = await db.execute(PROFILES_BY_ID, {"member_ids": list(member_ids)})
    return {row.id: build_member_profile(row, viewer_id) for row in rows}
