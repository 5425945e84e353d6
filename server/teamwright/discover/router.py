from typing import Annotated
from uuid import UUID

from fastapi import APIRouter, Depends

from teamwright.context import Database
from teamwright.discover import advice, marks, service, sharing
from teamwright.discover.filters import ListingFilters, parse_filters
from teamwright.discover.models import Dismissal, SavedCollaboration
from teamwright.discover.schemas import CollaborationCard, MatchAdvice, Recommendation
from teamwright.members.dependencies import CurrentMember
from teamwright.pagination import Page, Paging

router = APIRouter(tags=["discover"])
router.include_router(sharing.router)


@router.get("/collaborations")
async def list_collaborations(
    db: Database,
    member: CurrentMember,
    filters: Annotated[ListingFilters, Depends(parse_filters)],
    page: Paging,
) -> Page[CollaborationCard]:
    """List the open collaborations by match score, then newest first.

    Different filters must all match. A repeated filter matches any of its values, and `skill`
    considers only roles with a free seat.
    """
    return await service.list_cards(db, member, filters, page)


@router.get("/recommendations")
async def list_recommendations(
    db: Database, member: CurrentMember, page: Paging
) -> Page[Recommendation]:
    """List the best role of each collaboration that suits the member."""
    return await service.list_recommendations(db, member, page)


@router.get("/match-advice")
async def get_match_advice(db: Database, member: CurrentMember) -> MatchAdvice:
    """List what recent collaborations ask for most and the member's profile lacks."""
    return await advice.build_match_advice(db, member)


@router.put("/collaborations/{collaboration_id}/save", status_code=204)
async def save_collaboration(db: Database, member: CurrentMember, collaboration_id: UUID) -> None:
    await marks.add_mark(db, SavedCollaboration, member, collaboration_id)


@router.delete("/collaborations/{collaboration_id}/save", status_code=204)
async def unsave_collaboration(db: Database, member: CurrentMember, collaboration_id: UUID) -> None:
    await marks.remove_mark(db, SavedCollaboration, member, collaboration_id)


@router.put("/collaborations/{collaboration_id}/dismissal", status_code=204)
async def dismiss_recommendation(
    db: Database, member: CurrentMember, collaboration_id: UUID
) -> None:
    await marks.add_mark(db, Dismissal, member, collaboration_id)


@router.delete("/collaborations/{collaboration_id}/dismissal", status_code=204)
async def restore_recommendation(
    db: Database, member: CurrentMember, collaboration_id: UUID
) -> None:
    await marks.remove_mark(db, Dismissal, member, collaboration_id)
