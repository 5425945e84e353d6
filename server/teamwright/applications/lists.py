"""Applications as their applicant and the collaboration's owner list them."""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from sqlalchemy import Row, func, select

from teamwright.applications.counts import IS_PENDING
from teamwright.applications.models import Application
from teamwright.applications.schemas import (
    ApplicationFilter,
    ApplicationSummary,
    OwnApplication,
    ReceivedApplication,
    RoleStaffing,
    Staffing,
)
from teamwright.collaborations.access import load_owned_collaboration
from teamwright.collaborations.models import Collaboration, Role
from teamwright.collaborations.roles import list_roles
from teamwright.collaborations.schemas import RoleSummary
from teamwright.context import Transaction
from teamwright.members.models import Member
from teamwright.members.schemas import MemberProfile
from teamwright.members.visibility import load_member_profiles, load_member_summaries
from teamwright.pagination import Page, PageRequest, fetch_page
from teamwright.trust.track_record import load_track_records

APPLICATIONS = (
    select(Application, Role, Collaboration)
    .join(Role, Role.id == Application.role_id)
    .join(Collaboration, Collaboration.id == Application.collaboration_id)
)
CREATION_ORDER = (Application.created_at, Application.id)
DECISION_ORDER = (Application.decided_at, Application.id)


def get_matched_skills(role: Role, profile: MemberProfile) -> list[str]:
    """A member whose skills are hidden matches none."""
    return [skill for skill in role.skills if skill in (profile.skills or [])]


def get_shared_fields(row: Row[Any]) -> dict[str, Any]:
    return {
        **dict(ApplicationSummary.model_validate(row.Application)),
        "role": row.Role,
        "collaboration": row.Collaboration,
    }


async def build_received_page(
    db: Transaction, owner: Member, rows: Sequence[Row[Any]], next_cursor: str | None
) -> Page[ReceivedApplication]:
    profiles = await load_member_profiles(db, {row.Application.member_id for row in rows}, owner.id)
    track_records = await load_track_records(db, profiles.values())

    def build_item(row: Row[Any]) -> ReceivedApplication:
        applicant = profiles[row.Application.member_id]
        return ReceivedApplication(
            **get_shared_fields(row),
            applicant=applicant,
            matched_skills=get_matched_skills(row.Role, applicant),
            track_record=track_records[applicant.id],
        )

    return Page(items=[build_item(row) for row in rows], next_cursor=next_cursor)


async def list_own_applications(
    db: Transaction, member: Member, page: PageRequest
) -> Page[OwnApplication]:
    statement = APPLICATIONS.where(Application.member_id == member.id)
    rows, next_cursor = await fetch_page(db, statement, [IS_PENDING, *CREATION_ORDER], page)
    owners = await load_member_summaries(db, {row.Collaboration.owner_id for row in rows})
    items = [
        OwnApplication(**get_shared_fields(row), owner=owners[row.Collaboration.owner_id])
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)


async def list_applications_to_review(
    db: Transaction, owner: Member, page: PageRequest
) -> Page[ReceivedApplication]:
    statement = APPLICATIONS.where(Collaboration.owner_id == owner.id, IS_PENDING)
    rows, next_cursor = await fetch_page(db, statement, CREATION_ORDER, page, descending=False)
    return await build_received_page(db, owner, rows, next_cursor)


async def list_collaboration_applications(
    db: Transaction,
    owner: Member,
    collaboration_id: UUID,
    page: PageRequest,
    *,
    role_id: UUID | None,
    status: ApplicationFilter | None,
) -> Page[ReceivedApplication]:
    await load_owned_collaboration(db, owner, collaboration_id)
    is_decided = status is ApplicationFilter.DECIDED
    statement = APPLICATIONS.where(Application.collaboration_id == collaboration_id)
    if role_id:
        statement = statement.where(Application.role_id == role_id)
    if status:
        statement = statement.where(~IS_PENDING if is_decided else IS_PENDING)
    sort_key = DECISION_ORDER if is_decided else CREATION_ORDER
    rows, next_cursor = await fetch_page(db, statement, sort_key, page, descending=is_decided)
    return await build_received_page(db, owner, rows, next_cursor)


async def load_staffing(db: Transaction, owner: Member, collaboration_id: UUID) -> Staffing:
    collaboration = await load_owned_collaboration(db, owner, collaboration_id)
    rows = await db.execute(
        select(Application.role_id, func.count())
        .where(Application.collaboration_id == collaboration_id, IS_PENDING)
        .group_by(Application.role_id)
    )
    pending_counts = dict(rows.tuples().all())
    roles = [
        RoleStaffing(
            **dict(RoleSummary.model_validate(role)), pending_count=pending_counts.get(role.id, 0)
        )
        for role in await list_roles(db, collaboration_id)
    ]
    return Staffing(title=collaboration.title, status=collaboration.status, roles=roles)
