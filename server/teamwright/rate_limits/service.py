import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import case
from sqlalchemy.dialects.postgresql import insert

from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.digests import compute_digest
from teamwright.errors import RateLimitError
from teamwright.rate_limits.models import RateLimitWindow


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta
    message: str = "Too many attempts. Wait a few minutes and try again."


async def consume_rate_limit(db: Transaction, limit: RateLimit, subject: object) -> None:
    """Count one request by `subject`, or raise `RateLimitError`. A rollback undoes the count."""
    now = get_current_time()
    is_expired = RateLimitWindow.expires_at <= now
    result = await db.execute(
        insert(RateLimitWindow)
        .values(
            key=compute_digest(db.context.settings, f"{limit.name}:{subject}"),
            request_count=1,
            expires_at=now + limit.window,
        )
        .on_conflict_do_update(
            index_elements=[RateLimitWindow.key],
            set_={
                "request_count": case((is_expired, 1), else_=RateLimitWindow.request_count + 1),
                "expires_at": case(
                    (is_expired, now + limit.window), else_=RateLimitWindow.expires_at
                ),
            },
        )
        .returning(RateLimitWindow.request_count, RateLimitWindow.expires_at)
    )
    request_count, expires_at = result.one()
    if request_count > limit.max_requests:
        raise RateLimitError(limit.message, math.ceil((expires_at - now).total_seconds()))
