"""A token is a JWT that names a session row, so deleting the row revokes the token."""

from datetime import timedelta
from typing import NamedTuple
from uuid import UUID

import jwt
from sqlalchemy import ColumnElement, bindparam, delete, select

from teamwright.config import Settings
from teamwright.context import Transaction
from teamwright.database import get_current_time
from teamwright.errors import UnauthorizedError
from teamwright.members.models import Member, Session
from teamwright.realtime.events import disconnect_sessions

SESSION_LIFETIME = timedelta(days=30)
TOKEN_ALGORITHM = "HS256"

MEMBER_BY_SESSION = select(Member).join(Session).where(Session.id == bindparam("session_id"))


class InvalidSessionError(UnauthorizedError):
    def __init__(self) -> None:
        super().__init__("invalid_session", "Your session has ended. Sign in again.")


class Identity(NamedTuple):
    session_id: UUID
    member: Member


def load_signing_key(settings: Settings) -> jwt.Key:
    return jwt.Key.load(settings.signing_secret.get_secret_value(), TOKEN_ALGORITHM)


async def create_session(db: Transaction, member: Member, *, is_email_verified: bool) -> str:
    """Open a session for `member` and return its token."""
    session = Session(
        member_id=member.id,
        is_email_verified=is_email_verified,
        expires_at=get_current_time() + SESSION_LIFETIME,
    )
    db.add(session)
    await db.flush()
    claims = {"sid": str(session.id), "exp": session.expires_at}
    key = load_signing_key(db.context.settings)
    return jwt.encode(claims, key, TOKEN_ALGORITHM)


async def authenticate_token(db: Transaction, token: str, session_claim: str = "sid") -> Identity:
    """`session_claim` names the claim that holds the session id, and so the token's purpose."""
    key = load_signing_key(db.context.settings)
    try:
        claims = jwt.decode(token, key, [TOKEN_ALGORITHM], {"require": [session_claim, "exp"]})
    except jwt.InvalidTokenError as error:
        raise InvalidSessionError from error
    session_id = UUID(claims[session_claim])
    member = await db.scalar(MEMBER_BY_SESSION, {"session_id": session_id})
    if member is None:
        raise InvalidSessionError
    return Identity(session_id, member)


async def load_session(db: Transaction, session_id: UUID) -> Session:
    """Read the session's current row, or raise if it has been revoked."""
    session = await db.get(Session, session_id, populate_existing=True)
    if session is None:
        raise InvalidSessionError
    return session


async def revoke_sessions(db: Transaction, *conditions: ColumnElement[bool]) -> None:
    """Delete the sessions that match `conditions` and close their sockets."""
    # The lock waits for a socket that is registering, so that socket is closed too.
    session_ids = (await db.scalars(select(Session.id).where(*conditions).with_for_update())).all()
    await disconnect_sessions(db, session_ids)
    await db.execute(delete(Session).where(Session.id.in_(session_ids)))
