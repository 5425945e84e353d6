from datetime import timedelta

from teamwright.context import Transaction
from teamwright.rate_limits.service import RateLimit, record_attempt

WINDOW = timedelta(minutes=15)
CODE_REQUESTS_PER_EMAIL = RateLimit("code_request", 5, WINDOW)
CODE_ATTEMPTS_PER_EMAIL = RateLimit("code_attempt", 15, WINDOW)
PASSWORD_ATTEMPTS_PER_EMAIL = RateLimit("password_attempt", 10, WINDOW)


async def record_address_attempt(db: Transaction, client_address: str) -> None:
    limit = RateLimit("auth_address", db.context.settings.auth_requests_per_address, WINDOW)
    await record_attempt(db, limit, client_address)
