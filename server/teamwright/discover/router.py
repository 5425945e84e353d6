from uuid import UUID

from fastapi import APIRouter

from teamwright.context import Database
from teamwright.discover import marks
from teamwright.discover.models import Dismissal, SavedCollaboration
from teamwright.members.dependencies import CurrentMember

router = APIRouter(tags=["discover"])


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
