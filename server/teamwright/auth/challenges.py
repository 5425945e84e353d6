import hmac
import secrets
from datetime import timedelta
from uuid import UUID, uuid4

from sqlalchemy import bindparam, delete, update

from teamwright.auth.models import Challenge
from teamwright.auth.passwords import hash_password
from teamwright.auth.schemas import CODE_LENGTH
from teamwright.auth.throttling import CODE_ATTEMPTS_PER_EMAIL, CODE_REQUESTS_PER_EMAIL
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.digests import compute_digest
from teamwright.errors import InvalidInputError
from teamwright.mail.outbox import queue_mail
from teamwright.rate_limits.service import record_attempt

CODE_LIFETIME = timedelta(minutes=10)
MAX_ATTEMPTS = 5

CODE_MAIL_TEXT = """\
Your Teamwright code is {code}

It works once and expires in 10 minutes. Don't share it with anyone.
If you didn't ask for it, you can ignore this email.
"""

# One statement checks and counts the attempt, so concurrent attempts cannot pass the limit.
COUNT_ATTEMPT = (
    update(Challenge)
    .where(
        Challenge.id == bindparam("challenge_id"),
        Challenge.attempt_count < MAX_ATTEMPTS,
        Challenge.expires_at > bindparam("now"),
    )
    .values(attempt_count=Challenge.attempt_count + 1)
    .returning(Challenge)
    .execution_options(synchronize_session=False)
)
DELETE_CHALLENGE = (
    delete(Challenge)
    .where(Challenge.id == bindparam("challenge_id"))
    .returning(Challenge.id)
    .execution_options(dml_strategy="core_only")
)


class UnusableCodeError(InvalidInputError):
    def __init__(self) -> None:
        super().__init__({"code": "This code no longer works. Ask for a new one."})


async def create_challenge(db: Transaction, email: str, password: str | None = None) -> UUID:
    """Mail a code to `email`. The result is the same whether or not it has an account."""
    await record_attempt(db, CODE_REQUESTS_PER_EMAIL, email)
    challenge_id = uuid4()
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    db.add(
        Challenge(
            id=challenge_id,
            email=email,
            code_digest=compute_digest(db.context.settings, f"{challenge_id}:{code}"),
            password_hash=await hash_password(password) if password else None,
            expires_at=get_current_time() + CODE_LIFETIME,
        )
    )
    queue_mail(
        db,
        to=email,
        subject=f"{code} is your Teamwright code",
        text=CODE_MAIL_TEXT.format(code=code),
        lifetime=CODE_LIFETIME,
    )
    return challenge_id


async def redeem_challenge(db: Transaction, challenge_id: UUID, code: str) -> Challenge:
    """Check `code`, delete the challenge and return it."""
    parameters = {"challenge_id": challenge_id, "now": get_current_time()}
    challenge = (await db.scalars(COUNT_ATTEMPT, parameters)).first()
    if challenge is None:
        raise UnusableCodeError
    await record_attempt(db, CODE_ATTEMPTS_PER_EMAIL, challenge.email)

    digest = compute_digest(db.context.settings, f"{challenge_id}:{code}")
    if not hmac.compare_digest(digest, challenge.code_digest):
        raise InvalidInputError({"code": "That code isn't right. Check the email and try again."})
    if await db.scalar(DELETE_CHALLENGE, {"challenge_id": challenge_id}) is None:
        raise UnusableCodeError
    return challenge
