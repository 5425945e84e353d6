"""The daily scores and the totals by kind, both read from the events in one query."""

from collections import Counter
from dataclasses import dataclass
from datetime import date, timedelta
from uuid import UUID

from sqlalchemy import Date, bindparam, cast, func, select

from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.schemas import Schema
from teamwright.trust.ledger import clamp_score
from teamwright.trust.models import TrustEvent, TrustEventKind

HISTORY_DAY_COUNT = 90
# Older events count toward the first day, which bounds the number of rows.
EVENT_DAY = func.greatest(cast(TrustEvent.created_at, Date), bindparam("first_day", type_=Date))
DAILY_POINTS = (
    select(TrustEvent.kind, EVENT_DAY, func.sum(TrustEvent.points))
    .where(TrustEvent.member_id == bindparam("member_id"))
    .group_by(TrustEvent.kind, EVENT_DAY)
)


class DailyScore(Schema):
    """The score at the end of a UTC day."""

    date: date
    score: int


@dataclass(frozen=True)
class TrustHistory:
    daily_scores: list[DailyScore]
    points_by_kind: Counter[TrustEventKind]


async def load_history(db: Transaction, member_id: UUID) -> TrustHistory:
    today = get_current_time().date()
    first_day = today - timedelta(days=HISTORY_DAY_COUNT - 1)
    rows = await db.execute(DAILY_POINTS, {"member_id": member_id, "first_day": first_day})
    points_by_day: Counter[date] = Counter()
    points_by_kind: Counter[TrustEventKind] = Counter()
    for kind, day, points in rows:
        # Another worker's clock can be past midnight already.
        points_by_day[min(day, today)] += points
        points_by_kind[kind] += points

    daily_scores = []
    total_points = 0
    for day_index in range(HISTORY_DAY_COUNT):
        day = first_day + timedelta(days=day_index)
        total_points += points_by_day[day]
        daily_scores.append(DailyScore(date=day, score=clamp_score(total_points)))
    return TrustHistory(daily_scores, points_by_kind)
