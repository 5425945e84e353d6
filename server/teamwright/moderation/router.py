from uuid import UUID

from fastapi import APIRouter

from teamwright.context import Database
from teamwright.members.dependencies import CurrentMember
from teamwright.members.schemas import MemberSummary
from teamwright.moderation import blocks
from teamwright.pagination import Page, Paging

router = APIRouter(tags=["moderation"])


@router.get("/members/me/blocks")
async def list_blocked_members(
    db: Database, member: CurrentMember, page: Paging
) -> Page[MemberSummary]:
    return await blocks.list_blocked_members(db, member, page)


@router.put("/members/{member_id}/block", status_code=204)
async def block_member(db: Database, member: CurrentMember, member_id: UUID) -> None:
    await blocks.block_member(db, member, member_id)


@router.delete("/members/{member_id}/block", status_code=204)
async def unblock_member(db: Database, member: CurrentMember, member_id: UUID) -> None:
    await blocks.unblock_member(db, member, member_id)
