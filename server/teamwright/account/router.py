from typing import Annotated

from fastapi import APIRouter, Query, Request, Response

from teamwright.account import export
from teamwright.account.deletion import delete_account
from teamwright.account.privacy import update_privacy
from teamwright.account.schemas import ExportLink, SupportContact
from teamwright.context import Database
from teamwright.fields import Verbatim
from teamwright.members.dependencies import CurrentIdentity
from teamwright.members.models import PrivacyField, Visibility
from teamwright.members.schemas import OwnMember
from teamwright.members.service import build_own_member

router = APIRouter(tags=["account"])

EXPORT_HEADERS = {
    "Content-Disposition": 'attachment; filename="teamwright-data.json"',
    "Cache-Control": "no-store",
}


@router.patch("/members/me/privacy")
async def update_own_privacy(
    db: Database, identity: CurrentIdentity, changes: dict[PrivacyField, Visibility]
) -> OwnMember:
    await update_privacy(db, identity.member, changes)
    return await build_own_member(db, identity.member)


@router.delete("/members/me", status_code=204)
async def delete_own_account(
    db: Database,
    identity: CurrentIdentity,
    erase_text: Annotated[bool, Query(alias="eraseText")] = False,
) -> None:
    await delete_account(db, identity.member, erase_text=erase_text)


@router.post("/members/me/exports")
async def create_export_link(db: Database, identity: CurrentIdentity) -> ExportLink:
    """Return a link for the phone's browser, which saves the file."""
    return ExportLink(url=f"/exports/{await export.create_export_token(db, identity)}")


@router.get("/exports/{token}")
async def download_export(db: Database, token: Annotated[str, Verbatim]) -> Response:
    member = await export.authenticate_export_token(db, token)
    content = await export.build_export(db, member)
    return Response(content, media_type="application/json", headers=EXPORT_HEADERS)


@router.get("/support")
async def get_support_contact(request: Request) -> SupportContact:
    return SupportContact(email=request.app.state.context.settings.support_email)
