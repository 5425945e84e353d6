from fastapi import APIRouter

from teamwright.account.privacy import update_privacy
from teamwright.context import Database
from teamwright.members.dependencies import CurrentIdentity
from teamwright.members.models import PrivacyField, Visibility
from teamwright.members.schemas import OwnMember
from teamwright.members.service import build_own_member

router = APIRouter(tags=["account"])


@router.patch("/members/me/privacy")
async def update_own_privacy(
    db: Database, identity: CurrentIdentity, changes: dict[PrivacyField, Visibility]
) -> OwnMember:
    await update_privacy(db, identity.member, changes)
    return await build_own_member(db, identity.member)
