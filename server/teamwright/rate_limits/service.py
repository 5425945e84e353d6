import math
from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import bindparam, delete, text

from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.digests import compute_digest
from teamwright.errors import RateLimitError
from teamwright.rate_limits.models import RateLimitWindow

# Plain SQL, because SQLAlchemy compiles an ON CONFLICT statement again on every execution.
COUNT_REQUEST = text("""
    INSERT INTO rate_limit_windows AS stored (key, request_count, expires_at)
    VALUES (:key, 1, :expires_at)
    ON CONFLICT (key) DO UPDATE SET
        request_count =
            CASE WHEN stored.expires_at <= :now THEN 1 ELSE stored.request_count + 1 END,
        expires_at =
            CASE WHEN stored.expires_at <= :now THEN :expires_at ELSE stored.expires_at END
    RETURNING request_count, expires_at
""")
DELETE_WINDOW = (
    delete(RateLimitWindow)
    .where(RateLimitWindow.key == bindparam("key"))
    .execution_options(dml_strategy="core_only")
)


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_requests: int
    window: timedelta
    message: str = "Too many attempts. Wait a few minutes and try again."


def compute_window_key(db: Transaction, limit: RateLimit, subject: object) -> str:
    return compute_digest(db.context.settings, f"{limit.name}:{subject}")


async def consume_rate_limit(db: Transaction, limit: RateLimit, subject: object) -> None:
    """Count one request by `subject`, or raise `RateLimitError`. A rollback undoes the count."""
    now = get_current_time()
    key = compute_window_key(db, limit, subject)
    result = await db.execute(
        COUNT_REQUEST, {"key": key, "now": now, "expires_at": now + limit.window}
    )
    request_count, expires_at = result.one()
    if request_count > limit.max_requests:
        raise RateLimitError(limit.message, math.ceil((expires_at - now).total_seconds()))


async def record_attempt(db: Transaction, limit: RateLimit, subject: object) -> None:
    """Count an attempt and commit, so that the count outlives the rollback of a refusal.

    The commit also frees the connection until the next query.
    """
    await consume_rate_limit(db, limit, subject)
    await db.commit()


async def reset_rate_limit(db: Transaction, limit: RateLimit, subject: object) -> None:
    await db.execute(DELETE_WINDOW, {"key": compute_window_key(db, limit, subject)})
