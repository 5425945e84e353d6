"""Builds a collaboration as one viewer sees it."""

from collections.abc import Sequence
from uuid import UUID

from pydantic import BaseModel
from sqlalchemy import Uuid, bindparam, exists, func, select

from teamwright.applications.counts import IS_PENDING
from teamwright.applications.models import Application
from teamwright.applications.viewer_state import load_viewer_state
from teamwright.collaborations.matching import compute_match_reasons
from teamwright.collaborations.models import Collaboration, Membership, MembershipStatus, Role
from teamwright.collaborations.roles import ROLES_BY_COLLABORATION
from teamwright.collaborations.schemas import RoleSummary
from teamwright.collaborations.sharing import get_share_url
from teamwright.context import Transaction
from teamwright.discover.models import SavedCollaboration
from teamwright.json_rows import select_json_rows
from teamwright.lifecycle.milestones import MILESTONES_BY_COLLABORATION
from teamwright.lifecycle.schemas import (
    CollaborationDetail,
    CollaborationFields,
    DetailRole,
    Teammate,
    ViewerRelation,
)
from teamwright.members.blocks import select_blocked_ids
from teamwright.members.models import Member, PrivacyField
from teamwright.members.schemas import MemberProfile
from teamwright.members.visibility import load_member_profiles
from teamwright.trust.models import TrustEvent, TrustEventKind
from teamwright.workspace.schemas import WorkspaceMilestone

COLLABORATION_ID = bindparam("collaboration_id", type_=Uuid)
VIEWER_ID = bindparam("viewer_id", type_=Uuid)
SEATS = (
    select(
        Membership.member_id,
        Membership.role_id,
        Role.name.label("role_name"),
        Membership.member_id.in_(select_blocked_ids(VIEWER_ID)).label("is_blocked"),
    )
    .join(Role)
    .where(
        Membership.collaboration_id == COLLABORATION_ID,
        Membership.status == MembershipStatus.ACTIVE,
    )
    .order_by(Membership.joined_at, Membership.id)
)
RELATED_ROWS = select(
    select_json_rows(SEATS).label("seats"),
    select_json_rows(ROLES_BY_COLLABORATION).label("roles"),
    select_json_rows(MILESTONES_BY_COLLABORATION).label("milestones"),
    exists()
    .where(
        SavedCollaboration.member_id == VIEWER_ID,
        SavedCollaboration.collaboration_id == COLLABORATION_ID,
    )
    .label("is_saved"),
    select(func.count())
    .where(Application.collaboration_id == COLLABORATION_ID, IS_PENDING)
    .label("pending_application_count"),
    select(func.count())
    .where(
        TrustEvent.member_id == bindparam("owner_id"),
        TrustEvent.kind == TrustEventKind.COLLAB_COMPLETED,
    )
    .label("owner_completed_count"),
)


class SeatRow(BaseModel):
    member_id: UUID
    role_id: UUID
    role_name: str
    is_blocked: bool


class RelatedRows(BaseModel):
    seats: list[SeatRow]
    roles: list[RoleSummary]
    milestones: list[WorkspaceMilestone]
    is_saved: bool
    pending_application_count: int
    owner_completed_count: int


def get_viewer_relation(
    viewer_id: UUID, owner_id: UUID, seats: Sequence[SeatRow]
) -> ViewerRelation:
    if viewer_id == owner_id:
        return ViewerRelation.OWNER
    is_member = any(seat.member_id == viewer_id for seat in seats)
    return ViewerRelation.MEMBER if is_member else ViewerRelation.VISITOR


def build_team(
    seats: Sequence[SeatRow], profiles: dict[UUID, MemberProfile], relation: ViewerRelation
) -> list[Teammate]:
    """A visitor sees neither blocked members nor members who hide their collaborations."""

    def is_visible(seat: SeatRow) -> bool:
        is_shared = PrivacyField.COLLABORATIONS in profiles[seat.member_id].visible_fields
        return relation is not ViewerRelation.VISITOR or (is_shared and not seat.is_blocked)

    return [
        Teammate(member=profiles[seat.member_id], role_id=seat.role_id, role_name=seat.role_name)
        for seat in seats
        if is_visible(seat)
    ]


async def load_related_rows(
    db: Transaction, viewer: Member, collaboration: Collaboration
) -> RelatedRows:
    parameters = {
        "collaboration_id": collaboration.id,
        "viewer_id": viewer.id,
        "owner_id": collaboration.owner_id,
    }
    # SQLAlchemy autoflushes only before a statement that it recognizes as an ORM query.
    await db.flush()
    row = (await db.execute(RELATED_ROWS, parameters)).one()
    return RelatedRows(**row._asdict())


async def build_detail(
    db: Transaction, viewer: Member, collaboration: Collaboration
) -> CollaborationDetail:
    related = await load_related_rows(db, viewer, collaboration)
    relation = get_viewer_relation(viewer.id, collaboration.owner_id, related.seats)
    member_ids = [collaboration.owner_id, *(seat.member_id for seat in related.seats)]
    profiles = await load_member_profiles(db, member_ids, viewer.id)
    owner = profiles[collaboration.owner_id]
    states = await load_viewer_state(db, viewer, collaboration)
    roles = [DetailRole(**dict(role), **dict(states[role.id])) for role in related.roles]
    is_owner = relation is ViewerRelation.OWNER
    has_track_record = PrivacyField.COLLABORATIONS in owner.visible_fields
    return CollaborationDetail(
        **dict(CollaborationFields.model_validate(collaboration)),
        owner=owner,
        owner_completed_count=related.owner_completed_count if has_track_record else None,
        roles=roles,
        milestones=related.milestones,
        team=build_team(related.seats, profiles, relation),
        viewer_relation=relation,
        is_saved=related.is_saved,
        share_url=get_share_url(db.context.settings, collaboration.id),
        match_reasons=compute_match_reasons(viewer, collaboration, roles),
        pending_application_count=related.pending_application_count if is_owner else None,
        save_ids=collaboration.save_ids if is_owner else None,
    )
