from uuid import UUID

from fastapi import APIRouter

from teamwright.applications import invitations, suggestions
from teamwright.applications.schemas import (
    InvitationCreate,
    InvitationSummary,
    OwnInvitation,
    SuggestedMember,
)
from teamwright.context import Database
from teamwright.members.dependencies import CurrentMember
from teamwright.pagination import Page, Paging

router = APIRouter()


@router.get("/roles/{role_id}/suggested-members")
async def list_suggested_members(
    db: Database, owner: CurrentMember, role_id: UUID, page: Paging
) -> Page[SuggestedMember]:
    return await suggestions.list_suggested_members(db, owner, role_id, page)


@router.post("/roles/{role_id}/invitations", status_code=201)
async def invite_member(
    db: Database, owner: CurrentMember, role_id: UUID, body: InvitationCreate
) -> InvitationSummary:
    invitation = await invitations.invite_member(db, owner, role_id, body.member_id)
    return InvitationSummary.model_validate(invitation)


@router.get("/members/me/invitations")
async def list_own_invitations(
    db: Database, member: CurrentMember, page: Paging
) -> Page[OwnInvitation]:
    """The unanswered invitations to roles that the member can still apply to."""
    return await invitations.list_own_invitations(db, member, page)


@router.post("/invitations/{invitation_id}/dismiss")
async def dismiss_invitation(
    db: Database, member: CurrentMember, invitation_id: UUID
) -> InvitationSummary:
    invitation = await invitations.dismiss_invitation(db, member, invitation_id)
    return InvitationSummary.model_validate(invitation)
