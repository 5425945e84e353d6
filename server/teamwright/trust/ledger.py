"""The only code that writes trust events and `Member.trust_score`."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import delete, func, select
from sqlalchemy.dialects.postgresql import insert

from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.members.locking import lock_members
from teamwright.members.models import Member
from teamwright.trust.models import TrustEvent, TrustEventKind

MAX_SCORE = 1000
POINTS = {
    TrustEventKind.COLLAB_COMPLETED: 40,
    TrustEventKind.TASK_DONE: 2,
    TrustEventKind.ANSWER_ACCEPTED: 10,
    TrustEventKind.UPVOTE_RECEIVED: 1,
    TrustEventKind.ENDORSEMENT: 5,
    TrustEventKind.REPORT_UPHELD: -50,
}
# In points per member: for each collaboration, and for each UTC calendar month, respectively.
CAPS = {TrustEventKind.TASK_DONE: 20, TrustEventKind.UPVOTE_RECEIVED: 50}


def clamp_score(total_points: int) -> int:
    return max(0, min(MAX_SCORE, total_points))


async def is_cap_reached(
    db: Transaction,
    member_id: UUID,
    kind: TrustEventKind,
    collaboration_id: UUID | None,
    created_at: datetime,
) -> bool:
    if kind is TrustEventKind.TASK_DONE:
        scope = TrustEvent.collaboration_id == collaboration_id
    elif kind is TrustEventKind.UPVOTE_RECEIVED:
        scope = func.date_trunc("month", TrustEvent.created_at) == func.date_trunc(
            "month", created_at
        )
    else:
        return False
    earned_points = await db.scalar(
        select(func.sum(TrustEvent.points)).where(
            TrustEvent.member_id == member_id, TrustEvent.kind == kind, scope
        )
    )
    return (earned_points or 0) + POINTS[kind] > CAPS[kind]


async def recompute_score(db: Transaction, member: Member) -> None:
    total_points = await db.scalar(
        select(func.sum(TrustEvent.points)).where(TrustEvent.member_id == member.id)
    )
    member.trust_score = clamp_score(total_points or 0)


async def award_points(
    db: Transaction,
    member_id: UUID,
    kind: TrustEventKind,
    source_id: UUID,
    *,
    collaboration_id: UUID | None = None,
    created_at: datetime | None = None,
) -> None:
    """Record an event, unless `source_id` already earned it or its cap is reached.

    A caller that changes the points of several members calls `lock_members` for all of them first.
    """
    created_at = created_at or get_current_time()
    member = (await lock_members(db, [member_id]))[member_id]
    if member.deleted_at or await is_cap_reached(db, member_id, kind, collaboration_id, created_at):
        return
    await db.execute(
        insert(TrustEvent)
        .values(
            member_id=member_id,
            kind=kind,
            points=POINTS[kind],
            source_id=source_id,
            collaboration_id=collaboration_id,
            created_at=created_at,
        )
        .on_conflict_do_nothing()
    )
    await recompute_score(db, member)


async def revoke_points(db: Transaction, kind: TrustEventKind, *source_ids: UUID) -> None:
    """Remove the events of `kind` that `source_ids` caused, if there are any."""
    conditions = (TrustEvent.kind == kind, TrustEvent.source_id.in_(source_ids))
    member_ids = await db.scalars(select(TrustEvent.member_id).where(*conditions))
    members = await lock_members(db, member_ids)
    await db.execute(delete(TrustEvent).where(*conditions, TrustEvent.member_id.in_(members)))
    for member in members.values():
        await recompute_score(db, member)


async def erase_points(db: Transaction, member: Member) -> None:
    """Remove every event of `member`, who must be locked."""
    await db.execute(delete(TrustEvent).where(TrustEvent.member_id == member.id))
    await recompute_score(db, member)
