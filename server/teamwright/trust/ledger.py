"""The only code that writes trust events and `Member.trust_score`."""

from collections.abc import Iterable
from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import bindparam, delete, func, select, text, update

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

EARNED_POINTS = select(func.coalesce(func.sum(TrustEvent.points), 0))
POINTS_OF_KIND = EARNED_POINTS.where(
    TrustEvent.member_id == bindparam("member_id"), TrustEvent.kind == bindparam("kind")
)
CAPPED_POINTS = {
    TrustEventKind.TASK_DONE: POINTS_OF_KIND.where(
        TrustEvent.collaboration_id.is_not_distinct_from(bindparam("collaboration_id"))
    ),
    TrustEventKind.UPVOTE_RECEIVED: POINTS_OF_KIND.where(
        func.date_trunc("month", TrustEvent.created_at)
        == func.date_trunc("month", bindparam("created_at", type_=TrustEvent.created_at.type))
    ),
}
TOTAL_POINTS = EARNED_POINTS.where(TrustEvent.member_id == Member.id).scalar_subquery()
UPDATE_SCORES = (
    update(Member)
    .where(Member.id.in_(bindparam("member_ids")))
    .values(trust_score=func.greatest(0, func.least(MAX_SCORE, TOTAL_POINTS)))
    .returning(Member)
    .execution_options(populate_existing=True, synchronize_session=False)
)
# Plain SQL, because SQLAlchemy compiles an ON CONFLICT statement again on every execution.
INSERT_EVENT = text("""
    INSERT INTO trust_events (id, member_id, kind, points, source_id, collaboration_id, created_at)
    VALUES (
        gen_random_uuid(), :member_id, :kind, :points, :source_id, :collaboration_id, :created_at
    )
    ON CONFLICT DO NOTHING
""")
IS_FROM_SOURCES = (TrustEvent.kind == bindparam("kind")) & TrustEvent.source_id.in_(
    bindparam("source_ids")
)
EARNER_IDS = select(TrustEvent.member_id).where(IS_FROM_SOURCES)
DELETE_EVENTS = (
    delete(TrustEvent)
    .where(IS_FROM_SOURCES, TrustEvent.member_id.in_(bindparam("member_ids")))
    .execution_options(synchronize_session=False)
)


def clamp_score(total_points: int) -> int:
    return max(0, min(MAX_SCORE, total_points))


async def is_cap_reached(db: Transaction, event: dict[str, Any]) -> bool:
    """`event` holds the parameters of `INSERT_EVENT`."""
    kind = event["kind"]
    if kind not in CAPS:
        return False
    earned_points = (await db.scalars(CAPPED_POINTS[kind], event)).one()
    return earned_points + POINTS[kind] > CAPS[kind]


async def recompute_scores(db: Transaction, member_ids: Iterable[UUID]) -> None:
    members = await db.scalars(UPDATE_SCORES, {"member_ids": list(member_ids)})
    # Reading the rows refreshes the members that this transaction has loaded.
    members.all()


async def award_points(
    db: Transaction,
    member_id: UUID,
    kind: TrustEventKind,
    source_id: UUID,
    *,
    collaboration_id: UUID | None = None,
    created_at: datetime | None = None,
) -> None:
    """A caller that changes the points of several members calls `lock_members` for all first."""
    await award_points_to_members(
        db, [member_id], kind, source_id, collaboration_id=collaboration_id, created_at=created_at
    )


async def award_points_to_members(
    db: Transaction,
    member_ids: Iterable[UUID],
    kind: TrustEventKind,
    source_id: UUID,
    *,
    collaboration_id: UUID | None = None,
    created_at: datetime | None = None,
) -> None:
    """Record an event for each, unless `source_id` already earned it or its cap is reached."""
    columns = {
        "kind": kind,
        "points": POINTS[kind],
        "source_id": source_id,
        "collaboration_id": collaboration_id,
        "created_at": created_at or get_current_time(),
    }
    members = await lock_members(db, member_ids)
    events = [
        columns | {"member_id": member.id} for member in members.values() if not member.deleted_at
    ]
    if uncapped_events := [event for event in events if not await is_cap_reached(db, event)]:
        await db.execute(INSERT_EVENT, uncapped_events)
        await recompute_scores(db, members)


async def revoke_points(db: Transaction, kind: TrustEventKind, *source_ids: UUID) -> None:
    """Remove the events of `kind` that `source_ids` caused, if there are any."""
    parameters = {"kind": kind, "source_ids": source_ids}
    if member_ids := (await db.scalars(EARNER_IDS, parameters)).all():
        members = await lock_members(db, member_ids)
        await db.execute(DELETE_EVENTS, parameters | {"member_ids": list(members)})
        await recompute_scores(db, members)


async def erase_points(db: Transaction, member: Member) -> None:
    """Remove every event of `member`, who must be locked."""
    await db.execute(delete(TrustEvent).where(TrustEvent.member_id == member.id))
    member.trust_score = 0
