from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from teamwright.context import Database
from teamwright.errors import ForbiddenError
from teamwright.members.dependencies import CurrentMember
from teamwright.members.models import Member
from teamwright.members.schemas import MemberSummary
from teamwright.moderation import blocks, decisions, queue, reports
from teamwright.moderation.schemas import DecisionCreate, OwnReport, QueueItem, ReportCreate
from teamwright.pagination import Page, Paging

router = APIRouter(tags=["moderation"])


async def require_moderator(member: CurrentMember) -> Member:
    if not member.is_moderator:
        raise ForbiddenError("moderator_only", "Only moderators can review reports.")
    return member


Moderator = Annotated[Member, Depends(require_moderator)]


@router.post("/reports", status_code=201)
async def create_report(db: Database, member: CurrentMember, content: ReportCreate) -> OwnReport:
    return OwnReport.model_validate(await reports.create_report(db, member, content))


@router.get("/moderation/queue")
async def list_queue_items(db: Database, moderator: Moderator, page: Paging) -> Page[QueueItem]:
    return await queue.list_queue_items(db, moderator, page)


@router.post("/moderation/decisions", status_code=204)
async def decide_reports(db: Database, moderator: Moderator, content: DecisionCreate) -> None:
    await decisions.decide_reports(db, moderator, content)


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
