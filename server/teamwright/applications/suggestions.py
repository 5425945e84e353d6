"""Suggested members for a role: most shared skills first, then the highest Trust Score."""

from uuid import UUID

from sqlalchemy import Integer, ScalarResult, cast, exists, func, literal, select, union_all
from sqlalchemy.dialects.postgresql import ARRAY

from teamwright.applications.access import load_owned_role
from teamwright.applications.lists import get_matched_skills
from teamwright.applications.models import Application, Invitation
from teamwright.applications.schemas import SuggestedMember
from teamwright.collaborations.models import Collaboration, Membership, Role
from teamwright.context import Transaction
from teamwright.members.blocks import select_blocked_ids
from teamwright.members.models import Member, PrivacyField, PrivacySetting, Visibility
from teamwright.members.visibility import load_member_profiles
from teamwright.pagination import Page, PageRequest, fetch_page

INTEGER_ARRAY = ARRAY(Integer)
HAS_HIDDEN_SKILLS = exists().where(
    PrivacySetting.member_id == Member.id,
    PrivacySetting.field == PrivacyField.SKILLS,
    PrivacySetting.visibility == Visibility.HIDDEN,
)


async def list_excluded_ids(
    db: Transaction, collaboration: Collaboration, role: Role
) -> list[UUID]:
    """List the owner, present and past teammates, the role's applicants and blocked members."""
    member_ids: ScalarResult[UUID] = await db.scalars(
        union_all(
            select(Membership.member_id).where(Membership.collaboration_id == collaboration.id),
            select(Application.member_id).where(Application.role_id == role.id),
            *select_blocked_ids(collaboration.owner_id).selects,
        )
    )
    return [collaboration.owner_id, *member_ids]


async def list_suggested_members(
    db: Transaction, owner: Member, role_id: UUID, page: PageRequest
) -> Page[SuggestedMember]:
    collaboration, role = await load_owned_role(db, owner, role_id)
    # With a bound array, the generic plan assumes rare skills and probes privacy once per member.
    skill_ids = cast(literal(role.skill_ids, INTEGER_ARRAY, literal_execute=True), INTEGER_ARRAY)
    candidates = select(Member.id).where(
        Member.skill_ids.bool_op("&&")(skill_ids),
        Member.display_name.is_not(None),
        Member.suspended_at.is_(None),
        Member.deleted_at.is_(None),
        Member.id.not_in(await list_excluded_ids(db, collaboration, role)),
        ~HAS_HIDDEN_SKILLS,
    )
    shared_skill_count = func.icount(Member.skill_ids.op("&")(skill_ids), type_=Integer)
    rows, next_cursor = await fetch_page(
        db, candidates, [shared_skill_count, Member.trust_score, Member.id], page
    )
    profiles = await load_member_profiles(db, [row.id for row in rows], owner.id)
    invited_ids = set(
        await db.scalars(select(Invitation.member_id).where(Invitation.role_id == role.id))
    )
    items = [
        SuggestedMember(
            **dict(profiles[row.id]),
            matched_skills=get_matched_skills(role, profiles[row.id]),
            is_invited=row.id in invited_ids,
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
