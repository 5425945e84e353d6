from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Body, Depends, Query, Response
from fastapi.responses import HTMLResponse

from teamwright.context import Database
from teamwright.members.dependencies import CurrentMember, OptionalMember
from teamwright.members.schemas import OwnMember
from teamwright.members.service import build_own_member
from teamwright.pagination import Page, Paging
from teamwright.profiles import avatars, completion, events, evidence, shared_page
from teamwright.profiles.schemas import (
    AcceptedAnswer,
    Audience,
    CompletedCollaboration,
    Completion,
    EndorsementDetail,
    EndorsementInput,
    MemberDetail,
    TrustEventDetail,
    TrustSummary,
)
from teamwright.profiles.summary import load_trust_summary
from teamwright.profiles.viewing import ProfileView, build_member_detail, load_profile_view
from teamwright.trust.models import TrustEventKind

router = APIRouter(tags=["profiles"])

# Private, so that no shared cache keeps a photo after its member removes it.
AVATAR_HEADERS = {
    "Cache-Control": "private, max-age=31536000, immutable",
    "X-Robots-Tag": "noindex",
}


async def provide_profile_view(
    db: Database,
    viewer: OptionalMember,
    member_id: UUID,
    view_as: Annotated[Audience | None, Query(alias="viewAs")] = None,
) -> ProfileView:
    return await load_profile_view(db, member_id, viewer, view_as)


View = Annotated[ProfileView, Depends(provide_profile_view)]


@router.get("/members/me/trust-events")
async def list_own_trust_events(
    db: Database, member: CurrentMember, page: Paging, kind: TrustEventKind | None = None
) -> Page[TrustEventDetail]:
    return await events.list_trust_events(db, member, kind, page)


@router.put("/members/me/avatar")
async def replace_avatar(
    db: Database,
    member: CurrentMember,
    photo: Annotated[bytes, Body(media_type="application/octet-stream")],
) -> OwnMember:
    """The body is a JPEG, PNG, WebP or GIF file."""
    await avatars.replace_avatar(db, member, photo)
    return await build_own_member(db, member)


@router.delete("/members/me/avatar")
async def remove_avatar(db: Database, member: CurrentMember) -> OwnMember:
    await avatars.remove_avatar(db, member)
    return await build_own_member(db, member)


@router.get(
    "/avatars/{avatar_id}",
    response_class=Response,
    responses={200: {"content": {"image/jpeg": {}}}},
)
async def get_avatar(db: Database, avatar_id: UUID) -> Response:
    jpeg = await avatars.load_avatar(db, avatar_id)
    return Response(jpeg, media_type="image/jpeg", headers=AVATAR_HEADERS)


@router.get("/members/{member_id}")
async def get_member(db: Database, viewer: OptionalMember, view: View) -> MemberDetail:
    return await build_member_detail(db, view.profile, viewer)


@router.get("/members/{member_id}/trust")
async def get_trust_summary(db: Database, view: View) -> TrustSummary:
    return await load_trust_summary(db, view.profile)


@router.get("/members/{member_id}/completed-collaborations")
async def list_completed_collaborations(
    db: Database, view: View, page: Paging
) -> Page[CompletedCollaboration]:
    return await evidence.list_completed_collaborations(db, view, page)


@router.get("/members/{member_id}/accepted-answers")
async def list_accepted_answers(db: Database, view: View, page: Paging) -> Page[AcceptedAnswer]:
    return await evidence.list_accepted_answers(db, view, page)


@router.get("/p/{member_id}", response_class=HTMLResponse)
async def get_shared_profile_page(db: Database, member_id: UUID) -> HTMLResponse:
    """The Trust Profile as a signed-out reader sees it."""
    return await shared_page.render_profile_page(db, member_id)


@router.get("/collaborations/{collaboration_id}/completion")
async def get_completion(db: Database, member: CurrentMember, collaboration_id: UUID) -> Completion:
    return await completion.load_completion(db, member, collaboration_id)


@router.put("/collaborations/{collaboration_id}/completion/seen", status_code=204)
async def mark_completion_seen(db: Database, member: CurrentMember, collaboration_id: UUID) -> None:
    await completion.mark_completion_seen(db, member, collaboration_id)


@router.post("/collaborations/{collaboration_id}/endorsements", status_code=201)
async def endorse_teammate(
    db: Database, member: CurrentMember, collaboration_id: UUID, body: EndorsementInput
) -> EndorsementDetail:
    endorsement = await completion.endorse_teammate(db, member, collaboration_id, body)
    return EndorsementDetail.model_validate(endorsement)
