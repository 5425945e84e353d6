from datetime import timedelta
from uuid import UUID

from sqlalchemy import bindparam, exists, select

from teamwright.applications.access import is_account_active, load_owned_role, require_free_seat
from teamwright.applications.announcements import announce_invitation
from teamwright.applications.applying import find_latest_application
from teamwright.applications.models import ApplicationStatus, Invitation
from teamwright.applications.schemas import InvitationSummary, OwnInvitation
from teamwright.applications.viewer_state import IS_UNANSWERED
from teamwright.collaborations.access import is_team_member
from teamwright.collaborations.models import (
    ACTIVE_STATUSES,
    Collaboration,
    Membership,
    MembershipStatus,
    Role,
)
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.errors import ConflictError, NotFoundError
from teamwright.members.blocks import is_blocked, select_blocked_ids
from teamwright.members.models import Member
from teamwright.members.visibility import load_member_summaries
from teamwright.pagination import Page, PageRequest, fetch_page
from teamwright.rate_limits.service import RateLimit, consume_rate_limit

INVITATIONS_PER_OWNER = RateLimit(
    "invitations_per_owner",
    max_requests=20,
    window=timedelta(days=1),
    message="You can send 20 invitations a day. Try again tomorrow.",
)
HAS_JOINED = exists().where(
    Membership.collaboration_id == Collaboration.id,
    Membership.member_id == Invitation.member_id,
    Membership.status == MembershipStatus.ACTIVE,
)
OPEN_INVITATIONS = (
    select(Invitation, Role, Collaboration)
    .join(Role, Role.id == Invitation.role_id)
    .join(Collaboration, Collaboration.id == Role.collaboration_id)
    .join(Member, Member.id == Collaboration.owner_id)
    .where(
        Invitation.member_id == bindparam("member_id"),
        IS_UNANSWERED,
        ~HAS_JOINED,
        Role.deleted_at.is_(None),
        Role.filled < Role.seats,
        Collaboration.status.in_(ACTIVE_STATUSES),
        ~Collaboration.hidden,
        Member.suspended_at.is_(None),
        Member.id.not_in(select_blocked_ids(bindparam("member_id"))),
    )
)


async def load_invitee(db: Transaction, owner: Member, member_id: UUID) -> Member:
    invitee = await db.get(Member, member_id)
    if (
        invitee is None
        or not (invitee.is_onboarded and is_account_active(invitee))
        or await is_blocked(db, owner.id, member_id)
    ):
        raise NotFoundError("This member isn't available.")
    return invitee


async def require_invitable(
    db: Transaction, collaboration: Collaboration, role: Role, invitee: Member
) -> None:
    if collaboration.hidden:
        message = "This collaboration is hidden after a report, so nobody can be invited."
        raise ConflictError("collaboration_hidden", message)
    if await is_team_member(db, collaboration, invitee):
        raise ConflictError("already_member", "This member is already on the team.")
    application = await find_latest_application(db, invitee, role.id)
    if application and application.status is ApplicationStatus.PENDING:
        raise ConflictError("already_applied", "This member has already applied to this role.")
    is_invited = exists().where(Invitation.role_id == role.id, Invitation.member_id == invitee.id)
    if await db.scalar(select(is_invited)):
        raise ConflictError("already_invited", "You've already invited this member to this role.")


async def invite_member(
    db: Transaction, owner: Member, role_id: UUID, member_id: UUID
) -> Invitation:
    collaboration, role = await load_owned_role(db, owner, role_id, lock=True)
    require_free_seat(collaboration, role)
    invitee = await load_invitee(db, owner, member_id)
    await require_invitable(db, collaboration, role, invitee)
    await consume_rate_limit(db, INVITATIONS_PER_OWNER, owner.id)
    invitation = Invitation(role_id=role.id, member_id=invitee.id)
    db.add(invitation)
    await db.flush()
    await announce_invitation(db, collaboration, role, owner=owner, invitee=invitee)
    return invitation


async def dismiss_invitation(db: Transaction, member: Member, invitation_id: UUID) -> Invitation:
    invitation = await db.get(Invitation, invitation_id)
    if invitation is None or invitation.member_id != member.id:
        raise NotFoundError("This invitation isn't available.")
    invitation.dismissed_at = get_current_time()
    return invitation


async def list_own_invitations(
    db: Transaction, member: Member, page: PageRequest
) -> Page[OwnInvitation]:
    sort_key = (Invitation.created_at, Invitation.id)
    rows, next_cursor = await fetch_page(
        db, OPEN_INVITATIONS, sort_key, page, parameters={"member_id": member.id}
    )
    owners = await load_member_summaries(db, {row.Collaboration.owner_id for row in rows})
    items = [
        OwnInvitation(
            **dict(InvitationSummary.model_validate(row.Invitation)),
            role=row.Role,
            collaboration=row.Collaboration,
            owner=owners[row.Collaboration.owner_id],
        )
        for row in rows
    ]
    return Page(items=items, next_cursor=next_cursor)
