from datetime import timedelta

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from teamwright.auth.challenges import redeem_challenge
from teamwright.auth.passwords import hash_password, verify_password
from teamwright.auth.schemas import CodeVerification, LoginRequest, PasswordChange, SignInResponse
from teamwright.auth.throttling import PASSWORD_ATTEMPTS_PER_EMAIL
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.errors import ForbiddenError, InvalidInputError, UnauthorizedError
from teamwright.members.locking import lock_members
from teamwright.members.models import Member, Session
from teamwright.members.service import build_own_member
from teamwright.members.sessions import Identity, create_session, load_session, revoke_sessions
from teamwright.rate_limits.service import record_attempt, reset_rate_limit

PASSWORD_RESET_WINDOW = timedelta(minutes=30)


class InvalidCredentialsError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_credentials", "That email and password don't match.")


async def sign_in(db: Transaction, member: Member, *, is_email_verified: bool) -> SignInResponse:
    """`member` must be locked, so that a concurrent suspension also revokes the new session."""
    if member.suspended_at:
        support_email = db.context.settings.support_email
        message = f"This account is suspended. To appeal, write to {support_email}."
        raise ForbiddenError("account_suspended", message)
    await reset_rate_limit(db, PASSWORD_ATTEMPTS_PER_EMAIL, member.email)
    token = await create_session(db, member, is_email_verified=is_email_verified)
    return SignInResponse(token=token, member=await build_own_member(db, member))


async def sign_in_with_code(db: Transaction, verification: CodeVerification) -> SignInResponse:
    """Sign in, creating the account if the address has none."""
    challenge = await redeem_challenge(db, verification.challenge_id, verification.code)
    await db.execute(insert(Member).values(email=challenge.email).on_conflict_do_nothing())
    members = await db.scalars(
        select(Member).where(Member.email == challenge.email).with_for_update(key_share=True)
    )
    member = members.one()
    if challenge.password_hash:
        member.password_hash = challenge.password_hash
        await revoke_sessions(db, Session.member_id == member.id)
    return await sign_in(db, member, is_email_verified=True)


async def sign_in_with_password(db: Transaction, credentials: LoginRequest) -> SignInResponse:
    member = await db.scalar(select(Member).where(Member.email == credentials.email))
    await record_attempt(db, PASSWORD_ATTEMPTS_PER_EMAIL, credentials.email)
    password_hash = member.password_hash if member else None
    if not await verify_password(credentials.password, password_hash) or member is None:
        raise InvalidCredentialsError
    await lock_members(db, [member.id])
    # The password can change, or the account be deleted, while the hash is verified.
    if member.password_hash != password_hash:
        raise InvalidCredentialsError
    return await sign_in(db, member, is_email_verified=False)


async def revoke_other_sessions(db: Transaction, identity: Identity) -> None:
    await revoke_sessions(
        db, Session.member_id == identity.member.id, Session.id != identity.session_id
    )


async def check_current_password(db: Transaction, member: Member, password: str | None) -> None:
    if password is None:
        raise InvalidInputError({"currentPassword": "Enter your current password."})
    await record_attempt(db, PASSWORD_ATTEMPTS_PER_EMAIL, member.email)
    if not await verify_password(password, member.password_hash):
        raise InvalidInputError({"currentPassword": "That isn't your current password."})


async def change_password(db: Transaction, identity: Identity, change: PasswordChange) -> None:
    """Replacing a password needs the current one, or a session that a code opened recently."""
    member = identity.member
    session = await load_session(db, identity.session_id)
    is_recent = get_current_time() - session.created_at < PASSWORD_RESET_WINDOW
    may_reset = session.is_email_verified and is_recent and change.current_password is None
    if member.password_hash and not may_reset:
        await check_current_password(db, member, change.current_password)
    password_hash = await hash_password(change.password)
    await lock_members(db, [member.id])
    # Another password change or a deletion can revoke the session while the hash is computed.
    await load_session(db, identity.session_id)
    member.password_hash = password_hash
    await revoke_other_sessions(db, identity)
