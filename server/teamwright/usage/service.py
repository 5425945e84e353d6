from collections import Counter

from sqlalchemy.dialects.postgresql import insert

from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.usage.models import UsageTotal
from teamwright.usage.schemas import UsageBatch


async def add_usage(db: Transaction, batch: UsageBatch) -> None:
    counts: Counter[str] = Counter()
    for event in batch.events:
        counts[event.name] += event.count
    today = get_current_time().date()
    # Concurrent transactions write in name order, so they cannot deadlock.
    statement = insert(UsageTotal).values(
        [{"day": today, "name": name, "count": counts[name]} for name in sorted(counts)]
    )
    await db.execute(
        statement.on_conflict_do_update(
            index_elements=[UsageTotal.day, UsageTotal.name],
            set_={"count": UsageTotal.count + statement.excluded["count"]},
        )
    )
